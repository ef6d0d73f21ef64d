import { useCallback } from 'react';
import { loadDuaBook } from '../services/library/duas/duas';
import type { TranslatedDua } from '../services/library/duas/duas';
import type { DuaBook } from '../services/library/duas/files';
import { loadHadithIndex } from '../services/library/hadith/hadith';
import type { HadithIndex } from '../services/library/hadith/hadith';
import { loadNames } from '../services/library/names/names';
import type { Names } from '../services/library/names/names';
import { openTasbeeh } from '../services/library/tasbeeh/counters';
import type { TasbeehTexts } from '../services/library/tasbeeh/counters';
import { useLanguage, useStrings } from './language';
import { useLoaded } from './useLoaded';
import type { Loaded } from './useLoaded';

export function useHadithIndex(): Loaded<HadithIndex | undefined> {
  const { scriptureIn } = useStrings();
  return useLoaded(useCallback(() => loadHadithIndex(scriptureIn), [scriptureIn]));
}

export function useNames(): Loaded<Names> {
  const t = useStrings();
  return useLoaded(useCallback(() => loadNames(t), [t]));
}

export function useDuaBook(): Loaded<DuaBook<TranslatedDua>> {
  const { code } = useLanguage();
  return useLoaded(useCallback(() => loadDuaBook(code), [code]));
}

export function useTasbeehTexts(): Loaded<TasbeehTexts> {
  const { code } = useLanguage();
  return useLoaded(useCallback(() => openTasbeeh(code), [code]));
}
