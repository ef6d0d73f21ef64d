import { endMark } from '../../../src/services/core/quran/ayahText';
import { readVerses } from '../quran/verses';
import type { SourceWord } from './readLines';

export type Ayah = { surah: number; text: string };

/** The Madinah file gives only its line breaks, and the words are Tanzil's. */
export function madinahAyat(): Ayah[] {
  return readVerses().map(({ surah, ayah, text }) => ({ surah, text: `${text} ${endMark(ayah)}` }));
}

export function ayatOf(words: SourceWord[]): Ayah[] {
  const texts = readVerses().map(({ surah }) => ({ surah, words: [] as string[] }));
  for (const { id, text } of words) texts[id - 1]?.words.push(text);
  return texts.map(({ surah, words: own }) => ({ surah, text: own.join(' ') }));
}
