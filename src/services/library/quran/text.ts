import { loadContent, requireContent } from '../../content/loadContent';
import { inPrint } from '../../core/quran/prints';
import { refText } from '../../core/quran/quranOutline';
import type { AyahRef, Outline, Translation } from '../../core/quran/quranOutline';
import { MANZIL_STARTS, OUTLINE, footnotesFile, manzilFile, manzilOf, surahIn } from './files';
import type { Edition } from './files';
import { PRINT_PARTS } from './printFiles';

export async function loadOutline(): Promise<Outline> {
  const [outline, prints] = await Promise.all([requireContent(OUTLINE), loadContent(PRINT_PARTS)]);
  return inPrint({ ...outline, prints }, 'madinah');
}

/** A surah's ayat in order, exactly as the edition has them. */
export async function loadSurah(edition: Edition, surah: number): Promise<string[]> {
  return surahIn(await requireContent(manzilFile(edition, manzilOf(surah))), surah);
}

export async function loadAyah(edition: Edition, { surah, ayah }: AyahRef): Promise<string> {
  const text = (await loadSurah(edition, surah))[ayah - 1];
  if (text === undefined) throw new RangeError(`There is no ayah ${surah}:${ayah}`);
  return text;
}

export async function loadFootnotes(translation: Translation, ref: AyahRef): Promise<string[]> {
  const file = footnotesFile(translation, manzilOf(ref.surah));
  return (await loadContent(file))?.[refText(ref)]?.split('\n') ?? [];
}

/** All 6,236 ayat in order. */
export async function loadEdition(edition: Edition): Promise<string[]> {
  const files = MANZIL_STARTS.map((_, index) => manzilFile(edition, index + 1));
  return (await Promise.all(files.map(requireContent))).flat(2);
}
