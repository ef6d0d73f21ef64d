import { loadContent } from '../../content/loadContent';
import type { LineBreak, PageAyah } from '../../core/quran/printedPage';
import { firstOnPage, lastOnPage } from '../../core/quran/prints';
import type { PrintedOutline } from '../../core/quran/prints';
import { refOf, surahOf } from '../../core/quran/quranOutline';
import { FACE_OF_PRINT, FONTS } from '../fontFiles';
import { fontStates, loadFont } from '../fonts';
import { breaksFile } from './printFiles';
import { loadBasmala, loadScript } from './script';

export type PageText = {
  ayat: PageAyah[];
  basmala: string;
  /** Absent without the line files, and without the font in which the lines were measured. */
  breaks: LineBreak[] | undefined;
  fontFamily: string | undefined;
};

async function loadAyah(outline: PrintedOutline, id: number): Promise<PageAyah> {
  const ref = refOf(outline, id);
  const script = await loadScript(outline.print, ref.surah);
  const endsSurah = ref.ayah === surahOf(outline, ref.surah).ayahCount;
  return { ...ref, ...script(ref.ayah), id, endsSurah };
}

export async function loadPageText(outline: PrintedOutline, page: number): Promise<PageText> {
  const face = FACE_OF_PRINT[outline.print];
  const first = firstOnPage(outline, page);
  const ids = Array.from({ length: lastOnPage(outline, page) - first + 1 }, (_, at) => first + at);
  const [ayat, basmala, breaks] = await Promise.all([
    Promise.all(ids.map((id) => loadAyah(outline, id))),
    loadBasmala(outline.print),
    loadContent(breaksFile(outline.print)),
    loadFont(face),
  ]);
  const hasFont = fontStates.getState()[face] === 'ready';
  return {
    ayat,
    basmala,
    breaks: hasFont ? breaks?.[page - 1] : undefined,
    fontFamily: hasFont ? FONTS[face].family : undefined,
  };
}
