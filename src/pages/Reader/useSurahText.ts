import { useCallback } from 'react';
import { useTranslation } from '../../contexts/quran';
import { useField } from '../../contexts/records';
import { useLoaded } from '../../contexts/useLoaded';
import type { Loaded } from '../../contexts/useLoaded';
import type { Translation } from '../../services/core/quranOutline';
import { loadFont } from '../../services/library/fonts';
import { FIRST_AYAH } from '../../services/library/quran/position';
import { loadAyah, loadSurah } from '../../services/library/quran/text';
import { bookmarks } from '../../services/storage/records/bookmarks';
import { reader } from '../../services/storage/records/reader';

export type SurahText = {
  basmala: string;
  arabic: string[];
  transliterated?: string[];
  translated?: { language: Translation; ayat: string[] };
};

export function useSurahText(surah: number): Loaded<SurahText> {
  const language = useTranslation();
  const transliteration = useField(reader, 'transliteration');
  return useLoaded(
    useCallback(async () => {
      const [basmala, arabic, transliterated, translated] = await Promise.all([
        loadAyah('arabic', FIRST_AYAH),
        loadSurah('arabic', surah),
        transliteration ? loadSurah('transliteration', surah) : undefined,
        language === 'off'
          ? undefined
          : loadSurah(language, surah).then((ayat) => ({ language, ayat })),
        // The list measures its rows to open at an ayah, so all that they draw with comes first.
        loadFont('quran'),
        bookmarks.load(),
      ]);
      return { basmala, arabic, transliterated, translated };
    }, [surah, language, transliteration]),
  );
}
