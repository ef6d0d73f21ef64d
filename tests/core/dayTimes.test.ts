import { CalculationMethod, Coordinates, PrayerTimes } from 'adhan';
import { dayTimes, estimateReason } from '../../src/services/core/times/dayTimes';
import { MWL, clock, instantAt } from '../support/almanac';
import { LAHORE, LONDON, LONGYEARBYEN, MAKKAH, TORONTO } from '../support/places';
import { REFERENCE_DAYS } from '../support/referenceSun';
import { residuals, secondsOff } from '../support/trueSun';

const NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];
const MINUTE = 60_000;

test.each(REFERENCE_DAYS)('$name on $date is within 5 s of the reference sun', (day) => {
  const times = dayTimes(day, day.date, { ...day, highLatRule: 'angle' });
  for (const name of NAMES) {
    expect(times[name].estimated).toBe(day[name] === null);
    if (day[name]) expect(Math.abs(times[name].exact - Date.parse(day[name]))).toBeLessThan(5000);
  }
});

// As ummulqura.org.sa published them, quoted in adhan-js's fixtures.
test.each([
  ['2016-01-05', '05:39 06:59 12:26 15:32 17:53 19:23'],
  ['2016-06-04', '04:11 05:37 12:20 15:37 19:01 20:31'],
  ['2016-10-06', '04:58 06:13 12:09 15:32 18:04 19:34'],
])('Makkah on %s is within 2 minutes of the published times', (date, published) => {
  const site = { ...MAKKAH, lat: 21.427009, lon: 39.828685 };
  const times = dayTimes(site, date, { ...MWL, method: 'UmmAlQura' });
  published.split(' ').forEach((time, index) => {
    expect(
      Math.abs(times[NAMES[index]].at - instantAt(`${date} ${time}`, site)),
    ).toBeLessThanOrEqual(2 * MINUTE);
  });
});

test('sunrise and sunset agree with adhan, which has its own astronomy', () => {
  const parameters = Object.assign(CalculationMethod.Other(), { rounding: 'none' });
  const theirs = new PrayerTimes(
    new Coordinates(LAHORE.lat, LAHORE.lon),
    new Date(2027, 1, 20),
    parameters,
  );
  const ours = dayTimes(LAHORE, '2027-02-20', MWL);
  expect(Math.abs(ours.sunrise.exact - theirs.sunrise)).toBeLessThan(4000);
  expect(Math.abs(ours.maghrib.exact - theirs.sunset)).toBeLessThan(4000);
});

test('rounding keeps sehri before dawn and iftar after sunset', () => {
  const { fajr, maghrib } = dayTimes(LAHORE, '2027-02-13', { ...MWL, method: 'Karachi' });
  expect([clock(fajr.at, LAHORE), clock(maghrib.at, LAHORE)]).toEqual(['05:24', '17:48']);
});

test('the high-latitude rule is not used while dawn occurs', () => {
  const oslo = { lat: 59.91, lon: 10.75, timezone: 'Europe/Oslo' };
  const { fajr } = dayTimes(oslo, '2027-03-08', { ...MWL, highLatRule: 'seventh' });
  expect([clock(fajr.at, oslo), fajr.estimated]).toEqual(['04:36', false]);
});

test('with no dawn, each rule takes its share of the night', () => {
  const by = (highLatRule) => dayTimes(LONDON, '2027-06-21', { ...MWL, highLatRule });
  const { fajr, isha } = by('angle');
  expect([clock(fajr.at, LONDON), clock(isha.at, LONDON)]).toEqual(['02:30', '23:27']);
  expect([fajr.estimated, isha.estimated, estimateReason(by('angle'))]).toEqual([
    true,
    true,
    'twilight',
  ]);
  expect(clock(by('seventh').isha.at, LONDON)).toBe('22:25');
  // Halfway between the reference's sunset at 21:21 and its sunrise at 04:43.
  expect(clock(by('middle').fajr.at, LONDON)).toBe('01:02');
});

test('an Isha three minutes before solar midnight is still within 5 s', () => {
  const site = { lat: -60.3, lon: 0, timezone: 'UTC' };
  const grazing = Array.from({ length: 400 }, (_, step) => ({ ...site, lat: -60.4 + step / 1000 }))
    .map((each) => ({ site: each, times: dayTimes(each, '2028-10-26', MWL) }))
    .find(({ times }) => !times.isha.estimated);
  const { dhuhr, isha } = grazing.times;
  expect(isha.exact - dhuhr.exact).toBeGreaterThan(717 * MINUTE);
  expect(secondsOff(residuals(grazing.site, dhuhr.exact).isha, isha.exact)).toBeLessThan(5);
});

test('times follow the clock change', () => {
  const fajrOn = (date) =>
    clock(dayTimes(TORONTO, date, { ...MWL, method: 'ISNA' }).fajr.at, TORONTO);
  expect(fajrOn('2027-03-14')).toBe('06:13');
  expect(fajrOn('2027-03-13')).toMatch(/^05:1/);
});

test('beside the date line, the day is the place’s own', () => {
  const apia = { lat: -13.83, lon: -171.77, timezone: 'Pacific/Apia' };
  expect(clock(dayTimes(apia, '2027-02-08', MWL).dhuhr.at, apia, 'D MMM HH:mm')).toBe(
    '8 Feb 12:42',
  );
});

test.each([
  ['barely rises', { lat: 69.65, lon: 18.96, timezone: 'Europe/Oslo' }, '2026-01-19', []],
  [
    'rises too little for a shadow',
    { lat: 69.65, lon: 18.96, timezone: 'Europe/Oslo' },
    '2026-01-17',
    ['asr'],
  ],
  ['never rises', LONGYEARBYEN, '2027-02-08', ['fajr', 'sunrise', 'asr', 'maghrib', 'isha']],
])('where the sun %s, six times stand in order around noon', (_case, site, date, estimated) => {
  const times = dayTimes(site, date, MWL);
  const shown = NAMES.map((name) => clock(times[name].at, site, 'YYYY-MM-DD HH:mm'));
  expect(shown).toEqual([...new Set(shown)].sort());
  expect(shown.every((time) => time.startsWith(date))).toBe(true);
  expect(NAMES.filter((name) => times[name].estimated)).toEqual(estimated);
});

test('in polar night, a dawn that does occur is the real one', () => {
  const { fajr, dhuhr } = dayTimes(LONGYEARBYEN, '2027-02-08', MWL);
  expect(secondsOff(residuals(LONGYEARBYEN, dhuhr.exact).fajr, fajr.exact)).toBeLessThan(5);
});
