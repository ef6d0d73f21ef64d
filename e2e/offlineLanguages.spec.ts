// A browser stores the app and the translations in use, and others once they are chosen.
import { readdirSync } from 'node:fs';
import { quranUser } from '../tests/support/quranRecords';
import { surahsOf } from '../tests/support/quranSources';
import { expect, test } from './support/app';
import { seedStorage } from './support/browserStorage';
import {
  reopenAsNext,
  startSite,
  startStoredSite,
  stored,
  storedFiles,
  translationsAmong,
  update,
} from './support/site';

test.use({ serviceWorkers: 'allow' });

const NEEDS_CONNECTION = 'This needs a connection the first time';
const cutOff = (_path, response) => response.destroy();
const isTranslation = (path) => path.startsWith('translations/');

async function firstVisit(page, user) {
  const site = await startSite('/apps/ramadan/');
  await seedStorage(page, site.url, quranUser(user));
  await page.goto(site.url);
  await stored(page);
  return site;
}

/** The site does not answer for paths that hold `part`, until the returned function is called. */
function holdBack(site, part) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  site.intercept = (path) => path.includes(part) && held;
  return release;
}

const untilStored = (page, code) =>
  expect
    .poll(async () => (await storedFiles(page)).filter((path) => path.includes(`/${code}/`)))
    .toHaveLength(readdirSync(`dist/translations/${code}`).length);

/** The first and the last of the seven parts. */
async function expectToRead(page, site, code) {
  for (const surah of [1, 112]) {
    await page.goto(`${site.url}?page=Reader&at=${surah}:2`);
    await expect(page.getByTestId(`ayah-${surah}-2`)).toContainText(surahsOf(code)[surah - 1][1]);
  }
}

test.describe('in a browser that speaks Urdu', () => {
  test.use({ locale: 'ur-PK' });

  test('a first visit takes Urdu alone, which then works offline', async ({ page }) => {
    const site = await startStoredSite(page);
    await site.stop();
    expect(translationsAmong(site.requested)).toEqual(['ur']);
    await expectToRead(page, site, 'ur');
    await expect(page.locator('html')).toHaveAttribute('lang', 'ur');
  });
});

test('in Arabic, a search in English words works offline', async ({ app, page }) => {
  const site = await firstVisit(page, { settings: { locale: 'ar' } });
  await site.stop();
  await page.goto(`${site.url}?page=Quran`);
  await app.get('quran-search').fill('decreed upon you is fasting');
  await expect(app.get('found-2-183')).toBeVisible();
});

test('a language chosen before the app has been stored is not kept waiting, and is stored with it', async ({
  app,
  page,
}) => {
  const site = await startSite();
  const release = holdBack(site, '.ttf');
  await page.goto(`${site.url}?page=Language`);
  await app.tap('language-tr');
  await expect(page.locator('html')).toHaveAttribute('lang', 'tr');
  release();
  await stored(page);
  await site.stop();
  await expectToRead(page, site, 'tr');
});

test('another language says that it needs a connection, and with one is stored', async ({
  app,
  page,
}) => {
  const site = await firstVisit(page);
  site.intercept = cutOff;
  await page.goto(`${site.url}?page=Language`);
  await app.tap('language-bn');
  await expect(app.get('language-bn')).toContainText(NEEDS_CONNECTION);
  await expect(app.get('language-en')).toBeChecked();

  const release = holdBack(site, 'translations/');
  await app.tap('language-bn');
  await expect(app.get('language-bn')).toContainText('Downloading');
  release();
  await expect(app.get('language-bn')).toBeChecked();
  await site.stop();
  await expectToRead(page, site, 'bn');

  await page.goto(`${site.url}?page=Language`);
  await app.tap('language-en');
  await expect(app.get('language-en')).toBeChecked();
});

test('a slow download does not undo a later choice', async ({ app, page }) => {
  const site = await firstVisit(page);
  const release = holdBack(site, 'translations/ur');
  await app.tap('open-settings', 'open-language', 'language-ur', 'back');
  await app.tap('open-language', 'language-id');
  await expect(app.get('language-id')).toBeChecked();
  release();
  await untilStored(page, 'ur');
  await page.waitForTimeout(500);
  await expect(app.get('language-id')).toBeChecked();
  await site.stop();
});

test('a translation is stored when chosen, and a front page is never stored in its place', async ({
  app,
  page,
}) => {
  const site = await firstVisit(page);
  site.intercept = (_path, response) =>
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('<!doctype html>');
  await page.goto(`${site.url}?page=Reader`);
  await app.tap('reader-display', 'translation-tr');
  await expect(app.get('translation-tr')).toContainText(NEEDS_CONNECTION);
  await expect(app.get('translation-en')).toBeChecked();

  site.intercept = () => {};
  await app.tap('translation-tr');
  await expect(app.get('translation-tr')).toBeChecked();
  await site.stop();
  await expectToRead(page, site, 'tr');
});

test('a translation that came with the records is stored once they are read', async ({
  app,
  page,
}) => {
  const site = await firstVisit(page, { reader: { translation: 'id' } });
  await app.tap('tab-library', 'open-quran');
  await untilStored(page, 'id');
  await site.stop();
  await expectToRead(page, site, 'id');
});

test('a new release keeps the stored languages offline, and nothing of the old one', async ({
  app,
  page,
}) => {
  test.slow();
  const site = await firstVisit(page);
  await app.tap('open-settings', 'open-language', 'language-ur');
  await expect(app.get('language-ur')).toBeChecked();
  const { length } = await storedFiles(page);

  site.isNext = true;
  site.intercept = (path, response) => isTranslation(path) && cutOff(path, response);
  expect(await update(page), 'without its translations').toBe('redundant');
  site.intercept = () => {};
  expect(await update(page)).toBe('installed');
  await site.stop();
  await expectToRead(page, site, 'ur');

  const next = await reopenAsNext(page, site.url);
  await expectToRead(next, site, 'ur');
  await next.goto(`${site.url}?page=Language`);
  await next.getByTestId('language-en').click();
  await expect(next.getByTestId('language-en')).toBeChecked();
  await expectToRead(next, site, 'en');

  const files = await storedFiles(next);
  expect(translationsAmong(files)).toEqual(['en', 'ur']);
  expect(files.filter((path) => /(?<!\.next)\.js$/.test(path))).toEqual([]);
  expect(files).toHaveLength(length);
});

test('after a release that noted no translations, as 0.2 did, all of them stay', async ({
  page,
}) => {
  const site = await firstVisit(page, { reader: { translation: 'bn' } });
  await page.waitForLoadState('networkidle');
  await page.evaluate(async () => {
    for (const name of await caches.keys())
      if (name.startsWith('translation')) await caches.delete(name);
  });
  site.isNext = true;
  expect(await update(page)).toBe('installed');
  await site.stop();
  await expectToRead(await reopenAsNext(page, site.url), site, 'bn');
});
