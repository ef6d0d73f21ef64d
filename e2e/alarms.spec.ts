import { readFileSync } from 'node:fs';
import { inLahore } from '../tests/support/places';
import { sehri } from '../tests/support/storedAlarms';
import { storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';
import { pendingIds } from './support/pending';

const SEHRI_ON = { alarms: [sehri()] };

/** The files that real audio elements are part-way through. */
const sounding = (page) =>
  page.evaluate(() =>
    window.started
      .filter((audio) => !audio.paused && audio.currentTime > 0)
      .map(({ src }) => src.match(/(\w+)-[\w-]{8}\.\w+$/)[1]),
  );

test.beforeEach(({ context }) =>
  context.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.started = [];
    HTMLMediaElement.prototype.play = function () {
      window.started.push(this);
      return play.call(this);
    };
  }),
);

test('the open tab rings for sehri until it is stopped, then sets another day', async ({
  app,
  page,
}) => {
  await app.open({ stored: storedRecords(SEHRI_ON) });
  await app.tap('open-alarms');
  await expect(app.get('system-note')).toContainText('only while this tab is open');
  await expect(app.get('open-pending')).toContainText('Set until Fri 19 Feb');

  await app.jumpTo(inLahore('2027-02-13 04:54'));
  await expect(page.getByRole('dialog')).toContainText('Sehri ends at 05:24');
  await expect.poll(() => sounding(page)).toEqual(['sehri']);
  await app.tap('stop-ringing');
  await expect.poll(() => sounding(page)).toEqual([]);
  await expect(app.get('open-pending')).toContainText('Set until Sat 20 Feb');
});

test('a ring whose sound cannot be loaded says so, and lets the system sound', async ({
  app,
  page,
}) => {
  await page.route('**/sehri-*.wav', (route) => route.abort());
  await page.addInitScript(() => {
    window.silences = [];
    window.Notification = class {
      constructor(_title, { silent }) {
        window.silences.push(silent);
      }
      close() {}
    };
  });
  await app.open({ stored: storedRecords(SEHRI_ON) });
  await app.tap('open-alarms');
  await expect(app.get('open-pending')).toContainText('Set until Fri 19 Feb');
  await app.jumpTo(inLahore('2027-02-13 04:54'));
  await expect(app.get('ring-mute')).toContainText('could not be played');
  expect(await page.evaluate(() => window.silences)).toEqual([true, false]);
});

test('a tab that slept through sehri does not ring late', async ({ app, page }) => {
  await app.open({ stored: storedRecords(SEHRI_ON) });
  await app.tap('open-alarms');
  await expect(app.get('open-pending')).toContainText('Set until Fri 19 Feb');
  await app.jumpTo(inLahore('2027-02-13 08:00'));
  await expect(app.get('open-pending')).toContainText('Set until Sat 20 Feb');
  expect(await page.evaluate(() => window.started.length)).toBe(0);
});

test('a lead raised past now still rings after a reload', async ({ app, page }) => {
  await app.open({ stored: storedRecords(SEHRI_ON), now: inLahore('2027-02-13 04:50') });
  await app.tap('open-alarms');
  await expect(app.get('open-pending')).toContainText('Set until');
  await app.tap('sehri-lead-more', 'sehri-lead-more', 'sehri-lead-more');
  await page.reload();
  await expect(app.get('sehri-lead')).toHaveText('45');
  await expect(app.get('open-pending')).toContainText('Set until');
  await expect(app.get('sehri-switch')).toContainText('Rings today 04:54');
  await app.jumpTo(inLahore('2027-02-13 04:54'));
  await expect(page.getByRole('dialog')).toContainText('Sehri ends at 05:24');

  await app.tap('stop-ringing');
  await expect(app.get('open-pending')).toContainText('Set until Sat 20 Feb');
  await page.reload();
  await expect(app.get('open-pending')).toContainText('Set until Sat 20 Feb');
});

test('the test alarm rings after ten seconds, and gives up after five minutes', async ({
  app,
  page,
}) => {
  await app.open({ stored: storedRecords() });
  await app.tap('open-alarms', 'test-alarm');
  await expect(app.get('test-set')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect.poll(() => sounding(page)).toEqual(['sehri']);
  await page.clock.fastForward(300_000);
  await expect.poll(() => sounding(page)).toEqual([]);
});

test('a bell steps through silent, azan and off', async ({ app, page }) => {
  await app.open({ stored: storedRecords() });
  await app.tap('tab-prayer-times', 'bell-asr', 'bell-isha', 'bell-isha');
  await expect(app.get('bell-asr')).toContainText('Silent');
  await expect(app.get('bell-isha')).toContainText('Azan');
  await app.tap('bell-isha', 'tab-today', 'open-alarms', 'open-pending');
  await expect
    .poll(async () => (await pendingIds(page)).map((id) => id.split('-')[1]))
    .toEqual(Array(7).fill('asr'));
});

test('a double tap on a pause sets it once, and Today resumes it', async ({ app }) => {
  await app.open({ stored: storedRecords(SEHRI_ON), now: inLahore('2027-02-13 12:00') });
  await app.tap('open-alarms', 'azan-switch');
  await app.doubleTap('open-quiet');
  await expect(app.get('quiet-date')).toBeVisible();
  await app.tap('quiet-hours-8', 'back');
  await expect(app.get('quiet-until')).toContainText('Quiet until today 20:00');
  await app.tap('quiet-resume');
  await expect(app.get('quiet-until')).toHaveCount(0);
});

test('a preview really plays, alone, and stops on leaving', async ({ app, page }) => {
  const index = readFileSync('sounds/index.js', 'utf8');
  const hasRecording = index.includes('azan_full');
  const previews = hasRecording
    ? {
        full: 'azan_full',
        ...(index.includes('azan_fajr') && { fajr: 'azan_fajr' }),
        short: 'azan_short',
        chime: 'chime',
      }
    : { chime: 'chime' };
  await app.open({ stored: storedRecords() });
  await app.tap('open-settings');
  await expect(app.get('no-recording')).toHaveCount(hasRecording ? 0 : 1);
  for (const [sound, file] of Object.entries(previews)) {
    await app.tap(`preview-${sound}`);
    await expect.poll(() => sounding(page)).toEqual([file]);
  }
  await app.tap('back');
  await expect.poll(() => sounding(page), { timeout: 1000 }).toEqual([]);
});

test.describe('with notifications refused', () => {
  test.use({ permissions: [] });

  test('allowing them without leaving the page sets the alarm', async ({ app, context }) => {
    await app.open({ stored: storedRecords(SEHRI_ON) });
    await app.tap('open-alarms');
    await expect(app.get(/^obstacle-(denied|unasked)$/)).toBeVisible();
    await context.grantPermissions(['notifications']);
    await expect(app.get('open-pending')).toContainText('Set until Fri 19 Feb');
    await expect(app.get(/^obstacle-/)).toHaveCount(0);
  });

  test('nothing is set, and every page that matters says so', async ({ app }) => {
    await app.open({ stored: storedRecords() });
    await app.tap('open-alarms', 'sehri-switch');
    await expect(app.get(/^obstacle-(denied|unasked)$/)).toBeVisible();
    await expect(app.get('open-pending')).toContainText('Nothing is set');
    await app.tap('test-alarm');
    await expect(app.get('test-problem')).toContainText('until notifications are allowed');
    await app.tap('back');
    await expect(app.get('open-alarms')).toContainText('Alarms will not ring');
    await app.tap('tab-prayer-times', 'bell-fajr');
    await expect(app.get(/^obstacle-(denied|unasked)$/)).toBeVisible();
  });
});
