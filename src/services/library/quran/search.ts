import { cached } from '../../content/cached';
import { requireContent } from '../../content/loadContent';
import { searchWords } from '../../core/basics/searchKey';
import type { Translation } from '../../core/quran/quranOutline';
import {
  arabicMatcher,
  findAyat,
  isSearchable,
  translationMatcher,
} from '../../core/quran/quranSearch';
import type { Matcher } from '../../core/quran/quranSearch';
import { ARABIC_KEYS } from './files';
import { loadEdition } from './text';

export const MAX_QUERY_LENGTH = 100;

/** Few enough that folding them does not hold up typing. */
const AYAT_AT_ONCE = 250;

export type Searched = 'arabic' | Translation;
export type Hit = { id: number; edition: Searched; text: string; matcher: Matcher };

async function makeKeys(edition: Searched): Promise<string[]> {
  if (edition === 'arabic') return (await requireContent(ARABIC_KEYS)).split('\n');
  const texts = await loadEdition(edition);
  const keys: string[] = [];
  while (keys.length < texts.length) {
    keys.push(...texts.slice(keys.length, keys.length + AYAT_AT_ONCE).map(searchWords));
    await new Promise<void>((resolve) => setTimeout(resolve));
  }
  return keys;
}

const keysOf = cached(makeKeys);

/** Makes the first search as quick as the rest. */
export async function prepareSearch(translation: Translation): Promise<void> {
  await keysOf(translation);
  await Promise.all([keysOf('arabic'), loadEdition('arabic')]);
}

async function hitsIn(edition: Searched, matcher: Matcher | undefined): Promise<Hit[][]> {
  if (!matcher) return [[], []];
  const [keys, texts] = await Promise.all([keysOf(edition), loadEdition(edition)]);
  return findAyat(keys, matcher).map((ids) =>
    ids.map((id) => ({ id, edition, text: texts[id - 1] ?? '', matcher })),
  );
}

/** Each ayah that holds the words, once, with those that hold them as a phrase first. */
export async function searchQuran(query: string, translation: Translation): Promise<Hit[]> {
  if (!isSearchable(query)) return [];
  const inArabic = arabicMatcher(query);
  const mayBeTranslated = !inArabic || translation === 'ur';
  const [arabic, translated] = await Promise.all([
    hitsIn('arabic', inArabic),
    hitsIn(translation, mayBeTranslated ? translationMatcher(query) : undefined),
  ]);
  const seen = new Set<number>();
  return [arabic[0], translated[0], arabic[1], translated[1]]
    .flatMap((hits = []) => hits)
    .filter(({ id }) => !seen.has(id) && seen.add(id));
}
