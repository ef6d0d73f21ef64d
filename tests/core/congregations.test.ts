import { writeCsv } from '../../src/services/core/mosque/monthCsv';
import { datesIn, parseMonth, sheetDays } from '../../src/services/core/mosque/monthSheet';
import { parseTimetable } from '../../src/services/core/mosque/parseTimetable';
import { readRule } from '../../src/services/core/mosque/typedCongregations';
import { awaitedCongregation, congregationsOn } from '../../src/services/core/times/congregations';
import { dayTimes } from '../../src/services/core/times/dayTimes';
import { defaultsFor } from '../../src/services/core/times/defaultsFor';
import { TABULAR, almanacFor, clock } from '../support/almanac';
import { TYPED, clockOf, congregationRows, minutes } from '../support/mosqueLink';
import { asDays, inLondon, mosqueRow, mosqueRows } from '../support/mosqueTable';
import { JAKARTA, LAHORE, LONDON, REYKJAVIK, TORONTO } from '../support/places';

const STARTS = mosqueRows(1, 200);
const mosque = (congregations, rows = STARTS, offsets = {}) => ({
  ...almanacFor(LONDON, { table: { name: '', days: asDays(rows) }, offsets }),
  congregations,
});
const on = (date, almanac) =>
  congregationsOn(date, almanac).map(({ gathering, at, misfit }) =>
    [gathering, clock(at, LONDON), misfit].join(' ').trim(),
  );
const after = (day, start, by) => clockOf(minutes(mosqueRow(day)[start]) + by);

test('the table’s time comes first, and a typed one serves the other days', () => {
  const rows = [{ ...mosqueRow(1), congregation: { isha: '19:30' } }, mosqueRow(2)];
  const almanac = mosque({ times: { fajr: 20, isha: '20:00' } }, rows);
  expect(on('2027-02-01', almanac)).toEqual([`fajr ${after(1, 'fajr', 20)}`, 'isha 19:30']);
  expect(on('2027-02-02', almanac)).toEqual([`fajr ${after(2, 'fajr', 20)}`, 'isha 20:00']);
});

test('Friday has its sittings, or else the table’s Dhuhr, but never the typed Dhuhr', () => {
  const rows = [{ ...mosqueRow(5), congregation: { dhuhr: '12:45' } }];
  expect(on('2027-02-05', mosque(TYPED, rows))).toEqual(['jumuah 13:15', 'jumuah 14:00']);
  expect(on('2027-02-05', mosque(undefined, rows))).toEqual(['jumuah 12:45']);
  expect(on('2027-02-05', mosque({ times: { dhuhr: '13:30' } }))).toEqual([]);
});

test('tarawih runs from the eve of the first fast, and an Eid’s time is for its year alone', () => {
  const almanac = mosque(TYPED);
  expect(on('2027-02-06', almanac)).toEqual([]);
  expect(on('2027-02-07', almanac)).toEqual([`tarawih ${after(7, 'isha', 45)}`]);
  expect(on('2027-03-09', almanac)).toEqual([]);
  expect(on('2027-03-10', almanac)).toEqual(['eid 08:00', 'eid 09:30']);
  expect(on('2028-02-27', almanac)).toEqual([]);
});

test('a clock time that the season has put outside its prayer does not fit', () => {
  const almanac = mosque({ times: { fajr: '06:30', isha: '19:30' } });
  expect(on('2027-02-02', almanac)).toEqual(['fajr 06:30', 'isha 19:30']);
  expect(on('2027-04-20', almanac)).toEqual(['fajr 06:30 late', 'isha 19:30 early']);
});

test('the user’s own offset does not put the table’s congregation in doubt', () => {
  const almanac = mosque(undefined, congregationRows(2, 1), { maghrib: 8 });
  expect(on('2027-02-02', almanac)).toContain(`maghrib ${after(2, 'maghrib', 5)}`);
});

test('minutes count from the printed start, whatever the user’s offset', () => {
  const almanac = mosque({ times: { maghrib: 5 } }, STARTS, { maghrib: 3 });
  expect(on('2027-02-02', almanac)).toEqual([`maghrib ${after(2, 'maghrib', 5)}`]);
});

test('one is awaited from its azan until it begins, also across midnight', () => {
  const almanac = mosque({ times: { isha: '00:10', asr: '12:00' } });
  const awaited = (time) => awaitedCongregation(inLondon(time), almanac)?.at;
  const at = inLondon('2027-06-16 00:10');
  const { isha } = STARTS.find(({ date }) => date === '2027-06-15');
  const times = [clockOf(minutes(isha) - 1), isha].map((time) => `2027-06-15 ${time}`);
  expect([...times, '2027-06-16 00:09', '2027-06-16 00:10'].map(awaited)).toEqual([
    undefined,
    at,
    at,
    undefined,
  ]);
});

test.each([
  ['isha', '8:00', '20:00'],
  ['isha', '800', '20:00'],
  ['isha', '۸.۰۰', '20:00'],
  ['dhuhr', '1.30 pm', '13:30'],
  ['isha', '٨:٠٠ م', '20:00'],
  ['fajr', '6:30\u00a0ص', '06:30'],
  ['fajr', '15', 15],
  ['fajr', ' +১৫ min', 15],
  ['fajr', '١٥ دقيقة', 15],
  ['fajr', '20+', 20],
  ['fajr', '10 dk', 10],
  ['maghrib', '0', 0],
  ['isha', '+120', 120],
])('%s typed as “%s” is %s', (slot, typed, rule) => {
  expect(readRule(typed, slot, ['2027-02-02'], mosque())).toMatchObject({ rule, isWrong: false });
});

test.each([
  ['isha', '5:00'],
  ['isha', '+181'],
  ['isha', '-5'],
  ['fajr', '99'],
  ['asr', 'soon'],
])('%s typed as “%s” is refused', (slot, typed) => {
  expect(readRule(typed, slot, ['2027-02-02'], mosque()).isWrong).toBe(true);
});

describe('the month’s CSV', () => {
  const monthOf = (key, almanac) => sheetDays(datesIn(parseMonth(key), TABULAR), almanac);
  const imported = (days, { site, calculation }) =>
    parseTimetable(writeCsv(days), { site, calculation, today: '2027-01-05' });

  test('has the table’s own times', () => {
    const rows = congregationRows(60, 30);
    expect(monthOf('2027-04', mosque(undefined, rows))).toEqual(asDays(rows));
  });

  test.each([
    ['begins on the second', 2, 30],
    ['ends a day early', 1, 27],
  ])('imports back unchanged where the table %s', (_name, first, count) => {
    const almanac = mosque({ times: { maghrib: 50 } }, mosqueRows(first, count));
    const days = monthOf('2027-02', almanac);
    expect(imported(days, almanac)).toEqual({ days });
  });

  test('is still checked for a jump, once it has been edited', () => {
    const days = monthOf('2027-02', mosque());
    days['2027-02-10'].fajr = after(10, 'fajr', 10);
    expect(imported(days, mosque()).problem).toMatchObject({ kind: 'jump', date: '2027-02-10' });
  });

  test.each(
    [LONDON, LAHORE, JAKARTA, TORONTO, REYKJAVIK].flatMap((site) =>
      ['2027-03', '1448-09', '2027-06', '2028-11'].map((month) => [site.name, month, site]),
    ),
  )('of %s in %s imports back with nothing changed', (_name, month, site) => {
    const times = { ...TYPED.times, fajr: 10, dhuhr: 20, asr: 15, maghrib: 0, isha: 10 };
    const almanac = { ...almanacFor(site, defaultsFor(site)), congregations: { ...TYPED, times } };
    const days = monthOf(month, almanac);
    expect(imported(days, almanac)).toEqual({ days });
  });
});

test.each([
  ['a congregation', { congregation: { isha: '19:30' } }],
  ['iftar', { maghrib: mosqueRow(2).maghrib }],
])('a row with only %s leaves sehri ending at Fajr', (_, row) => {
  const { calculation } = mosque(undefined, [{ date: '2027-02-02', ...row }]);
  const { fajr } = dayTimes(LONDON, '2027-02-02', { ...calculation, table: undefined });
  expect(dayTimes(LONDON, '2027-02-02', calculation)).toMatchObject({ sehriEnd: fajr, fajr });
});
