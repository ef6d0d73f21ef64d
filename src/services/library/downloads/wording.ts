import type { Portion } from '../../core/quran/portions';
import { surahOf } from '../../core/quran/quranOutline';
import type { Outline } from '../../core/quran/quranOutline';
import { strings } from '../../i18n/language';
import { surahName } from '../quran/surahName';

export function portionName(outline: Outline, { kind, number }: Portion): string {
  if (kind === 'quran') return strings().downloads.wholeQuran;
  return kind === 'juz' ? strings().quran.juz(number) : surahName(surahOf(outline, number));
}

export function sizeText(bytes: number): string {
  return strings().downloads.megabytes(Math.ceil(bytes / 1_000_000));
}

export function estimateText(bytes: number): string {
  return sizeText(Number(bytes.toPrecision(2)));
}
