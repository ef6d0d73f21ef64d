import type { Print } from '../../core/quran/prints';
import type { Translation } from '../../core/quran/quranOutline';
import { FACE_OF_PRINT } from '../fontFiles';
import { loadFont } from '../fonts';
import { loadBasmala, loadScript } from './script';
import type { Script } from './script';
import { loadSurah } from './text';

export type SurahText = {
  print: Print;
  surah: number;
  basmala: string;
  arabic: Script;
  transliterated?: string[];
  translated?: { language: Translation; ayat: string[] };
};

/** The reader measures its rows as it opens, so this also loads all that they draw with. */
export async function loadSurahText(
  print: Print,
  surah: number,
  language: Translation | 'off',
  transliteration: boolean,
): Promise<SurahText> {
  const [basmala, arabic, transliterated, translated] = await Promise.all([
    loadBasmala(print),
    loadScript(print, surah),
    transliteration ? loadSurah('transliteration', surah) : undefined,
    language === 'off'
      ? undefined
      : loadSurah(language, surah).then((ayat) => ({ language, ayat })),
    loadFont(FACE_OF_PRINT[print]),
  ]);
  return { print, surah, basmala, arabic, transliterated, translated };
}
