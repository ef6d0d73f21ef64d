import { useMemo, useSyncExternalStore } from 'react';
import { inPrint } from '../services/core/quran/prints';
import type { PrintedOutline } from '../services/core/quran/prints';
import type { Outline } from '../services/core/quran/quranOutline';
import { chosen, onMannerChange } from '../services/library/quran/chosenPrint';
import type { Manner } from '../services/library/quran/chosenPrint';

export function useManner<Field extends keyof Manner>(field: Field): Manner[Field] {
  return useSyncExternalStore(onMannerChange, () => chosen(field));
}

/** The outline with the pages and juz of the user's print. */
export function usePrinted(outline: Outline): PrintedOutline {
  const print = useManner('print');
  return useMemo(() => inPrint(outline, print), [outline, print]);
}
