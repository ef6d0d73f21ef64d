// Earlier releases could save a typed or searched place on a neighbour's clock or method.
import { countryOfZone } from '../core/basics/zones';
import { zonesNear } from '../core/places/zoneFor';
import type { Place } from '../storage/records/places';
import { isFix } from '../storage/records/places';
import { activePlace } from '../times/almanac';
import { updatePlace } from './savedPlaces';
import { ZONE_DOUBT_KM, giveSameTimes, mapsIfAny, sidesOfPoint } from './surroundings';

function isUnchecked(place: Place): boolean {
  return !place.names && !place.zoneChosen && !place.isSideChecked && !isFix(place);
}

/** Quick, so that the maps are loaded only for a place near a border. */
function isNearBorder(place: Place): boolean {
  const { timezone, country } = place;
  return [timezone, ...zonesNear(place, ZONE_DOUBT_KM)].some(
    (zone) => country !== undefined && countryOfZone(zone) !== country,
  );
}

/** Has Today ask, once, where the maps put the active place on another side. */
export async function recheckSide(): Promise<void> {
  const place = activePlace();
  if (!place || !isUnchecked(place) || !isNearBorder(place) || !(await mapsIfAny())) return;
  // A search gave its country, so only the clock can be wrong.
  const sides = (await sidesOfPoint(place)).filter(
    ({ country }) => place.source !== 'search' || country === place.country,
  );
  if (activePlace() !== place) return;
  const isWrong = sides.length > 0 && !sides.some((side) => giveSameTimes(place, side, place));
  updatePlace(place.id, { isSideChecked: true, otherSides: isWrong ? sides : undefined });
}
