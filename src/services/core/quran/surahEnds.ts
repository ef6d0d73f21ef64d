// Reads "the last two ayat of Al-Baqarah" or "the first ten of Al-Kahf", in any of the languages.
import { plainDigits } from '../basics/plainDigits';
import { typedKey } from '../basics/wordSearch/wordKey';
import { isWordFor } from './referenceWords';

const wordsOf = (text: string): string[] => typedKey(text).split(' ');

const LAST = wordsOf(`last final terakhir akhir son dernier derniers آخر أواخر الأخيرة الأخيرتين
  خواتيم آخری শেষ`);
const FIRST = wordsOf(`first pertama awal ilk premier premiers أول أوائل الأولى پہلی ابتدائی প্রথম`);
const COUNTS = new Map(
  Object.entries({
    2: 'two dua iki deux آيتين آيتان الآيتين دو দুই',
    3: 'three tiga üç trois ثلاث تین তিন',
    5: 'five lima beş cinq خمس پانچ পাঁচ',
    10: 'ten sepuluh on dix عشر العشر دس দশ',
  }).flatMap(([count, words]) => wordsOf(words).map((word) => [word, Number(count)] as const)),
);

export type SurahEnd = {
  /** Folded. It may name no surah. */
  name: string;
  isLast: boolean;
  count: number;
  /** The other words make it a reference, so the name need not be spelt as we spell it. */
  isCertain: boolean;
};

export function readSurahEnd(query: string): SurahEnd | undefined {
  const words = typedKey(plainDigits(query)).match(/\d+|[^\d ]+/g) ?? [];
  const end = words.findIndex((word) => LAST.includes(word) || FIRST.includes(word));
  const counted = words.findIndex((word) => /\d/.test(word) || COUNTS.has(word));
  const count = COUNTS.get(words[counted] ?? '') ?? Number(words[counted] ?? 1);
  const hasAyah = words.some((word) => isWordFor(word, 'ayah'));
  const isCertain = words.some((word) => isWordFor(word, 'surah')) || (hasAyah && counted >= 0);
  if (end < 0 || count < 1 || !(isCertain || hasAyah || counted >= 0)) return undefined;
  const name = words.filter(
    (word, at) => at !== end && at !== counted && !isWordFor(word, 'ayah', 'surah', 'filler'),
  );
  return { name: name.join(' '), isLast: LAST.includes(words[end] ?? ''), count, isCertain };
}
