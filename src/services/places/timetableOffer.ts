import { isShiaMethod, nationalMethod } from '../core/times/defaultsFor';
import type { Place } from '../storage/records/places';
import { tableOwner } from '../times/tableOwner';

/** Where release 0.2 had no timetable, or another, and so marked no offer. */
const NEW_SINCE_MARKS = 'AL AZ BA BN EH KG KZ LK LY MV RU TJ UZ XK'.split(' ');

/** Whether its country's timetable came after the place's method, and has yet to be offered. */
export function awaitsOffer(place: Place): boolean {
  const national = nationalMethod(place);
  if (!national || national === place.method) return false;
  if (place.hasOffer) return true;
  const isNew = NEW_SINCE_MARKS.includes(place.country ?? '') && place.offered !== national;
  return isNew && !isShiaMethod(place.method) && !tableOwner(place);
}

/** What a place holds once the user has had their say. */
export function offerSettled(place: Place): Pick<Place, 'hasOffer' | 'offered'> {
  return { hasOffer: false, offered: nationalMethod(place) };
}
