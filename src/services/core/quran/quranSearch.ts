import { hasArabicLetter } from '../basics/arabicScript';
import { holdsAll } from '../basics/wordSearch/matcher';
import type { Matcher } from '../basics/wordSearch/matcher';
import { ARABIC_PREFIXES } from '../basics/wordSearch/wordForms';
import { typedKey } from '../basics/wordSearch/wordKey';
import { arabicKey, arabicPattern } from './arabicKey';

const MIN_LETTERS = 2;
const [TA, TA_MARBUTA] = ['\u062a', '\u0629'];

export function isSearchable(query: string): boolean {
  return typedKey(query).replace(/[\d ]/g, '').length >= MIN_LETTERS;
}

const fromWordStart = (source: string): string => `(?:^| )${ARABIC_PREFIXES}\\**${source}`;
const wholeWords = (source: string): RegExp => new RegExp(`${fromWordStart(source)}\\**(?= |$)`);

/** Urdu and Persian write a ta for a ta marbuta. It is read so where the Quran has that word. */
function asArabicWrites(word: string, keys: string[]): string {
  const bare = word.replace(/\p{M}+$/u, '');
  if (!bare.endsWith(TA)) return word;
  const tied = bare.slice(0, -1) + TA_MARBUTA;
  const pattern = wholeWords(arabicPattern(bare).slice(0, -1) + TA_MARBUTA);
  return keys.some((key) => key.includes(TA_MARBUTA) && pattern.test(key)) ? tied : word;
}

function arabicWords(query: string): string[] | undefined {
  const key = typedKey(query);
  if (!hasArabicLetter(key) || /[a-z]/.test(key)) return undefined;
  return query
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .split(/[^\p{L}\p{M}]+/u);
}

/** Finds typed Arabic in `keys`, which are `arabicKey`'s. */
export function arabicMatcher(query: string, keys: string[]): Matcher | undefined {
  const patterns = arabicWords(query)
    ?.map((word) => arabicPattern(asArabicWrites(word, keys)))
    .filter(Boolean);
  if (!patterns) return undefined;
  return {
    // Arabic builds its words on both sides of a stem, so any part of a word will do.
    words: [...new Set(patterns)].map((pattern) => new RegExp(pattern)),
    // The Quran joins some words that are typed apart.
    phrase: wholeWords(patterns.join('\\** ?\\**')),
    keyOf: arabicKey,
  };
}

const LAST_LONG_VOWEL = /(?<=.)[\u0648\u064a\u06cc]$/;
const ANY_LONG_VOWEL = '[*\u0627\u0648\u064a]?';

/** A phrase as it is heard: its words may run together, and a last short vowel be written long. */
export function heardArabicMatcher(query: string): Matcher | undefined {
  const patterns = arabicWords(query)?.flatMap((word) => {
    const stem = word.replace(LAST_LONG_VOWEL, '');
    const pattern = arabicPattern(stem);
    return pattern ? pattern + (stem === word ? '' : ANY_LONG_VOWEL) : [];
  });
  if (!patterns?.length) return undefined;
  const phrase = wholeWords(patterns.join('\\**').replaceAll('\\**', '[* ]*'));
  return { words: [phrase], phrase, keyOf: arabicKey };
}

/** An ayah's key, with the everyday spelling of any word that the Quran writes with other letters. */
export function arabicLine(uthmani: string, everyday: string): string {
  const key = arabicKey(uthmani);
  const others = everyday.split(' ').filter((word) => !new RegExp(arabicPattern(word)).test(key));
  return [key, ...others.map(arabicKey)].join(' ');
}

/** The ids of the ayat that hold every word: first as the phrase, and then in any other way. */
export function findAyat(keys: string[], matcher: Matcher): [number[], number[]] {
  const [close, loose]: [number[], number[]] = [[], []];
  keys.forEach((key, index) => {
    if (holdsAll(matcher, key)) (matcher.phrase.test(key) ? close : loose).push(index + 1);
  });
  return [close, loose];
}
