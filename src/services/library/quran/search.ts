import { cached } from '../../content/cached';
import { requireContent } from '../../content/loadContent';
import { hasArabicLetter } from '../../core/basics/arabicScript';
import { withoutHonorifics } from '../../core/basics/wordSearch/honorifics';
import { similarMatcher, vocabularyOf, wordMatcher } from '../../core/basics/wordSearch/matcher';
import type { Matcher } from '../../core/basics/wordSearch/matcher';
import { topicOf } from '../../core/basics/wordSearch/topic';
import { wordKey } from '../../core/basics/wordSearch/wordKey';
import { withoutMarks } from '../../core/quran/footnotes';
import type { Translation } from '../../core/quran/quranOutline';
import {
  arabicMatcher,
  findAyat,
  heardArabicMatcher,
  isSearchable,
} from '../../core/quran/quranSearch';
import { indexNames } from '../../core/quran/surahSearch';
import { transliterationMatcher } from '../../core/quran/transliterationKey';
import { wait } from '../../device/screen/wait';
import { usesArabicScript } from '../../i18n/languages';
import { ARABIC_KEYS, TRANSLITERATION_KEYS } from './files';
import type { Edition } from './files';
import { loadEdition, loadOutline } from './text';

export const MAX_QUERY_LENGTH = 100;

/** Few enough that folding them does not hold up typing. */
const AYAT_AT_ONCE = 250;

export type Hit = { id: number; edition: Edition; text: string; matcher: Matcher };
/** `isSimilar`: no ayah has the words themselves, and these have words like them. */
export type Hits = { hits: Hit[]; isSimilar: boolean };

export const NO_HITS: Hits = { hits: [], isSimilar: false };

const keyIn = (translation: Translation) => (text: string) =>
  wordKey(withoutMarks(text), translation);

async function makeKeys(edition: Edition): Promise<string[]> {
  if (edition === 'arabic') return (await requireContent(ARABIC_KEYS)).split('\n');
  if (edition === 'transliteration')
    return (await requireContent(TRANSLITERATION_KEYS)).split('\n');
  const texts = await loadEdition(edition);
  const keys: string[] = [];
  while (keys.length < texts.length) {
    keys.push(...texts.slice(keys.length, keys.length + AYAT_AT_ONCE).map(keyIn(edition)));
    await wait();
  }
  return keys;
}

const keysOf = cached(makeKeys);

/** Makes the first search as quick as the rest. */
export async function prepareSearch(translation: Translation): Promise<void> {
  indexNames((await loadOutline()).surahs);
  const keys = await keysOf(translation);
  await Promise.all([keysOf('arabic'), loadEdition('arabic')]);
  await wait();
  vocabularyOf(keys);
}

/** Those that hold the phrase, and the rest. */
async function hitsIn(
  edition: Edition,
  matcherFor: (keys: string[]) => Matcher | undefined,
): Promise<Hit[][]> {
  const keys = await keysOf(edition);
  const matcher = matcherFor(keys);
  const found = matcher ? findAyat(keys, matcher) : [];
  if (!matcher || found.flat().length === 0) return [];
  const texts = await loadEdition(edition);
  return found.map((ids) => ids.map((id) => ({ id, edition, text: texts[id - 1] ?? '', matcher })));
}

/** Each ayah once, with the phrases of every text first. */
function merged(found: Hit[][][]): Hit[] {
  const seen = new Set<number>();
  return [0, 1]
    .flatMap((rank) => found.flatMap((hits) => hits[rank] ?? []))
    .filter(({ id }) => !seen.has(id) && seen.add(id));
}

/** `hasPhrase`: an ayah has the words as they were typed, and in their order. */
type Found = Hits & { hasPhrase: boolean };

/**
 * Tries the Arabic with the translation that is shown, then the interface's own translation,
 * similar words, and last the Arabic by its sound. The first that finds anything is the answer.
 */
async function findWords(query: string, shown: Translation, own: Translation): Promise<Found> {
  const nothing = { ...NO_HITS, hasPhrase: false };
  if (!isSearchable(query)) return nothing;
  const isArabic = hasArabicLetter(query.normalize('NFKC'));
  const sounded = transliterationMatcher(query);
  const translated = async (code: Translation, isSimilar = false): Promise<Hit[][]> => {
    if (isArabic && !usesArabicScript(code)) return [];
    const make = isSimilar ? similarMatcher : wordMatcher;
    return hitsIn(code, (keys) => ({ ...make(query, code, keys), keyOf: keyIn(code) }));
  };
  const tries: [isSimilar: boolean, () => Promise<Hit[][]>[]][] = [
    [
      false,
      () => [
        ...(isArabic ? [hitsIn('arabic', (keys) => arabicMatcher(query, keys))] : []),
        translated(shown),
      ],
    ],
    [false, () => (own === shown ? [] : [translated(own)])],
    [true, () => [translated(shown, true)]],
    [true, () => (sounded ? [hitsIn('transliteration', () => sounded)] : [])],
    [true, () => (isArabic ? [hitsIn('arabic', () => heardArabicMatcher(query))] : [])],
  ];
  for (const [isSimilar, attempt] of tries) {
    const found = await Promise.all(attempt());
    const hasPhrase = !isSimilar && found.some(([phrases = []]) => phrases.length > 0);
    const hits = merged(found);
    if (hits.length > 0) return { hits, isSimilar, hasPhrase };
  }
  return nothing;
}

/** "Verses about fasting" also finds "fasting" alone, unless an ayah has that very phrase. */
export async function searchQuran(
  typed: string,
  shown: Translation,
  own: Translation,
): Promise<Hits> {
  const query = withoutHonorifics(typed);
  const [found, topic] = [await findWords(query, shown, own), topicOf(query)];
  if (found.hasPhrase || topic === undefined) return found;
  const about = await findWords(topic, shown, own);
  if (found.hits.length === 0) return about;
  if (about.isSimilar || about.hits.length === 0) return found;
  return found.isSimilar ? about : { hits: merged([[found.hits, about.hits]]), isSimilar: false };
}
