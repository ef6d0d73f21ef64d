import { LAHORE } from '../tests/support/places';
import { expect, test } from './support/app';

test('GPS names the place by a reverse lookup of two decimals', async ({
  app,
  context,
  nominatim,
  page,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: LAHORE.lat, longitude: LAHORE.lon });
  await app.open();
  await app.tap('use-my-location', 'onboarding-done');
  await expect(app.get('today-place')).toHaveAccessibleName(/Lahore, Punjab, Pakistan/);
  await app.tap('tab-prayer-times');
  await expect(page.getByRole('heading', { name: 'Lahore', exact: true })).toBeVisible();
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
  await app.tap('place-result', 'open-settings', 'open-method');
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
