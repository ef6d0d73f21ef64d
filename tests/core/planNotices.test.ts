import fc from 'fast-check';
import { dayTimes } from '../../src/services/core/dayTimes';
import { toHijri } from '../../src/services/core/hijri';
import { planNotices } from '../../src/services/core/planNotices';
import { almanacFor, clock } from '../support/almanac';
import {
  anyCalculation,
  anyCalendar,
  anyInstant,
  anyOffsets,
  anySite,
  perPrayer,
  seeded,
} from '../support/arbitraries';
import { datesFrom, sehriAlarms } from '../support/expectedSehri';
import { LAHORE, inLahore } from '../support/places';
import { fivePrayers } from '../support/storedRecords';

const ANDROID = { refills: true, playsLongSounds: true };
const IOS = { refills: false, playsLongSounds: false };
const SEHRI = { enabled: true, minutesBefore: 30, onlyInRamadan: false };
const NOTHING = {
  sehri: { ...SEHRI, enabled: false },
  iftarEnabled: false,
  bells: fivePrayers('off'),
  azanSound: 'full',
};

function plan(time, choices, limits = ANDROID, calendar = {}) {
  return planNotices(
    inLahore(time),
    almanacFor(LAHORE, {}, calendar),
    { ...NOTHING, ...choices },
    limits,
  );
}

test.each([
  ['2027-02-13 03:00', '2027-02-13'],
  ['2027-02-13 04:54', '2027-02-14'],
])('at %s the seven sehri alarms start on %s', (time, first) => {
  expect(plan(time, { sehri: SEHRI }).map(({ at }) => at)).toEqual(sehriAlarms(LAHORE, first, 7));
});

test('"only in Ramadan" reaches the next seven fasts, however far off', () => {
  const notices = plan('2026-08-01 12:00', { sehri: { ...SEHRI, onlyInRamadan: true } });
  expect(notices.map(({ date }) => date)).toEqual(datesFrom('2027-02-08', 7));
});

test('"only in Ramadan" passes over Eid to the next year', () => {
  const notices = plan('2027-03-06 12:00', { sehri: { ...SEHRI, onlyInRamadan: true } }, ANDROID, {
    shortRamadans: [1448],
  });
  expect(notices.map(({ date }) => date)).toEqual([
    ...datesFrom('2027-03-07', 2),
    ...datesFrom('2028-01-28', 5),
  ]);
});

test('the iftar alert and the Maghrib azan make one notice with one sound', () => {
  const notices = plan('2027-02-13 12:00', {
    iftarEnabled: true,
    bells: { ...NOTHING.bells, maghrib: 'azan' },
  });
  expect(notices.map(({ kind, sound }) => `${kind} ${sound}`)).toEqual(Array(7).fill('iftar full'));
});

test('a sehri alarm on the minute of Fajr keeps its waking tone', () => {
  const notices = plan('2027-02-13 12:00', {
    sehri: { ...SEHRI, minutesBefore: 0 },
    bells: { ...NOTHING.bells, fajr: 'azan' },
  });
  expect(notices.map(({ kind, sound }) => `${kind} ${sound}`)).toEqual(
    Array(7).fill('sehri sehri'),
  );
});

test.each([
  [ANDROID, { fajr: 'short', dhuhr: 'full', asr: 'silent' }],
  [IOS, { fajr: 'short', dhuhr: 'short', asr: 'silent', reminder: 'chime' }],
])('each bell gets a sound that its system can play', (limits, sounds) => {
  const notices = plan(
    '2027-02-13 12:00',
    { bells: { ...NOTHING.bells, fajr: 'azan', dhuhr: 'azan', asr: 'notify' } },
    limits,
  );
  expect(Object.fromEntries(notices.map(({ kind, sound }) => [kind, sound]))).toEqual(sounds);
});

test('iOS is reminded before the bells run out, and again before a far-off sehri does', () => {
  const notices = plan(
    '2027-01-05 22:00',
    { sehri: { ...SEHRI, onlyInRamadan: true }, bells: fivePrayers('azan') },
    IOS,
  );
  const reminders = notices.filter(({ kind }) => kind === 'reminder');
  expect(reminders.map(({ at }) => clock(at, LAHORE, 'D MMM HH:mm'))).toEqual([
    '11 Jan 12:00',
    '13 Feb 12:00',
  ]);
});

test('with nothing on, nothing is planned', () => {
  expect(plan('2027-02-13 12:00', {}, IOS)).toEqual([]);
});

const anyChoices = fc.record({
  sehri: fc.record({
    enabled: fc.constant(true),
    minutesBefore: fc.integer({ min: 0, max: 120 }),
    onlyInRamadan: fc.boolean(),
  }),
  iftarEnabled: fc.boolean(),
  bells: perPrayer(fc.constantFrom('off', 'notify', 'azan')),
  azanSound: fc.constantFrom('full', 'short', 'chime'),
});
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
      anyChoices,
      fc.constantFrom(ANDROID, IOS),
      (now, almanac, choices, limits) => {
        const notices = planNotices(now, almanac, choices, limits);
        expect(notices.length).toBeLessThanOrEqual(60);
        expect(notices.filter(({ at }) => at <= now)).toEqual([]);
        expect(new Set(notices.map(({ id }) => id)).size).toBe(notices.length);
        expect(new Set(notices.map(({ at }) => Math.floor(at / 60_000))).size).toBe(notices.length);

        const { onlyInRamadan, minutesBefore } = choices.sehri;
        const everySehri = datesFrom(
          new Date(now - 3 * 86_400_000).toISOString().slice(0, 10),
          onlyInRamadan ? 380 : 14,
        )
          .filter((date) => !onlyInRamadan || toHijri(date, almanac.calendar).month === 9)
          .map(
            (date) =>
              dayTimes(almanac.site, date, almanac.calculation).fajr.at - minutesBefore * 60_000,
          );
        const firstSeven = everySehri.filter((at) => at > now).slice(0, 7);
        expect(notices.slice(0, 7).map(({ at, sound }) => [at, sound])).toEqual(
          firstSeven.map((at) => [at, 'sehri']),
        );
      },
    ),
    seeded(600),
  );
});
