import { useCallback } from 'react';
import { loadHadithIndex } from '../services/library/hadith/hadith';
import type { HadithIndex } from '../services/library/hadith/hadith';
import { loadNames } from '../services/library/names/names';
import type { Names } from '../services/library/names/names';
import { useStrings } from './language';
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
