import { LAHORE, LONDON, inLahore } from '../tests/support/places';
import { storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';

const stored = storedRecords();

test.describe('with the phone in Toronto', () => {
  test.use({ timezoneId: 'America/Toronto' });

  test('Lahore keeps its own day and clock, and both clocks are named', async ({ app }) => {
    await app.open({ now: Date.parse('2027-02-18T18:00-05:00'), stored });
    await expect(app.get('fast-card')).toContainText(
      /Fast 12 · Fri 19 Feb.*05:1\dThu 19:1\d on your phone/,
    );
    await expect(app.get('next-prayer')).toContainText('on your phone');
    await expect(app.get('other-clock')).toHaveText(
      'Times are in Asia/Karachi (UTC+5). Your phone is on America/Toronto (UTC−5).',
    );
  });
});

test('an open page lives through Ramadan, from the eve to Eid', async ({ app }) => {
  await app.open({ now: inLahore('2027-02-07 17:00'), stored });
  await expect(app.get('ramadan-card')).toBeVisible();
  for (const [time, text] of [
    ['02-07 18:00', /Fast 1 .*The first fast begins in.*Sehri ends05:28/],
    ['02-08 04:00', /Fast 1 .*Time left to eat1:27:5/],
    ['02-08 05:28', /Sehri has ended\. Iftar in12:15:5.*Sehri ended05:28/],
    ['02-08 17:44', /Fast 1 .*It’s time for iftar/],
    ['02-08 18:14', /Fast 2 .*Time left to eat/],
    ['03-08 17:00', /Fast 29 /],
  ]) {
    await app.jumpTo(inLahore(`2027-${time}`));
    await expect(app.get('fast-card')).toContainText(text);
  }
  await expect(app.get('eid-question')).toHaveCount(0);

  await app.jumpTo(inLahore('2027-03-08 19:00'));
  await expect(app.get('eid-question')).toContainText('Has Eid been announced for tomorrow?');
  await app.tap('eid-question-action');
  await expect(app.get('eid-card')).toContainText('Eid al-Fitr is on Tue 9 Mar');

  await app.jumpTo(inLahore('2027-03-09 08:00'));
  await expect(app.get('today-dates')).toContainText('1 Shawwal 1448');
  await app.tap('open-timetable');
  await expect(app.get('timetable-row')).toHaveCount(29);
});

test('shortening the fast is asked about once', async ({ app }) => {
  await app.open({ now: inLahore('2027-02-13 12:00'), stored });
  await app.tap('tab-prayer-times', 'row-maghrib', 'offset-maghrib-less', 'cancel');
  await expect(app.get('time-maghrib')).toHaveText('17:48');
  await app.tap('offset-maghrib-less', 'confirm', 'offset-maghrib-less', 'tab-today');
  await expect(app.get('fast-maghrib')).toHaveText('Iftar17:46−2 min');
});

test('an offset stops at 30 minutes', async ({ app }) => {
  await app.open({ stored: storedRecords({ offsets: { isha: 29 } }) });
  await app.tap('tab-prayer-times', 'row-isha', 'offset-isha-more');
  await expect(app.get('offset-isha-more')).toBeDisabled();
});

test('the moon-sighting choices show their result', async ({ app, page }) => {
  await app.open({ now: inLahore('2027-01-20 09:30'), stored });
  await app.tap('open-timetable', 'moon-sighting', 'hijri-adjust-more', 'short-ramadan');
  await expect(page.getByRole('dialog')).toContainText(
    /Ramadan begins Sun 7 Feb.*Eid is on Mon 8 Mar/,
  );
  await app.tap('sheet-done');
  await expect(app.get('timetable-row')).toHaveCount(29);
  await expect(app.get('timetable-row').first()).toContainText('Sun 7 Feb');
});

test('sharing copies the timetable where the browser has no share sheet', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => (navigator.canShare = () => false));
  await app.open({ stored });
  await app.tap('open-timetable', 'share-timetable');
  await expect(page.getByText('The timetable is copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `Ramadan 1448 · ${LAHORE.name}`,
  );
});

test('an estimate is marked, explained, and follows the chosen rule', async ({ app }) => {
  await app.open({
    now: Date.UTC(2027, 5, 21, 12),
    stored: storedRecords({ places: [LONDON], settings: { method: 'MWL' } }),
  });
  await expect(app.get('today-isha')).toContainText('≈23:27');
  await expect(app.get('estimate-note')).toContainText('does not get fully dark');
  await app.tap('open-settings', 'open-advanced', 'high-lat-seventh', 'back', 'back');
  await expect(app.get('today-isha')).toContainText('≈22:25');
});

test('the days page by arrow and by swipe, with a way back to today', async ({ app, page }) => {
  await app.open({ stored });
  await app.tap('tab-prayer-times', 'previous-day');
  await expect(app.get('pager-date')).toContainText('Thu 11 Feb 2027');

  const { y } = await app.get('row-asr').boundingBox();
  for (const [from, to, date] of [
    [300, 100, 'Fri 12'],
    [300, 100, 'Sat 13'],
    [100, 300, 'Fri 12'],
    [100, 300, 'Thu 11'],
    [100, 300, 'Wed 10'],
  ]) {
    await page.mouse.move(from, y + 30);
    await page.mouse.down();
    await page.mouse.move(to, y + 35, { steps: 8 });
    await page.mouse.up();
    await expect(app.get('pager-date')).toContainText(date);
  }
  await expect(app.get('offset-asr')).toHaveCount(0);
  await app.tap('back-to-today');
  await expect(app.get('pager-date')).toContainText('Fri 12 Feb 2027');
});
