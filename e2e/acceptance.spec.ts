// The specification's eleven acceptance checks.
import { HAS_DEVOTIONS } from '../tests/support/madeUpDevotions';
import { LAHORE, LONDON, MAKKAH, TORONTO, inLahore } from '../tests/support/places';
import { quranUser } from '../tests/support/quranRecords';
import { verseAt } from '../tests/support/quranSources';
import { sehri } from '../tests/support/storedAlarms';
import { storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';
import { readStorage, seedStorage } from './support/browserStorage';
import { ensureDevotions } from './support/devotions';
import { pendingIds, sehriIds } from './support/pending';
import { startSite, stored as isStored } from './support/site';
import { isSilent, secondsHeard, watchOutput } from './support/speaker';

const stored = storedRecords();
const SEHRI_ON = { alarms: [sehri()] };

test.beforeEach(watchOutput);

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

  await expect(app.get('today-place')).toHaveAccessibleName(/Lahore, Punjab, Pakistan/);
  await expect(app.get('today-dates')).toHaveText(/5 Ramadan 1448.*Fri 12 Feb 2027/);
  await expect(app.get('fast-card')).toContainText(/Fast 6.*05:24.*17:48/);
  await expect(app.get('today-fajr')).toHaveText(/^Fajr05:24/);

  await page.reload();
  await app.tap('today-place');
  await expect(app.get('saved-place')).toHaveCount(1);
});

test('check 2: Umm al-Qura puts Isha 90 minutes after Maghrib', async ({ app }) => {
  // The reference sun sets at 18:34:09 on this day.
  await app.open({
    now: Date.UTC(2027, 2, 28, 9),
    stored: storedRecords({ places: [MAKKAH], settings: { method: 'MWL' } }),
  });
  await expect(app.get('today-isha')).toContainText('19:4');
  await app.tap(
    'open-settings',
    'open-method',
    'method-UmmAlQura',
    'back',
    'back',
    'tab-prayer-times',
  );
  await expect(app.get('time-maghrib')).toHaveText('18:35');
  await expect(app.get('time-isha')).toHaveText('20:05');
});

test('check 2 in Ramadan: Umm al-Qura still has 90 minutes', async ({ app }) => {
  await app.open({ now: Date.parse('2027-02-20T12:00+03:00') });
  await app.tap('choose-city', 'enter-coordinates');
  await app.get('coordinate-lat').fill('21.42, 39.83');
  await app.tap('coordinate-save');
  await app.tap(
    'method-MWL',
    'onboarding-done',
    'open-settings',
    'open-method',
    'method-UmmAlQura',
    'back',
    'back',
    'tab-prayer-times',
  );
  const minutes = async (name) =>
    Date.parse(`2027-02-20T${await app.get(`time-${name}`).textContent()}Z`) / 60_000;
  expect((await minutes('isha')) - (await minutes('maghrib'))).toBe(90);
});

test('check 3: an Asr offset moves Asr and leaves iftar', async ({ app }) => {
  // The reference Asr is at 15:20:33, and sunset at 17:43:10.
  await app.open({ now: inLahore('2027-02-08 12:00'), stored });
  await app.tap('tab-prayer-times');
  await expect(app.get('time-asr')).toHaveText('15:21');
  await app.tap('row-asr', ...Array(5).fill('offset-asr-more'));
  await expect(app.get('time-asr')).toHaveText('15:26');
  await app.tap('tab-today');
  await expect(app.get('today-asr')).toHaveText('Asr15:26+5 min');
  await app.tap('open-timetable');
  await expect(app.get('timetable-today')).toContainText('05:2817:44');
});

for (const [time, first] of [
  ['03:00', '2027-02-13'],
  ['09:00', '2027-02-14'],
]) {
  test(`check 4: at ${time} there are seven notices, each 30 minutes before Fajr`, async ({
    app,
    page,
  }) => {
    await app.open({ now: inLahore(`2027-02-13 ${time}`), stored: storedRecords() });
    await expect(app.get('open-alarms')).toContainText('Sehri alarm is off');
    await app.tap('open-alarms', 'sehri-switch', 'open-pending');
    await expect.poll(() => pendingIds(page)).toEqual(sehriIds(LAHORE, first));
  });
}

for (const [date, fast] of [
  ['02-08', 1],
  ['02-22', 15],
  ['03-09', 30],
]) {
  test(`check 5: on day ${fast} the timetable opens on today’s row`, async ({ app }) => {
    await app.open({ now: inLahore(`2027-${date} 12:00`), stored });
    await app.tap('open-timetable');
    await expect(app.get('timetable-row')).toHaveCount(29);
    await expect(app.get('timetable-today')).toHaveText(new RegExp(`^${fast}Today`));
    await expect(app.get('timetable-today')).toBeInViewport({ ratio: 1 });
  });
}

test('check 6: in Sha’ban the card counts down to Ramadan, every second', async ({ app }) => {
  await app.open({ now: inLahore('2027-01-20 09:30'), stored });
  await expect(app.get('ramadan-countdown')).toHaveText(/^18days14hours29min5\dsec$/);
  await expect(app.get('ramadan-countdown')).not.toHaveText(
    await app.get('ramadan-countdown').textContent(),
  );
  await expect(app.get('fast-card')).toHaveCount(0);
});

test('check 7: from London the Qibla is at 119°', async ({ app }) => {
  await app.open({ stored: storedRecords({ places: [LONDON] }) });
  await app.tap('open-qibla');
  await expect(app.get('qibla-bearing')).toHaveText('119°');
  await expect(app.get('qibla-distance')).toHaveText('4,794 km');
});

test('check 8: a new dhikr vibrates at 33 and is reset, and a reload loses no tap', async ({
  app,
  page,
  context,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await ensureDevotions({ context });
  await app.open({ stored });
  await app.tap('tab-library', 'open-tasbeeh', 'choose-dhikr', 'add-dhikr');
  await app.get('dhikr-name-field').fill('My dhikr');
  await app.get('dhikr-target-field').fill('33');
  await app.doubleTap('dhikr-save');
  await expect(app.get('dhikr-name')).toHaveText('My dhikr');

  await app.tap('tasbeeh-tap');
  const { width, height } = await app.get('tasbeeh-tap').boundingBox();
  expect((width * height) / (360 * 640)).toBeGreaterThan(2 / 3);
  for (let tap = 1; tap < 33; tap++) await page.mouse.click(180, 320);
  await expect(app.get('tasbeeh-count')).toHaveText('33');
  expect(await page.evaluate(() => window.vibrations)).toEqual([...Array(32).fill(1), 3]);

  // The page closes before the record can be written.
  const reloaded = page.waitForEvent('load');
  await app.get('tasbeeh-tap').evaluate((target) => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('The page is closing');
    };
    target.click();
    location.reload();
  });
  await reloaded;
  await expect(app.get('tasbeeh-count')).toHaveText('34');
  await app.tap('tasbeeh-reset', 'confirm');
  await expect(app.get('tasbeeh-count')).toHaveText('0');
  await app.tap('choose-dhikr');
  await expect(app.get('own-dhikr')).toHaveText([/0 of 33 · All time: 34/]);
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

test.describe('with the network off', () => {
  test.use({ serviceWorkers: 'allow' });

  test('check 9: hadith, duas and names open, and a recording plays', async ({
    app,
    page,
    context,
  }) => {
    test.skip(!HAS_DEVOTIONS, 'This build has no hadith or recordings to store.');
    const site = await startSite();
    await seedStorage(page, site.url, storedRecords());
    await page.goto(site.url);
    await isStored(page);
    await site.stop();
    await context.setOffline(true);

    await app.tap('tab-library', 'open-hadith', 'hadith-of-the-day');
    await expect(app.get('arabic')).toHaveCSS('font-family', 'NotoNaskhArabic');
    await expect(app.get('hadith-grade')).toHaveText('Authentic hadith');
    await page.goto(`${site.url}?page=DuaDetail&id=ramadan-laylatAlQadr`);
    await expect(app.get('dua-source')).toContainText('Tirmidhi');

    await page.goto(`${site.url}?page=Names`);
    await app.tap('name-2', 'name-play');
    await expect.poll(() => secondsHeard(page), { intervals: [100] }).toBeGreaterThan(0.3);
    await app.tap('name-play');
    expect(await isSilent(page)).toBe(true);
    const pausedAt = await secondsHeard(page);
    await app.tap('name-play');
    expect(await secondsHeard(page)).toBeGreaterThanOrEqual(pausedAt);
    expect(await isSilent(page)).toBe(false);
    await expect(app.get('name-play')).toHaveText(/Play/);
  });

  test('checks 9 and 10: with the network off, the Quran opens and an ayah is bookmarked', async ({
    app,
    page,
    context,
  }) => {
    const site = await startSite();
    await seedStorage(page, site.url, quranUser());
    await page.goto(site.url);
    await isStored(page);
    await site.stop();
    await context.setOffline(true);

    await app.tap('tab-library', 'open-quran', 'surah-1');
    const arabic = app.get('ayah-1-2').getByTestId('arabic');
    await expect(arabic).toHaveText(verseAt(1, 2).text);
    await expect(arabic).toHaveCSS('font-family', 'AmiriQuran');
    await expect(app.get('basmala')).toHaveCount(0);
    await arabic.click({ delay: 700 });
    await expect(app.get('bookmark-1-2')).toHaveAccessibleName(/^Remove the bookmark/);

    await page.goto(`${site.url}?page=Library`);
    await app.tap('open-bookmarks');
    await expect(app.get('bookmark-row')).toContainText('Al-Fatihah 1:2');
    await app.tap('bookmark-delete');
    await expect(page.getByRole('heading', { name: 'No bookmarks yet' })).toBeVisible();
    await app.tap('back', 'continue-reading');
    await expect(app.get('bookmark-1-2')).toHaveAccessibleName('Bookmark Al-Fatihah 1:2');
  });
});

test('check 11: reopened in a new zone, times and notices are recomputed', async ({
  app,
  page,
  browser,
  baseURL,
}) => {
  await app.open({
    stored: storedRecords({ ...SEHRI_ON, places: [{ ...LAHORE, source: 'gps' }] }),
  });
  await expect(app.get('fast-fajr')).toHaveText('Sehri ends05:24');

  const abroad = await browser.newPage({
    timezoneId: TORONTO.timezone,
    geolocation: { latitude: TORONTO.lat, longitude: TORONTO.lon },
    permissions: ['geolocation', 'notifications'],
  });
  await abroad.route('https://**', (route) => route.abort());
  await seedStorage(abroad, baseURL, await readStorage(page));
  await abroad.clock.install({ time: Date.parse('2027-03-13T20:00-05:00') });
  await abroad.goto(baseURL);

  await expect(abroad.getByTestId('today-place')).toContainText(/43\.65|Toronto/);
  await expect(abroad.getByTestId('today-fajr')).toHaveText(/^Fajr06:1\d/);
  await expect(abroad.getByTestId('other-clock')).toHaveCount(0);
  await abroad.getByTestId('open-alarms').click();
  await abroad.getByTestId('open-pending').click();
  await expect.poll(() => pendingIds(abroad)).toEqual(sehriIds(TORONTO, '2027-03-14', 15));
  await abroad.close();
});
