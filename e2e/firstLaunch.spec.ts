import { LAHORE } from '../tests/support/places';
import { expect, test } from './support/app';

test('check 1: with location denied, a search for Lahore leads to its times', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('use-my-location');
  await expect(app.get('gps-problem')).toContainText('Location permission is off');
  await expect(app.get('saved-place')).toHaveCount(0);

  await app.search('Lahore');
  await app.tap('place-result');
  await expect(app.get('method-Karachi')).toBeChecked();
  await app.tap('onboarding-done');

  await expect(app.get('today-place')).toContainText('Lahore, Punjab, Pakistan');
  await expect(app.get('today-dates')).toHaveText(/5 Ramadan 1448.*Fri 12 Feb 2027/);
  await expect(app.get('fast-card')).toContainText(/Fast 6.*05:24.*17:48/);
  await expect(app.get('today-fajr')).toHaveText('Fajr05:24');

  await page.reload();
  await app.tap('today-place');
  await expect(app.get('saved-place')).toHaveCount(1);
});

test('check 9: offline, typed coordinates lead to the timetable', async ({
  app,
  page,
  nominatim,
  context,
}) => {
  await app.open({ now: Date.UTC(2027, 0, 5) });
  await app.tap('choose-city');
  await page.waitForLoadState('networkidle');
  nominatim.unreachable = true;
  await context.setOffline(true);
  await app.search('Lahore');
  await expect(app.get('search-problem')).toContainText(
    'Search needs a connection — enter coordinates manually',
  );

  await app.get('coordinate-lat').fill('31.5657, 74.3142');
  await app.get('coordinate-lat').press('Enter');
  await app.tap('onboarding-done', 'open-timetable');
  await expect(app.get('timetable-row')).toHaveCount(30);
  await expect(app.get('timetable-row').nth(5)).toHaveText('6Sat 13 Feb05:2417:48');
});

test('GPS names the place by a reverse lookup of two decimals', async ({
  app,
  context,
  nominatim,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: LAHORE.lat, longitude: LAHORE.lon });
  await app.open();
  await app.tap('use-my-location', 'onboarding-done');
  await expect(app.get('today-place')).toContainText('Lahore, Punjab, Pakistan');
  expect(nominatim.requests).toMatchObject([
    { path: '/reverse', query: { lat: '31.57', lon: '74.31' } },
  ]);
});

test('with no place there are no times, and the first place still picks the method', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('onboarding-skip');
  await expect(page.getByRole('heading', { name: 'Choose a location' })).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/\d:\d\d/);

  await app.tap('message-action');
  await app.search('Toronto');
  await app.tap('place-result', 'open-settings');
  await expect(app.get('method-ISNA')).toBeChecked();
});

test.describe('on a phone with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('the app starts with that clock', async ({ app }) => {
    await app.open();
    await app.tap('choose-city');
    await app.search('Lahore');
    await app.tap('place-result', 'onboarding-done');
    await expect(app.get('fast-maghrib')).toContainText('5:48 PM');
    await app.tap('open-settings', 'clock24', 'back');
    await expect(app.get('fast-maghrib')).toContainText('17:48');
  });
});
