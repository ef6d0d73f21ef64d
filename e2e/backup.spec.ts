import { readFileSync } from 'node:fs';
import { backupOf } from '../tests/support/backups';
import { TORONTO } from '../tests/support/places';
import { quranUser } from '../tests/support/quranRecords';
import { EVERY_ALARM, storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';
import { chooseBackup } from './support/backupFiles';
import { readStorage } from './support/browserStorage';

test.use({ viewport: { width: 360, height: 640 } });

test('a new user restores a file in a hurry, and saves the same records again', async ({
  app,
  page,
}) => {
  const stored = quranUser({ ...EVERY_ALARM, at: '3:106', marked: ['2:255'] });
  await app.open();
  await app.tap('open-backup');
  await chooseBackup({ app, page }, backupOf(stored));
  await expect(app.get('backup-places')).toContainText('Lahore');
  await app.doubleTap('confirm');
  await expect(app.get('backup-restored')).toBeInViewport();
  expect(await readStorage(page)).toMatchObject(stored);

  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('backup-save')]);
  const { records } = JSON.parse(readFileSync(await download.path(), 'utf8'));
  expect(records).toMatchObject(JSON.parse(backupOf(stored)).records);
  expect(records.rings).toBeUndefined();

  await app.tap('backup-done');
  await expect(app.get('open-alarms')).toContainText('04:54');
});

test('another tab follows a restore, and its undo', async ({ app, page, context }) => {
  await app.open({ stored: storedRecords() });
  const other = await context.newPage();
  await other.goto('./');
  await app.tap('open-settings', 'open-backup');
  await chooseBackup({ app, page }, backupOf(storedRecords({ places: [TORONTO] })));
  await app.tap('confirm');
  await expect(other.getByTestId('today-place')).toContainText('Toronto');
  await app.tap('backup-restored-action', 'confirm');
  await expect(other.getByTestId('today-place')).toContainText('Lahore');
});

for (const isGranted of [true, false]) {
  test(`storage that lasts is asked for with the first write, and is ${isGranted ? 'given' : 'refused'}`, async ({
    app,
    page,
  }) => {
    await page.addInitScript((answer) => {
      navigator.storage.persist = async () => ((globalThis.asked = true), answer);
    }, isGranted);
    await app.open();
    await app.tap('onboarding-skip');
    await expect.poll(() => page.evaluate('globalThis.asked')).toBe(true);
    await page.goto('./?page=Backup');
    await expect(app.get('backup-privacy')).toContainText('where your saved places are');
    await expect(app.get('backup-evictable')).toHaveCount(isGranted ? 0 : 1);
  });
}
