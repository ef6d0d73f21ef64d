// While the phone is at a saved place, that is the GPS place. It is itself again afterwards.
import type { Place } from '../storage/records/places';

export function released(place: Place): Place {
  return place.origin ? { ...place, ...place.origin, origin: undefined } : place;
}

export function isTown(place: Place): boolean {
  return place.isTown ?? released(place).source === 'search';
}

/** A GPS place that the phone has moved on from. */
export function leftBehind(place: Place): Place {
  return { ...released({ ...place, source: 'visited' }), before: undefined, isSideNews: undefined };
}
