import { storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';

/** No write can begin, as when the disk is slow, until the page that holds the lock has gone. */
const stallWrites = (page) =>
  page.evaluate(
    () => void navigator.locks.request('ramadan-prayer-time', () => new Promise(() => {})),
  );

for (const [writes, prepare] of [
  ['none of their writes has begun', stallWrites],
  ['their writes are under way', () => {}],
]) {
  test(`two tabs that reload while ${writes} keep every tap, once`, async ({
    app,
    page,
    context,
  }) => {
    await app.open({ stored: storedRecords() });
    const tabs = [page, await context.newPage()];
    for (const tab of tabs) {
      await tab.goto('./?page=Tasbeeh');
      await tab.getByTestId('tasbeeh-tap').waitFor();
    }
    await prepare(page);
    const countAndReload = (tab) =>
      Promise.all([
        tab.waitForEvent('load'),
        tab.getByTestId('tasbeeh-tap').evaluate(async (button) => {
          for (let tap = 0; tap < 5; tap++) {
            button.click();
            await new Promise((resolve) => setTimeout(resolve, 1));
          }
          location.reload();
        }),
      ]);
    await Promise.all(tabs.map(countAndReload));
    for (const tab of tabs)
      await expect(tab.getByTestId('tasbeeh-total')).toHaveText('All time: 10');
    await page.reload();
    await expect(app.get('tasbeeh-total')).toHaveText('All time: 10');
  });
}
