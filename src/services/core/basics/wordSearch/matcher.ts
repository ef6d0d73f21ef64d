// Finds typed words in texts that `wordKey` has folded. The Quran's search and the hadith's share it.
import { onceForEach } from '../onceForEach';
import { plainDigits } from '../plainDigits';
import { soundOf } from './soundOf';
import { TERMS, WORDED_IN } from './terms';
import { ANY_ENDING, formsOf } from './wordForms';
import { typedKey, wordKey } from './wordKey';
import type { TextLanguage } from './wordKey';

export type Matcher = {
  /** A key must hold each of these. */
  words: RegExp[];
  /** All of them whole, and in their order. */
  phrase: RegExp;
  /** Folds a text, or any one of its words, as the keys were folded. */
  keyOf: (text: string) => string;
};

const LONGEST_TERM = 4;
/** Shorter words that sound alike are mostly different words. */
const TELLING_SOUND = 5;

type Term = string[][];

const nameOf = (text: string): string => typedKey(text).replaceAll(' ', '');

function indexOfTerms(): Record<'byName' | 'bySound', Map<string, Term>> {
  const byName = new Map(TERMS.flatMap((term) => term.flat().map((name) => [nameOf(name), term])));
  const sounds = [...byName].map(([name, term]) => [soundOf(name), term] as const);
  const telling = sounds.filter(
    ([sound]) => sound.length >= TELLING_SOUND && /^[a-z]+$/.test(sound),
  );
  return { byName, bySound: new Map(telling) };
}

let terms: ReturnType<typeof indexOfTerms> | undefined;

/** The term that was typed. A word that the text has for itself is not taken by its sound. */
export function termFor(typed: string, isInText: () => boolean): Term | undefined {
  terms ??= indexOfTerms();
  const name = nameOf(typed);
  const sounding = terms.bySound.get(soundOf(name));
  return terms.byName.get(name) ?? (sounding && !isInText() ? sounding : undefined);
}

function wordingsIn(term: Term | undefined, language: TextLanguage): string[] {
  const column = WORDED_IN.indexOf(language) + 1;
  return column > 0 ? (term?.[column] ?? []).map((wording) => wordKey(wording, language)) : [];
}

/** For each word or term of a search, the keys that may stand for it. */
function choicesIn(query: string, language: TextLanguage, keys: string[]): string[][] {
  const wordingsOf = (typed: string): string[] => {
    const isInText = (): boolean => {
      const word = whole(wordKey(typed, language));
      return keys.some((key) => word.test(key));
    };
    return wordingsIn(termFor(typed, isInText), language);
  };
  const words = plainDigits(query).split(/[\s-]+/);
  const choices: string[][] = [];
  while (words.length > 0) {
    let length = Math.min(LONGEST_TERM, words.length);
    const next = (): string => words.slice(0, length).join(' ');
    while (length > 1 && wordingsOf(next()).length === 0) length--;
    const [key, wordings] = [wordKey(next(), language), wordingsOf(next())];
    if (wordings.length > 0) choices.push([key, ...wordings]);
    else choices.push(...(key.match(/\S+/g) ?? []).map((word) => [word]));
    words.splice(0, length);
  }
  return choices;
}

// Keys hold only letters and digits, so there is nothing to escape.
const anyOf = (sources: string[]): string => `(?:${[...new Set(sources)].join('|')})`;
const whole = (source: string): RegExp => new RegExp(`(?:^| )${source}(?= |$)`);
const inflected = (key: string, language: TextLanguage): string =>
  key.replace(/\S+/g, (word) => formsOf(word, language));

function matcherOf(
  choices: string[][],
  language: TextLanguage,
  sourcesOf: (keys: string[]) => string[],
): Matcher {
  return {
    words: choices.map((keys) => whole(anyOf(sourcesOf(keys)))),
    phrase: whole(choices.map(anyOf).join(' ')),
    keyOf: (text) => wordKey(text, language),
  };
}

/** Each typed word as a whole word, in any of its forms and spellings. */
export function wordMatcher(query: string, language: TextLanguage, keys: string[]): Matcher {
  return matcherOf(choicesIn(query, language, keys), language, (choices) =>
    choices.map((key) => inflected(key, language)),
  );
}

type Vocabulary = { words: string[]; sounds: string[] };

/** Made once. It can be called ahead, to spare the first search for similar words. */
export const vocabularyOf = onceForEach((keys: string[]): Vocabulary => {
  const words = [...new Set(keys.join(' ').split(' '))];
  return { words, sounds: soundOf(words.join('\n')).split('\n') };
});

/** Where vowels are not written, too many words sound alike. */
// prettier-ignore
const WRITES_VOWELS: Record<TextLanguage, boolean> = {
  ar: false, ur: false, bn: true, en: true, fr: true, id: true, tr: true,
};

/** For a search that has found nothing: also words that begin as typed, or that sound so. */
export function similarMatcher(query: string, language: TextLanguage, keys: string[]): Matcher {
  const soundingLike = (typed: string): string[] => {
    if (!WRITES_VOWELS[language] || typed.length < TELLING_SOUND - 1) return [];
    const [{ words, sounds }, sound] = [vocabularyOf(keys), soundOf(typed)];
    return words.filter((word, index) => sounds[index] === sound && /^[\p{L}\p{M}]+$/u.test(word));
  };
  return matcherOf(choicesIn(query, language, keys), language, (choices) => {
    const [typed = ''] = choices;
    return [
      ...choices.map((key) => inflected(key, language)),
      (language === 'ar' ? ANY_ENDING : '') + typed + ANY_ENDING,
      ...soundingLike(typed),
    ];
  });
}

/** The wordings of several words that a key holds, for one that is stored without its order. */
export function termFinder(language: TextLanguage): (key: string) => string[] {
  const phrases = TERMS.flatMap((term) => wordingsIn(term, language))
    .filter((wording) => wording.includes(' '))
    .map((wording) => ({ wording, pattern: whole(inflected(wording, language)) }));
  return (key) => phrases.filter(({ pattern }) => pattern.test(key)).map(({ wording }) => wording);
}

export function holdsAll({ words }: Matcher, key: string): boolean {
  return words.length > 0 && words.every((word) => word.test(key));
}

export type Piece = { text: string; isMatch: boolean };

/** The whole text, cut only between words, with those that match marked. */
export function markMatches(text: string, { words, keyOf }: Matcher): Piece[] {
  let line = '';
  const written = (text.match(/\s*\S+\s*/g) ?? []).map((word) => {
    const [key, start] = [keyOf(word), line.length + 1];
    if (key) line += ` ${key}`;
    return { word, start, end: line.length };
  });
  const matches = words.flatMap(({ source }) => [...line.matchAll(new RegExp(source, 'g'))]);

  const pieces: Piece[] = [];
  for (const { word, start, end } of written) {
    const isMatch = matches.some(
      ({ index, 0: found }) => index < end && index + found.length > start,
    );
    const last = pieces[pieces.length - 1];
    if (last?.isMatch === isMatch) last.text += word;
    else pieces.push({ text: word, isMatch });
  }
  return pieces;
}
