import { distanceKm } from '../core/basics/geography';
import { mosques } from '../storage/records/mosques';
import { places } from '../storage/records/places';
import type { Place } from '../storage/records/places';

/** Over this distance, sunset moves by about a minute. */
const SAME_TABLE_KM = 20;

/** The id of the place that holds a table, and the table's name. */
export type TableOwner = { id: string; name: string };

const followsPhone = ({ source }: Place): boolean => source === 'gps' || source === 'visited';

/** A place's own table. Without one, a commuter keeps that of the nearest saved place. */
export function tableOwner(place: Place): TableOwner | undefined {
  const names = mosques.get();
  const lenders = (): Place[] =>
    places
      .get()
      .filter((other) => names[other.id])
      .filter((other) => other.timezone === place.timezone)
      .filter((other) => distanceKm(other, place) < SAME_TABLE_KM)
      .sort((a, b) => distanceKm(a, place) - distanceKm(b, place));
  const id = names[place.id] || !followsPhone(place) ? place.id : lenders()[0]?.id;
  const name = id && names[id];
  return id && name ? { id, name } : undefined;
}
