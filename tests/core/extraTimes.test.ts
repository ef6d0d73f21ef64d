import * as adhan from 'adhan';
import fc from 'fast-check';
import { alertsOf } from '../../src/services/core/alarms/alertsOf';
import { addDays } from '../../src/services/core/basics/calendarDay';
import { dateIn } from '../../src/services/core/basics/zones';
import { dayTimes } from '../../src/services/core/times/dayTimes';
import { duhaOn, extraTimesOn, nightAfter } from '../../src/services/core/times/extraTimes';
import { almanacFor, clock, instantAt } from '../support/almanac';
import { anyCalculation, anyInstant, anySite, seeded } from '../support/arbitraries';
import { LAHORE, LONDON, REYKJAVIK, TORONTO } from '../support/places';
import { custom } from '../support/storedAlarms';

const minutesApart = (ours, theirs) => Math.abs(ours.at - theirs) / 60_000;

function byAdhan({ lat, lon }, date, parameters) {
  parameters.highLatitudeRule = adhan.HighLatitudeRule.TwilightAngle;
  const noon = new Date(`${date}T12:00`);
  return new adhan.PrayerTimes(new adhan.Coordinates(lat, lon), noon, parameters);
}

test.each([
  [LAHORE, '2027-02-13'],
  [LONDON, '2027-03-27'],
  [LONDON, '2027-10-30'],
  [TORONTO, '2027-06-21'],
])('the night is adhan’s to two minutes, also as the clocks change (%#)', (site, date) => {
  const theirs = new adhan.SunnahTimes(
    byAdhan(site, date, adhan.CalculationMethod.MuslimWorldLeague()),
  );
  const { midnight, lastThird } = nightAfter(date, almanacFor(site));
  expect(minutesApart(midnight, theirs.middleOfTheNight)).toBeLessThanOrEqual(2);
  expect(minutesApart(lastThird, theirs.lastThirdOfTheNight)).toBeLessThanOrEqual(2);
});

test('on Tehran’s method the night counts from sunset, and not from its later Maghrib', () => {
  const on = (date) => byAdhan(LAHORE, date, adhan.CalculationMethod.Tehran());
  const middle = (+on('2027-02-13').sunset + +on('2027-02-14').fajr) / 2;
  const { midnight } = nightAfter('2027-02-13', almanacFor(LAHORE, { method: 'Tehran' }));
  expect(minutesApart(midnight, middle)).toBeLessThanOrEqual(2);
});

test('they follow a mosque’s table', () => {
  const days = {
    '2027-02-13': { sunrise: '06:50', maghrib: '18:00' },
    '2027-02-14': { fajr: '05:15' },
  };
  const almanac = almanacFor(LAHORE, { table: { days } });
  const times = [
    duhaOn('2027-02-13', almanac),
    ...Object.values(nightAfter('2027-02-13', almanac)),
  ];
  expect(times.map(({ at }) => clock(at, LAHORE))).toEqual(['07:10', '23:37', '01:30']);
});

test.each([
  ['2027-02-13 01:00', '2027-02-13', '13'],
  ['2027-02-13 06:00', '2027-02-13', '14'],
  ['2027-02-13 01:00', '2027-02-14', '15'],
])('at %s, the page of %s has the last third of the %sth', (time, date, day) => {
  const { lastThird } = extraTimesOn(date, instantAt(time, LAHORE), almanacFor(LAHORE));
  expect(clock(lastThird.at, LAHORE, 'D')).toBe(day);
});

test('a night whose Fajr is estimated is marked so', () => {
  expect(nightAfter('2027-06-21', almanacFor(REYKJAVIK)).lastThird.estimated).toBe(true);
  expect(nightAfter('2027-06-21', almanacFor(LAHORE)).lastThird.estimated).toBe(false);
});

test('anywhere, each lies between its neighbours', () => {
  fc.assert(
    fc.property(anySite, anyInstant, anyCalculation, (site, now, calculation) => {
      const date = dateIn(site.timezone, now);
      const { sunrise, dhuhr, asr } = dayTimes(site, date, calculation);
      const { midnight, lastThird } = nightAfter(date, { site, calculation });
      const { fajr } = dayTimes(site, addDays(date, 1), calculation);
      const duha = duhaOn(date, { site, calculation });
      const order = [sunrise, duha, dhuhr, asr, midnight, lastThird, fajr].map(({ at }) => at);
      expect(order).toEqual([...order].sort((a, b) => a - b));
    }),
    seeded(300),
  );
});

function firstRings(time, fields, count, site = LAHORE) {
  const moment = { now: instantAt(time, site), almanac: almanacFor(site), lateness: 0 };
  const alerts = alertsOf(custom(fields), { ...moment, phoneZone: site.timezone });
  return Array.from({ length: count }, () => clock(alerts.next().value.at, site, 'ddd D MMM HH'));
}

test.each([
  ['duha', 'Fri 19 Feb 07'],
  ['midnight', 'Fri 19 Feb 23'],
  ['lastThird', 'Fri 19 Feb 01'],
])('an alarm at %s on Fridays rings on %s', (anchor, ring) => {
  expect(firstRings('2027-02-14 12:00', { anchor, weekdays: [5] }, 1)).toEqual([ring]);
});

test('a middle of the night that falls after 00:00 still rings on that night', () => {
  expect(firstRings('2027-06-21 00:05', { anchor: 'midnight' }, 2, TORONTO)).toEqual([
    'Mon 21 Jun 00',
    'Tue 22 Jun 00',
  ]);
});

test.each([
  ['midnight', 'Sun 7 Feb 23'],
  ['lastThird', 'Mon 8 Feb 01'],
])('for fasts only, %s first rings in the night before the first fast', (anchor, ring) => {
  expect(firstRings('2027-02-01 12:00', { anchor, onlyInRamadan: true }, 1)).toEqual([ring]);
});
