// Spellings that one language's readers take for the same word. Both a text and a search are folded.
import { plainDigits } from '../plainDigits';
import { searchWords } from '../searchKey';

export type TextLanguage = 'ar' | 'bn' | 'en' | 'fr' | 'id' | 'tr' | 'ur';

export type Rewrite = [written: RegExp, folded: string];

export function rewritten(text: string, rewrites: Rewrite[] = []): string {
  return rewrites.reduce((sofar, [written, folded]) => sofar.replace(written, folded), text);
}

/** Soft hyphens, joiners, marks of direction, and an accent typed for an apostrophe part no words. */
const UNSEEN = /[\u00ad\u00b4\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** These need what `searchWords` would fold away. */
const BEFORE: Partial<Record<TextLanguage, Rewrite[]>> = {
  fr: [[/(^|[\s"«([-])([cdjlmnst]|\w*qu)['’]/gi, '$1$2 ']],
  // The copy that stands in has a footnote's number joined to its word.
  id: [[/([a-z])\d+\)/g, '$1']],
  // A last great ya is a letter of its own: it tells "fasts" from "livelihood".
  ur: [[/\u06d2(?![\u0621-\u06d3])/g, 'e']],
};

const AFTER: Partial<Record<TextLanguage, Rewrite[]>> = {
  // A name such as Abdullah is written as one word or two.
  ar: [[/عبد(?=ال)/g, 'عبد ']],
  ur: [[/عبد(?=ال)/g, 'عبد ']],
  en: [
    // Arabic names, as in Ramadhan and Hurayrah.
    [/dh/g, 'd'],
    [/([ae])y(?=[b-df-hj-np-rtv-z])/g, '$1i'],
    [/\Bah(?=s?\b)/g, 'a'],
    // British and American.
    [/our(?<=[a-z]{6})/g, 'or'],
    [/ll(?<=[a-z]{6})(?=ed|ing|er|ment|s?\b)/g, 'l'],
    [/([bt])re(?=s?\b)/g, '$1er'],
    [/iz(?=e|ing|ation)/g, 'is'],
    [/ence/g, 'ense'],
    [/(judg)e(?=ment)|(worship)p/g, '$1$2'],
    [/plough/g, 'plow'],
    [/grey/g, 'gray'],
  ],
  id: [
    [/([dst])h/g, '$1'],
    [/dz/g, 'z'],
    [/q/g, 'k'],
  ],
  bn: [
    [/ী/g, 'ি'],
    [/ূ/g, 'ু'],
    [/ঈ/g, 'ই'],
    [/ঊ/g, 'উ'],
    [/ণ/g, 'ন'],
    [/[শষ]/g, 'স'],
    [/ৎ/g, 'ত'],
    // Not where a dot below or a join makes it a "y".
    [/য(?<!\u09cdয)(?!\u09bc)/g, 'জ'],
    // The nasal mark, and the visarga that is written for a colon.
    [/[\u0981\u0983]/g, ''],
  ],
};

/** Words of letters and digits, a space apart. */
export function wordKey(text: string, language: TextLanguage): string {
  const words = searchWords(rewritten(text.replace(UNSEEN, ''), BEFORE[language]));
  return rewritten(words, AFTER[language]);
}

/** What was typed, before the language of its words is known. Only Bengali has a script to itself. */
export function typedKey(typed: string): string {
  return wordKey(plainDigits(typed), 'bn');
}
