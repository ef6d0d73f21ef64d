import { dateIn } from '../services/core/basics/zones';
import type { TableContext } from '../services/core/mosque/parseTimetable';
import { mosques } from '../services/storage/records/mosques';
import { places } from '../services/storage/records/places';
import type { Place } from '../services/storage/records/places';
import { almanacOf } from '../services/times/almanac';
import { tableOwner } from '../services/times/tableOwner';
import type { TableOwner } from '../services/times/tableOwner';
import { useMinute } from './clock';
import { useRecord } from './records';

export function useTableOwner(place: Place | undefined): TableOwner | undefined {
  useRecord(mosques);
  useRecord(places);
  return place && tableOwner(place);
}

/** What a table is read against at this place. */
export function useTableContext(place: Place): TableContext {
  const today = dateIn(place.timezone, useMinute());
  return { site: place, calculation: almanacOf(place).calculation, today };
}
