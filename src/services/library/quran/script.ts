// The Arabic as one print writes it.
import { requireContent } from '../../content/loadContent';
import { endMark } from '../../core/quran/ayahText';
import type { Print } from '../../core/quran/prints';
import { manzilOf, surahIn } from './files';
import { indopakFile } from './printFiles';
import { loadSurah } from './text';

export type Written = { text: string; mark: string };
/** Gives an ayah of one surah, by its number. */
export type Script = (ayah: number) => Written;

export async function loadScript(print: Print, surah: number): Promise<Script> {
  if (print === 'madinah') {
    const ayat = await loadSurah('arabic', surah);
    return (ayah) => ({ text: ayat[ayah - 1] ?? '', mark: endMark(ayah) });
  }
  const ayat = surahIn(await requireContent(indopakFile(manzilOf(surah))), surah);
  return (ayah) => {
    const whole = ayat[ayah - 1] ?? '';
    const end = whole.lastIndexOf(' ');
    return { text: whole.slice(0, end), mark: whole.slice(end + 1) };
  };
}

/** As it stands over a surah. The Indo-Pak print closes it with an end mark that has no number. */
export async function loadBasmala(print: Print): Promise<string> {
  const { text, mark } = (await loadScript(print, 1))(1);
  return print === 'indopak' ? `${text} ${mark}` : text;
}
