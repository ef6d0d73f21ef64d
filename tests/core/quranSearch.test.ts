import fc from 'fast-check';
import { searchWords } from '../../src/services/core/basics/searchKey';
import { arabicKey } from '../../src/services/core/quran/arabicKey';
import { refOf, refText } from '../../src/services/core/quran/quranOutline';
import {
  arabicMatcher,
  findAyat,
  isSearchable,
  markMatches,
  translationMatcher,
} from '../../src/services/core/quran/quranSearch';
import { referenceFinder } from '../../src/services/core/quran/surahSearch';
import { ARABIC_KEYS, OUTLINE } from '../../src/services/library/quran/files';
import { VERSES, chaptersOf, requireModule, shipped, verseAt } from '../support/quranSources';

const outline = shipped(OUTLINE);
const arabicKeys = shipped(ARABIC_KEYS).split('\n');
const find = referenceFinder(outline);
const refs = (ids) => ids.map((id) => refText(refOf(outline, id)));

describe('places', () => {
  test.each([
    [1, ['1', 'fatiha', 'Al Faatihah', 'Fatiha suresi', 'الفاتحه', 'the opening']],
    [2, ['baqara', 'Bakara', 'al-baqarah', 'albaqarah', 'surah baqrah', 'بقرہ', 'the cow']],
    [3, ['imran', 'Aal-e-Imran', 'ال عمران']],
    [9, ['tauba', 'Tevbe', 'at taubah', 'baraah']],
    [17, ['isra', 'bani israel']],
    [18, ['kahf', 'Kehf', 'Al-Kahfi', 'سورة الكهف', 'کہف']],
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
      ],
    ],
    [55, ['rahman', 'rehman', 'ar rahmaan', 'الرَّحْمَٰن']],
    [56, ['waqia', 'waqiah', 'Vakıa']],
    [91, ['shams', 'asy-syams']],
    [93, ['duha', 'dhuha', 'zuha']],
    [108, ['kausar', 'kauthar', 'Kevser']],
    [112, ['ikhlas', 'İhlâs', 'ikhlaas', 'اخلاص']],
    [114, ['nas', 'an naas', 'surah 114']],
  ])('surah %i comes first for each of its spellings', (number, spellings) => {
    expect(spellings.filter((typed) => find(typed).surahs[0]?.number !== number)).toEqual([]);
  });

  test('every surah is found by the names that another package gives it', () => {
    const { surahNamesEn } = requireModule('quran-meta');
    const missed = outline.surahs.filter(
      (surah) => !find(surahNamesEn[surah.number][0]).surahs.slice(0, 2).includes(surah),
    );
    expect(missed.map(({ number }) => surahNamesEn[number][0])).toEqual([]);
  });

  test.each([
    '2:255',
    ' 2 : 255 ',
    '2.255',
    '٢:٢٥٥',
    '2:255-257',
    'baqarah 255',
    'Al-Baqarah 2:255',
    'surah 2 ayah 255',
    'Ayatul Kursi',
  ])('%s is an ayah', (typed) =>
    expect(find(typed)).toEqual({ surahs: [], ayah: { surah: 2, ayah: 255 } }),
  );

  test('a juz is found, an ayah past the end gives its surah, and nonsense nothing', () => {
    expect(['juz 30', 'Para30', 'جزء ٣٠', 'cüz 30'].map((typed) => find(typed).juz)).toEqual([
      30, 30, 30, 30,
    ]);
    expect(find('2:287')).toEqual({ surahs: [outline.surahs[1]] });
    for (const typed of ['115', '0', '115:1', 'juz 31', '???', 'xxqq'])
      expect(find(typed)).toEqual({ surahs: [] });
  });
});

describe('words', () => {
  const inArabic = (typed) => findAyat(arabicKeys, arabicMatcher(typed));

  test.each([
    ['شهر رمضان', '2:185'],
    ['أقيموا الصلاة', '2:43'],
    ['يا أيها الذين آمنوا كتب عليكم الصيام', '2:183'],
    ['لا إله إلا هو الحي القيوم', '2:255'],
    ['وسع كرسيه السموات والأرض', '2:255'],
    ['الرَّحْمَنِ الرَّحِيمِ', '1:3'],
    ['ابتلى إبراهيم', '2:124'],
    ['بني إسرائيل', '2:83'],
    ['والليل إذا يغشى', '92:1'],
    ['يسألونك عن الأهلة', '2:189'],
    ['أحل الله البيع وحرم الربا', '2:275'],
    ['ذكر رحمة ربك', '19:2'],
    ['داوود', '2:251'],
    ['لیلۃ القدر', '97:1'],
  ])('%s, as people type it, finds %s as a phrase', (typed, reference) => {
    expect(refs(inArabic(typed)[0])).toContain(reference);
  });

  test('a word finds only the ayat that hold it', () => {
    expect(refs(inArabic('رمضان').flat())).toEqual(['2:185']);
    expect(refs(inArabic('الصيام').flat())).toEqual(['2:183', '2:187']);
  });

  // These nine are written with other letters in the Quran, or as part of another word.
  const SPELT_OTHERWISE = 'ويبسط بسطة ومليه ومليهم لاتخذت ابن ام الايكة وان'.split(' ');

  test.each([
    ['text', []],
    ['textSimple', SPELT_OTHERWISE],
  ])('each word of the source’s `%s` finds its own ayah', (field, exceptions) => {
    const patterns = new Map();
    const finds = (word, key) => {
      if (!patterns.has(word)) patterns.set(word, arabicMatcher(word)?.words ?? []);
      return patterns.get(word).every((pattern) => pattern.test(key));
    };
    const missed = VERSES.flatMap((verse, index) =>
      verse[field].split(' ').filter((word) => !finds(word, arabicKeys[index])),
    );
    expect([...new Set(missed)]).toEqual(exceptions);
  });

  test('in a translation, whole words come before those that only hold the letters', () => {
    const texts = chaptersOf('en').flatMap(({ verses }) =>
      verses.map((verse) => verse.translation),
    );
    const [close, loose] = findAyat(texts.map(searchWords), translationMatcher(' FAST '));
    const matching = (pattern) =>
      texts.flatMap((text, index) => (pattern.test(text) ? [index + 1] : []));
    expect(close).toEqual(matching(/\bfast/i));
    expect(loose).toEqual(matching(/fast/i).filter((id) => !close.includes(id)));
    expect(loose.length).toBeGreaterThan(0);
  });

  test('marking the matches leaves the ayah whole', () => {
    const { text } = verseAt(2, 187);
    const pieces = markMatches(text, arabicMatcher('الصيام'), arabicKey);
    expect(pieces.map((piece) => piece.text).join('')).toBe(text);
    expect(pieces.filter(({ isMatch }) => isMatch)).toHaveLength(2);
  });

  test('whatever is typed is text, and never a pattern', () => {
    const unit = fc.constantFrom(...'()[]*+?.\\^$|{ ءٰاويلَx2:ـ😀\u200f');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 100 }), (typed) => {
        find(typed);
        if (!isSearchable(typed)) return;
        const matcher = arabicMatcher(typed) ?? translationMatcher(typed);
        expect(findAyat(['qqq'], matcher)).toEqual([[], []]);
      }),
      { seed: 12, numRuns: 300 },
    );
  });
});
