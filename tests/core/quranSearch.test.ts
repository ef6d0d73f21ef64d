import fc from 'fast-check';
import { markMatches, wordMatcher } from '../../src/services/core/basics/wordSearch/matcher';
import { refOf, refText } from '../../src/services/core/quran/quranOutline';
import { arabicMatcher, findAyat } from '../../src/services/core/quran/quranSearch';
import { ARABIC_KEYS, OUTLINE } from '../../src/services/library/quran/files';
import { searchQuran } from '../../src/services/library/quran/search';
import { VERSES, shipped, surahsOf, verseAt } from '../support/quranSources';

const outline = shipped(OUTLINE);
const arabicKeys = shipped(ARABIC_KEYS).split('\n');
const refs = (ids) => ids.map((id) => refText(refOf(outline, id)));
const idsOf = async (typed, code = 'en') =>
  (await searchQuran(typed, code, code)).hits.map(({ id }) => id);
const sorted = (ids) => [...ids].sort((a, b) => a - b);
const holding = (texts, pattern) =>
  texts.flatMap((text, index) => (pattern.test(text) ? [index + 1] : []));

describe('the Arabic', () => {
  const inArabic = (typed) => findAyat(arabicKeys, arabicMatcher(typed, arabicKeys));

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
    ['أصحاب الأيكة', '26:176'],
    ['المتقين', '2:2'],
    ['زکوٰۃ', '2:43'],
    ['داوود', '2:251'],
    ['لیلۃ القدر', '97:1'],
  ])('%s, as people type it, finds %s as a phrase', (typed, reference) => {
    expect(refs(inArabic(typed)[0])).toContain(reference);
  });

  test('a word finds only the ayat that hold it', () => {
    expect(refs(inArabic('رمضان').flat())).toEqual(['2:185']);
    expect(refs(inArabic('الصيام').flat())).toEqual(['2:183', '2:187']);
  });

  test('a ta that is typed for a ta marbuta finds the same ayat, and a true ta finds no ha', async () => {
    const everyday = VERSES.map(({ textSimple }) => textSimple);
    expect(sorted(await idsOf('رحمت'))).toEqual(holding(everyday, /رحم[ةته]/));
    expect(refs(await idsOf('بيت'))).not.toContain('12:4');
  });

  test.each(['text', 'textSimple'])(
    'each word of the source’s `%s` finds its own ayah',
    (field) => {
      const patterns = new Map();
      const finds = (word, key) => {
        if (!patterns.has(word)) patterns.set(word, arabicMatcher(word, [])?.words ?? []);
        return patterns.get(word).every((pattern) => pattern.test(key));
      };
      const missed = VERSES.flatMap((verse, index) =>
        verse[field].split(' ').filter((word) => !finds(word, arabicKeys[index])),
      );
      expect(missed).toEqual([]);
    },
  );
});

describe('a translation', () => {
  const english = surahsOf('en').flat();

  test.each([
    ['war', /\bwar(s|red|ring)?\b/i],
    ['ant', /\bants?\b/i],
    [' FAST ', /\bfast(s|ed|ing)?\b/i],
    ['neighbour', /\bneighbor/i],
    ['zakat', /\bzak[aā]h/i],
    ['musa', /\bMoses/],
  ])('“%s” finds the word, and no other that holds its letters', async (typed, pattern) => {
    expect(sorted(await idsOf(typed))).toEqual(holding(english, pattern));
  });

  test('the word as it was typed comes before its other forms', async () => {
    const exact = holding(english, /\bangel\b/i);
    expect((await idsOf('angel')).slice(0, exact.length)).toEqual(exact);
  });

  test.each([
    ['2:185', ['ramadan', 'Ramadhan', 'ramzan', 'রমজান']],
    ['2:43', ['zakat', 'zakaat', 'sholat', 'namaz']],
    ['97:1', ['laylatul qadr', 'Lailat-ul-Qadar', 'night of power']],
    ['2:219', ['alcohol', 'khamr']],
    ['2:51', ['Hz. Musa', 'Hazrat Musa (AS)', 'হযরত মুসা (আঃ)']],
    ['2:136', ['ibraheem', 'Moussa']],
  ])('%s is found in each language, whatever its translator wrote', async (ref, spellings) => {
    for (const code of ['en', 'id', 'tr', 'fr', 'ur', 'bn'])
      for (const typed of spellings)
        expect([code, typed, refs(await idsOf(typed, code)).includes(ref)]).toEqual([
          code,
          typed,
          true,
        ]);
  });

  test.each([
    ['tr', 'ORUÇ', '2:185', '2:186'],
    ['tr', 'şükür', '14:7', '2:186'],
    ['tr', 'başörtüsü', '24:31', '2:186'],
    ['en', 'pork', '2:173', '2:186'],
    ['id', 'rejeki', '2:3', '2:186'],
    ['ur', 'حضرت موسی علیہ السلام', '2:51', '2:186'],
    ['id', 'puasa', '2:183', '2:186'],
    ['id', 'dekat', '2:186', '2:43'],
    ['fr', 'aumône', '2:263', '2:186'],
    ['fr', 'ange', '2:30', '2:35'],
    ['ur', 'روزہ', '2:183', '2:60'],
    ['bn', 'নামাজ', '2:3', '2:4'],
  ])('in %s, %s finds %s and not %s', async (code, typed, ref, other) => {
    const found = refs(await idsOf(typed, code));
    expect([found.includes(ref), found.includes(other)]).toEqual([true, false]);
  });

  test.each([
    ['en', 'what does the Quran say about patience?', 'patience'],
    ['en', 'prophet yusuf', 'yusuf'],
    ['en', 'آيات عن الصبر', 'الصبر'],
    ['ur', 'صبر کے بارے میں آیات', 'صبر'],
    ['id', 'ayat tentang puasa', 'puasa'],
    ['id', 'Allah SWT', 'Allah'],
    ['tr', 'sabırla ilgili ayetler', 'sabır'],
    ['bn', 'রোজার আয়াত', 'রোজা'],
    ['fr', 'versets sur la patience', 'patience'],
  ])('in %s, “%s” finds the ayat of “%s”', async (code, typed, topic) => {
    const ids = sorted(await idsOf(topic, code));
    expect([ids.length > 0, sorted(await idsOf(typed, code))]).toEqual([true, ids]);
  });

  test('words that could frame a topic are sought where they are the text’s own', async () => {
    const texts = async (typed) => (await idsOf(typed)).map((id) => english[id - 1]);
    expect((await texts('Our verses')).filter((text) => !/verse/i.test(text))).toEqual([]);
    expect((await texts('recite quran')).filter((text) => !/Qur.?[aā]n/.test(text))).toEqual([]);
  });

  test('the interface’s own is tried when the one that is shown has nothing', async () => {
    const { hits } = await searchQuran('পিপীলিকা', 'en', 'bn');
    expect(refs(hits.map(({ id }) => id))).toContain('27:18');
  });

  test.each([
    ['merc', '1:1'],
    ['qul huwallahu ahad', '112:1'],
    ["inna lillahi wa inna ilaihi raji'un", '2:156'],
    ['rabbana atina fid dunya hasanah', '2:201'],
    ['ربي زدني علما', '20:114'],
    ['ومن يتقي الله', '65:2'],
    ['انشاء الله', '2:70'],
    ['ذو القرنين', '18:83'],
    ["qul a'udzu birabbil falaq", '113:1'],
  ])('“%s” is in no ayah, so %s is offered as similar', async (typed, ref) => {
    const { hits, isSimilar } = await searchQuran(typed, 'en', 'en');
    expect([isSimilar, refs([hits[0].id])]).toEqual([true, [ref]]);
  });
});

test('marking the matches leaves the text whole', () => {
  const marked = (text, matcher) => {
    const pieces = markMatches(text, matcher);
    expect(pieces.map((piece) => piece.text).join('')).toBe(text);
    return pieces.filter(({ isMatch }) => isMatch).map((piece) => piece.text.trim());
  };
  expect(marked(verseAt(2, 187).text, arabicMatcher('الصيام', []))).toHaveLength(2);
  expect(
    marked('One night - the Night of Decree, of old', wordMatcher('laylatul qadr', 'en', [])),
  ).toEqual(['Night of Decree,']);
});

test('whatever is typed is text, and never a pattern', async () => {
  const unit = fc.constantFrom(...'()[]*+?.\\^$|{ ءٰاويلَتx2:ـ😀\u200f');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 100 }), async (typed) => {
      expect(await idsOf(`${typed} qqqqq`)).toEqual([]);
      const matcher = arabicMatcher(typed, []);
      if (matcher) expect(findAyat(['qqq'], matcher)).toEqual([[], []]);
    }),
    { seed: 12, numRuns: 60 },
  );
  expect(await idsOf('٢:٢٥٥')).toEqual([]);
});
