import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { inPrint } from '../services/core/quran/prints';
import type { PrintedOutline } from '../services/core/quran/prints';
import type { Outline } from '../services/core/quran/quranOutline';
import { chosen, onMannerChange } from '../services/library/quran/chosenPrint';
import type { Manner } from '../services/library/quran/chosenPrint';
import { setFields } from '../services/storage/record';
import { reader } from '../services/storage/records/reader';

export type ChooseManner = (fields: Partial<Manner>) => void;

/** A link to a printed page shows that page, and leaves the user's own manner as it is. */
export const LinkedManner = createContext<{ manner: Partial<Manner>; change?: ChooseManner }>({
  manner: {},
});

export function useManner<Field extends keyof Manner>(field: Field): Manner[Field] {
  const own = useSyncExternalStore(onMannerChange, () => chosen(field));
  return useContext(LinkedManner).manner[field] ?? own;
}

export function useChooseManner(): ChooseManner {
  const { change } = useContext(LinkedManner);
  return (fields) => {
    setFields(reader, fields);
    change?.(fields);
  };
}

/** The outline with the pages and juz of the user's print. */
export function usePrinted(outline: Outline): PrintedOutline {
  const print = useManner('print');
  return useMemo(() => inPrint(outline, print), [outline, print]);
}
