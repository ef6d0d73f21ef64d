import { readFileSync } from 'node:fs';
import {
  asCsv,
  inLondon,
  inLondonBy,
  mosqueRow,
  mosqueRows,
  withTable,
} from '../tests/support/mosqueTable';
import { LONDON } from '../tests/support/places';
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
  await app.tap('open-settings', 'open-method', 'open-mosque', 'open-import');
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
  await app.tap('open-settings');
  await expect(app.get('open-method')).toContainText('Mill Lane');
  await app.tap('back');
  await app.tap('tab-prayer-times');
  await expect(app.get('time-fajr')).toHaveText(mosqueRow(12).fajr);
});

test('a time is corrected, and one left blank is calculated and says so', async ({ app, page }) => {
  await app.open({ now, stored: withTable(MONTH) });
  await app.tap('open-settings', 'open-method');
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
  await app.tap('open-settings', 'open-method', 'open-mosque', 'open-match');
  await app.get('match-0-sehriEnd').fill(mosqueRow(12).fajr);
  await app.get('match-0-maghrib').fill(mosqueRow(12).maghrib);
  await app.tap('find-match');
  await expect(app.get('match-found')).toContainText('Fajr at 13.5°');
  // Isha was not typed, and stays as it was.
  await expect(app.get('day-2027-02-12')).not.toContainText('Isha');
  await app.tap('use-match');
  await expect(app.get('method-Own')).toBeChecked();
  await reopenOnceSaved(page, 'places', 'Own');
  await app.tap('open-settings');
  await expect(app.get('open-method')).toContainText('Own angles');
});

test('the picture holds the whole month, and a double tap saves one file', async ({
  app,
  page,
}) => {
  await app.open({ now, stored: withTable(MONTH) });
  await app.tap('open-timetable', 'share-files');
  const saved = [];
  page.on('download', (file) => saved.push(file.suggestedFilename().slice(-3)));
  // However slow the machine, the second tap is a quick one.
  await page.clock.setFixedTime(now);
  await app.doubleTap('share-calendar');
  const download = page.waitForEvent('download', (file) =>
    file.suggestedFilename().endsWith('png'),
  );
  await app.tap('share-picture');
  const png = readFileSync(await (await download).path());
  expect(saved).toEqual(['ics', 'png']);
  if (process.env.SCREENSHOTS)
    await (await download).saveAs(`${process.env.SCREENSHOTS}/month.png`);
  const { height } = await app.get('month-picture').boundingBox();
  expect(png.readUInt32BE(20) / 3).toBeCloseTo(height, -1);
});

async function paste(app, text) {
  await app.open({ now, stored: inLondonBy() });
  await app.tap('open-settings', 'open-method', 'open-mosque', 'open-import');
  await app.get('table-name').fill('Mill Lane');
  await app.get('table-text').fill(text);
  await app.tap('check-table');
}

test('misprints are corrected or left out where they stand', async ({ app }) => {
  const changes = { 2: { maghrib: '16:40' }, 3: { date: '2027-02-31' }, 9: { fajr: '5:4b' } };
  await paste(app, asCsv(MONTH.map((row, at) => ({ ...row, ...changes[at] }))));
  await expect(app.get('table-problem')).toContainText('no date that can be read');
  await app.get('correction').fill(Object.values(MONTH[3]).join());
  await app.tap('use-correction');
  await expect(app.get('correction')).toHaveValue('16:40');
  await app.get('correction').fill(MONTH[2].maghrib);
  await app.tap('use-correction');
  await expect(app.get('problem-line')).toContainText('5:4b');
  await app.tap('answer-leftOut');
  await expect(app.get('table-span')).toContainText('30 days');
  await expect(app.get('table-omissions')).toContainText('“Fajr” is left out on Wed 17 Feb 2027');
  await expect(app.get('day-2027-02-10')).toContainText(MONTH[2].maghrib);
});

test('a double tap answers for one misprint only', async ({ app }) => {
  const late = { 5: { fajr: '06:10' }, 15: { fajr: '05:55' } };
  await paste(app, asCsv(MONTH.map((row, at) => ({ ...row, ...late[at] }))));
  await expect(app.get('table-problem')).toContainText('13 Feb');
  await app.get('answer-printed').dblclick({ delay: 60 });
  await expect(app.get('table-problem')).toContainText('23 Feb');
});

test('a correction that is confirmed is kept, and not the misprint', async ({ app }) => {
  await paste(app, asCsv(MONTH.map((row, at) => (at === 5 ? { ...row, fajr: '06:25' } : row))));
  await app.get('correction').fill('6:05');
  await app.tap('use-correction');
  await expect(app.get('table-problem')).toContainText('06:05');
  await app.tap('answer-printed');
  await expect(app.get('day-2027-02-13')).toContainText('06:05');
});

test('the review shows each column’s role, and one choice changes the school', async ({ app }) => {
  await paste(
    app,
    ',Fiqh Hanafi,,Fiqh Jafria,\nDate,Sehri,Iftar,Sehri,Iftar\n13 Feb,5:25,17:13,5:15,17:23',
  );
  await expect(app.get('column-3')).toContainText('Fiqh Jafria Sehri · 5:15Another school’s');
  await app.tap('column-3', 'role-sehriEnd');
  await expect(app.get('column-4')).toContainText('Maghrib and iftar');
  await expect(app.get('day-2027-02-13')).toContainText(/05:15.*17:23/);
  await app.tap('column-4', 'role-leftOut');
  await expect(app.get('table-warnings')).toContainText('gives no iftar');
});

test('a day is corrected on the user’s 12-hour clock', async ({ app }) => {
  await app.open({
    now,
    stored: withTable(MONTH, { settings: { method: 'MWL', clock24: false } }),
  });
  await app.tap('open-settings', 'open-method', 'open-mosque', 'day-2027-02-12');
  await expect(app.get('correct-maghrib')).toHaveValue(mosqueRow(12).maghrib.replace('17', '5'));
});

test('the row to match is today’s, or that of a date that is picked', async ({ app }) => {
  await app.open({ now, stored: inLondonBy() });
  await app.tap('open-settings', 'open-method', 'open-mosque', 'open-match');
  await expect(app.get('match-0-date')).toHaveValue('2027-02-12');
  await app.get('match-0-date').fill(mosqueRow(40).date);
  await app.get('match-0-sehriEnd').fill(mosqueRow(40).fajr);
  await app.get('match-0-maghrib').fill(mosqueRow(40).maghrib);
  await app.tap('find-match');
  await expect(app.get(`day-${mosqueRow(40).date}`)).toContainText(mosqueRow(40).fajr);
});

test('the row that Today asks for is saved, and Today is shown again', async ({ app }) => {
  const { date, fajr, maghrib } = mosqueRow(1);
  const matched = {
    method: 'MWL',
    rows: { [date]: { sehriEnd: fajr, maghrib } },
    partsOn: '2027-02-14',
  };
  await app.open({ now, stored: inLondonBy({ places: [{ ...LONDON, method: 'MWL', matched }] }) });
  await app.tap('match-ending-action');
  await expect(app.get('match-0-sehriEnd')).toHaveValue(fajr);
  await app.get('match-1-sehriEnd').fill(mosqueRow(12).fajr);
  await app.get('match-1-maghrib').fill(mosqueRow(12).maghrib);
  await app.tap('find-match', 'use-match');
  await app.tap('open-settings');
  await expect(app.get('open-method')).toContainText('Own angles');
  await app.tap('back');
  await expect(app.get('match-ending')).toHaveCount(0);
});
