import { distanceKm } from '../core/basics/geography';
import { mosques } from '../storage/records/mosques';
import { isFix, places } from '../storage/records/places';
import type { Place } from '../storage/records/places';

/** Over this distance, sunset moves by about a minute. */
export const SAME_TABLE_KM = 20;

/** The id of the place that holds a table, and the table's name. */
export type TableOwner = { id: string; name: string };

/** The place itself, if it has the thing. Without, a commuter keeps that of the nearest saved place. */
function holderFor(place: Place, has: (place: Place) => unknown): Place | undefined {
  if (has(place)) return place;
  if (!isFix(place)) return undefined;
  return places
    .get()
    .filter(has)
    .filter((other) => other.timezone === place.timezone)
    .filter((other) => distanceKm(other, place) < SAME_TABLE_KM)
    .sort((a, b) => distanceKm(a, place) - distanceKm(b, place))[0];
}

export function tableOwner(place: Place): TableOwner | undefined {
  const names = mosques.get();
  const id = holderFor(place, (each) => names[each.id])?.id;
  const name = id && names[id];
  return id && name ? { id, name } : undefined;
}

export function congregationsOwner(place: Place): Place | undefined {
  return holderFor(place, ({ congregations }) => congregations);
}

export function congregationsAt(place: Place): Place['congregations'] {
  return congregationsOwner(place)?.congregations;
}

export function mosqueNameAt(place: Place): string | undefined {
  return tableOwner(place)?.name ?? congregationsAt(place)?.name;
}
