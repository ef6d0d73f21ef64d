import { quranUser } from '../tests/support/quranRecords';
import { chaptersOf, verseAt } from '../tests/support/quranSources';
import { expect, test } from './support/app';
import { expectAtTop, scrollBy, topAyah } from './support/reader';
import { stored } from './support/site';

const read = async (app, user) => {
  await app.open({ stored: quranUser(user) });
  await app.tap('tab-library', 'continue-reading');
};

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('Today runs none of the Quran, and neither storing nor reading it asks another host', async ({
    app,
    page,
    context,
    baseURL,
  }) => {
    const [ofPage, ofWorker] = [[], []];
    context.on('request', (request) =>
      (request.serviceWorker() ? ofWorker : ofPage).push(request.url()),
    );
    await app.open({ stored: quranUser() });
    await stored(page);
    const isOfQuran = (url) => /\.text-|amiri|naskh/.test(url);
    expect(ofPage.filter(isOfQuran)).toEqual([]);
    expect(ofWorker.some(isOfQuran)).toBe(true);

    await app.tap('tab-library', 'open-quran', 'surah-2');
    const arabic = app.get('ayah-2-2').getByTestId('arabic');
    expect(await arabic.textContent()).toBe(verseAt(2, 2).text);
    await expect(arabic).toHaveCSS('font-family', 'AmiriQuran');
    await expect(arabic).toHaveCSS('direction', 'rtl');
    expect(await app.get('basmala').textContent()).toBe(verseAt(1, 1).text);
    expect([...ofPage, ...ofWorker].filter((url) => !url.startsWith(baseURL))).toEqual([]);
  });
});

for (const at of ['2:2', '2:142', '2:280', '2:285', '114:6']) {
  test(`the reader opens exactly at ${at}, and leaves the place there`, async ({ app, page }) => {
    const [surah, ayah] = at.split(':');
    await read(app, { at });
    await expectAtTop(app, surah, ayah);
    await page.waitForTimeout(500);
    await expectAtTop(app, surah, ayah);
    await app.tap('back');
    await expect(app.get('continue-reading')).toContainText(`Ayah ${ayah} `);
  });
}

test('the place follows scrolling, through a reload, a look-up and a change of size', async ({
  app,
  page,
}) => {
  await read(app, { at: '2:100' });
  await expectAtTop(app, 2, 100);
  await scrollBy({ app, page }, -2500);
  const ayah = await topAyah(page);
  expect(ayah).toBeLessThan(98);
  await page.reload();
  await expectAtTop(app, 2, ayah);

  await app.tap('reader-display', 'text-size-more', 'text-size-more', 'transliteration-switch');
  await app.tap('translation-ur', 'sheet-done');
  await expectAtTop(app, 2, ayah);
  const row = app.get(`ayah-2-${ayah}`);
  const urdu = chaptersOf('ur')[1].verses[ayah - 1].translation;
  await expect(row.getByTestId('translation')).toHaveText(urdu);
  await expect(row.getByTestId('transliteration')).toBeVisible();

  await page.goto('./?page=Quran');
  await app.get('quran-search').fill('18:10');
  await app.tap('found-18-10');
  await expectAtTop(app, 18, 10);
  await scrollBy({ app, page }, 1500);
  await page.goto('./?page=Reader');
  await expectAtTop(app, 2, ayah);
});

test('a look-up can become the place, and the one before stays at hand', async ({ app, page }) => {
  await app.open({ stored: quranUser({ at: '2:100' }) });
  await app.tap('tab-library', 'open-quran');
  await app.get('quran-search').fill('yaseen');
  await app.tap('surah-36', 'read-from-here');
  await expect(app.get('read-from-here')).toHaveCount(0);
  await page.goto('./?page=Library');
  await expect(app.get('continue-reading')).toContainText('Ya-Sin');
  await app.tap('earlier-place');
  await expectAtTop(app, 2, 100);
});

test('the end of a surah leads to the next, and only the ninth has no basmala', async ({ app }) => {
  await read(app, { at: '8:75' });
  await app.tap('next-surah');
  await expect(app.get('ayah-9-1')).toBeInViewport();
  await expect(app.get('basmala')).toHaveCount(0);
  await app.tap('back');
  await expect(app.get('continue-reading')).toContainText('At-Tawbah');
});

test('a word search marks its words, and a wrong link leads home', async ({ app, page }) => {
  await app.open({ stored: quranUser() });
  await app.tap('tab-library', 'open-quran');
  await app.get('quran-search').fill('month of ramadhan');
  await expect(app.get('found-count')).toHaveText('1 ayah has these words');
  await expect(app.get('match').first()).toHaveText(/^month of Rama/);
  await app.get('quran-search').fill('2:300 zzz');
  await expect(app.get('nothing-found')).toBeVisible();
  await app.tap('quran-search-clear', 'list-juz', 'juz-2');
  await expectAtTop(app, 2, 142);
  await expect(app.get('juz-mark')).toHaveText('Juz 2');

  await page.goto('./?page=Reader&at=2:999');
  await expect(app.get('today-place')).toBeVisible();
});

test('while memorising, an ayah is hidden until it is tapped, by keyboard too', async ({ app }) => {
  await read(app, { at: '112:1' });
  await app.tap('memorise');
  await expect(app.get('arabic')).toHaveCount(0);
  await expect(app.get('translation')).toHaveCount(0);
  await expect(app.get('hint').first()).toHaveText(verseAt(112, 1).text.split(' ')[0]);

  await app.tap('ayah-cover');
  await expect(app.get('arabic')).toHaveText([verseAt(112, 1).text]);
  await app.get('cover-112-2').press('Enter');
  await expect(app.get('arabic')).toHaveCount(2);
  await app.tap('arabic');
  await expect(app.get('arabic')).toHaveText([verseAt(112, 2).text]);
});

test('a double tap on delete removes one bookmark, and it can be undone', async ({ app }) => {
  await app.open({ stored: quranUser({ marked: ['1:1', '2:255', '36:1'] }) });
  await app.tap('tab-library', 'open-bookmarks');
  await app.doubleTap('bookmark-delete');
  await expect(app.get('bookmark-row')).toHaveCount(2);
  await app.tap('bookmark-removed-action');
  await expect(app.get('bookmark-row')).toHaveCount(3);
  await app.get('bookmark-row').filter({ hasText: '2:255' }).click();
  await expectAtTop(app, 2, 255);
});

test('a list that is covered by the reader keeps its rows and its place', async ({ app, page }) => {
  await app.open({ stored: quranUser() });
  await app.tap('tab-library', 'open-quran');
  await app.get('surahs').hover();
  await page.mouse.wheel(0, 2000);
  await app.get('surah-36').click({ trial: true });
  const before = await app.get('surah-36').boundingBox();
  await app.tap('surah-36');
  await expect(app.get('ayah-36-1')).toBeVisible();
  await expect(app.get('surah-36')).toHaveCount(0);
  expect(await page.getByTestId(/^surah-\d/).count()).toBeLessThan(40);
  await app.tap('back');
  expect(await app.get('surah-36').boundingBox()).toEqual(before);
});
