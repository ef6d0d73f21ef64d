// Each hadith is searched as one line: its id, its title's words in order, and its other words.
import { searchWords } from '../basics/searchKey';

export const MAX_HADITH_QUERY = 100;

export type Script = 'en' | 'ar';
export type Query = { script: Script; words: string[] };

const WORD: Record<Script, RegExp> = { en: /[a-z]+/g, ar: /[\u0621-\u064a]+/g };
/** The article, where a word of three letters or more is left without it. */
const ARTICLE = /^\u0627\u0644(?=...)/;

const wordsIn = (script: Script, text: string): string[] =>
  searchWords(text).match(WORD[script]) ?? [];

export function searchLine(script: Script, id: number, title: string, text: string): string {
  const inTitle = wordsIn(script, title);
  const others = new Set(wordsIn(script, text));
  inTitle.forEach((word) => others.delete(word));
  return [id, ...inTitle, '|', ...others].join(' ');
}

/** The script with more words wins. Undefined if there is no word of either. */
export function parseQuery(typed: string): Query | undefined {
  const [en, ar] = [wordsIn('en', typed), wordsIn('ar', typed)];
  if (ar.length > en.length) return { script: 'ar', words: ar };
  return en.length > 0 ? { script: 'en', words: en } : undefined;
}

/** Those that hold every word: first with the phrase in their title, then with the words there. */
export function findHadith(lines: string[], { script, words }: Query): number[] {
  // An English word may have an ending. An Arabic one also has particles joined to its front.
  const needles = words.map((word) => (script === 'en' ? ` ${word}` : word.replace(ARTICLE, '')));
  const holdsAll = (text: string): boolean => needles.every((needle) => text.includes(needle));
  const phrase = ` ${words.join(' ')} `;

  const ranks: [number[], number[], number[]] = [[], [], []];
  for (const line of lines) {
    if (!holdsAll(line)) continue;
    const title = line.slice(0, line.indexOf('|'));
    ranks[title.includes(phrase) ? 0 : holdsAll(title) ? 1 : 2].push(parseInt(line, 10));
  }
  return ranks.flat();
}
