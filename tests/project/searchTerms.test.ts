import { TERMS, WORDED_IN } from '../../src/services/core/basics/wordSearch/terms';
import { formsOf } from '../../src/services/core/basics/wordSearch/wordForms';
import { typedKey, wordKey } from '../../src/services/core/basics/wordSearch/wordKey';
import { withoutMarks } from '../../src/services/core/quran/footnotes';
import { HADITH_VERSIONS, keysFile } from '../../src/services/library/hadith/files';
import { searchHadith } from '../../src/services/library/hadith/search';
import { withDownloads } from '../support/devotionSources';
import { shipped, surahsOf } from '../support/quranSources';

test('each term has a column for each language, and no name is two terms’', () => {
  expect(TERMS.filter((term) => term.length !== WORDED_IN.length + 1)).toEqual([]);
  const names = TERMS.flatMap((term) => [...new Set(term.flat().map(typedKey))]);
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

withDownloads.each(WORDED_IN)('each wording in %s is one that its texts have', (language) => {
  const hadith = language in HADITH_VERSIONS ? shipped(keysFile(language)) : '';
  const quran = wordKey(withoutMarks(surahsOf(language).flat().join(' ')), language);
  const text = ` ${quran} ${hadith.replaceAll('\n', ' ')} `;
  const isThere = (wording) =>
    new RegExp(
      ` ${wordKey(wording, language).replace(/\S+/g, (word) => formsOf(word, language))} `,
    ).test(text);
  const wordings = TERMS.flatMap((term) => term[WORDED_IN.indexOf(language) + 1]);
  expect(wordings.filter((wording) => !isThere(wording))).toEqual([]);
});

withDownloads.each([
  ['intentions', 'en', 4560],
  ['HadeethEnc no. 4560', 'en', 4560],
  ['sahur blessing', 'en', 4498],
  ['sehri', 'en', 4498],
  ['suhoor', 'en', 4498],
  ['iftar', 'en', 4438],
  ['buka puasa', 'en', 4438],
  ['neighbour', 'en', 4965],
  ['komşu', 'en', 4965],
  ['actions by intentions', 'en', 4560],
  ['Rayyan', 'en', 3738],
  ['بالنيات', 'en', 4560],
  ['الريان', 'ar', 3738],
  ['سحری برکت', 'ur', 4498],
])(
  'a search of the hadith for %s in %s has no. %i among its first three',
  async (typed, reading, id) => {
    expect((await searchHadith(typed, reading)).ids.slice(0, 3)).toContain(id);
  },
);

withDownloads.each([
  ['abu hurairah', 'Abu Hurayrah'],
  ['ramadhan', 'Ramadan'],
  ['anas bin malik', 'Anas ibn Mālik'],
  ['Hz. Ayesha (ra)', '‘Ā’ishah'],
  ['ابو هريرة', 'أبي هريرة'],
  ['عبدالله بن عمر', 'عبد الله بن عمر'],
  ['ayesha', '‘Ā’ishah'],
  ['hadits tentang puasa', 'fast'],
  ['রোজার হাদিস', 'fast'],
  ['hadith about fasting', 'fasting'],
])('%s finds the same hadith as %s', async (typed, written) => {
  const found = async (query) => new Set((await searchHadith(query, 'en')).ids);
  const ids = await found(written);
  expect([ids.size > 20, await found(typed)]).toEqual([true, ids]);
});

withDownloads.each(['Bukhari 1', 'Sahih Muslim no. 2564', 'البخاري ١'])(
  '%s finds nothing, since no hadith here has that collection’s number',
  async (typed) => expect((await searchHadith(typed, 'en')).ids).toEqual([]),
);
