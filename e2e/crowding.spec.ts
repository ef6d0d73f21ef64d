// What matters stays in view on a small phone, in the states that crowd it most.
import { LANGUAGE_CODES } from '../src/services/i18n/languages';
import { LAHORE, inLahore } from '../tests/support/places';
import { EVERY_ALARM, storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';
import { changeSettings } from './support/browserStorage';
import { visit } from './support/tour';

test.use({ viewport: { width: 360, height: 640 } });

test('at 200% text, the warning on Prayer Times scrolls away', async ({ app, page, context }) => {
  const stop = { stored: storedRecords(EVERY_ALARM), refused: true, taps: ['tab-prayer-times'] };
  await visit({ app, page, context }, { ...stop, shows: /^obstacle-/ }, 2);
  await expect(app.get(/^obstacle-/)).toBeInViewport({ ratio: 1 });
  await app.get('row-isha').scrollIntoViewIfNeeded();
  await expect(app.get(/^obstacle-/)).not.toBeInViewport();
});

test('in Urdu at 200% text, a Latin name keeps its town', async ({ app, page, context }) => {
  const stored = storedRecords({ settings: { locale: 'ur' } });
  await visit({ app, page, context }, { stored, shows: 'today-place' }, 2);
  const cutOff = () =>
    page
      .getByText('Lahore')
      .filter({ visible: true })
      .evaluate((name) => name.scrollWidth - name.clientWidth);
  expect(await cutOff()).toBe(0);
  await app.tap('tab-prayer-times');
  await app.get('pager-date').waitFor();
  await expect.poll(cutOff).toBe(0);
});

test('offline, the town comes before the advice to type coordinates', async ({
  app,
  nominatim,
}) => {
  nominatim.unreachable = true;
  await app.open();
  await app.tap('choose-city');
  await app.search('Jakarta');
  await expect(app.get('place-result')).toContainText('Jakarta');
  const advice = await app.get('search-problem').boundingBox();
  expect((await app.get('place-result').boundingBox()).y).toBeLessThan(advice.y);
});

test('in Arabic, the first of the 99 Names is on the right', async ({ app, page }) => {
  await app.open({ stored: storedRecords({ settings: { locale: 'ar' } }) });
  await page.goto('./?page=Names');
  const left = async (number) => (await app.get(`name-${number}`).boundingBox()).x;
  await expect.poll(async () => (await left(1)) - (await left(2))).toBeGreaterThan(100);
});

test('Settings fits in two screens, in every language', async ({ app, page }) => {
  await app.open({ stored: storedRecords() });
  await app.tap('open-settings');
  for (const locale of LANGUAGE_CODES) {
    await changeSettings(page, { locale });
    await expect(page.locator('html')).toHaveAttribute('lang', locale);
    const { y, height } = await app.get('open-credits').boundingBox();
    expect(y + height, locale).toBeLessThan(2 * page.viewportSize().height);
  }
});

for (const locale of ['ur', 'bn']) {
  test(`in ${locale} at 200% text, the countdown and its time need no scroll`, async ({
    app,
    page,
    context,
  }) => {
    const places = [{ ...LAHORE, name: 'Dera Ghazi Khan, Punjab, Pakistan' }];
    const stored = storedRecords({ ...EVERY_ALARM, places, settings: { locale } });
    const now = inLahore('2027-02-12 04:30');
    await visit({ app, page, context }, { now, stored, shows: 'fast-fajr' }, 2);
    await expect(app.get('fast-card').getByRole('timer')).toBeInViewport({ ratio: 1 });
    await expect(app.get('fast-fajr')).toBeInViewport({ ratio: 1 });
  });
}
