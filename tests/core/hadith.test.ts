import { findHadith, parseQuery, searchLine } from '../../src/services/core/devotions/hadithSearch';
import { ofTheDay } from '../../src/services/core/devotions/ofTheDay';

const LINES = {
  en: [
    searchLine('en', 1, 'A walk', 'The market opens in Sha‘bān, at night'),
    searchLine('en', 2, 'Night at the market', 'Nothing more'),
    searchLine('en', 3, 'The night market', 'It sells baskets'),
  ],
  ar: [
    searchLine('ar', 1, 'عنوان', 'ذَهَبْتُ إِلَى الْمَكْتَبَةِ'),
    searchLine('ar', 2, 'عنوان', 'وَبِالسَّيَّارَةِ وصلنا مكتبةً'),
  ],
};

test.each([
  ['night market', [3, 2, 1]],
  ['  NIGHT,  Market! ', [3, 2, 1]],
  ['shaban', [1]],
  ['Sha’bān', [1]],
  ['basket', [3]],
  ['ask', []],
  ['night camel', []],
  ['الى', [1]],
  ['المكتبه', [1, 2]],
  ['سَيَّارَة', [2]],
  ['مکتبة', [1, 2]],
])('a search for %j finds %j', (typed, ids) => {
  const query = parseQuery(typed);
  expect(findHadith(LINES[query.script], query)).toEqual(ids);
});

test.each(['', '|', '.*', '12'])('%j holds no word', (typed) => {
  expect(parseQuery(typed)).toBeUndefined();
});

test.each([
  ['2027-01-01', 1],
  ['2027-02-12', 43],
  ['2027-12-31', 365],
  ['2028-03-01', 61],
  ['2028-12-31', 0],
])('%s takes item %i of 366', (date, index) => {
  expect(ofTheDay([...Array(366).keys()], date)).toBe(index);
});
