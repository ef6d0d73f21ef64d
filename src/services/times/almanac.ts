// The one path from what is stored to a place's times and dates.
import type { FastPlans } from '../core/calendar/fastPlans';
import type { HijriOptions } from '../core/calendar/hijri';
import type { Almanac } from '../core/times/almanac';
import { byPrayer } from '../core/times/prayers';
import type { Prayer } from '../core/times/prayers';
import type { TableDays } from '../core/times/tableDay';
import { isInDoubt } from '../storage/health';
import { fastDays, fastOptions, fastPlans } from '../storage/records/fasts';
import { mosques, onTableChange, tableRecord } from '../storage/records/mosques';
import { places } from '../storage/records/places';
import type { Place } from '../storage/records/places';
import { settings } from '../storage/records/settings';
import type { StoredRecord } from '../storage/storedRecord';
import { congregationsAt, tableOwner } from './tableOwner';

export type PlaceAlmanac = Almanac & { site: Place; fasts: FastPlans };

/** Every record that an almanac is made from, but for the days of a mosque's table. */
export const ALMANAC_RECORDS = [settings, places, mosques, fastDays, fastOptions];

export function activePlace(): Place | undefined {
  return places.get().find((place) => place.isActive);
}

export function hijriOptions(): HijriOptions {
  const { hijriAdjust, announced, shortRamadans, longRamadans, calendar } = settings.get();
  return { hijriAdjust, announced, shortRamadans, longRamadans, calendar };
}

/** The offset that a table set aside, if it did. */
export function keptOffset(
  { offsetsBeforeTable: kept }: Place,
  prayer: Prayer,
): number | undefined {
  return kept?.[prayer] || (kept?.zeroed?.includes(prayer) ? 0 : undefined);
}

/** Those of the place's calculated times: on days that its table lacks, and once that is gone. */
export function offsetsWithoutTable(place: Place): Place['offsets'] {
  return byPrayer((prayer) => keptOffset(place, prayer) ?? place.offsets[prayer]);
}

/** By calculation alone, whatever table the place has. */
export function almanacOf(site: Place): PlaceAlmanac {
  const { asrSchool, highLatRule } = settings.get();
  const { method, ownAngles, imsak } = site;
  const offsets = offsetsWithoutTable(site);
  return {
    site,
    calculation: { method, ownAngles, imsak, offsets, asrSchool, highLatRule },
    calendar: hijriOptions(),
    congregations: congregationsAt(site),
    fasts: fastPlans(),
  };
}

/** With these as the days of the place's table, if it has one. */
export function almanacWith(site: Place, days: TableDays): PlaceAlmanac {
  const [almanac, owner] = [almanacOf(site), tableOwner(site)];
  const table = owner && { name: owner.name, days, offsets: site.offsets };
  return table ? { ...almanac, calculation: { ...almanac.calculation, table } } : almanac;
}

function activeTable(): StoredRecord<TableDays> | undefined {
  const place = activePlace();
  const owner = place && tableOwner(place);
  return owner && tableRecord(owner.id);
}

/** Returns whether the device could be read. No other place's table is read. */
export async function loadActiveTable(): Promise<boolean> {
  // The place can change while its table is being read.
  for (let table = activeTable(); table && !table.isLoaded(); table = activeTable()) {
    if (!(await table.load())) return false;
  }
  return true;
}

/** Whether calculated times may be standing in for the mosque's, unknown to the user. */
export function isTableInDoubt(): boolean {
  const table = activeTable();
  return table !== undefined && (!table.isLoaded() || isInDoubt(table));
}

type Made = { sources: unknown[]; table?: StoredRecord<TableDays>; days?: TableDays };
let last: Made & { almanac?: PlaceAlmanac } = { sources: [] };

/** Undefined until a place is chosen. It is the same object until a record changes. */
export function activeAlmanac(): PlaceAlmanac | undefined {
  const sources = ALMANAC_RECORDS.map((record) => record.get());
  const isSame = sources.every((source, index) => source === last.sources[index]);
  if (isSame && last.table?.get() === last.days) return last.almanac;

  const place = activePlace();
  const table = activeTable();
  void table?.load();
  const almanac = place && almanacWith(place, table?.get() ?? {});
  last = { sources, table, days: table?.get(), almanac };
  return almanac;
}

export function onAlmanacChange(listener: () => void): () => void {
  const stops = [
    ...ALMANAC_RECORDS.map((record) => record.subscribe(listener)),
    onTableChange(listener),
  ];
  return () => stops.forEach((stop) => stop());
}
