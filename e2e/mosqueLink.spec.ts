import jsQR from 'jsqr';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { SAMPLE_LINK, TYPED, congregationRows, following } from '../tests/support/mosqueLink';
import { asDays, inLondon, inLondonBy } from '../tests/support/mosqueTable';
import { expect, test } from './support/app';
import { readStorage } from './support/browserStorage';

test.use({ timezoneId: 'Europe/London', viewport: { width: 360, height: 640 } });
const now = inLondon('2027-02-12 12:00');
const YEAR = congregationRows(1, 365);
const sender = (settings = {}) => ({
  now,
  stored: following(YEAR, { place: { congregations: TYPED }, settings }),
});

function codeIn(png) {
  const { data, width, height } = PNG.sync.read(png);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** As a chat app passes a picture on: 1,600 px on its longer side, as a JPEG. */
async function throughChat(page, png) {
  const shrunk = await page.evaluate(async (base64) => {
    const load = async (url) => window.createImageBitmap(await (await fetch(url)).blob());
    const picture = await load(`data:image/png;base64,${base64}`);
    const scale = 1600 / Math.max(picture.width, picture.height);
    const size = { width: picture.width * scale, height: picture.height * scale };
    const canvas = Object.assign(document.createElement('canvas'), size);
    const pen = canvas.getContext('2d');
    pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
    pen.drawImage(await load(canvas.toDataURL('image/jpeg', 0.7)), 0, 0);
    return canvas.toDataURL('image/png').split(',')[1];
  }, png.toString('base64'));
  return Buffer.from(shrunk, 'base64');
}

async function downloaded({ app, page }, button) {
  const downloading = page.waitForEvent('download');
  await app.tap(button);
  return readFileSync(await (await downloading).path());
}

async function tableOf(page) {
  const stored = await readStorage(page);
  const key = Object.keys(stored).find((each) => each.startsWith('table:'));
  return key && JSON.parse(stored[key]).data;
}

test('a year’s link sets up a new browser with one tap, and no server sees it', async ({
  app,
  page,
  browser,
  baseURL,
}) => {
  await app.open(sender());
  await page.goto('./?page=ShareMosque');
  const link = await app.get('mosque-link').textContent();
  expect([link.split('#')[0], link.length <= 1200]).toEqual([baseURL, true]);

  const other = await browser.newPage({ timezoneId: 'Europe/London', serviceWorkers: 'block' });
  const requests = [];
  other.on('request', (request) => requests.push(request.url() + request.headers().referer));
  await other.clock.install({ time: now });
  await other.goto(link);
  await other.getByTestId('use-mosque').waitFor();
  await other.reload();
  await other.getByTestId('use-mosque').click();
  await expect.poll(() => tableOf(other)).toEqual(asDays(YEAR));
  await other.getByTestId('tab-prayer-times').click();
  await expect(other.getByTestId('congregation-isha')).toContainText(/Jama’ah .*\sTarawih/);
  expect([other.url(), ...requests].filter((url) => url.includes('mosque.1'))).toEqual([]);
  await other.close();
});

test('a phone’s link opens in a tab that is already open, and Back leaves it for good', async ({
  app,
  page,
}) => {
  await app.open({ now, stored: inLondonBy() });
  await app.get('fast-card').waitFor();
  await page.goto(`./#${SAMPLE_LINK.split('#')[1]}`);
  await app.get('use-mosque').waitFor();
  await page.goBack();
  await expect(app.get('fast-card')).toBeVisible();
  await expect(app.get('use-mosque')).toHaveCount(0);
  expect(await tableOf(page)).toBeUndefined();

  await page.goto('./?page=MosqueImport');
  await app.get('table-text').fill(`Our times:\n${SAMPLE_LINK}\nThanks`);
  await app.tap('check-table');
  await app.doubleTap('use-mosque');
  await expect(app.get('fast-card')).toBeVisible();
  await expect.poll(() => tableOf(page)).toEqual(asDays(congregationRows(8, 30)));
});

for (const [locale, deviceScaleFactor] of [
  ['en', 1],
  ['ur', 3],
]) {
  test.describe(() => {
    test.use({ deviceScaleFactor });
    test(`the sheet’s code is the link, also after a chat app, in ${locale} at ${deviceScaleFactor}×`, async ({
      app,
      page,
    }) => {
      await app.open(sender({ locale }));
      await app.tap('tab-prayer-times', 'share-mosque');
      const link = await app.get('mosque-link').textContent();
      if (deviceScaleFactor > 1) expect(codeIn(await app.get('qr-code').screenshot())).toBe(link);
      await app.tap('back', 'open-month', 'sheet-month-next');
      const picture = await downloaded({ app, page }, 'share-picture');
      expect(codeIn(picture)).toBe(link);
      expect(codeIn(await throughChat(page, picture))).toBe(link);
    });
  });
}

test('a month’s CSV imports back with no question, and changes no time', async ({ app, page }) => {
  await app.open({ now, stored: following(YEAR, { offsets: { isha: 4 } }) });
  await page.goto('./?page=MonthSheet&month=2027-10');
  const csv = await downloaded({ app, page }, 'share-csv');
  expect(csv.toString().trim().split('\n')).toHaveLength(32);
  await page.goto('./?page=MosqueImport');
  await app.get('table-text').fill(csv.toString());
  await app.tap('check-table', 'use-table');
  await expect.poll(async () => (await readStorage(page)).places).toContain('offsetsBeforeTable');
  expect(await tableOf(page)).toEqual(asDays(YEAR));
});
