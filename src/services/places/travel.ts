// Where the GPS place goes when the phone moves. Nothing that the user gave a place is lost.
import { distanceKm } from '../core/basics/geography';
import type { Point } from '../core/basics/geography';
import { mappedZone } from '../core/places/zoneFor';
import { defaultsFor, sharesTimetable } from '../core/times/defaultsFor';
import { isFix, places } from '../storage/records/places';
import type { Place } from '../storage/records/places';
import { settings } from '../storage/records/settings';
import { activePlace } from '../times/almanac';
import { methodChoiceOf, newPlace } from './newPlace';
import type { Spot } from './newPlace';
import { isTown, leftBehind, released } from './origin';
import { findPlace, isListFull, updatePlace } from './savedPlaces';
import { keepSameClock } from './surroundings';
import type { Sides } from './surroundings';
import { restoreOffsets, withBorrowedTable } from './tableOffsets';

export const MOVE_KM = 5;

/** Within this, a move is one about the user's own town. */
const HOME_KM = 20;

/** Within this, people keep to the same mosque's times. */
const SAME_AREA_KM = 50;

function nearest(candidates: Place[], point: Point, withinKm: number): Place | undefined {
  return candidates
    .map((place) => ({ place, km: distanceKm(released(place), point) }))
    .filter(({ km }) => km < withinKm)
    .sort((a, b) => a.km - b.km)[0]?.place;
}

/** The others are only where the phone happens to be. */
function isSaved({ source, origin, isPersonal }: Place): boolean {
  return source !== 'gps' || origin !== undefined || isPersonal;
}

/** The saved place that the phone is at. What holds the user's settings comes first. */
function returnedTo(point: Point, sides: Sides): Place | undefined {
  const isOnSide = ({ country, timezone, zoneChosen }: Place): boolean =>
    zoneChosen ||
    sides.some((side) => side.country === country && keepSameClock(side.timezone, timezone));
  const saved = places.get().filter((place) => isSaved(place) && isOnSide(place));
  const personal = saved.filter(({ isPersonal }) => isPersonal);
  const spot =
    nearest(personal, point, MOVE_KM) ??
    nearest(
      saved.filter((place) => !isTown(place)),
      point,
      MOVE_KM,
    );
  const home = nearest(personal, point, HOME_KM);
  if (spot || home) return spot ?? (home && isTown(home) ? home : undefined);
  return nearest(saved.filter(isTown), point, HOME_KM);
}

/** A town keeps its name across its suburbs, with the times of where the phone is. */
function following(saved: Place, point: Point, height: number | undefined): Place {
  const place = released(saved);
  const { lat, lon, elevation, source } = place;
  const isThere = distanceKm(place, point) < MOVE_KM;
  const isLeftAsItWas = isThere && isFix(place);
  const origin = isLeftAsItWas
    ? undefined
    : { lat, lon, elevation, source: source === 'gps' ? 'visited' : source };
  // A highland suburb's iftar can be five minutes after its town's.
  const here = { ...point, elevation: height ?? elevation };
  return { ...place, ...(!isThere && here), source: 'gps', origin };
}

/** A position with no saved place. */
function arriveAt(spot: Spot, from: Place | undefined): Place {
  const place = newPlace(spot);
  const isInCountry = (other: Place): boolean => sharesTimetable(other, spot);
  // A zone is chosen where the map is wrong about the side of a border, and it stays wrong nearby.
  const isAlike = (other: Place): boolean =>
    isInCountry(other) || (other.zoneChosen && mappedZone(other) === mappedZone(spot));
  const alike = places.get().filter((other) => other.isPersonal && isAlike(other));
  const neighbour = nearest(alike, spot, SAME_AREA_KM);
  const model = neighbour ?? (from && isInCountry(from) ? from : undefined);
  if (model) {
    const { hasOffer, offered } = model;
    // A short move is no news, unless the last news is still unanswered.
    const isNews = model.hasCarriedMethod || distanceKm(model, spot) >= SAME_AREA_KM;
    const hasCarriedMethod = (isNews && model.method !== defaultsFor(spot).method) || undefined;
    Object.assign(place, methodChoiceOf(model), { hasOffer, offered, hasCarriedMethod });
  }
  if (neighbour) {
    const { id, offsets, offsetsBeforeTable, zoneChosen, timezone, country } = neighbour;
    Object.assign(
      place,
      { offsets, offsetsBeforeTable },
      zoneChosen && { zoneChosen, timezone, country },
    );
    if (nearest([neighbour], spot, HOME_KM)) place.homeId = id;
  }
  // An unanswered line stays through further moves, and goes if its method is back in use.
  const left = (settings.get().onboarded && activePlace()) || from;
  const before = left?.before ?? (left && methodChoiceOf(left));
  return before && !neighbour && before.method !== place.method ? { ...place, before } : place;
}

/** Returns the GPS place for this position, which is saved and not yet active. */
export function travelTo({ lat, lon }: Point, sides: Sides): Place | undefined {
  const point = { lat, lon };
  const from = findPlace(({ source }) => source === 'gps');
  const again = returnedTo(point, sides);
  // A full list has no room to keep the old place and add the new.
  if (!again && (!from || isSaved(from)) && isListFull()) return undefined;

  const [side, ...otherSides] = sides;
  const to = again
    ? following(again, point, side.elevation)
    : arriveAt({ ...point, ...side, source: 'gps' }, from);
  if (!again && !to.zoneChosen && otherSides.length > 0) to.otherSides = otherSides;
  const leave = (place: Place): Place[] => {
    if (place.source !== 'gps') return [place];
    return isSaved(place) ? [leftBehind(place)] : [];
  };
  places.update((all) => [to, ...all.filter(({ id }) => id !== to.id).flatMap(leave)]);
  updatePlace(to.id, withBorrowedTable(to));
  restoreOffsets();
  return findPlace(({ id }) => id === to.id);
}
