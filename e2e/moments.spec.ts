import { TORONTO, inLahore } from '../tests/support/places';
import { EVERY_ALARM, storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';

const stored = storedRecords({ ...EVERY_ALARM, settings: { clock24: false } });

test('a double tap on Maghrib’s minus leaves the warning unanswered', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open({ now: inLahore('2027-02-13 12:00'), stored });
  await app.tap('tab-prayer-times', 'row-maghrib');
  await app.doubleTap('offset-maghrib-less');
  await expect(page.getByRole('dialog')).toContainText('This shortens the fast');
  await app.tap('cancel');
  await expect(app.get('offset-maghrib')).toHaveText('0');
});

test('a double tap on a row opens its stepper, and steps nothing', async ({ app, page }) => {
  await app.open({ stored });
  await app.tap('tab-prayer-times');
  const { x, y, width, height } = await app.get('row-asr').boundingBox();
  await page.mouse.dblclick(x + width - 24, y + height / 2, { delay: 30 });
  await expect(app.get('offset-asr')).toHaveText('0');
});

test('on a small phone, each moment shows its card and the alarm without scrolling', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ now: inLahore('2027-02-07 19:00'), stored });
  for (const [time, text] of [
    ['02-07 20:00', 'The first fast begins in'],
    ['03-05 18:05', 'It’s time for iftar'],
    ['03-05 22:00', 'Time left to eat'],
  ]) {
    await app.jumpTo(inLahore(`2027-${time}`));
    await expect(app.get('fast-card')).toContainText(text);
    await expect(app.get('fast-card')).toBeInViewport({ ratio: 1 });
    await expect(app.get('open-alarms')).toBeInViewport({ ratio: 1 });
  }
  await expect(app.get('today-dates')).toContainText('Night of 27 Ramadan');
});

test('the timetable marks Fridays and the last ten nights', async ({ app, page }) => {
  await app.open({ now: inLahore('2027-01-20 12:00'), stored });
  await app.tap('open-timetable');
  await expect(app.get('timetable-row').filter({ hasText: 'Jumu’ah' })).toHaveText([
    /Fri 12 Feb/,
    /Fri 19 Feb/,
    /Fri 26 Feb/,
    /Fri 5 Mar/,
  ]);
  await expect(page.getByLabel(/Last ten nights/)).toHaveCount(10);
  await expect(app.get('last-ten')).toContainText('begin at iftar on Sat 27 Feb');
});

test('the timetable’s other clock is named in view', async ({ app }) => {
  await app.open({ stored: storedRecords({ places: [TORONTO] }) });
  await app.tap('open-timetable');
  await expect(app.get('timetable-today')).toBeVisible();
  await expect(app.get('other-clock').last()).toBeInViewport({ ratio: 1 });
});

test('“copied” goes when the dates change', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-write']);
  await page.addInitScript(() => (navigator.canShare = () => false));
  await app.open({ stored });
  await app.tap('open-timetable', 'share-timetable');
  await expect(page.getByText('The timetable is copied')).toBeVisible();
  await app.tap('moon-sighting', 'hijri-adjust-more', 'sheet-done');
  await expect(page.getByText('The timetable is copied')).toHaveCount(0);
});
