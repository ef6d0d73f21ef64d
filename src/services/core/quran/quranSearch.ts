import { searchWords } from '../basics/searchKey';
import { arabicPattern } from './arabicKey';

/** Finds typed words in keys: `arabicKey`'s for the Arabic, and `searchWords`' for a translation. */
export type Matcher = {
  words: RegExp[];
  /** All the words in their order, from the start of a word. */
  phrase: RegExp;
};

const MIN_LETTERS = 2;
const ARABIC_LETTER = /[\u0621-\u06d3]/;
/** "And", "so", "by", "for", "like" and "the" are joined to the word that follows. */
const ARABIC_PREFIXES = '[\u0648\u0641]?[\u0628\u0644\u0643]?(?:\u0627?\u0644)?\\**';

function matcherOf(patterns: string[], prefixes: string, gap: string): Matcher {
  return {
    words: [...new Set(patterns)].map((pattern) => new RegExp(pattern)),
    phrase: new RegExp(`(?:^| )${prefixes}${patterns.join(gap)}`),
  };
}

export function isSearchable(query: string): boolean {
  return searchWords(query).replace(/[\d ]/g, '').length >= MIN_LETTERS;
}

export function arabicMatcher(query: string): Matcher | undefined {
  if (!ARABIC_LETTER.test(query) || /[a-z]/i.test(query)) return undefined;
  const patterns = query
    .split(/[^\p{L}\p{M}]+/u)
    .map(arabicPattern)
    .filter(Boolean);
  // The Quran joins some words that are typed apart.
  return matcherOf(patterns, ARABIC_PREFIXES, '\\** ?\\**');
}

export function translationMatcher(query: string): Matcher {
  // Keys hold only letters and digits, so there is nothing to escape.
  return matcherOf(searchWords(query).split(' '), '', ' ');
}

/** The ids of the ayat that hold every word: first as the phrase, and then in any other way. */
export function findAyat(keys: string[], { words, phrase }: Matcher): [number[], number[]] {
  const [close, loose]: [number[], number[]] = [[], []];
  keys.forEach((key, index) => {
    if (words.every((word) => word.test(key))) (phrase.test(key) ? close : loose).push(index + 1);
  });
  return [close, loose];
}

export type Piece = { text: string; isMatch: boolean };

/** The whole text, cut only between words, with those that match marked. */
export function markMatches(
  text: string,
  { words }: Matcher,
  keyOf: (word: string) => string,
): Piece[] {
  const pieces: Piece[] = [];
  for (const word of text.match(/\s*\S+\s*/g) ?? []) {
    const key = keyOf(word);
    const isMatch = words.some((pattern) => pattern.test(key));
    const last = pieces[pieces.length - 1];
    if (last?.isMatch === isMatch) last.text += word;
    else pieces.push({ text: word, isMatch });
  }
  return pieces;
}
