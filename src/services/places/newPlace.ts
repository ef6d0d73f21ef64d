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

export type Spot = Point & Surroundings & Pick<Place, 'source' | 'names'> & { name?: string };

export const NO_OFFSETS = byPrayer(() => 0);

export function methodChoiceOf({ method, ownAngles, imsak }: MethodChoice): MethodChoice {
  return { method, ownAngles, imsak };
}

function startingMethod(spot: Spot): MethodChoice {
  const { method, methodChosen } = settings.get();
  // During onboarding, only a place that the user has touched holds a choice.
  if ((methodChosen || activePlace()?.isPersonal) && isShiaMethod(method)) return { method };
  // A method that has yet to meet its country's timetable says nothing of what the user prefers.
  const atHome = [activePlace(), ...places.get()].find(
    (place) => place && sharesTimetable(place, spot) && !awaitsOffer(place),
  );
  return atHome ? methodChoiceOf(atHome) : { method: defaultsFor(spot).method };
}

export function newPlace(spot: Spot): Place {
  const { lat, lon, timezone, country, elevation, near, source, name, names } = spot;
  const site = { lat, lon, timezone, country, elevation, source };
  const choice = startingMethod(site);
  const isCarried = settings.get().onboarded && choice.method !== defaultsFor(site).method;
  return {
    ...site,
    ...choice,
    id: newId(),
    ...(name ? { name, names } : { name: formatPoint(site), near }),
    offsets: NO_OFFSETS,
    offered: nationalMethod(site),
    hasCarriedMethod: isCarried || undefined,
    zoneChosen: false,
    isActive: false,
    isPersonal: false,
    createdAt: new Date().toISOString(),
  };
}
