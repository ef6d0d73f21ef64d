// A point's country, clock and height, from the borders, the zone map and the nearest town.
import { requireContent } from '../content/loadContent';
import { DAY } from '../core/basics/calendarDay';
import type { Point } from '../core/basics/geography';
import { clocksDiffer, countryOfZone, isSameZone, zonesOf } from '../core/basics/zones';
import { countriesNear } from '../core/places/borders';
import type { Outline } from '../core/places/borders';
import { mappedZone, zoneFor, zonesNear } from '../core/places/zoneFor';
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
import type { NearTown } from './towns/gazetteer';

/** The borders are drawn about this well where people live. */
const DOUBT_KM = 1.5;
/** And about this well away from towns. */
const REMOTE_DOUBT_KM = 5;
/** The zone map is drawn about this well. */
export const ZONE_DOUBT_KM = 10;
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
export function mapsIfAny(): Promise<Maps | undefined> {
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

/** The clocks that a point in this country may keep, the likeliest first. */
function zonesWithin(point: Point, country: string | undefined, town: NearTown): string[] {
  const mapped = mappedZone(point);
  if (!country) return [mapped];
  const townZone = town.country === country ? town.timezone : undefined;
  if (townZone && town.km < DOUBT_KM) return [townZone];

  const isOwn = (zone: string): boolean => countryOfZone(zone) === country;
  if (isOwn(mapped)) {
    const onMap = zonesNear(point, ZONE_DOUBT_KM).filter(isOwn);
    return townZone && town.km < IN_TOWN_KM ? [townZone, ...onMap] : onMap;
  }
  // The map has strayed over the border, and the nearest town may be a zone away.
  const [nextOnMap] = zonesNear(point, NEAR_KM).filter(isOwn);
  const zones = town.km < NEAR_KM ? [townZone, nextOnMap] : [nextOnMap, townZone];
  const known = zones.filter((zone) => zone !== undefined);
  return known.length > 0 ? known : [zonesOf([country])[0] ?? mapped];
}

/** The point as part of this country. A country with several clocks may give several answers. */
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
  return zonesWithin(point, country, town).map(side) as Sides;
}

function possibleCountries(
  { table, borders }: Maps,
  point: Point,
  remoteDoubtKm: number,
): (string | undefined)[] {
  const town = nearestTown(table, point);
  if (town.km < CENTRE_KM) return [town.country];
  const doubtKm = town.km < IN_TOWN_KM ? DOUBT_KM : remoteDoubtKm;
  const drawn = countriesNear(borders, point, doubtKm).map(({ country }) => country);
  if (drawn.length === 0)
    return [town.km < IN_TOWN_KM ? town.country : countryOfZone(mappedZone(point))];
  const isDisputed =
    town.km < IN_TOWN_KM && countriesNear(borders, town, 0)[0]?.country !== town.country;
  return isDisputed ? [...drawn, town.country] : drawn;
}

export function giveSameTimes({ lat, lon }: Point, a: Surroundings, b: Surroundings): boolean {
  const methodOn = (side: Surroundings): string => defaultsFor({ lat, lon, ...side }).method;
  return methodOn(a) === methodOn(b) && keepSameClock(a.timezone, b.timezone);
}

/** Leaves out a side whose times would be those of a likelier one. */
function distinct(point: Point, sides: Surroundings[]): Sides {
  return sides.filter(
    (side, at) => sides.findIndex((other) => giveSameTimes(point, other, side)) === at,
  ) as Sides;
}

function everySide(maps: Maps, point: Point, remoteDoubtKm: number): Surroundings[] {
  return possibleCountries(maps, point, remoteDoubtKm).flatMap((country) =>
    within(maps.table, point, country),
  );
}

async function sidesOnMaps(point: Point, remoteDoubtKm: number): Promise<Sides> {
  const maps = await mapsIfAny();
  if (!maps) return [byZoneAlone(mappedZone(point))];
  return distinct(point, everySide(maps, point, remoteDoubtKm));
}

/** For a typed or pasted position, of which the phone's zone says nothing. */
export function sidesOfPoint(point: Point): Promise<Sides> {
  return sidesOnMaps(point, REMOTE_DOUBT_KM);
}

/** For an earlier fix, whose phone's zone is no longer known. */
export function sidesOfOldFix(point: Point): Promise<Sides> {
  return sidesOnMaps(point, DOUBT_KM);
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
  const sides = everySide(maps, point, DOUBT_KM);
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
