import { rewritten } from './wordKey';
import type { Rewrite } from './wordKey';

const LATIN: Rewrite[] = [
  [/ee|ie/g, 'i'],
  [/oo|ou/g, 'u'],
  [/([ae])[wv]/g, '$1u'],
  [/th|ts|sh|sy|ch/g, 's'],
  [/y(?![aeiou])|i?y(?<=[^aeou\s]y)/g, 'i'],
  [/q/g, 'k'],
  [/v/g, 'w'],
  [/dj/g, 'j'],
  [/d[hz]|z/g, 'd'],
  [/([kg])h/g, '$1'],
  [/m(?=b)/g, 'n'],
  [/e/g, 'a'],
  [/o/g, 'u'],
  [/ah$/gm, 'a'],
];

/** A long "a" is written or not, and a ta marbuta is also written as a ta. */
const ARABIC: Rewrite[] = [
  [/\u0621|(.)\u0627/g, '$1'],
  [/\u062a$/gm, '\u0647'],
];

const BENGALI: Rewrite[] = [
  // The joined "b" that marks a heavy Arabic letter.
  [/([কতদসছজ])\u09cdব/g, '$1'],
  [/\u09cdয|য\u09bc|\u09cd|\u09be|[আঅ]/g, ''],
  [/[ইএ]|\u09c7/g, 'ি'],
  [/[উও]/g, 'ু'],
  [/ছ/g, 'স'],
  [/ভ/g, 'ব'],
  [/হ$/gm, ''],
];

const SOUNDS: Rewrite[] = [...LATIN, ...ARABIC, ...BENGALI, [/(.)\1+/g, '$1']];

/** An Arabic name as it sounds, however a folded word spells it. Each line is a word of its own. */
export function soundOf(key: string): string {
  // Bengali's "o" is held as two signs.
  return rewritten(key.replaceAll('\u09c7\u09be', 'ু').replaceAll(' ', ''), SOUNDS);
}

const VOWELS = /(?:[aiuy\u0627\u0648\u064a]|\u09bf|\u09c1)+/g;
const MIN_CONSONANTS = 2;

/** The same consonants, with other vowels or with one more or fewer, as in "kahaf" for "kahf". */
export function differsInVowels(one: string, other: string): boolean {
  const consonants = one.replace(VOWELS, '');
  if (consonants.length < MIN_CONSONANTS || consonants !== other.replace(VOWELS, '')) return false;
  const shapes = [one, other].map((sound) => sound.replace(VOWELS, '_'));
  const [shorter = '', longer = ''] = shapes.sort((a, b) => a.length - b.length);
  // With two consonants, a short word would be like too many.
  if (consonants.length === MIN_CONSONANTS) return shorter === longer && one.length > 4;
  return new RegExp(`^${longer.replaceAll('_', '_?')}$`).test(shorter);
}
