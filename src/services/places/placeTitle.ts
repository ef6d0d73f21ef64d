import { parsePoint } from '../core/places/parseCoordinate';
import { isolate } from '../i18n/format';
import { strings } from '../i18n/language';
import type { Place } from '../storage/records/places';

type Named = Pick<Place, 'name' | 'near'>;

/** A place's name, with the nearest town beside one that is only coordinates. */
export function placeTitle({ name, near }: Named): string {
  return near ? strings().location.near(isolate(name), isolate(near)) : isolate(name);
}

export function isOnlyCoordinates(name: string): boolean {
  return 'lat' in parsePoint(name);
}

/** For whatever leaves the app. Two decimals, about a kilometre, do not give away the house. */
export function outsideName({ name, near, lat, lon }: Named & Pick<Place, 'lat' | 'lon'>): string {
  if (isOnlyCoordinates(name)) return near || `${lat.toFixed(2)}, ${lon.toFixed(2)}`;
  return name.replace(/(\p{Nd}[.٫]\p{Nd}{2})\p{Nd}+/gu, '$1');
}
