import { parsePoint } from '../core/places/parseCoordinate';
import type { Place } from '../storage/records/places';
import { isOnlyCoordinates, placeName } from './placeTitle';
import type { Named } from './placeTitle';

const THIRD_DECIMAL_ON = /(\p{Nd}[.,٫]\p{Nd}{2})\p{Nd}+/gu;
const SECONDS_OF_ARC = /(\p{Nd} ?[′'’]) ?\p{Nd}[\p{Nd}.,٫]* ?[″"”′'’]*/gu;

/** For whatever leaves the app. Two decimals, about a kilometre, do not give away the house. */
export function outsideName(place: Named & Pick<Place, 'lat' | 'lon'>): string {
  const { near, lat, lon } = place;
  const name = placeName(place);
  if (!/\p{Nd}/u.test(name)) return name;
  if (isOnlyCoordinates(name) || 'lat' in parsePoint(name))
    return near || `${lat.toFixed(2)}, ${lon.toFixed(2)}`;
  return name.replace(SECONDS_OF_ARC, '$1').replace(THIRD_DECIMAL_ON, '$1');
}
