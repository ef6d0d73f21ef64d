import { quranUser } from '../tests/support/quranRecords';
import { expect, test } from './support/app';
import { expectAtTop, scrollBy } from './support/reader';

test('a surah scrolled to its end shows its last ayah and the way on', async ({ app, page }) => {
  await app.open({ stored: quranUser({ at: '97:1' }) });
  await app.tap('tab-library', 'continue-reading');
  for (let count = 0; count < 3; count++) await scrollBy({ app, page }, 3000);
  await expectAtTop(app, 97, 5);
  await expect(app.get('next-surah')).toBeInViewport({ ratio: 1 });
  await app.tap('back');
  await expect(app.get('continue-reading')).toContainText('Ayah 5');
});
