import { dayTimes } from '../../src/services/core/times/dayTimes';
import {
  calendarFor,
  defaultsFor,
  likelyMethods,
  standingOfDefault,
} from '../../src/services/core/times/defaultsFor';
import { summerJump } from '../../src/services/core/times/summerJump';
import { MWL, almanacFor, clock, instantAt } from '../support/almanac';
import { LONDON, MAKKAH } from '../support/places';
import { secondsOff, sunAt } from '../support/trueSun';

const NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];
const MINUTE = 60_000;
const shown = (times, site, names = NAMES) => names.map((name) => clock(times[name].at, site));

/** Our minutes after each published time. */
function minutesAfter(site, date, published, calculation) {
  const times = dayTimes(site, date, calculation);
  return Object.fromEntries(
    published
      .split(' ')
      .flatMap((time, index) =>
        time === '-'
          ? []
          : [
              [
                NAMES[index],
                (times[NAMES[index]].at - instantAt(`${date} ${time}`, site)) / MINUTE,
              ],
            ],
      ),
  );
}

// One day from each publisher's table.
// prettier-ignore
const PUBLISHED = [
  ['Jakarta', 'ID', -6.2088, 106.8456, 'Asia/Jakarta', 0, '2026-05-16', '04:35 05:51 11:53 15:14 17:47 18:59'],
  ['Bandung', 'ID', -6.9175, 107.6191, 'Asia/Jakarta', 714, '2026-05-16', '04:33 05:44 11:49 15:10 17:47 18:55'],
  ['Singapore', 'SG', 1.3024, 103.859, 'Asia/Singapore', 0, '2026-02-14', '05:58 07:17 13:20 16:38 19:22 20:32'],
  ['Kuala Lumpur', 'MY', 3.139, 101.6869, 'Asia/Kuala_Lumpur', 0, '2023-02-14', '06:19 07:26 13:30 16:49 19:29 20:40'],
  ['Dhaka', 'BD', 23.7231, 90.4086, 'Asia/Dhaka', 0, '2024-02-14', '05:18 06:32 12:16 16:16 17:56 19:11'],
  ['Karachi', 'PK', 24.8607, 67.0011, 'Asia/Karachi', 0, '2026-10-18', '05:15 06:31 - 16:25 18:02 19:19'],
  ['Istanbul', 'TR', 41.0082, 28.9784, 'Europe/Istanbul', 0, '2026-02-14', '06:28 07:53 13:23 16:15 18:43 20:03'],
  ['Riyadh', 'SA', 24.7136, 46.6753, 'Asia/Riyadh', 0, '2026-02-19', '05:06 06:24 12:08 15:24 17:51 19:51'],
  ['Dubai', 'AE', 25.2631, 55.2972, 'Asia/Dubai', 0, '2025-09-18', '04:48 06:02 12:16 15:41 18:23 19:37'],
  ['Doha', 'QA', 25.2854, 51.531, 'Asia/Qatar', 0, '2026-02-14', '04:51 06:09 11:48 15:02 17:29 18:59'],
  ['Kuwait City', 'KW', 29.370865, 47.979139, 'Asia/Kuwait', 0, '2016-07-01', '03:16 04:52 11:52 15:26 18:52 20:23'],
  ['Manama', 'BH', 26.2285, 50.586, 'Asia/Bahrain', 0, '2025-03-03', '04:42 05:58 11:51 15:10 17:41 18:56'],
  ['Muscat', 'OM', 23.588, 58.3829, 'Asia/Muscat', 0, '2026-12-14', '05:20 06:40 12:06 15:07 17:27 18:43'],
  ['Amman', 'JO', 31.9539, 35.9106, 'Asia/Amman', 0, '2026-10-18', '05:20 06:36 12:22 15:35 18:07 19:23'],
  ['Baghdad', 'IQ', 33.3152, 44.3661, 'Asia/Baghdad', 0, '2023-04-15', '04:05 05:31 12:07 15:44 18:36 19:55'],
  ['Cairo', 'EG', 30.0444, 31.2357, 'Africa/Cairo', 0, '2025-09-17', '05:13 06:40 12:49 16:18 18:58 20:15'],
  ['Rabat', 'MA', 34.0209, -6.8416, 'Africa/Casablanca', 0, '2026-10-04', '04:56 06:21 12:21 15:36 18:12 19:26'],
  ['Algiers', 'DZ', 36.7538, 3.0588, 'Africa/Algiers', 0, '2021-02-12', '06:13 07:40 13:03 16:02 18:29 19:48'],
  ['Tunis', 'TN', 36.8065, 10.1815, 'Africa/Tunis', 0, '2026-06-30', '03:11 05:03 12:30 16:14 19:45 21:34'],
  ['Tashkent', 'UZ', 41.2995, 69.2401, 'Asia/Tashkent', 0, '2026-11-10', '05:44 07:00 12:12 15:27 17:11 18:26'],
  ['Almaty', 'KZ', 43.238293, 76.945465, 'Asia/Almaty', 0, '2027-02-13', '05:34 06:51 12:09 15:39 17:23 18:39'],
  ['Bishkek', 'KG', 42.8746, 74.5698, 'Asia/Bishkek', 0, '2026-09-13', '05:01 06:38 12:58 17:26 19:23 20:42'],
  ['Moscow', 'RU', 55.7558, 37.6173, 'Europe/Moscow', 0, '2026-08-10', '02:17 04:47 12:40 16:42 20:22 22:26'],
  ['Dushanbe', 'TJ', 38.5598, 68.787, 'Asia/Dushanbe', 0, '2026-10-10', '05:00 06:26 - - 18:05 19:35'],
  ['Kazan', 'RU', 55.7963, 49.1088, 'Europe/Moscow', 0, '2025-06-15', '00:58 02:58 - 17:32 20:31 22:00'],
  ['Makhachkala', 'RU', 42.9849, 47.5047, 'Europe/Moscow', 0, '2026-01-04', '05:42 07:19 11:59 14:12 16:33 17:53'],
  ['Baku', 'AZ', 40.4093, 49.8671, 'Asia/Baku', 0, '2026-01-04', '06:37 08:04 12:45 15:46 17:43 18:48'],
  ['Sarajevo', 'BA', 43.8563, 18.4131, 'Europe/Sarajevo', 0, '2026-01-04', '05:37 07:16 11:52 14:04 16:28 17:54'],
  ['Colombo', 'LK', 6.9271, 79.8612, 'Asia/Colombo', 0, '2026-01-04', '05:01 06:24 12:17 15:38 18:09 19:23'],
  ['Male', 'MV', 4.17503, 73.509878, 'Indian/Maldives', 0, '2026-01-04', '04:55 06:12 12:15 15:35 18:09 19:26'],
  ['Bandar Seri Begawan', 'BN', 4.8903, 114.9401, 'Asia/Brunei', 0, '2020-06-04', '04:43 06:07 12:20 15:45 18:30 19:46'],
  ['Tripoli', 'LY', 32.88132, 13.19252, 'Africa/Tripoli', 0, '2026-02-15', '06:26 07:50 13:25 16:27 18:56 20:16'],
  ['Astana', 'KZ', 51.133333, 71.433333, 'Asia/Almaty', 0, '2027-02-13', '05:59 07:27 12:33 15:41 17:31 18:58'],
];

test.each(PUBLISHED)(
  'by default, %s matches its table and fasts no less',
  (_publisher, country, lat, lon, timezone, elevation, date, published) => {
    const site = { country, lat, lon, timezone, elevation };
    const after = minutesAfter(site, date, published, defaultsFor(site));
    expect(Math.max(...Object.values(after).map(Math.abs))).toBeLessThanOrEqual(2);
    expect(dayTimes(site, date, defaultsFor(site)).sehriEnd.at).toBeLessThanOrEqual(
      instantAt(`${date} ${published.slice(0, 5)}`, site),
    );
    expect(after.maghrib).toBeGreaterThanOrEqual(0);
  },
);

// prettier-ignore
test.each([
  ['Moonsighting', 1, '2025-02-15', 51.509865, -0.118092, 'Europe/London', 'hanafi', '05:38 07:14 12:20 15:25 17:19 18:41'],
  ['Moonsighting', 1, '2025-06-21', 51.509865, -0.118092, 'Europe/London', 'hanafi', '02:43 04:43 13:07 18:40 21:25 22:42'],
  ['Moonsighting', 1, '2025-09-10', 51.509865, -0.118092, 'Europe/London', 'hanafi', '04:51 06:28 13:02 17:24 19:29 20:40'],
  ['DiyanetEurope', 4, '2026-01-15', 53.49283, 10.01372, 'Europe/Berlin', 'standard', '06:22 08:22 12:34 14:15 16:37 18:23'],
])('%s is within %d min of its table on %s', (method, minutes, date, lat, lon, timezone, asrSchool, published) => {
  const after = minutesAfter({ lat, lon, timezone }, date, published, { ...MWL, method, asrSchool });
  expect(Math.max(...Object.values(after).map(Math.abs))).toBeLessThanOrEqual(minutes);
});

test.each([
  ['Tehran', -17.7, -4.5],
  ['Jafari', -16, -4],
])('%s has Fajr at %d° and Maghrib at %d°', (method, dawn, dusk) => {
  const site = { lat: 35.69, lon: 51.42, timezone: 'Asia/Tehran' };
  const { fajr, maghrib } = dayTimes(site, '2027-02-13', { ...MWL, method });
  const above = (altitude) => (instant) => sunAt(site, instant).altitude - altitude;
  expect(secondsOff(above(dawn), fajr.exact)).toBeLessThan(5);
  expect(secondsOff(above(dusk), maghrib.exact)).toBeLessThan(5);
});

test.each([
  ['SaudiArabia', '2027-02-07', 90],
  ['SaudiArabia', '2027-02-08', 120],
  ['SaudiArabia', '2027-03-08', 120],
  ['SaudiArabia', '2027-03-09', 90],
  ['UmmAlQura', '2027-02-20', 90],
])('by %s, Isha on %s is %d minutes after Maghrib', (method, date, minutes) => {
  const { maghrib, isha } = dayTimes(MAKKAH, date, { ...MWL, method });
  expect((isha.at - maghrib.at) / MINUTE).toBe(minutes);
});

test.each([
  [{ method: 'Indonesia' }, 10],
  [{ method: 'Bangladesh' }, 8],
  [{ method: 'Malaysia' }, 11],
  [{ method: 'Indonesia', imsak: 0 }, 0],
  [{ method: 'MWL', imsak: 30 }, 30],
])('with %j sehri ends %d minutes before Fajr, which does not move', (choice, minutes) => {
  const { sehriEnd, fajr } = dayTimes(MAKKAH, '2027-02-13', { ...MWL, ...choice });
  expect((fajr.at - sehriEnd.at) / MINUTE).toBe(minutes);
  expect(fajr).toEqual(dayTimes(MAKKAH, '2027-02-13', { ...MWL, ...choice, imsak: 3 }).fajr);
});

test.each([
  [{ fajrAngle: 15, ishaAngle: 15 }, 'ISNA'],
  [{ fajrAngle: 18.5, ishaMinutes: 90 }, 'UmmAlQura'],
])('own angles of %j are those of %s', (ownAngles, method) => {
  expect(dayTimes(LONDON, '2027-02-13', { ...MWL, method: 'Own', ownAngles })).toEqual(
    dayTimes(LONDON, '2027-02-13', { ...MWL, method }),
  );
});

test('Isha stays after Maghrib, and Maghrib keeps its offset', () => {
  const singapore = { lat: 1.29, lon: 103.85, timezone: 'Asia/Singapore' };
  const offsets = { maghrib: 30, isha: -30 };
  const times = dayTimes(singapore, '2027-03-20', { ...MWL, method: 'ISNA', offsets });
  // The sun sets at 19:15:30.
  expect(shown(times, singapore, ['maghrib', 'isha'])).toEqual(['19:46', '19:47']);
});

test('Fajr stops a minute before sunrise', () => {
  const tromso = { lat: 69.65, lon: 18.96, timezone: 'Europe/Oslo' };
  const { fajr, sunrise } = dayTimes(tromso, '2027-06-21', { ...MWL, offsets: { fajr: 30 } });
  expect(sunrise.at - fajr.at).toBe(MINUTE);
});

test.each([
  ['Asia/Karachi', 'Karachi', 'hanafi', 'tabular'],
  ['Asia/Calcutta', 'Karachi', 'hanafi', 'tabular'],
  ['Asia/Colombo', 'SriLanka', 'standard', 'tabular'],
  ['Asia/Brunei', 'Brunei', 'standard', 'tabular'],
  ['Asia/Samarkand', 'Uzbekistan', 'hanafi', 'ummAlQura'],
  ['Europe/Tirane', 'Turkey', 'standard', 'ummAlQura'],
  ['Asia/Kuwait', 'Kuwait', 'standard', 'ummAlQura'],
  ['Asia/Riyadh', 'SaudiArabia', 'standard', 'ummAlQura'],
  ['Asia/Aden', 'MWL', 'standard', 'ummAlQura'],
  ['Europe/Istanbul', 'Turkey', 'standard', 'ummAlQura'],
  ['Africa/Cairo', 'Egypt', 'standard', 'ummAlQura'],
  ['Europe/Skopje', 'MWL', 'standard', 'ummAlQura'],
  ['Asia/Hebron', 'Jordan', 'standard', 'tabular'],
  ['Asia/Tehran', 'Tehran', 'standard', 'tabular'],
  ['Pacific/Honolulu', 'ISNA', 'standard', 'tabular'],
  ['America/Panama', 'MWL', 'standard', 'tabular'],
  ['Europe/London', 'MWL', 'standard', 'tabular'],
])('%s starts with %s, the %s Asr and the %s calendar', (timezone, method, asrSchool, calendar) => {
  const site = { lat: 0, lon: 0, timezone };
  expect([defaultsFor(site), calendarFor(site)]).toEqual([
    { method, asrSchool, highLatRule: 'angle' },
    calendar,
  ]);
});

test('Jafari stands beside the default in Iraq, and the seasonal methods in London', () => {
  expect(likelyMethods({ lat: 33, lon: 44, timezone: 'Asia/Baghdad' })).toEqual(['Iraq', 'Jafari']);
  expect(likelyMethods(LONDON)).toEqual(['MWL', 'Moonsighting', 'DiyanetEurope']);
});

test('London’s summer jump is found around its day, and a seasonal method has none', () => {
  const { prayer, date, from, to } = summerJump(almanacFor(LONDON), '2027-05-22');
  expect([prayer, date, clock(from, LONDON), clock(to, LONDON)]).toEqual([
    'fajr',
    '2027-05-24',
    '01:01',
    '02:33',
  ]);
  expect(summerJump(almanacFor(LONDON), '2027-06-21')).toBeUndefined();
  for (const method of ['Moonsighting', 'DiyanetEurope'])
    expect(summerJump(almanacFor(LONDON, { method }), '2027-01-01', '2027-12-31')).toBeUndefined();
});

test.each([
  ['Tver', 56.86, 35.9, 'RU', ['Moscow'], 'national'],
  ['Naberezhnye Chelny', 55.73, 52.41, 'RU', ['Tatarstan'], 'national'],
  ['Derbent', 42.07, 48.29, 'RU', ['Dagestan'], 'national'],
  ['Ufa', 54.74, 55.97, 'RU', ['MWL', 'Moscow', 'Tatarstan', 'Dagestan'], 'noTimetable'],
  ['Baku', 40.41, 49.87, 'AZ', ['Azerbaijan', 'Jafari'], 'national'],
  ['Beirut', 33.89, 35.5, 'LB', ['MWL', 'Jafari'], 'noTimetable'],
  ['Tehran', 35.69, 51.42, 'IR', ['Tehran', 'MWL', 'Jafari'], 'unchecked'],
  ['Delhi', 28.61, 77.21, 'IN', ['Karachi'], 'unchecked'],
])(
  '%s is offered its likely methods, and told what is known',
  (_town, lat, lon, country, likely, standing) => {
    const site = { lat, lon, country, timezone: 'UTC' };
    expect([likelyMethods(site), standingOfDefault(site)]).toEqual([likely, standing]);
  },
);

test.each([
  ['Sarajevo', 43.86, 18.41, [0, 7]],
  ['Mostar', 43.34, 17.81, [-7, 10]],
])('Bosnia’s margins in %s', (_town, lat, lon, margins) => {
  const site = { lat, lon, timezone: 'Europe/Sarajevo' };
  const [own, plain] = [defaultsFor(site), MWL].map((by) => dayTimes(site, '2027-02-13', by));
  expect(['fajr', 'maghrib'].map((name) => (own[name].at - plain[name].at) / MINUTE)).toEqual(
    margins,
  );
});

test.each([
  ['Kosovo', 42.5, 21, 'Europe/Belgrade', '2026-01-04', '05:20 - - - 16:23'],
  ['DiyanetEurope', 45.764, 4.8357, 'Europe/Paris', '2026-06-19', '03:41 - - - 21:40'],
  ['DiyanetEurope', 53.49283, 10.01372, 'Europe/Berlin', '2026-05-08', '03:42 - - - 21:08'],
])('%s at %d° is approximate, and fasts no less', (method, lat, lon, timezone, date, published) => {
  const { fajr, maghrib } = minutesAfter({ lat, lon, timezone }, date, published, {
    ...MWL,
    method,
  });
  expect([fajr <= 0 && fajr > -25, maghrib >= 0 && maghrib < 8]).toEqual([true, true]);
});
