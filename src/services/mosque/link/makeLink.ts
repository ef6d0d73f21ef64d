// What a link tells of a place: its mosque and its town, and nothing of the sender.
import { appAddress } from '../../device/links/outsideLinks';
import { formatPoint } from '../../i18n/format';
import { methodChoiceOf } from '../../places/newPlace';
import { released } from '../../places/origin';
import { placeName, townAlone } from '../../places/placeTitle';
import {
  IN_TOWN_KM,
  loadTowns,
  nearestTown,
  townName,
  townNear,
} from '../../places/towns/gazetteer';
import type { Place } from '../../storage/records/places';
import type { PlaceAlmanac } from '../../times/almanac';
import { writeFragment } from './linkFormat';
import type { SharedMosque } from './linkFormat';

export type LinkedTown = Pick<SharedMosque, 'town' | 'lat' | 'lon' | 'elevation'>;

const rounded = (degrees: number, decimals: number): number => Number(degrees.toFixed(decimals));

/** A built-in town's centre. Far from any, the middle of a square of about 10 km. */
export async function townOf(saved: Place): Promise<LinkedTown> {
  const place = released(saved);
  const centre = (town: string, { lat, lon, elevation }: Omit<LinkedTown, 'town'>): LinkedTown => ({
    town,
    lat: rounded(lat, 2),
    lon: rounded(lon, 2),
    elevation,
  });
  if (place.names && place.source === 'search') return centre(townAlone(placeName(place)), place);

  const towns = await loadTowns();
  const near = nearestTown(towns, place, { country: place.country, closeEnoughKm: IN_TOWN_KM });
  if (near.km <= IN_TOWN_KM) return centre(townName(near), near);
  const square = { lat: rounded(place.lat, 1), lon: rounded(place.lon, 1) };
  const town = townNear(towns, { ...square, country: place.country }) || formatPoint(square);
  return { town, ...square, elevation: place.elevation };
}

export function makeLink(almanac: PlaceAlmanac, name: string, town: LinkedTown): string {
  const { site: place, calculation, congregations } = almanac;
  const { timezone, country } = place;
  const { method, imsak, ownAngles } = methodChoiceOf(place);
  // Minutes after Asr would be an hour out for a receiver of the other school.
  const asrSchool =
    typeof congregations?.times.asr === 'number'
      ? (congregations.asrSchool ?? calculation.asrSchool)
      : undefined;
  const fragment = writeFragment({
    name,
    ...town,
    timezone,
    country,
    method,
    imsak,
    ownAngles: method === 'Own' ? ownAngles : undefined,
    congregations: congregations && { ...congregations, asrSchool },
    days: calculation.table?.days ?? {},
  });
  return `${appAddress()}#${fragment}`;
}
