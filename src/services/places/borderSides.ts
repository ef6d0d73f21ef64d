// Which side of a border a GPS place is on.
import { distanceKm } from '../core/basics/geography';
import type { Point } from '../core/basics/geography';
import { clocksDiffer, countryOfZone, dateIn } from '../core/basics/zones';
import { countriesNear } from '../core/places/borders';
import { dayTimes } from '../core/times/dayTimes';
import { defaultsFor, nationalMethod } from '../core/times/defaultsFor';
import type { Place } from '../storage/records/places';
import { settings } from '../storage/records/settings';
import { methodChoiceOf } from './newPlace';
import { preselectFor } from './preselections';
import { personalisePlace, updatePlace } from './savedPlaces';
import {
  FIX_DOUBT_KM,
  keepSameClock,
  loadBorders,
  sidesOfFix,
  sidesOfOldFix,
} from './surroundings';
import type { Sides, Surroundings } from './surroundings';

/** Fixes in one house differ by less. */
const STILL_KM = 0.2;

/** Until the user has answered, the longer fast is the safe one. */
export function longestFastFirst(point: Point, sides: Sides): Sides {
  const lengthOn = (side: Surroundings): number => {
    const site = { ...point, ...side };
    const { sehriEnd, maghrib } = dayTimes(
      site,
      dateIn(site.timezone, Date.now()),
      defaultsFor(site),
    );
    return maghrib.at - sehriEnd.at;
  };
  return [...sides].sort((a, b) => lengthOn(b) - lengthOn(a)) as Sides;
}

/** A method that was only the default changes with the side. */
function onSide(place: Place, { timezone, country, elevation, near }: Surroundings): Place {
  const moved = {
    ...place,
    timezone,
    country,
    elevation,
    near: place.near && near,
    otherSides: undefined,
  };
  if (place.method !== defaultsFor(place).method) return moved;
  return {
    ...moved,
    method: defaultsFor(moved).method,
    offered: nationalMethod(moved),
    before: undefined,
  };
}

export function chooseSide(place: Place, side: Surroundings): void {
  const moved = onSide(place, side);
  preselectFor(moved, place);
  personalisePlace(place.id, moved);
}

/** Has Today name a new fix's country and clock, unless the phone's zone bears both out. */
export function tellOfSide(place: Place, phoneZone: string): void {
  // Onboarding names them itself, and so does the question of which side.
  if (!settings.get().onboarded || place.otherSides || place.origin || place.isPersonal) return;
  const isPhones =
    place.country === countryOfZone(phoneZone) && keepSameClock(place.timezone, phoneZone);
  if (!isPhones) updatePlace(place.id, { isSideNews: true });
}

/** Whether no border can have come between a place and a fix near it. It spares loading the towns. */
async function isPlainlyTogether(place: Place, fix: Point, phoneZone: string): Promise<boolean> {
  if (place.zoneChosen) return true;
  if (clocksDiffer(place.timezone, phoneZone, Date.now())) return false;
  if (distanceKm(place, fix) < STILL_KM && countryOfZone(phoneZone) === place.country) return true;
  const borders = await loadBorders().catch(() => []);
  return countriesNear(borders, fix, FIX_DOUBT_KM).every(
    ({ country }) => country === place.country,
  );
}

/**
 * Whether a fix near the GPS place is on its side. A place that is itself on the wrong one, as an
 * earlier release or a phone that had yet to learn its zone could leave it, is first put right.
 */
export async function staysOnSide(place: Place, fix: Point, phoneZone: string): Promise<boolean> {
  if (await isPlainlyTogether(place, fix, phoneZone)) return true;
  const [possible, here] = await Promise.all([sidesOfOldFix(place), sidesOfFix(fix, phoneZone)]);
  const isPossible = [...possible, ...here].some(({ country }) => country === place.country);
  // An answer of the user's stands for as long as they are there.
  if (isPossible && place.isPersonal && distanceKm(place, fix) < STILL_KM && possible.length > 1)
    return true;

  const own = isPossible ? place.country : possible[0].country;
  const sides = here.filter(({ country }) => country === own);
  const isRight =
    isPossible && sides.some(({ timezone }) => keepSameClock(timezone, place.timezone));
  if (sides[0] && !isRight) {
    const { timezone, country, elevation, method, offered } = onSide(place, sides[0]);
    const before = method === place.method ? place.before : methodChoiceOf(place);
    updatePlace(place.id, { timezone, country, elevation, method, offered, before });
  }
  return sides.length > 0;
}
