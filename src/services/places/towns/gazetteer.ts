// Every town of 15,000 people or more. It loads on first use.
import { requireContent } from '../../content/loadContent';
import { KM_PER_DEGREE, distanceKm } from '../../core/basics/geography';
import type { Point } from '../../core/basics/geography';
import { searchKey } from '../../core/basics/searchKey';
import type { Site } from '../../core/times/types';
import { TOWNS } from './files';
import type { Country, TownTable } from './files';

export type Town = Required<Site> & {
  name: string;
  province: string;
  countryName: string;
};

export type NearTown = Town & { km: number };

export function loadTowns(): Promise<TownTable> {
  return requireContent(TOWNS);
}

export function townAt(table: TownTable, number: number): Town {
  const country = table.countries[table.country[number] as number] as Country;
  return {
    name: table.names[number] as string,
    lat: table.lats[number] as number,
    lon: table.lons[number] as number,
    elevation: table.elevations[number] as number,
    timezone: table.zones[table.zone[number] as number] as string,
    province: table.provinces[table.province[number] as number] as string,
    country: country.code,
    countryName: country.name,
  };
}

/** "Lahore, Punjab, Pakistan" */
export function fullName({ name, province, countryName }: Town): string {
  return [...new Set([name, province, countryName].filter(Boolean))].join(', ');
}

export function countryNamed(table: TownTable, name: string): Country | undefined {
  const key = searchKey(name);
  return table.countries.find(({ keys }) => keys.includes(key));
}

type Choice = {
  /** Ignored if it has no town. */
  country?: string;
  /** The biggest town this near is taken before a nearer suburb. */
  closeEnoughKm?: number;
};

export function nearestTown(
  table: TownTable,
  point: Point,
  { country, closeEnoughKm = 0 }: Choice = {},
): NearTown {
  const { lats, lons } = table;
  const within = table.countries.findIndex(({ code }) => code === country);
  let nearest = 0;
  let km = Infinity;
  for (let number = 0; number < lats.length && km > closeEnoughKm; number++) {
    const lat = lats[number] as number;
    // Latitude alone rules out nearly all, at a fraction of the cost.
    if (Math.abs(lat - point.lat) * KM_PER_DEGREE >= km) continue;
    if (within >= 0 && table.country[number] !== within) continue;
    const distance = distanceKm(point, { lat, lon: lons[number] as number });
    if (distance < km) [nearest, km] = [number, distance];
  }
  return { ...townAt(table, nearest), km };
}

/** This close, a point is in the town. */
export const IN_TOWN_KM = 10;
const NEAR_KM = 50;

/** The town by which people would say where a point is, if there is one. */
export function townNear(table: TownTable, site: Point & { country?: string }): Town | undefined {
  const town = nearestTown(table, site, { country: site.country, closeEnoughKm: IN_TOWN_KM });
  return town.km < NEAR_KM ? town : undefined;
}
