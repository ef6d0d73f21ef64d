// A point's clock, country and height, from the zone map and the nearest town.
import type { Point } from '../core/basics/geography';
import { clocksDiffer, countryOfZone, isSameZone } from '../core/basics/zones';
import { mappedZone, zoneFor } from '../core/places/zoneFor';
import type { Place } from '../storage/records/places';
import { refreshPhoneZone } from '../times/phoneZone';
import type { TownTable } from './towns/files';
import { countryNamed, loadTowns, nearestTown } from './towns/gazetteer';
import type { NearTown } from './towns/gazetteer';

/** This close, a town says more than the map, which errs near borders. */
const IN_TOWN_KM = 10;
const NEAR_KM = 50;

export type Surroundings = Pick<Place, 'timezone' | 'country' | 'elevation' | 'near'>;

/** A browser that went offline before it had stored the towns must still save a place. */
function townsIfAny(): Promise<TownTable | undefined> {
  return loadTowns().catch(() => undefined);
}

function around(point: Point, town: NearTown | undefined, country?: string): Surroundings {
  const mapped = mappedZone(point);
  const isMapWrong = country !== undefined && countryOfZone(mapped) !== country;
  const timezone = town && (town.km < IN_TOWN_KM || isMapWrong) ? town.timezone : mapped;
  return {
    timezone,
    country: country ?? (town?.timezone === timezone ? town.country : countryOfZone(timezone)),
    elevation: town && town.km < NEAR_KM ? town.elevation : undefined,
  };
}

/** For a place that was picked by name. The phone's zone has no say. */
export async function surroundingsOfNamed(point: Point, countryName = ''): Promise<Surroundings> {
  const table = await townsIfAny();
  const country = table && countryNamed(table, countryName)?.code;
  const found = around(point, table && nearestTown(table, point, { country }), country);
  const landmark =
    table && nearestTown(table, point, { country: found.country, closeEnoughKm: IN_TOWN_KM });
  return { ...found, near: landmark && landmark.km < NEAR_KM ? landmark.name : undefined };
}

/** For a GPS fix or typed coordinates. Near a border, the phone knows which side it is on. */
export async function surroundingsOfPoint(point: Point): Promise<Surroundings> {
  const found = await surroundingsOfNamed(point);
  const phone = refreshPhoneZone();
  const timezone = zoneFor(point.lat, point.lon, phone);
  const isAcross = isSameZone(timezone, phone) && clocksDiffer(found.timezone, phone, Date.now());
  return isAcross ? { ...found, timezone, country: countryOfZone(timezone) } : found;
}
