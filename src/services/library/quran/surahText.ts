import type { Translation } from '../../core/quran/quranOutline';
import { loadFont } from '../fonts';
import { FIRST_AYAH } from './position';
import { loadAyah, loadSurah } from './text';

export type SurahText = {
  surah: number;
  basmala: string;
  arabic: string[];
  transliterated?: string[];
  translated?: { language: Translation; ayat: string[] };
};

/** The reader measures its rows as it opens, so this also loads all that they draw with. */
export async function loadSurahText(
  surah: number,
  language: Translation | 'off',
  transliteration: boolean,
): Promise<SurahText> {
  const [basmala, arabic, transliterated, translated] = await Promise.all([
    loadAyah('arabic', FIRST_AYAH),
    loadSurah('arabic', surah),
    transliteration ? loadSurah('transliteration', surah) : undefined,
    language === 'off'
      ? undefined
      : loadSurah(language, surah).then((ayat) => ({ language, ayat })),
    loadFont('quran'),
  ]);
  return { surah, basmala, arabic, transliterated, translated };
}
