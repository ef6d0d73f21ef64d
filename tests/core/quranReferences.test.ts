import fc from 'fast-check';
import { refText } from '../../src/services/core/quran/quranOutline';
import { referenceFinder } from '../../src/services/core/quran/referenceSearch';
import { OUTLINE } from '../../src/services/library/quran/files';
import { chaptersOf, requireModule, shipped } from '../support/quranSources';

const outline = shipped(OUTLINE);
const find = referenceFinder(outline, ['en']);
const first = (typed) => {
  const { sure, maybe } = find(typed);
  return (sure[0]?.surah ?? maybe[0])?.number;
};
const DESCRIBED = {
  ayah: ({ ayah }) => refText(ayah),
  surah: ({ surah }) => `surah ${surah.number}`,
  juz: ({ juz, isPara }) => `${isPara ? 'para' : 'juz'} ${juz}`,
  page: ({ page }) => `page ${page}`,
};
const named = (typed) =>
  find(typed)
    .sure.map((each) => DESCRIBED[each.kind](each))
    .join(', ');

test.each(['first five juz', 'last two juz', 'juz pertama kedua'])(
  'the counts in "%s" are not added up',
  (typed) => expect([named(typed), find(typed).beyond]).toEqual(['', undefined]),
);

describe('a surah', () => {
  test.each([
    [1, ['1', 'fatiha', 'Al Faatihah', 'Fatiha suresi', 'الفاتحه', 'the opening', 'সূরা ফাতিহা']],
    [
      2,
      [
        'baqara',
        'Bakara',
        'al-baqarah',
        'albaqarah',
        'surah baqrah',
        'بقرہ',
        'the cow',
        'বাকারা',
        'suratul baqarah',
        'al baqoroh',
        'sourate La Vache',
      ],
    ],
    [3, ['imran', 'Aal-e-Imran', 'ال عمران']],
    [9, ['tauba', 'Tevbe', 'at taubah', 'baraah']],
    [12, ['sourate youssef', 'Yousuf']],
    [13, ["Ar-Ra'du", 'Ar-Ra´d']],
    [17, ['isra', 'bani israel', 'বনী ইসরাঈল (আল-ইসরা)', 'ইসরা', 'বনী ইসরাঈল']],
    [18, ['kahf', 'kahaf', 'সুরা কাহাফ', 'Kehf', 'Al-Kahfi', 'سورة الكهف', 'کہف']],
    [20, ['thaha']],
    [21, ['Al-Ambya', 'anbiyaa']],
    [24, ['noor', 'annur', 'An-Nur']],
    [
      36,
      [
        'yasin',
        'Ya-Sin',
        'يس',
        'یٰسٓ',
        'YASEEN',
        'ya seen',
        'Surah Yaasiin',
        'یاسین',
        '٣٦',
        '৩৬',
        'ইয়াসীন',
        'سورہ یسین',
        '36 Ya-Sin',
        'Yasin-i Şerif',
        'yaseen shareef',
        'sourate yassine',
      ],
    ],
    [40, ['গাফির', 'মুমিন']],
    [41, ['ফুসসিলাত', 'হা-মীম সেজদাহ']],
    [42, ['Şûrâ suresi', 'sura suresi', 'সূরা শূরা']],
    [55, ['সূরা আর রহমান', 'سورۃ رحمان', 'rahman', 'rehman', 'ar rahmaan', 'الرَّحْمَٰن']],
    [56, ['waqia', 'waqiah', 'Vakıa']],
    [76, ['ইনসান', 'দাহর']],
    [91, ['shams', 'asy-syams']],
    [93, ['duha', 'dhuha', 'zuha']],
    [108, ['kausar', 'kauthar', 'Kevser']],
    [112, ['ikhlas', 'İhlâs', 'ikhlaas', 'اخلاص']],
    [114, ['nas', 'an naas', 'surah 114']],
  ])('surah %i comes first for each of its spellings', (number, spellings) => {
    expect(spellings.filter((typed) => first(typed) !== number)).toEqual([]);
  });

  const meta = requireModule('quran-meta');
  test.each([
    ...Object.keys(outline.surahs[0].names).map((code) => [
      code,
      outline.surahs.map(({ names }) => names[code]),
    ]),
    ...['En', 'Fr', 'Tr'].map((code) => [
      `quran-meta’s ${code}`,
      meta[`surahNames${code}`].slice(1, 115).map(([name]) => name),
    ]),
    ['quran-json’s Latin', chaptersOf('en').map(({ transliteration }) => transliteration)],
    ['quran-json’s Turkish', chaptersOf('tr').map(({ translation }) => translation)],
  ])('comes first for each of the 114 names in %s', (_source, names) => {
    expect([names.length, names.filter((name, index) => first(name) !== index + 1)]).toEqual([
      114,
      [],
    ]);
  });

  test.each([
    'mercy',
    'war',
    'ant',
    'Allah',
    'niche',
    'room',
    'fill',
    'a',
    'kamar',
    'khamar',
    'comme',
    'الحزب 5',
    'জুয়া',
    'last day verses',
    'dua hari terakhir',
  ])('is not named by “%s”', (typed) => expect(named(typed)).toBe(''));
});

test.each([
  [
    '2:255',
    [
      '2:255',
      ' 2 : 255 ',
      '2.255',
      '2-255',
      '٢:٢٥٥',
      '২ঃ২৫৫',
      '２：２５５',
      '2:255-257',
      'Q2:255',
      'baqarah 255',
      'baqarah 2 255',
      'Al-Baqarah 2:255',
      'QS. Al-Baqarah (2): 255',
      'surah 2 ayah 255',
      'ayah 255 of surah baqarah',
      'Bakara 255. ayet',
      'Bakara suresi 255. ayet',
      '2. sure 255. ayet',
      'البقرة، الآية 255',
      'الآية ٢٥٥ من سورة البقرة',
      'সূরা বাকারা ২৫৫ নং আয়াত',
      'sourate 2, verset 255',
      'verset 255 de la sourate La Vache',
      'Ayatul Kursi',
      'Ayetel Kürsi',
      'آیت الکرسی',
    ],
  ],
  ['2:2', ['baqarah 2', 'baqarah 2-5', 'baqarah 2 to 5']],
  ['18:65', ['khidr', 'Hızır']],
  ['surah 36', ['36', '٣٦', '36. sure']],
  [
    'juz 30',
    [
      'juz 30',
      'Juz30',
      'جزء ٣٠',
      '30. cüz',
      'juz ke-30',
      'juz amma',
      'Amme cüzü',
      'جزء عم',
      'আমপারা',
      '৩০তম পারা',
      'الجزء الثلاثون',
    ],
  ],
  ['2:183', ['Q.S. 2 ayat 183', 's2 v183']],
  ['2:255', ['verset du Trône', 'the throne verse']],
  ['juz 1', ['first juz', 'پہلا پارہ', 'প্রথম পারা']],
  ['juz 30', ['the last juz', 'son cüz', 'juz terakhir']],
  ['juz 21', ['الجزء الحادي والعشرون']],
  ['para 23', ['para 23', '23rd Para']],
  ['page 50', ['page 50', 'p.50', '50. sayfa', 'halaman 50', 'صفحہ ۵۰', 'Al-Baqarah · Juz 3 · 50']],
  ['38:50, page 50', ['ص 50']],
  ['juz 1', ['১ম পারা', 'juz one']],
  ['juz 2', ['second juz', 'دوسرا پارہ', '২য় পারা', 'ikinci cüz', 'juz kedua', 'deuxième juz']],
  ['18:10', ['ch 18 v 10']],
  ['4:34', ['সূরা নিসার ৩৪ নং আয়াত']],
  ['surah 6', ["En'âm suresi", 'En am suresi']],
  ['surah 67', ['surah mulk with translation', 'سورة الملك مكتوبة', 'mülk suresi meali']],
  ['surah 68', ['سورة ن']],
  ['surah 113, surah 114', ['المعوذتين']],
  ['5:6', ['wudu', 'verses about wudu', 'abdest', 'الوضوء']],
  [
    '2:285',
    [
      'last two verses of baqarah',
      'al baqarah last 2 ayat',
      'آخر آيتين من سورة البقرة',
      'خواتيم سورة البقرة',
      'سورہ بقرہ کی آخری دو آیات',
      '2 ayat terakhir al baqarah',
      'bakara suresi son iki ayet',
      '2 derniers versets sourate baqara',
    ],
  ],
  ['59:22', ['haşr son 3 ayet', 'সূরা হাশরের শেষ তিন আয়াত']],
  ['18:1', ['first 10 ayat of surah kahf', 'اول عشر ايات من سورة الكهف']],
  ['1:1', ['last 300 ayat of fatiha']],
])('%s is found however it is typed', (expected, spellings) => {
  expect(spellings.filter((typed) => named(typed) !== expected)).toEqual([]);
});

test.each([
  ['2:287', 'surah 2', 'ayah', 286],
  ['115', '', 'surah', 114],
  ['0', '', 'surah', 114],
  ['115:1', '', 'surah', 114],
  ['juz 31', '', 'juz', 30],
  ['page 605', '', 'page', 604],
])('%s is past the end', (typed, expected, kind, last) => {
  expect([named(typed), find(typed).beyond]).toMatchObject([expected, { kind, last }]);
});

test('nonsense names nothing, and no text is a fault', () => {
  for (const typed of ['???', 'xxqq', '2:300 zzz'])
    expect(find(typed)).toEqual({ sure: [], maybe: [], isWhole: false });
  const word = fc.constantFrom(...'surah ayet juz page ص al 0 2 999 : - ( * kahf عم'.split(' '));
  fc.assert(
    fc.property(fc.array(word, { maxLength: 8 }), (words) => {
      expect(named(words.join(' '))).not.toMatch(/NaN|undefined|\b0\b/);
    }),
    { seed: 7, numRuns: 200 },
  );
});
