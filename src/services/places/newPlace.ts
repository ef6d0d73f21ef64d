import type { Point } from '../core/basics/geography';
import {
  defaultsFor,
  isShiaMethod,
  nationalMethod,
  sharesTimetable,
} from '../core/times/defaultsFor';
import type { MethodChoice } from '../core/times/methods';
import { byPrayer } from '../core/times/prayers';
import { formatPoint } from '../i18n/format';
import { newId } from '../storage/newId';
import { places } from '../storage/records/places';
import type { Place } from '../storage/records/places';
import { settings } from '../storage/records/settings';
import { activePlace } from '../times/almanac';
import type { Surroundings } from './surroundings';
import { awaitsOffer } from './timetableOffer';

export type Spot = Point & Surroundings & Pick<Place, 'source'> & { name?: string };

export const NO_OFFSETS = byPrayer(() => 0);

export function methodChoiceOf({ method, ownAngles, imsak }: MethodChoice): MethodChoice {
  return { method, ownAngles, imsak };
}

function startingMethod(spot: Spot): MethodChoice {
  const { method, methodChosen } = settings.get();
  if (methodChosen && isShiaMethod(method)) return { method };
  // A method that has yet to meet its country's timetable says nothing of what the user prefers.
  const atHome = [activePlace(), ...places.get()].find(
    (place) => place && sharesTimetable(place, spot) && !awaitsOffer(place),
  );
  return atHome ? methodChoiceOf(atHome) : { method: defaultsFor(spot).method };
}

export function newPlace({
  lat,
  lon,
  timezone,
  country,
  elevation,
  near,
  source,
  name,
}: Spot): Place {
  const site = { lat, lon, timezone, country, elevation, source };
  return {
    ...site,
    ...startingMethod(site),
    id: newId(),
    ...(name ? { name } : { name: formatPoint(site), near }),
    offsets: NO_OFFSETS,
    offered: nationalMethod(site),
    zoneChosen: false,
    isActive: false,
    isPersonal: false,
    createdAt: new Date().toISOString(),
  };
}
