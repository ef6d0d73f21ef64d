import { useCallback, useMemo } from 'react';
import { hasTyped } from '../services/core/times/congregations';
import { makeLink, townOf } from '../services/mosque/link/makeLink';
import type { PlaceAlmanac } from '../services/times/almanac';
import { mosqueNameAt } from '../services/times/tableOwner';
import { useLoaded } from './useLoaded';
import type { Loaded } from './useLoaded';

export type MosqueLink = { name: string; town: string; link: string };

/** Its value is undefined until the mosque has a name, and times to pass on. */
export function useMosqueLink(almanac: PlaceAlmanac): Loaded<MosqueLink | undefined> {
  const { site, calculation, congregations } = almanac;
  const name = calculation.table || hasTyped(congregations) ? mosqueNameAt(site) : undefined;
  const town = useLoaded(useCallback(async () => name && townOf(site), [name, site]));
  const value = useMemo(() => {
    if (!name || !town.value) return undefined;
    const link = makeLink(almanac, name, town.value);
    return { name, town: town.value.town, link };
  }, [almanac, name, town.value]);
  return town.state === 'ready' ? { state: 'ready', value } : town;
}
