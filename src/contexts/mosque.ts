import { useMemo } from 'react';
import { isLongOver } from '../services/core/mosque/mosqueTable';
import type { TableContext } from '../services/core/mosque/parseTimetable';
import { mosques, tableRecord } from '../services/storage/records/mosques';
import { places } from '../services/storage/records/places';
import type { Place } from '../services/storage/records/places';
import { settings } from '../services/storage/records/settings';
import { almanacOf, almanacWith } from '../services/times/almanac';
import type { PlaceAlmanac } from '../services/times/almanac';
import { tableOwner } from '../services/times/tableOwner';
import type { TableOwner } from '../services/times/tableOwner';
import { useTodayIn } from './dates';
import { useAlmanac, useLoadedRecord, useRecord, useSelected } from './records';
import type { Loaded } from './useLoaded';

/** The place that a link names, or else the one in use. */
export function usePlaceOrActive(id: string | undefined): Place | undefined {
  return useSelected(places, (all) => all.find((each) => (id ? each.id === id : each.isActive)));
}

export function useTableOwner(place: Place | undefined): TableOwner | undefined {
  // `tableOwner` reads these records by itself, so the page must follow them.
  useRecord(mosques);
  useRecord(places);
  return place && tableOwner(place);
}

/** Like `useTableOwner`, but undefined once the table is long over and the method has taken its place. */
export function useCurrentTable(place: Place): TableOwner | undefined {
  const owner = useTableOwner(place);
  const almanac = useAlmanac();
  const today = useTodayIn(place.timezone);
  const table = almanac?.site.id === place.id ? almanac.calculation.table : undefined;
  return table && isLongOver(table.days, today) ? undefined : owner;
}

/** Any place's times, once its table has been read. */
export function useAlmanacAt(place: Place): Loaded<PlaceAlmanac> {
  const table = useLoadedRecord(tableRecord(useTableOwner(place)?.id ?? place.id));
  const chosen = useRecord(settings);
  const all = useRecord(places);
  const names = useRecord(mosques);
  const value = useMemo(
    () => almanacWith(place, table.value ?? {}),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- it reads these records by itself.
    [place, table.value, chosen, all, names],
  );
  return table.state === 'ready' ? { state: 'ready', value } : table;
}

/** What a table is read against at this place. */
export function useTableContext(place: Place): TableContext {
  const today = useTodayIn(place.timezone);
  const { calculation, calendar } = almanacOf(place);
  return { site: place, calculation, calendar, today };
}
