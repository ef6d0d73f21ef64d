import type { Heading } from '../../../services/core/quran/printedPage';
import { surahOf } from '../../../services/core/quran/quranOutline';
import type { Outline } from '../../../services/core/quran/quranOutline';
import type { PageText } from '../../../services/library/quran/pageText';

/** The word "surah" belongs to the print, and is Arabic in every language. */
const SURAH = '\u0633\u0648\u0631\u0629';

export function headingText(outline: Outline, text: PageText, { kind, surah }: Heading): string {
  return kind === 'title' ? `${SURAH} ${surahOf(outline, surah).arabic}` : text.basmala;
}
