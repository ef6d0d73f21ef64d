import { jsonFile, textFile } from '../../content/files';
import type { ContentFile } from '../../content/files';
import type { Outline, Translation } from '../../core/quran/quranOutline';

export type Edition = 'arabic' | 'transliteration' | Translation;

/** Each edition is cut into the seven manzils, which begin with these surahs. */
export const MANZIL_STARTS = [1, 5, 10, 17, 26, 37, 50];

export const OUTLINE = jsonFile<Outline>('quran/outline');

/** Each ayah's `arabicKey`, a line apiece. */
export const ARABIC_KEYS = textFile('quran/arabic-keys');

/** The ayat of each surah in a manzil, which is numbered from 1. */
export function manzilFile(edition: Edition, manzil: number): ContentFile<string[][]> {
  return jsonFile(`quran/${edition}-${manzil}`);
}
