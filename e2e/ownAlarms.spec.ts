import { inLahore } from '../tests/support/places';
import { sehri } from '../tests/support/storedAlarms';
import { storedAlarms } from '../tests/support/storedRecords';
import { expect, test } from './support/app';
import { ensureDevotions } from './support/devotions';

test('an alarm is made from a starting point, edited and deleted', async ({ app }) => {
  await app.open({ stored: storedAlarms([]) });
  await app.tap('open-alarms', 'add-alarm', 'save-alarm');
  await expect(app.get('alarm-problem')).toContainText('Give the alarm a label');
  await app.tap('starter-lastCall', 'save-alarm');
  await expect(app.get('custom-alarm')).toHaveText('Last callRings tomorrow 05:14');

  await app.tap('custom-alarm');
  await app.get('alarm-minutes').fill(' ٢٠ ');
  await app.tap('back', 'cancel', 'save-alarm');
  await expect(app.get('custom-alarm')).toContainText('Rings tomorrow 05:04');

  await app.tap('custom-alarm', 'delete-alarm', 'confirm');
  await expect(app.get('open-pending')).toContainText('Nothing is set');
  await expect(app.get('custom-alarm')).toHaveCount(0);
});

test('the daily hadith takes its time from the browser’s input', async ({ app, context }) => {
  await ensureDevotions({ context });
  await app.open({ stored: storedAlarms([]) });
  await app.tap('open-alarms', 'hadith-switch');
  await app.get('hadith-time').fill('22:45');
  await expect(app.get('open-pending')).toContainText('Set until Thu 18 Feb');
  await expect(app.get('hadith-switch')).toContainText('Rings today 22:45');
});

test('of two tabs one rings, and its snooze reaches the other', async ({ app, page, context }) => {
  await app.open({ stored: storedAlarms([sehri()]) });
  const other = await context.newPage();
  await other.goto(page.url());
  const tabs = [page, other];
  for (const tab of tabs) {
    await tab.getByTestId('open-alarms').click();
    await expect(tab.getByTestId('open-pending')).toContainText('Set until');
  }

  await app.jumpTo(inLahore('2027-02-13 04:54'));
  for (const tab of tabs) await expect(tab.getByTestId('rings-again')).toContainText('05:00');
  const sheets = await Promise.all(tabs.map((tab) => tab.getByTestId('snooze').count()));
  expect([...sheets].sort()).toEqual([0, 1]);
  await tabs[sheets.indexOf(1)].getByTestId('snooze').click();
  for (const tab of tabs) await expect(tab.getByTestId('rings-again')).toContainText('04:59');
});
