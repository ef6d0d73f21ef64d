import fc from 'fast-check';
import { firstOfMonth, toHijri } from '../../src/services/core/calendar/hijri';
import { firstDayChoices } from '../../src/services/core/fasts/moonSighting';
import { fastsOf, ramadanFor, ramadanOf } from '../../src/services/core/fasts/ramadan';
import { TABULAR, almanacFor } from '../support/almanac';
import { anyDate, seeded } from '../support/arbitraries';
import { datesFrom } from '../support/expectedSehri';
import { LAHORE } from '../support/places';

const SHORT = { ...TABULAR, shortRamadans: [1448] };
const UMM_AL_QURA = { ...TABULAR, calendar: 'ummAlQura' };

test.each([
  ['islamic-civil', TABULAR],
  ['islamic-umalqura', UMM_AL_QURA],
])('the calendar is ICU’s %s', (name, calendar) => {
  const icu = new Intl.DateTimeFormat(`en-u-ca-${name}`, {
    timeZone: 'UTC',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
  fc.assert(
    fc.property(anyDate, (date) => {
      const [month, day, year] = icu.format(Date.parse(date)).match(/\d+/g).map(Number);
      expect(toHijri(date, calendar)).toEqual({ year, month, day });
    }),
    seeded(3000),
  );
});

test.each([
  [0, '2027-02-08'],
  [1, '2027-02-07'],
  [-2, '2027-02-10'],
])('with an adjustment of %d, Ramadan 1448 begins on %s', (hijriAdjust, start) => {
  expect(toHijri(start, { ...TABULAR, hijriAdjust })).toEqual({ year: 1448, month: 9, day: 1 });
  expect(ramadanFor('2027-01-05', { ...TABULAR, hijriAdjust }).start).toBe(start);
});

test('a 29-day Ramadan gives Shawwal 30 days and moves nothing else', () => {
  const moved = datesFrom('2026-01-01', 1200).filter(
    (date) => toHijri(date, SHORT).day !== toHijri(date, TABULAR).day,
  );
  expect(moved).toEqual(datesFrom('2027-03-09', 30));
  expect(toHijri('2027-03-09', SHORT)).toEqual({ year: 1448, month: 10, day: 1 });
  expect(toHijri('2027-04-07', SHORT)).toEqual({ year: 1448, month: 10, day: 30 });
});

test.each([
  [TABULAR, 30],
  [SHORT, 29],
])('the timetable has a row for each fast', (calendar, rows) => {
  const fasts = fastsOf(ramadanFor('2027-02-20', calendar), almanacFor(LAHORE, {}, calendar));
  expect(fasts.map(({ date }) => date)).toEqual(datesFrom('2027-02-08', rows));
});

test('the timetable moves to the next Ramadan on the day after Eid', () => {
  expect(['2027-03-10', '2027-03-11'].map((date) => ramadanFor(date, TABULAR).year)).toEqual([
    1448, 1449,
  ]);
});

test('by Umm al-Qura, Eid is on 9 March 2027, unless the user says that Ramadan has 30 days', () => {
  const eid = (changes) => ramadanFor('2027-02-20', { ...UMM_AL_QURA, ...changes }).eid;
  expect([eid(), eid({ shortRamadans: [1448] }), eid({ longRamadans: [1448] })]).toEqual([
    '2027-03-09',
    '2027-03-09',
    '2027-03-10',
  ]);
});

test.each(['shortRamadans', 'longRamadans'])('with %s, every month has 29 or 30 days', (list) => {
  const lengths = new Set();
  for (let year = 1445; year < 1480; year++) {
    const calendar = { ...UMM_AL_QURA, [list]: [year] };
    const days = datesFrom(firstOfMonth(year, 9, calendar), 420).map(
      (date) => toHijri(date, calendar).day,
    );
    days.forEach((day, index) => days[index + 1] === 1 && lengths.add(day));
  }
  expect([...lengths].sort()).toEqual([29, 30]);
});

test('it needs no more than an adjustment', () => {
  expect(toHijri('2027-02-08', { hijriAdjust: 0 })).toEqual({ year: 1448, month: 9, day: 1 });
});

test('a first fast on 9 February moves Ramadan 1448, and no other month', () => {
  const late = { ...TABULAR, announced: [{ year: 1448, month: 9, first: '2027-02-09' }] };
  const moved = datesFrom('2026-01-01', 1200).filter(
    (date) => toHijri(date, late).day !== toHijri(date, TABULAR).day,
  );
  expect(moved).toEqual(datesFrom('2027-02-08', 30));
});

test('a stored first day that is far from its month is passed over', () => {
  const announced = [{ year: 1448, month: 9, first: '2031-01-01' }];
  expect(firstOfMonth(1448, 9, { ...TABULAR, announced })).toBe('2027-02-08');
});

test('an announced month begins on its day, and moves no other Ramadan', () => {
  const anyAnswer = fc.record({
    calendar: fc.constantFrom('tabular', 'ummAlQura'),
    hijriAdjust: fc.integer({ min: -2, max: 2 }),
    year: fc.integer({ min: 1445, max: 1480 }),
    month: fc.constantFrom(9, 12),
    choice: fc.nat(4),
  });
  fc.assert(
    fc.property(fc.noBias(anyAnswer), ({ year, month, choice, ...forecast }) => {
      const first = firstDayChoices(year, month, forecast)[choice];
      const calendar = { ...forecast, announced: [{ year, month, first }] };
      expect(toHijri(first, calendar)).toEqual({ year, month, day: 1 });
      for (const other of month === 9 ? [year - 1, year + 1] : [year, year + 1]) {
        expect(ramadanOf(other, calendar)).toEqual(ramadanOf(other, forecast));
      }
      // Only Shawwal gives way, where an Eid al-Adha cannot be reached from Eid al-Fitr.
      const months = month === 9 ? [6, 7, 8, 9, 10, 11, 12] : [9, 11, 12, 13, 14];
      for (const each of months) {
        const [start, next] = [each, each + 1].map((one) =>
          Date.parse(firstOfMonth(year, one, calendar)),
        );
        expect([29, 30]).toContain((next - start) / 86_400_000);
      }
    }),
    seeded(500),
  );
});
