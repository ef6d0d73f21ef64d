import { readFileSync } from 'node:fs';
import {
  asCsv,
  inLondon,
  inLondonBy,
  mosqueRow,
  mosqueRows,
  withTable,
} from '../tests/support/mosqueTable';
import { expect, test } from './support/app';
import { readStorage } from './support/browserStorage';

test.use({ timezoneId: 'Europe/London', deviceScaleFactor: 3 });
const now = inLondon('2027-02-12 12:00');
const MONTH = mosqueRows(8, 30);

async function reopenOnceSaved(page, key, text) {
  await expect.poll(async () => (await readStorage(page))[key]).toContain(text);
  await page.goto('./');
}

test('a misprint is named, nothing is lost, and the mended table is used', async ({
  app,
  page,
}) => {
  await app.open({ now, stored: inLondonBy() });
  await app.tap('open-method', 'open-mosque', 'open-import');
  await app.get('table-name').fill('Mill Lane');
  const misprinted = asCsv(MONTH.map((row, at) => (at === 2 ? { ...row, maghrib: '16:40' } : row)));
  await app.get('table-text').fill(misprinted);
  await app.tap('check-table');
  await expect(app.get('table-problem')).toContainText(
    'Iftar at 16:40 on Wed 10 Feb 2027 is before',
  );
  await expect(app.get('problem-line')).toContainText('Line 4');
  await app.tap('problem-close', 'back', 'cancel');
  await expect(app.get('table-text')).toHaveValue(misprinted);

  const chooser = page.waitForEvent('filechooser');
  await app.tap('choose-file');
  await (
    await chooser
  ).setFiles({ name: 'sheet.csv', mimeType: 'text/csv', buffer: Buffer.from(asCsv(MONTH)) });
  await expect(app.get('table-text')).toHaveValue(asCsv(MONTH));
  await app.tap('check-table', 'use-table');
  await expect(app.get('saved-table-name')).toHaveValue('Mill Lane');
  await reopenOnceSaved(page, 'mosques', 'Mill Lane');
  await expect(app.get('open-method')).toContainText('Mill Lane');
  await app.tap('tab-prayer-times');
  await expect(app.get('time-fajr')).toHaveText(mosqueRow(12).fajr);
});

test('a time is corrected, and one left blank is calculated and says so', async ({ app, page }) => {
  await app.open({ now, stored: withTable(MONTH) });
  await app.tap('open-method');
  await expect(app.get('method-MWL')).not.toContainText(mosqueRow(12).fajr);
  await app.tap('open-mosque', 'day-2027-02-12');
  await app.get('correct-maghrib').fill('440');
  await app.tap('save-day');
  await expect(app.get('table-problem')).toContainText('before the sun sets');
  await app.get('correct-maghrib').fill('5,16');
  await app.get('correct-isha').fill('');
  await app.tap('save-day');
  await expect(app.get('day-2027-02-12')).toContainText('17:16');
  await reopenOnceSaved(page, 'table:place-0', '"maghrib":"17:16"');
  await expect(app.get('calculated-note')).toContainText('Muslim World League: Isha.');
});

test('one row sets the method, after the month has been shown', async ({ app, page }) => {
  await app.open({ now, stored: inLondonBy() });
  await app.tap('open-method', 'open-mosque', 'open-match');
  await app.get('match-0-sehriEnd').fill(mosqueRow(8).fajr);
  await app.get('match-0-maghrib').fill(mosqueRow(8).maghrib);
  await app.tap('find-match');
  await expect(app.get('match-found')).toContainText('Fajr at 13.5°');
  await app.tap('use-match');
  await expect(app.get('method-Own')).toBeChecked();
  await reopenOnceSaved(page, 'places', 'Own');
  await expect(app.get('open-method')).toContainText('Own angles');
});

test('the picture holds the whole month', async ({ app, page }) => {
  await app.open({ now, stored: withTable(MONTH) });
  await app.tap('open-timetable', 'share-files');
  const download = page.waitForEvent('download');
  await app.tap('share-picture');
  const png = readFileSync(await (await download).path());
  if (process.env.SCREENSHOTS)
    await (await download).saveAs(`${process.env.SCREENSHOTS}/month.png`);
  const { height } = await app.get('month-picture').boundingBox();
  expect(png.readUInt32BE(20) / 3).toBeCloseTo(height, -1);
});
