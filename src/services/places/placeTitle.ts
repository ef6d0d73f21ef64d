import { isolate } from '../i18n/format';
import { language, strings } from '../i18n/language';
import type { Place } from '../storage/records/places';
import { released } from './origin';

export type Named = Pick<Place, 'name' | 'names' | 'near'>;

/** In the reader's language, if it is a built-in town. */
export function placeName({ name, names }: Named): string {
  return names?.[language.getState().code] ?? name;
}

/** A place's name, with the nearest town beside one that is only coordinates. */
export function placeTitle(place: Named): string {
  const name = isolate(placeName(place));
  return place.near ? strings().location.near(name, isolate(place.near)) : name;
}

/** Without the province and country that follow it. */
export function townAlone(name: string): string {
  return name.split(/[,،] /)[0] || name;
}

/** The town alone. A name of the user's own stays whole. */
export function placeHeading(place: Place): string {
  const name = placeName(place);
  if (place.near) return strings().location.nearTown(isolate(place.near));
  const isWhole =
    place.isTown === false || released(place).source === 'manual' || isOnlyCoordinates(name);
  return isolate(isWhole ? name : townAlone(name));
}

export function isOnlyCoordinates(name: string): boolean {
  // Today asks this as it opens, which is too soon to pay for the parser.
  return /^[-+−\d\s.,°′″'"NSEW]+$/.test(name) && /\d[\sNS]*[,°]/.test(name) && /\d\D+\d/.test(name);
}
