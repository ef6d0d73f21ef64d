// What is made from the line files. A build without those has none of it.
import { jsonFile } from '../../content/files';
import type { ContentFile } from '../../content/files';
import type { LineBreak } from '../../core/quran/printedPage';
import type { Print } from '../../core/quran/prints';
import type { Outline } from '../../core/quran/quranOutline';

export const PRINT_PARTS = jsonFile<NonNullable<Outline['prints']>>('mushaf/parts');

/** The lines of each page. */
export function breaksFile(print: Print): ContentFile<LineBreak[][]> {
  return jsonFile(`mushaf/${print}-lines`);
}

/** The ayat of each surah in a manzil. Each ends with its end mark, which bears its pause signs. */
export function indopakFile(manzil: number): ContentFile<string[][]> {
  // Split by a pattern, the ayat share the bundle's memory. Otherwise V8 keeps a second copy.
  const read = (text: unknown): string[][] =>
    String(text)
      .split(/\n\n/)
      .map((surah) => surah.split(/\n/));
  return { name: `mushaf/indopak-${manzil}`, read };
}
