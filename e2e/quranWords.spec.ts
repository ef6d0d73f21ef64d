import { existsSync } from 'node:fs';
import { PUBLICATIONS, footnotesFile } from '../src/services/library/quran/files';
import { PRINT_PARTS } from '../src/services/library/quran/printFiles';
import { quranUser } from '../tests/support/quranRecords';
import { shipped, surahsOf } from '../tests/support/quranSources';
import { expect, test } from './support/app';
import { expectAtTop } from './support/reader';

const hasLines = existsSync(`content/${PRINT_PARTS.name}.text.js`);

test('footnotes open in place and stay with their ayah, and the credits give the version', async ({
  app,
  page,
}) => {
  test.skip(!shipped(PUBLICATIONS).en, 'This build has only the package’s English.');
  await app.open({ stored: quranUser({ at: '2:3' }) });
  await app.tap('tab-library', 'continue-reading');
  await expectAtTop(app, 2, 3);
  await expect(app.get('ayah-2-3').getByTestId('translation')).toHaveText(surahsOf('en')[1][2]);
  await expect(app.get('footnote')).toHaveCount(0);

  await app.doubleTap('footnotes-2-3');
  await expect(app.get('footnote')).toHaveText(shipped(footnotesFile('en', 1))['2:3'].split('\n'));
  await expectAtTop(app, 2, 3);
  await app.get('ayat').hover();
  await page.mouse.wheel(0, 4000);
  await expect(app.get('ayah-2-3')).toHaveCount(0);
  await expect(app.get('footnote')).toHaveCount(0);

  await page.goto('./?page=Credits');
  await expect(app.get('credits')).toContainText(
    /Saheeh International · English\s*From QuranEnc.com, version 1.1.2/,
  );
});

test('a reference has one result, and whole words come before surahs', async ({ app }) => {
  await app.open({ stored: quranUser() });
  await app.tap('tab-library', 'open-quran');
  const rows = app.get('search-results').getByRole('button');
  const search = (typed) => app.get('quran-search').fill(typed);

  await search('٢:٢٥٥');
  await expect(rows).toHaveText([/Al-Baqarah 2:255/]);
  await expect(app.get('found-count')).toHaveCount(0);
  await search('ant');
  await expect(rows).toHaveText([/An-Naml 27:18/, /The Ants/]);
  await search('2:300');
  await expect(app.get('beyond')).toHaveText('Al-Baqarah ends at ayah 286.');
  await search('page 700');
  await expect(app.get('nothing-found')).toHaveText('The last page of this print is 604.');
  await search('para 23');
  await expect(rows).toHaveText([hasLines ? /Ya-Sin 36:22/ : /Ya-Sin 36:28/]);
  await search('page 50');
  await app.tap('found-page-50');
  await expect(app.get('mushaf-page')).toContainText('Al Imran');
});

test('an ayah held on a page has the translation that it shares with others', async ({
  app,
  page,
}) => {
  test.skip(!hasLines, 'This build lacks the printed lines.');
  await app.open({ stored: quranUser({ at: '1:1', reader: { translation: 'tr' } }) });
  await page.goto('./?page=Mushaf&print=madinah&number=604');
  const lines = app.get('mushaf-page').getByTestId('mushaf-line');
  await lines.last().click({ delay: 700 });
  await expect(app.get('ayah-114-6').getByTestId('translation')).toHaveText(surahsOf('tr')[113][5]);
});
