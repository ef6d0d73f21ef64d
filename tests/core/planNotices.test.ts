import fc from 'fast-check';
import { bellAlarm } from '../../src/services/core/alarms/alarms';
import { owedAlerts } from '../../src/services/core/alarms/owedAlerts';
import { planNotices } from '../../src/services/core/alarms/planNotices';
import { toHijri } from '../../src/services/core/calendar/hijri';
import { dayTimes } from '../../src/services/core/times/dayTimes';
import { almanacFor, clock } from '../support/almanac';
import {
  anyCalculation,
  anyCalendar,
  anyInstant,
  anyOffsets,
  anySite,
  seeded,
} from '../support/arbitraries';
import { datesFrom, sehriAlarms } from '../support/expectedSehri';
import { LAHORE, inLahore } from '../support/places';
import { custom, iftar, manyCustom, sehri } from '../support/storedAlarms';

const BELLS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'].map((name) => bellAlarm(name, 'short'));
const IN_RAMADAN = { onlyInRamadan: true };

function planAt(now, almanac, alarms, system) {
  const phoneZone = almanac.site.timezone;
  const situation = { now, almanac, phoneZone, lateness: 0, held: [], log: [], repeats: 'never' };
  return planNotices(owedAlerts(alarms, situation), now, phoneZone, system).notices;
}

function plan(time, alarms, system = 'browser', calendar = {}) {
  return planAt(inLahore(time), almanacFor(LAHORE, {}, calendar), alarms, system);
}

const datesOf = (notices) => notices.map(({ alerts }) => alerts[0].date);
const ofKind = (notices, wanted) => notices.filter(({ kind }) => kind === wanted);
const readings = (notices, format = 'D MMM HH:mm') =>
  notices.map(({ at }) => clock(at, LAHORE, format));

test.each([
  ['2027-02-13 03:00', '2027-02-13'],
  ['2027-02-13 04:54', '2027-02-14'],
])('at %s the seven sehri alarms start on %s', (time, first) => {
  expect(plan(time, [sehri()]).map(({ at }) => at)).toEqual(sehriAlarms(LAHORE, first, 7));
});

test('"only in Ramadan" reaches the whole month and its forecast Eid, however far off', () => {
  expect(datesOf(plan('2026-08-01 12:00', [sehri(IN_RAMADAN)]))).toEqual(
    datesFrom('2027-02-08', 31),
  );
});

test.each([sehri, iftar])('"only in Ramadan" passes over Eid to the next year', (alarm) => {
  const notices = plan('2027-03-06 23:00', [alarm(IN_RAMADAN)], 'browser', {
    shortRamadans: [1448],
  });
  expect(datesOf(notices)).toEqual([...datesFrom('2027-03-07', 2), ...datesFrom('2028-01-28', 5)]);
});

test('on a day that the user has called Eid, only what is not for fasting rings', () => {
  const alarms = [sehri(), iftar(), custom({ offsetMin: -9 }), BELLS[1]];
  const kindsOnTheNinth = (calendar) =>
    plan('2027-03-08 20:00', alarms, 'browser', calendar)
      .filter(({ alerts }) => alerts[0].date === '2027-03-09')
      .map(({ kind }) => kind);
  expect(kindsOnTheNinth({})).toEqual(['sehri', 'custom', 'dhuhr', 'iftar']);
  expect(kindsOnTheNinth({ shortRamadans: [1448] })).toEqual(['dhuhr']);
});

test.each([
  [[BELLS[3], iftar()], 'iftar short'],
  [[BELLS[0], sehri({ offsetMin: 0 })], 'sehri sehri'],
])('alerts of one minute make one notice with one sound', (alarms, expected) => {
  const notices = plan('2027-02-13 12:00', alarms);
  expect(notices.map(({ kind, sound }) => `${kind} ${sound}`)).toEqual(Array(7).fill(expected));
});

test('a custom alarm keeps to its weekdays and its clock time', () => {
  const alarm = custom({ anchor: 'clock', clockTime: '12:30', weekdays: [1, 5] });
  expect(readings(plan('2027-02-12 13:00', [alarm]), 'ddd D HH:mm').slice(0, 3)).toEqual([
    'Mon 15 12:30',
    'Fri 19 12:30',
    'Mon 22 12:30',
  ]);
});

test('an alarm at Isha, only in Ramadan, follows its nights', () => {
  const alarms = [custom({ anchor: 'isha', ...IN_RAMADAN })];
  expect(datesOf(plan('2027-02-01 12:00', alarms))[0]).toBe('2027-02-07');
  expect(datesOf(plan('2027-03-08 12:00', alarms)).slice(0, 3)).toEqual([
    '2027-03-08',
    '2027-03-09',
    '2028-01-27',
  ]);
});

test.each([
  ['sehriEnd', -1, 'sehri'],
  ['sehriEnd', 1, 'chime'],
  ['iftar', -1, 'chime'],
  ['iftar', 0, 'sehri'],
])('the waking tone at %s %i minutes plays as "%s"', (anchor, offsetMin, sound) => {
  expect(plan('2027-02-13 00:00', [custom({ anchor, offsetMin, sound: 'sehri' })])[0].sound).toBe(
    sound,
  );
});

test('iOS is reminded before the bells run out, and again before a far-off sehri does', () => {
  const notices = plan('2027-01-05 22:00', [sehri(IN_RAMADAN), ...BELLS], 'ios');
  // 57 places, less 35 for the bells, carry sehri to 1 March.
  expect(readings(ofKind(notices, 'reminder'))).toEqual(['11 Jan 12:00', '28 Feb 12:00']);
});

test.each(['android', 'ios'])(
  'on %s the cap cuts the latest of the rest, never sehri or a reminder',
  (system) => {
    const notices = plan('2027-02-12 22:00', [...manyCustom(20), ...BELLS, sehri()], system);
    expect(notices.length).toBeLessThanOrEqual(60);
    expect(ofKind(notices, 'sehri')).toHaveLength(7);
    expect(ofKind(notices, 'reminder').length).toBeGreaterThan(1);
    const days = readings(ofKind(notices, 'custom'), 'D');
    expect([days.filter((day) => day === '13').length, days.includes('16')]).toEqual([20, false]);
  },
);

test('with nothing on, nothing is planned', () => {
  expect(plan('2027-02-13 12:00', [], 'ios')).toEqual([]);
});

const anyAlarms = fc
  .tuple(
    fc.integer({ min: -120, max: 0 }),
    fc.boolean(),
    fc.subarray([iftar(), ...BELLS, ...manyCustom(20)]),
  )
  .map(([offsetMin, onlyInRamadan, others]) => [sehri({ offsetMin, onlyInRamadan }), ...others]);
const anyAlmanac = fc
  .tuple(anySite, anyCalculation, anyOffsets, anyCalendar)
  .map(([site, calculation, offsets, calendar]) =>
    almanacFor(site, { ...calculation, offsets }, calendar),
  );

test('no plan is over 60, in the past, doubled or missing a sehri', () => {
  fc.assert(
    fc.property(
      anyInstant,
      anyAlmanac,
      anyAlarms,
      fc.constantFrom('android', 'ios', 'browser'),
      (now, almanac, alarms, system) => {
        const notices = planAt(now, almanac, alarms, system);
        expect(notices.length).toBeLessThanOrEqual(60);
        expect(notices.filter(({ at }) => at <= now)).toEqual([]);
        expect(new Set(notices.map(({ id }) => id)).size).toBe(notices.length);
        const alarming = notices.filter(({ kind }) => kind !== 'reminder');
        expect(new Set(alarming.map(({ at }) => Math.floor(at / 60_000))).size).toBe(
          alarming.length,
        );

        const [{ onlyInRamadan, offsetMin }] = alarms;
        const everySehri = datesFrom(
          new Date(now - 3 * 86_400_000).toISOString().slice(0, 10),
          onlyInRamadan ? 380 : 14,
        )
          .filter((date) => {
            const { year, month, day } = toHijri(date, almanac.calendar);
            const { shortRamadans, longRamadans = [] } = almanac.calendar;
            if (month === 10 && day === 1)
              return ![...shortRamadans, ...longRamadans].includes(year);
            return month === 9 || !onlyInRamadan;
          })
          .map(
            (date) =>
              dayTimes(almanac.site, date, almanac.calculation).sehriEnd.at + offsetMin * 60_000,
          );
        const firstSeven = everySehri.filter((at) => at > now).slice(0, 7);
        expect(notices.slice(0, 7).map(({ at, sound }) => [at, sound])).toEqual(
          firstSeven.map((at) => [at, 'sehri']),
        );
      },
    ),
    seeded(300),
  );
});
