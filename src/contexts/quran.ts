import { useCallback, useMemo } from 'react';
import type { Print } from '../services/core/quran/prints';
import type { Outline, Translation } from '../services/core/quran/quranOutline';
import { chosenTranslation } from '../services/library/quran/editions';
import { soundPositions } from '../services/library/quran/position';
import { loadSurahText } from '../services/library/quran/surahText';
import type { SurahText } from '../services/library/quran/surahText';
import { reader } from '../services/storage/records/reader';
import { reading } from '../services/storage/records/reading';
import type { Position } from '../services/storage/records/reading';
import { useField, useRecord, useSetting } from './records';

/** Where the user has been reading, the latest first. */
export function usePositions(outline: Outline): Position[] {
  const stored = useRecord(reading);
  return useMemo(() => soundPositions(outline, stored), [outline, stored]);
}

export function useTranslation(): Translation | 'off' {
  return chosenTranslation(useField(reader, 'translation'), useSetting('locale'));
}

/** Loads a surah as the user has chosen to read it, or with another translation. */
export function useSurahLoader(
  print: Print,
  surah: number,
  other?: Translation,
): () => Promise<SurahText> {
  const chosen = useTranslation();
  const language = other ?? chosen;
  const transliteration = useField(reader, 'transliteration');
  return useCallback(
    () => loadSurahText(print, surah, language, transliteration),
    [print, surah, language, transliteration],
  );
}
