import { DUBAI, LAHORE, TORONTO } from '../tests/support/places';
import { storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';

const position = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

test.describe('with GPS in Toronto', () => {
  test.use({
    timezoneId: TORONTO.timezone,
    geolocation: position(TORONTO),
    permissions: ['geolocation', 'notifications'],
  });

  test('a traveller goes to Dubai and home again, and loses nothing', async ({
    app,
    page,
    context,
  }) => {
    const nextAlarm = async () => {
      await app.tap('open-alarms', 'open-pending');
      const id = await app
        .get(/^pending-sehri/)
        .first()
        .getAttribute('data-testid');
      await app.tap('back', 'back');
      await expect(page).not.toHaveURL(/page=/);
      return id.replace('pending-sehri-', '');
    };
    const arrive = async (place) => {
      await context.setGeolocation(position(place));
      await page.reload();
    };
    await app.open({ now: Date.parse('2027-02-12T19:00-05:00') });
    await app.tap('use-my-location', 'onboarding-done', 'today-place', 'edit-place');
    await app.get('place-name').fill('Home');
    await app.tap('open-method', 'imsak-more', 'imsak-more', 'back', 'back', 'back');
    await app.tap('open-alarms', 'sehri-switch', 'back');
    // By adhan, dawn at 15° is at 05:59 in Toronto, and at 18.2° it is at 05:36 in Dubai.
    await expect(app.get('fast-fajr')).toContainText('Suhoor ends05:57');
    await expect.poll(nextAlarm).toBe('2027-02-13T10:27:00.000Z');

    await arrive(DUBAI);
    await expect(app.get('method-changed')).toContainText('United Arab Emirates');
    await expect(app.get('fast-fajr')).toContainText('Suhoor ends05:26');
    await expect.poll(nextAlarm).toBe('2027-02-13T00:56:00.000Z');

    await arrive(TORONTO);
    await expect(app.get('today-place')).toContainText('Home');
    await app.tap('open-settings');
    await expect(app.get('open-method')).toContainText('ISNA');
    await app.tap('back');
    await expect(app.get('fast-fajr')).toContainText('Suhoor ends05:57');
    await expect.poll(nextAlarm).toBe('2027-02-13T10:27:00.000Z');
  });

  test('a fix that was read offline gets its name when the network returns', async ({
    app,
    page,
    nominatim,
  }) => {
    nominatim.unreachable = true;
    await app.open();
    await app.tap('use-my-location', 'onboarding-done');
    await expect(app.get('today-place')).toContainText('Near Toronto');
    nominatim.unreachable = false;
    await page.evaluate(() => dispatchEvent(new Event('online')));
    await expect(app.get('today-place')).toHaveText(/^Toronto\P{L}*$/u);
  });

  test('a saved place that is tapped before the fix arrives stays', async ({ app, page }) => {
    await page.addInitScript(() => {
      const read = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
      navigator.geolocation.getCurrentPosition = (succeed) =>
        (window.fix = () => new Promise((done) => read((found) => done(succeed(found)))));
    });
    await app.open({ stored: storedRecords({ places: [DUBAI, LAHORE] }) });
    await app.tap('today-place', 'use-gps');
    await app.get('saved-place').last().click();
    await page.evaluate(() => window.fix());
    await page.clock.runFor(1000);
    await expect(app.get('today-place')).toContainText('Lahore');
  });
});

for (const [timezoneId, lat, lon, address, zone] of [
  ['Asia/Kolkata', 31.5657, 74.3142, 'Lahore, Punjab, Pakistan', 'Asia/Karachi'],
  ['Asia/Kolkata', 24.8949, 91.8687, 'Sylhet, Bangladesh', 'Asia/Dhaka'],
  ['Europe/Madrid', 35.7796, -5.8137, 'Tangier, Morocco', 'Africa/Casablanca'],
]) {
  test.describe(`searching for ${address}`, () => {
    test.use({ timezoneId });

    test(`from ${timezoneId} gives its own clock`, async ({ app, nominatim }) => {
      nominatim.answer = (response) =>
        response.end(
          JSON.stringify([{ lat: String(lat), lon: String(lon), display_name: address }]),
        );
      await app.open();
      await app.tap('choose-city');
      await app.search(address);
      await app.tap('place-result', 'onboarding-done');
      await expect(app.get('other-clock')).toContainText(`Times are in ${zone}`);
      await expect(app.get('zone-offer')).toHaveCount(0);
    });
  });
}
