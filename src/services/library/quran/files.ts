import { jsonFile, textFile } from '../../content/files';
import type { ContentFile } from '../../content/files';
import { wordsFile } from '../../content/wordsFile';
import type { Outline, Translation } from '../../core/quran/quranOutline';
import { partOf } from '../../core/quran/quranOutline';

export type Edition = 'arabic' | 'transliteration' | Translation;

/** Each edition is cut into the seven manzils, which begin with these surahs. */
export const MANZIL_STARTS = [1, 5, 10, 17, 26, 37, 50];

export function manzilOf(surah: number): number {
  return partOf(MANZIL_STARTS, surah);
}

export const OUTLINE = jsonFile<Outline>('quran/outline');

/** Each ayah's `arabicLine` and `transliterationKey`, a line apiece. */
export const ARABIC_KEYS = wordsFile('quran/arabic-keys');
export const TRANSLITERATION_KEYS = textFile('quran/transliteration-keys');

/** The ayat of each surah in a manzil, which is numbered from 1. */
export function manzilFile(edition: Edition, manzil: number): ContentFile<string[][]> {
  return jsonFile(`quran/${edition}-${manzil}`);
}

/** Takes a surah's ayat out of the manzil that holds it. */
export function surahIn(manzil: string[][], surah: number): string[] {
  const ayat = manzil[surah - (MANZIL_STARTS[manzilOf(surah) - 1] ?? NaN)];
  if (!ayat) throw new RangeError(`There is no surah ${surah}`);
  return ayat;
}

/** A manzil's footnotes, a line apiece, by `refText`. Absent if the translation has none. */
export function footnotesFile(
  translation: Translation,
  manzil: number,
): ContentFile<Record<string, string>> {
  return jsonFile(`quran/${translation}-${manzil}-footnotes`);
}

/** The notice is the file's own, which its terms say to keep with the text. */
export type Publication = Record<'publisher' | 'version' | 'url' | 'notice', string>;
/** A translation that is not here is the package's copy. */
export type Publications = Partial<Record<Translation, Publication>>;

export const PUBLICATIONS = jsonFile<Publications>('quran/publications');
