// Takes Arabic out of the downloads by id and position, so that none is typed here.
import type { Translation } from '../../../src/services/core/quran/quranOutline';
import type { Entry, Words } from './duaPlan';
import { mendArabic, mendLatin } from './misprints';

export type Downloaded = ReadonlyMap<string, Buffer>;

export type DuaEntry = Record<'arabic' | 'latin' | 'translation' | 'source', string> & {
  notes: string | null;
};

/** Pairs of words that the duas' source prints with no space between them. */
const RUN_TOGETHER = [
  'شاء الله',
  'أكبر الله',
  'أكبر سبحان',
  'أصبحنا وبك',
  'الكفر والفقر',
  'أعوذ بك',
];

const withVowels = (word: string): string => word.replace(/./g, '$&\\p{M}*');

const GAPS = RUN_TOGETHER.map((pair) => {
  const [before, after] = pair.split(' ').map(withVowels);
  return new RegExp(`(?<=${before})(?=${after})`, 'gu');
});

/** The one word that it prints with a space inside. */
const SPLIT_WORD = new RegExp(`(?<=${withVowels('وبركا')}) `, 'u');

function parsed<Value>(downloaded: Downloaded, file: string): Value | undefined {
  const data = downloaded.get(file);
  return data && (JSON.parse(data.toString()) as Value);
}

export function duaEntry(
  downloaded: Downloaded,
  [file, index]: Entry,
  language: Translation = 'en',
): DuaEntry | undefined {
  const entry = parsed<DuaEntry[]>(downloaded, `duas/${file}.${language}.json`)?.[index];
  if (!entry) return undefined;
  const spaced = GAPS.reduce((text, gap) => text.replace(gap, ' '), entry.arabic)
    .replace(SPLIT_WORD, '')
    .replace(/ *\u060c */g, '\u060c ');
  return { ...entry, arabic: mendArabic(spaced), latin: mendLatin(entry.latin, language) };
}

/** Only its Arabic may be used: the English is not licensed. */
export function riyadArabic(downloaded: Downloaded, id: number): string | undefined {
  type Book = { hadiths: { id: number; arabic: string }[] };
  const book = parsed<Book>(downloaded, 'riyad-as-salihin.json');
  return book?.hadiths.find((hadith) => hadith.id === id)?.arabic;
}

/** Without the quotation marks and stops at either end. */
export function cutWords(text: string | undefined, [first, last]: Words): string | undefined {
  return text
    ?.split(/\s+/)
    .slice(first, last + 1)
    .join(' ')
    .replace(/^\P{L}+|[^\p{L}\p{M}]+$/gu, '');
}
