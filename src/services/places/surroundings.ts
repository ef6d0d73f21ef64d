// A point's country, clock and height, from the borders, the zone map and the nearest town.
import { requireContent } from '../content/loadContent';
import { DAY } from '../core/basics/calendarDay';
import type { Point } from '../core/basics/geography';
import { clocksDiffer, countryOfZone, isSameZone } from '../core/basics/zones';
import { countriesNear } from '../core/places/borders';
import type { Outline } from '../core/places/borders';
import { mappedZone, zoneFor } from '../core/places/zoneFor';
import { defaultsFor } from '../core/times/defaultsFor';
import type { Place } from '../storage/records/places';
import { BORDERS } from './towns/files';
import type { TownTable } from './towns/files';
import {
  IN_TOWN_KM,
  NEAR_KM,
  countryNamed,
  loadTowns,
  nearestTown,
  townNear,
} from './towns/gazetteer';

/** The borders are drawn about this well where people live. */
const DOUBT_KM = 1.5;
/** An approximate fix can be this far out, so the phone's zone has a say. */
export const FIX_DOUBT_KM = 5;
/** This close to a town's centre, its word stands against any map. */
const CENTRE_KM = 0.2;
const HALF_YEAR = 182 * DAY;

export type Surroundings = Pick<Place, 'timezone' | 'country' | 'elevation' | 'near'>;

/** Where a point may be, the likeliest first. There are several only if their times differ. */
export type Sides = [Surroundings, ...Surroundings[]];

type Maps = { table: TownTable; borders: Outline[] };

export function loadBorders(): Promise<Outline[]> {
  return requireContent(BORDERS);
}

/** A browser that went offline before it had stored them must still save a place. */
function mapsIfAny(): Promise<Maps | undefined> {
  return Promise.all([loadTowns(), loadBorders()]).then(
    ([table, borders]) => ({ table, borders }),
    () => undefined,
  );
}

function byZoneAlone(timezone: string): Surroundings {
  return { timezone, country: countryOfZone(timezone) };
}

export function keepSameClock(zone: string, other: string): boolean {
  return [0, HALF_YEAR].every((later) => !clocksDiffer(zone, other, Date.now() + later));
}

/** The point as part of this country. A country with several clocks may give two answers. */
function within(table: TownTable, point: Point, country: string | undefined): Sides {
  const mapped = mappedZone(point);
  const town = nearestTown(table, point, { country });
  const side = (timezone: string): Surroundings => ({
    timezone,
    country,
    elevation: town.km < NEAR_KM ? town.elevation : undefined,
    near: townNear(table, { ...point, country }),
  });
  if (mapped.startsWith('Etc/') && town.km >= NEAR_KM) return [{ timezone: mapped, near: '' }];
  // The zone map errs near borders.
  if (town.country === country && countryOfZone(mapped) !== country) return [side(town.timezone)];
  if (town.country !== country || town.km >= IN_TOWN_KM) return [side(mapped)];
  return town.km < DOUBT_KM ? [side(town.timezone)] : [side(town.timezone), side(mapped)];
}

function possibleCountries({ table, borders }: Maps, point: Point): (string | undefined)[] {
  const town = nearestTown(table, point);
  if (town.km < CENTRE_KM) return [town.country];
  const drawn = countriesNear(borders, point, DOUBT_KM).map(({ country }) => country);
  if (drawn.length === 0)
    return [town.km < IN_TOWN_KM ? town.country : countryOfZone(mappedZone(point))];
  const isDisputed =
    town.km < IN_TOWN_KM && countriesNear(borders, town, 0)[0]?.country !== town.country;
  return isDisputed ? [...drawn, town.country] : drawn;
}

/** Leaves out a side whose times would be those of a likelier one. */
function distinct(point: Point, sides: Surroundings[]): Sides {
  const methodOn = (side: Surroundings): string => defaultsFor({ ...point, ...side }).method;
  const isAlike = (a: Surroundings, b: Surroundings): boolean =>
    methodOn(a) === methodOn(b) && keepSameClock(a.timezone, b.timezone);
  return sides.filter(
    (side, at) => sides.findIndex((other) => isAlike(other, side)) === at,
  ) as Sides;
}

function everySide(maps: Maps, point: Point): Surroundings[] {
  return possibleCountries(maps, point).flatMap((country) => within(maps.table, point, country));
}

/** For a typed or pasted position, of which the phone's zone says nothing. */
export async function sidesOfPoint(point: Point): Promise<Sides> {
  const maps = await mapsIfAny();
  return maps ? distinct(point, everySide(maps, point)) : [byZoneAlone(mappedZone(point))];
}

/** For the phone's own position. Near a border, its zone is evidence of the side. */
export async function sidesOfFix(point: Point, phoneZone: string): Promise<Sides> {
  const maps = await mapsIfAny();
  const zone = zoneFor(point.lat, point.lon, phoneZone);
  if (!maps) return [byZoneAlone(zone)];

  const phoneCountry = countryOfZone(phoneZone);
  const isPhones = ({ country, timezone }: Surroundings): boolean =>
    (country !== undefined && country === phoneCountry) || timezone === phoneZone;
  const onPhonesClock = (side: Surroundings): Surroundings =>
    isSameZone(zone, phoneZone) && !keepSameClock(side.timezone, zone)
      ? { ...side, timezone: zone }
      : side;
  const sides = everySide(maps, point);
  // A phone need not change its zone for a neighbour on the same clock, so there it proves less.
  const [likeliest] = sides as Sides;
  const isTelling = isPhones(likeliest) || !keepSameClock(likeliest.timezone, phoneZone);
  if (isTelling && sides.some(isPhones))
    return distinct(point, sides.filter(isPhones).map(onPhonesClock));

  const isPhonesNear = countriesNear(maps.borders, point, FIX_DOUBT_KM).some(
    ({ country }) => country === phoneCountry,
  );
  const across = isPhonesNear ? within(maps.table, point, phoneCountry).map(onPhonesClock) : [];
  return distinct(point, [...sides, ...across]);
}

/** For a place that was picked by name, and so may come with its country. */
export async function surroundingsOfNamed(point: Point, countryName = ''): Promise<Surroundings> {
  const table = (await mapsIfAny())?.table;
  const country = table && countryNamed(table, countryName)?.code;
  return (country ? within(table, point, country) : await sidesOfPoint(point))[0];
}
