// Offsets that were made for calculated times are kept off the times that a mosque's table prints.
import { distanceKm } from '../core/basics/geography';
import type { Point } from '../core/basics/geography';
import { dateIn } from '../core/basics/zones';
import { byPrayer } from '../core/times/prayers';
import type { Prayer } from '../core/times/prayers';
import { prints } from '../core/times/tableDay';
import type { TableDays } from '../core/times/tableDay';
import { mosques, tableRecord } from '../storage/records/mosques';
import { places } from '../storage/records/places';
import type { Place } from '../storage/records/places';
import { keptOffset, offsetsWithoutTable } from '../times/almanac';
import { tableOwner } from '../times/tableOwner';

/** The place's offsets, without those that would move these days from what is printed. */
export function offsetsBeside(days: TableDays, { offsets }: Place): Place['offsets'] {
  const isPrinted = (prayer: Prayer): boolean =>
    Object.values(days).some((day) => prints(day, prayer));
  return byPrayer((prayer) => (isPrinted(prayer) ? 0 : offsets[prayer]));
}

export function withOffsetsBack(place: Place): Place {
  return { ...place, offsets: offsetsWithoutTable(place), offsetsBeforeTable: undefined };
}

/** Gives a place these offsets, and keeps those that they replace. */
export function setAside(
  place: Place,
  offsets: Place['offsets'],
): Pick<Place, 'offsets' | 'offsetsBeforeTable'> {
  // Of what has been set to 0, the first value is kept: later ones were made for the table.
  const kept = byPrayer(
    (prayer) => keptOffset(place, prayer) ?? place.offsets[prayer] - offsets[prayer],
  );
  return { offsets, offsetsBeforeTable: { ...place.offsetsBeforeTable, ...kept } };
}

/** Gives their offsets back to the places that no longer use a table. */
export function restoreOffsets(): void {
  const freed = places.get().filter((place) => place.offsetsBeforeTable && !tableOwner(place));
  if (freed.length === 0) return;
  const restored = (place: Place): Place =>
    freed.some(({ id }) => id === place.id) ? withOffsetsBack(place) : place;
  places.update((all) => all.map(restored));
}

export async function loadTablesNear(point: Point, withinKm: number): Promise<void> {
  const owners = places
    .get()
    .filter((place) => mosques.get()[place.id] && distanceKm(place, point) < withinKm);
  await Promise.all(owners.map(({ id }) => tableRecord(id).load()));
}

/** For a place that begins to use another's days: `days`, or else those of its loaded table. */
export function withBorrowedTable(place: Place, days?: TableDays): Place {
  const ownerId = tableOwner(place)?.id;
  const owner = places.get().find(({ id }) => id === ownerId);
  if (!owner || owner.id === place.id || place.offsetsBeforeTable) return place;
  const today = dateIn(place.timezone, Date.now());
  const coming = Object.entries(days ?? tableRecord(owner.id).get()).filter(
    ([date]) => date >= today,
  );
  if (coming.length === 0) return place;
  const asPrinted = offsetsBeside(Object.fromEntries(coming), place);
  // One that the table's own place has too was made for the table.
  const offsets = byPrayer((prayer) =>
    place.offsets[prayer] === owner.offsets[prayer] ? place.offsets[prayer] : asPrinted[prayer],
  );
  return { ...place, ...setAside(place, offsets) };
}
