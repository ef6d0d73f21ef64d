import {
  findHadith,
  languagesToSearch,
  numberIn,
  searchLines,
} from '../../src/services/core/devotions/hadithSearch';
import { ofTheDay } from '../../src/services/core/devotions/ofTheDay';

const linesIn = (language, ...texts) =>
  searchLines(
    language,
    texts.map(([title, text], index) => ({ id: index + 1, title, text })),
  );
const LINES = {
  en: linesIn(
    'en',
    ['A walk', 'The market opens in Sha‘bān, at night'],
    ['Night at the market', 'Nothing more'],
    ['The night market', 'It sells baskets'],
    ['A meal', 'The neighbor is breaking the fast, in Ramadan'],
    ['A pause', 'A break for the fast walker, after Suhūr'],
  ),
  ar: linesIn('ar', ['عنوان', 'ذَهَبْتُ إِلَى الْمَكْتَبَةِ'], ['عنوان', 'وَبِالسَّيَّارَةِ وصلنا مكتبةً']),
  ur: linesIn('ur', ['عنوان', 'بازار میں روزی'], ['عنوان', 'بازار کے روزے']),
};
const search = (typed, reading = 'en') =>
  findHadith(
    languagesToSearch(typed, reading).map((language) => [language, LINES[language]]),
    typed,
  );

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
  ['iftar', [4]],
  ['neighbour ramadhan', [4]],
  ['sehri', [5]],
  ['suhoor', [5]],
  ['', []],
  ['|', []],
  ['.*', []],
  ['2', []],
])('a search for %j finds %j', (typed, ids) => {
  expect(search(typed)).toEqual({ ids, isSimilar: false });
});

test('similar words are offered only when the word itself is nowhere', () => {
  expect([search('bas'), search('shabaan')]).toEqual([
    { ids: [3], isSimilar: true },
    { ids: [1], isSimilar: true },
  ]);
});

test('a reader of Urdu searches it, and the Arabic too', () => {
  expect(['روزہ', 'سیارۃ'].map((typed) => search(typed, 'ur').ids)).toEqual([[2], [2]]);
  expect(search('بازار', 'ar').ids).toEqual([]);
});

test.each([
  ['#٤٥٦٠', 4560],
  ['https://hadeethenc.com/en/browse/hadith/4560', 4560],
  ['Bukhari 4560', undefined],
  ['45 60', undefined],
])('%s is HadeethEnc’s number %s', (typed, id) => expect(numberIn(typed)).toBe(id));

test.each([
  ['2027-01-01', 1],
  ['2027-02-12', 43],
  ['2027-12-31', 365],
  ['2028-03-01', 61],
  ['2028-12-31', 0],
])('%s takes item %i of 366', (date, index) => {
  expect(ofTheDay([...Array(366).keys()], date)).toBe(index);
});
