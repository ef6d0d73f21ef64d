import fc from 'fast-check';
import { addDays } from '../../src/services/core/basics/calendarDay';
import {
  comingRamadan,
  isReadingOn,
  juzRead,
  lastDayOf,
  movedTo,
  setTo,
  todaysShare,
} from '../../src/services/core/quran/khatmPlan';
import { PRINTS, inPrint, lastOnPage } from '../../src/services/core/quran/prints';
import { OUTLINE } from '../../src/services/library/quran/files';
import { TABULAR } from '../support/almanac';
import { seeded } from '../support/arbitraries';
import { shipped, verseAt } from '../support/quranSources';

const outline = shipped(OUTLINE);
const id = (surah, ayah) => verseAt(surah, ayah).id;

// Ramadan 1448, by the tabular calendar.
const [FIRST, LAST] = ['2027-02-08', '2027-03-09'];
const share = (khatm, today = FIRST) => todaysShare(outline, khatm, today, LAST);
const readTo = (at, from = 1) => movedTo({ at: from }, at, FIRST);

test('the first day of thirty has the first juz, and its end stays put while reading', () => {
  const pages = { firstPage: 1, lastPage: 21 };
  expect(share({ at: 1 })).toEqual({ state: 'open', ...pages, pagesLeft: 21 });
  // 2:106 begins page 17.
  expect(share(readTo(id(2, 106)))).toEqual({ state: 'open', ...pages, pagesLeft: 5 });
  expect(share(readTo(id(2, 142)))).toEqual({ state: 'read', ...pages, pagesLeft: 0 });
  expect(share(movedTo(readTo(id(2, 106)), id(2, 120), FIRST))).toMatchObject(pages);
});

test('missed days are spread over the rest, and reading ahead lightens them', () => {
  // 604 pages in 20 days, and 555 in 29.
  expect(share({ at: 1 }, '2027-02-18')).toMatchObject({ firstPage: 1, lastPage: 31 });
  expect(share(readTo(id(3, 1)), '2027-02-09')).toMatchObject({ firstPage: 50, lastPage: 69 });
  expect(share({ at: id(3, 1) }, LAST)).toMatchObject({ state: 'open', lastPage: 604 });
  expect(share({ at: id(3, 1) }, '2027-03-10')).toEqual({ state: 'late', pagesLeft: 555 });
});

test('a position that is set back takes today’s pages back with it', () => {
  const setBack = setTo({ at: id(3, 1) }, id(2, 106), FIRST);
  // 588 pages in 30 days.
  const pages = { firstPage: 17, lastPage: 36 };
  expect(share(setBack)).toEqual({ state: 'open', ...pages, pagesLeft: 20 });
  expect(share(movedTo(setBack, id(2, 142), FIRST))).toMatchObject({ ...pages, pagesLeft: 15 });
});

test('looking back a page leaves today’s pages as they were', () => {
  expect(share(readTo(id(2, 283), id(3, 1)))).toMatchObject({ firstPage: 50, lastPage: 68 });
});

test('a page of one ayah is not read by being opened, nor the Quran by its last ayah', () => {
  const onePageADay = (at) => todaysShare(outline, { at }, FIRST, '2030-01-01').state;
  expect([id(2, 282), id(2, 286), 6236].map(onePageADay)).toEqual(['open', 'read', 'open']);
});

test('in either print, each day’s pages are even, and leave none out by the last day', () => {
  const khatms = [
    fc.constantFrom(...PRINTS),
    fc.integer({ min: 1, max: 6236 }),
    fc.integer({ min: 1, max: 400 }),
  ];
  fc.assert(
    fc.property(...khatms, (name, start, days) => {
      const print = inPrint(outline, name);
      const counts = [];
      let at = start;
      for (let day = 0; day < days && at <= 6236; day++) {
        const today = todaysShare(print, { at }, addDays(FIRST, day), addDays(FIRST, days - 1));
        counts.push(today.lastPage - today.firstPage + 1);
        at = lastOnPage(print, today.lastPage) + 1;
      }
      expect(at).toBe(6237);
      expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
    }),
    seeded(60),
  );
});

test.each([
  [{}, '2027-03-09'],
  [{ shortRamadans: [1448] }, '2027-03-08'],
  [{ hijriAdjust: -1 }, '2027-03-10'],
])('Ramadan’s end follows the calendar %j', (calendar, day) => {
  expect(lastDayOf({ ramadan: 1448 }, '2027-06-01', { ...TABULAR, ...calendar })).toBe(day);
});

test('on Eid, the coming Ramadan is next year’s', () => {
  expect([LAST, '2027-03-10'].map((day) => comingRamadan(day, TABULAR))).toEqual([1448, 1449]);
});

test.each([
  ['a long scroll', [2, 10], [2, 200], true],
  ['back in a surah', [2, 200], [2, 10], true],
  ['the next surah', [2, 280], [3, 1], true],
  ['the page before', [112, 1], [109, 1], true],
  ['the start of the surah before', [3, 200], [2, 1], false],
  ['deep in the next surah', [2, 10], [3, 100], false],
  ['Al-Kahf', [4, 24], [18, 1], false],
])('%s: %j to %j is reading on: %s', (_case, from, to, expected) => {
  expect(isReadingOn(outline, id(...from), id(...to))).toBe(expected);
});

test('progress is counted in juz', () => {
  expect([1, id(2, 142), id(78, 1), 6236].map((at) => juzRead(outline, at))).toEqual([
    0, 1, 29, 30,
  ]);
});
