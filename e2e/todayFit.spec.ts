// Today on a small screen, for someone who prays with a mosque: its most crowded state.
import { LANGUAGE_CODES } from '../src/services/i18n/languages';
import { inLondon } from '../tests/support/mosqueTable';
import { sehri } from '../tests/support/storedAlarms';
import { storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';
import { changeSettings } from './support/browserStorage';
import { TOUR, visit } from './support/tour';

test.use({ viewport: { width: 360, height: 640 }, timezoneId: 'Europe/London' });

const stored = {
  ...TOUR['congregation-awaited'].stored,
  alarms: storedRecords({ alarms: [sehri()] }).alarms,
};

for (const [name, time] of [
  ['before Jumu’ah', '2027-02-12 12:40'],
  ['before tarawih on an odd night', '2027-03-05 19:35'],
]) {
  test(`${name}, the last congregation is on the screen`, async ({ app, page }) => {
    await app.open({ stored, now: inLondon(time) });
    await expect(app.get('awaited-congregation')).toBeVisible();
    for (const locale of LANGUAGE_CODES) {
      await changeSettings(page, { locale });
      await expect(page.locator('html')).toHaveAttribute('lang', locale);
      await expect(app.get('today-isha').locator('> *').last(), locale).toBeInViewport({
        ratio: 1,
      });
    }
  });
}

test('left scrolled, it is back at the countdown when the app is next opened', async ({
  app,
  page,
}) => {
  await app.open({ stored, now: inLondon('2027-02-12 21:00') });
  await app.get('open-qibla').scrollIntoViewIfNeeded();
  await expect(app.get('today-place')).not.toBeInViewport();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(app.get('today-place')).toBeInViewport({ ratio: 1 });
});

test('the header leads to an Eid question whose answers are out of sight', async ({
  app,
  page,
}) => {
  await app.open({ stored, now: inLondon('2027-03-08 18:05') });
  await expect(app.get('to-question')).toBeVisible();
  await expect(app.get('eid-question')).not.toBeInViewport({ ratio: 1 });
  await app.doubleTap('to-question');
  await expect(app.get('eid-question')).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 360, height: 1400 });
  await expect(app.get('to-question')).toHaveCount(0);
});

test('and does so at large text', async ({ app, page, context }) => {
  const stop = { stored, now: inLondon('2027-03-08 19:00'), shows: 'to-question' };
  await visit({ app, page, context }, stop, 2);
  await expect(app.get('fast-countdown')).toBeInViewport({ ratio: 1 });
  await app.tap('to-question');
  await expect(app.get('eid-question').getByText(/^Has Eid/)).toBeInViewport({ ratio: 1 });
});
