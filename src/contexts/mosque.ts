import { dateIn } from '../services/core/basics/zones';
import { isLongOver } from '../services/core/mosque/mosqueTable';
import type { TableContext } from '../services/core/mosque/parseTimetable';
import { mosques } from '../services/storage/records/mosques';
import { places } from '../services/storage/records/places';
import type { Place } from '../services/storage/records/places';
import { almanacOf } from '../services/times/almanac';
import { tableOwner } from '../services/times/tableOwner';
import type { TableOwner } from '../services/times/tableOwner';
import { useMinute } from './clock';
import { useAlmanac, useRecord } from './records';

export function useTableOwner(place: Place | undefined): TableOwner | undefined {
  useRecord(mosques);
  useRecord(places);
  return place && tableOwner(place);
}

/** The same, but for a table that is long over: its place is then said to follow its method. */
export function useCurrentTable(place: Place): TableOwner | undefined {
  const owner = useTableOwner(place);
  const almanac = useAlmanac();
  const today = dateIn(place.timezone, useMinute());
  const table = almanac?.site.id === place.id ? almanac.calculation.table : undefined;
  return table && isLongOver(table.days, today) ? undefined : owner;
}

/** What a table is read against at this place. */
export function useTableContext(place: Place): TableContext {
  const today = dateIn(place.timezone, useMinute());
  const { calculation, calendar } = almanacOf(place);
  return { site: place, calculation, calendar, today };
}
