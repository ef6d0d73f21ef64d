import { useMemo } from 'react';
import { useLoaded } from '../../contexts/useLoaded';
import { MAX_QUERY_LENGTH } from '../../services/places/search';
import type { Town } from '../../services/towns/gazetteer';
import { loadTownIndex, searchTowns } from '../../services/towns/townSearch';

/** The bundled towns that match what is typed. Nothing leaves the phone for these. */
export function useTownSuggestions(typed: string): Town[] {
  const index = useLoaded(loadTownIndex).value;
  return useMemo(
    () => (index && typed.length <= MAX_QUERY_LENGTH ? searchTowns(index, typed) : []),
    [index, typed],
  );
}
