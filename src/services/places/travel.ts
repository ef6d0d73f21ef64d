// Where the GPS place goes when the phone moves. Nothing that the user gave a place is lost.
import { distanceKm } from '../core/basics/geography';
import type { Point } from '../core/basics/geography';
import { mappedZone } from '../core/places/zoneFor';
import { sharesTimetable } from '../core/times/defaultsFor';
import { places } from '../storage/records/places';
import type { Place } from '../storage/records/places';
import { methodChoiceOf, newPlace } from './newPlace';
import type { Spot } from './newPlace';
import { findPlace, isListFull } from './savedPlaces';

export const MOVE_KM = 5;

/** Within this, people keep to the same mosque's times. */
const SAME_AREA_KM = 50;

function nearest(candidates: Place[], point: Point, withinKm: number): Place | undefined {
  return candidates
    .map((place) => ({ place, km: distanceKm(place, point) }))
    .filter(({ km }) => km < withinKm)
    .sort((a, b) => a.km - b.km)[0]?.place;
}

/** A place that the phone has not been at, or that held nothing of the user's. */
function arriveAt(spot: Spot, from: Place | undefined, known: Place[]): Place {
  const place = newPlace(spot);
  const isInCountry = (other: Place): boolean => sharesTimetable(other, spot);
  // A zone is chosen where the map is wrong about the side of a border, and it stays wrong nearby.
  const isAlike = (other: Place): boolean =>
    isInCountry(other) || (other.zoneChosen && mappedZone(other) === mappedZone(spot));
  const neighbour = nearest(
    known.filter((other) => other.isPersonal && isAlike(other)),
    spot,
    SAME_AREA_KM,
  );
  const model = neighbour ?? (from && isInCountry(from) ? from : undefined);
  if (model)
    Object.assign(place, methodChoiceOf(model), {
      hasOffer: model.hasOffer,
      offered: model.offered,
    });
  if (neighbour) {
    const { offsets, zoneChosen, timezone, country } = neighbour;
    Object.assign(place, { offsets }, zoneChosen && { zoneChosen, timezone, country });
  }
  // An unanswered line stays through further moves, and goes if its method is back in use.
  const before = from?.before ?? (from && methodChoiceOf(from));
  return before && !neighbour && before.method !== place.method ? { ...place, before } : place;
}

/** Returns the GPS place for this position, which is saved and not yet active. */
export function travelTo(spot: Spot): Place | undefined {
  const from = findPlace(({ source }) => source === 'gps');
  const known = places.get().filter(({ source }) => source === 'gps' || source === 'visited');
  const again = nearest(known, spot, MOVE_KM);
  if (again && again === from) return from;
  // A full list has no room to keep the old place and add the new.
  if (!again && (from?.isPersonal ?? true) && isListFull()) return undefined;

  const to: Place = again ? { ...again, source: 'gps' } : arriveAt(spot, from, known);
  const leave = (place: Place): Place[] => {
    if (place.source !== 'gps') return [place];
    return place.isPersonal ? [{ ...place, source: 'visited', before: undefined }] : [];
  };
  places.update((all) => [to, ...all.filter(({ id }) => id !== to.id).flatMap(leave)]);
  return to;
}
