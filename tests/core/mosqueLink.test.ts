import fc from 'fast-check';
import { checkLinkedDays } from '../../src/services/core/mosque/checkLinkedDays';
import { roughSunAt, sunOn } from '../../src/services/core/mosque/sunSpans';
import { SLOTS } from '../../src/services/core/times/slots';
import { COLUMNS } from '../../src/services/core/times/tableDay';
import { readFragment, writeFragment } from '../../src/services/mosque/link/linkFormat';
import { mosqueFragmentIn } from '../../src/services/navigation/mosqueFragment';
import {
  MILL_LANE,
  NOTHING_TYPED,
  SAMPLE_LINK,
  TYPED,
  clockOf,
  congregationRows,
  fragmentOf,
  minutes,
} from '../support/mosqueLink';
import { asDays } from '../support/mosqueTable';
import { LONDON, REYKJAVIK } from '../support/places';

const MONTH = asDays(congregationRows(8, 30));
const SAMPLE = { ...MILL_LANE, congregations: TYPED, days: MONTH };
const HEADER = Object.values(MILL_LANE);
const read = (text) => readFragment(mosqueFragmentIn(text));

test('the released sample opens whole', () => {
  expect(read(SAMPLE_LINK)).toEqual(SAMPLE);
});

test('a link that is written from the documentation opens', () => {
  // Isha 10 minutes after its start; 8 and 9 February 2027; Fajr at 5:48 and 5:46.
  const typed = [0, 0, 0, 0, 11, 0, 0, 0, 0, 0, 0];
  const table = [2, 0b10, ...[249, 162, 1], 1, ...[185, 5], 4];
  expect(readFragment(fragmentOf(HEADER, [...typed, ...table]))).toEqual({
    ...MILL_LANE,
    congregations: { times: { isha: 10 } },
    days: { '2027-02-08': { fajr: '05:48' }, '2027-02-09': { fajr: '05:46' } },
  });
});

test('any days, with gaps and missing times, come back to the minute', () => {
  const clock = fc.nat(1439).map(clockOf);
  const some = (names) => fc.dictionary(fc.constantFrom(...names), clock, { minKeys: 1 });
  const day = fc
    .tuple(some(COLUMNS), fc.option(some(SLOTS), { nil: undefined }))
    .map(([starts, congregation]) => ({ ...starts, congregation }));
  const date = fc.nat(900).map((days) => new Date(Date.UTC(2027, 0, days)).toJSON().slice(0, 10));
  fc.assert(
    fc.property(fc.dictionary(date, day, { maxKeys: 40 }), (days) => {
      const mosque = { ...MILL_LANE, name: 'جامع مسجد 🕌', imsak: 0, days };
      expect(readFragment(writeFragment(mosque))).toEqual(mosque);
    }),
    { seed: 25, numRuns: 100 },
  );
});

test.each([
  [31, 400],
  [365, 1200],
])('%i days with every congregation fit in %i characters', (count, limit) => {
  const fragment = writeFragment({ ...SAMPLE, days: asDays(congregationRows(1, count)) });
  expect(`https://example.org/ramadan-prayer-time/#${fragment}`.length).toBeLessThanOrEqual(limit);
});

test.each([
  ['a chat message', `[05/01/2027, 9:14] Imam: Salaam! #mosque times (${SAMPLE_LINK}). 5:30 ok?`],
  ['a quoted mail', SAMPLE_LINK.replace(/.{60}/g, '$&\r\n> ')],
  ['invisible marks', `\u200f${SAMPLE_LINK.replace(/.{70}/g, '$&\u200b')}\u200eشکریہ`],
  ['a narrow column', SAMPLE_LINK.replace(/.{9}/g, '$&-\n')],
  ['an address bar, with its line breaks', SAMPLE_LINK.replace(/.{72}/g, '$&%20')],
  ['a reply that quotes its start', `> ${SAMPLE_LINK.slice(0, 70)}…\nAgain: *${SAMPLE_LINK}*`],
  ['an escaped hash', SAMPLE_LINK.replace('#', '%23')],
])('it is found in %s', (_name, text) => {
  expect(read(text)).toEqual(SAMPLE);
});

test('it has no sign that a chat could take for formatting', () => {
  const fragment = writeFragment({ ...SAMPLE, days: asDays(congregationRows(1, 365)) });
  expect(fragment).toMatch(/^[a-zA-Z\d.]+$/);
});

test('a table with a hashtag is no link', () => {
  expect(mosqueFragmentIn('#mosque. 8 Feb, 5:47, 17:04\n#ramadan #mosque')).toBeUndefined();
});

test('cut at any point, it is refused as cut, whatever follows it', () => {
  for (let end = SAMPLE_LINK.indexOf('#') + 9; end < SAMPLE_LINK.length; end++)
    for (const after of ['', '… Read more'])
      expect(read(SAMPLE_LINK.slice(0, end) + after)).toBe('cut');
});

test('with any one character changed, it is refused as altered', () => {
  for (let at = SAMPLE_LINK.indexOf('#') + 10; at < SAMPLE_LINK.length; at++) {
    if (SAMPLE_LINK[at] === '.') continue;
    const other = SAMPLE_LINK[at] === 'a' ? 'b' : 'a';
    expect(read(SAMPLE_LINK.slice(0, at) + other + SAMPLE_LINK.slice(at + 1))).toBe('altered');
  }
});

const withField = (name, value) => fragmentOf(Object.values({ ...MILL_LANE, [name]: value }));
const days401 = [...NOTHING_TYPED, 145, 3, 0, 249, 162, 1, ...Array(400).fill(1)];

test.each([
  ['a later version', mosqueFragmentIn(SAMPLE_LINK).replace('.1.', '.2.'), 'newer'],
  ['a method that is not known', withField('method', 'Atlantis'), 'newer'],
  ['a zone that is not known', withField('timezone', 'Atlantic/Atlantis'), 'newer'],
  ['a zone named as a property', withField('timezone', 'constructor'), 'newer'],
  ['ten megabytes, packed small', fragmentOf(HEADER, Buffer.alloc(1e7)), 'tooLarge'],
  ['401 days', fragmentOf(HEADER, days401), 'tooLarge'],
  ['a megabyte of text', `mosque.1.${'A'.repeat(1e6)}.00000000`, 'tooLarge'],
  ['a name of 101 letters', withField('name', 'x'.repeat(101)), 'altered'],
  ['a blank name', withField('name', ' \u202e '), 'altered'],
  ['a latitude of 91', withField('lat', 91), 'altered'],
  ['days that end early', fragmentOf(HEADER, [...NOTHING_TYPED, 2, 2, 249, 162, 1]), 'altered'],
  [
    'a time of 24:00',
    fragmentOf(HEADER, [...NOTHING_TYPED, 1, 2, 249, 162, 1, 193, 22]),
    'altered',
  ],
])('%s is refused', (_name, fragment, problem) => {
  expect(readFragment(fragment)).toBe(problem);
});

test('its names become one plain line', () => {
  expect(readFragment(withField('name', '<b>Mill\n\u202eLane</b>')).name).toBe('<b>Mill Lane</b>');
});

test.each([LONDON, REYKJAVIK])('the rough sun sets within 30 s of the exact in $name', (site) => {
  const roughSunOn = roughSunAt(site);
  for (const { date } of congregationRows(1, 365))
    expect(
      Math.abs(roughSunOn(date).maghrib.anchor - sunOn(site, date).maghrib.anchor),
    ).toBeLessThan(0.5);
});

describe('the import’s checks', () => {
  const DATE = '2027-02-20';
  const moved = (column, by) =>
    checkLinkedDays(
      {
        ...MONTH,
        [DATE]: { ...MONTH[DATE], [column]: clockOf(minutes(MONTH[DATE][column]) + by) },
      },
      MILL_LANE,
    );
  const kinds = ({ cautions }) => cautions.map(({ kind }) => kind);

  test('refuse an iftar before sunset, and a table on the wrong clock', () => {
    expect(moved('maghrib', -10).fault).toMatchObject({ kind: 'beforeSunset', date: DATE });
    const inParis = checkLinkedDays(MONTH, { ...MILL_LANE, timezone: 'Europe/Paris' });
    expect(inParis.fault.kind).toBe('hourOut');
  });

  test.each([101, 102, 103, 104])('tell of three late dawns from day %i of a year', (first) => {
    const rows = congregationRows(1, 365).map((row) => ({
      date: row.date,
      sehriEnd: clockOf(minutes(row.sunrise) - 120),
    }));
    for (const row of rows.slice(first, first + 3))
      row.sehriEnd = clockOf(minutes(row.sehriEnd) + 75);
    expect(kinds(checkLinkedDays(asDays(rows), MILL_LANE))).toContain('shortFast');
  });

  test('tell of an iftar that only the size of a town could excuse, and of a jump', () => {
    expect(kinds(moved('maghrib', 0))).not.toEqual(expect.arrayContaining(['beforeSunset']));
    expect(kinds(moved('maghrib', -6))).toContain('beforeSunset');
    expect(kinds(moved('isha', 20))).toContain('jump');
  });
});
