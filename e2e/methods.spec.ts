import { LAHORE, LONDON, TORONTO, inLahore } from '../tests/support/places';
import { storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';

async function chooseTown(app, name) {
  await app.tap('choose-city');
  await app.get('place-search').fill(name);
  await app.tap('place-result');
}

test.describe('on a small phone in Jakarta', () => {
  test.use({ timezoneId: 'Asia/Jakarta', viewport: { width: 360, height: 640 } });

  test('with no network, three taps and a name lead to the published imsak', async ({
    app,
    page,
    context,
    nominatim,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.addInitScript(() => (navigator.canShare = () => false));
    // Kemenag published Fajr at 04:36 and Maghrib at 17:50 for this day.
    await app.open({ now: Date.parse('2026-05-01T02:00+07:00') });
    await chooseTown(app, 'jakarta');
    for (const id of ['method-Indonesia', 'asr-standard', 'asr-hanafi'])
      await expect(app.get(id)).toBeInViewport({ ratio: 1 });
    await expect(app.get('method-Indonesia')).toContainText(
      /Suhoor ends 04:2[56] · Iftar 17:5[01]/,
    );
    await app.tap('onboarding-done');
    await expect(app.get('today-fajr')).toHaveText(/Fajr04:3[56].*Imsak 04:2[56]/);
    await app.tap('open-settings');
    await expect(app.get('open-method')).toContainText('Kemenag');
    await app.tap('back');
    expect(nominatim.requests).toEqual([]);

    await app.tap('tab-calendar', 'calendar-timetable');
    await expect(app.get('timetable-row').first()).toContainText(/04:2\d\s*Fajr 04:3\d/);
  });

  test('a double tap on a result changes nothing on the page that follows', async ({
    app,
    page,
  }) => {
    await app.open();
    await app.tap('choose-city');
    await app.get('place-search').fill('Muzaffar');
    // Each row lies over another control of the next page.
    await app.doubleTap('place-result', 3);
    await page.clock.runFor(1000);
    await expect(app.get('method-Karachi')).toBeChecked();
    await expect(app.get('asr-hanafi')).toBeChecked();
  });
});

test('a new user in Riyadh has its calendar, and Eid on 9 March', async ({ app }) => {
  await app.open({ now: Date.parse('2027-03-09T08:00+03:00') });
  await chooseTown(app, 'الرياض');
  await app.tap('onboarding-done');
  await expect(app.get('today-dates')).toContainText('1 Shawwal 1448');
  await app.tap('open-settings', 'calendar-tabular', 'back');
  await expect(app.get('today-dates')).toContainText('30 Ramadan 1448');
});

test('each place keeps its own method, and own angles show their result', async ({ app }) => {
  await app.open({
    now: inLahore('2027-02-13 03:00'),
    stored: storedRecords({ places: [TORONTO, LAHORE] }),
  });
  await app.tap('open-settings', 'open-method', 'method-Own', 'own-fajr-less', 'own-isha-interval');
  await expect(app.get('own-fajr')).toHaveText('17.5°');
  await expect(app.get('own-isha')).toHaveText('90');
  await app.tap('back', 'back', 'today-place');
  await app.get('saved-place').last().click();
  await app.tap('open-settings');
  await expect(app.get('open-method')).toContainText('Karachi');
  await app.tap('back');
  await expect(app.get('fast-fajr')).toHaveText('Sehri ends05:24');
});

test('London’s summer jump is explained, and a seasonal method ends it', async ({ app }) => {
  await app.open({
    now: Date.UTC(2027, 4, 23, 12),
    stored: storedRecords({ places: [LONDON], settings: { method: 'MWL' } }),
  });
  await expect(app.get('summer-jump')).toContainText('from 01:01 to 02:33 on Mon 24 May');
  await app.tap('summer-jump-action', 'method-Moonsighting', 'back');
  await app.tap('open-settings');
  await expect(app.get('open-method')).toContainText('Moonsighting');
  await app.tap('back');
  await expect(app.get('summer-jump')).toHaveCount(0);
});
