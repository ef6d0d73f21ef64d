// The built-in towns, which load on first use.
import { requireContent } from '../../content/loadContent';
import { KM_PER_DEGREE, distanceKm } from '../../core/basics/geography';
import type { Point } from '../../core/basics/geography';
import { onceForEach } from '../../core/basics/onceForEach';
import { townKey } from '../../core/places/townKey';
import type { Site } from '../../core/times/types';
import { language } from '../../i18n/language';
import { LANGUAGE_CODES, usesArabicScript } from '../../i18n/languages';
import type { LanguageCode } from '../../i18n/languages';
import { TOWNS } from './files';
import type { Country, Province, TownTable } from './files';

type Names = Record<LanguageCode, string>;

export type Town = Required<Site> & {
  name: string;
  localNames: Partial<Names>;
  province: string;
  countryNames: Names;
};

export type NearTown = Town & { km: number };

export function loadTowns(): Promise<TownTable> {
  return requireContent(TOWNS);
}

export function townAt(table: TownTable, number: number): Town {
  const country = table.countries[table.country[number] as number] as Country;
  return {
    name: table.names[number] as string,
    localNames: Object.fromEntries(
      LANGUAGE_CODES.map((code) => [code, table.localNames[code]?.[number]]),
    ),
    lat: table.lats[number] as number,
    lon: table.lons[number] as number,
    elevation: table.elevations[number] as number,
    timezone: table.zones[table.zone[number] as number] as string,
    province: (table.provinces[table.province[number] as number] as Province)[0],
    country: country.code,
    countryNames: country.names,
  };
}

/** In the reader's script, where that is known. */
export function townName({ name, localNames }: Town, code = language.getState().code): string {
  return localNames[code] ?? name;
}

/** "Lahore, Punjab, Pakistan". Provinces have only English names, so other languages go without. */
export function fullNameIn(code: LanguageCode, town: Town): string {
  const parts = [townName(town, code), code === 'en' && town.province, town.countryNames[code]];
  return [...new Set(parts.filter(Boolean))].join(usesArabicScript(code) ? '، ' : ', ');
}

export function fullName(town: Town): string {
  return fullNameIn(language.getState().code, town);
}

export function fullNames(town: Town): Names {
  return Object.fromEntries(LANGUAGE_CODES.map((code) => [code, fullNameIn(code, town)])) as Names;
}

/** In the reader's language. */
export function countryName(table: TownTable, code: string | undefined): string | undefined {
  return table.countries.find((country) => country.code === code)?.names[language.getState().code];
}

export function countryNamed(table: TownTable, name: string): Country | undefined {
  const key = townKey(name);
  return table.countries.find(({ keys }) => keys.includes(key));
}

type Choice = {
  /** Ignored if it has no town. */
  country?: string;
  /** The biggest town this near is taken before a nearer suburb. */
  closeEnoughKm?: number;
};

/** The towns' numbers, by their whole degree of latitude. */
const bandsOf = onceForEach((table: TownTable): Map<number, number[]> => {
  const bands = new Map<number, number[]>();
  table.lats.forEach((lat, number) => {
    const band = bands.get(Math.floor(lat));
    if (band) band.push(number);
    else bands.set(Math.floor(lat), [number]);
  });
  return bands;
});

export function nearestTown(
  table: TownTable,
  point: Point,
  { country, closeEnoughKm = 0 }: Choice = {},
): NearTown {
  const index = table.countries.findIndex(({ code }) => code === country);
  const within = table.country.includes(index) ? index : -1;
  const bands = bandsOf(table);
  const own = Math.floor(point.lat);
  let [nearest, km] = [0, Infinity];
  // Outwards from the point's own degree of latitude, until no band can hold a better town.
  for (
    let step = 0;
    step <= 180 && (step - 1) * KM_PER_DEGREE < Math.max(km, closeEnoughKm);
    step++
  ) {
    for (const number of [...new Set([own - step, own + step])].flatMap(
      (band) => bands.get(band) ?? [],
    )) {
      if (within >= 0 && table.country[number] !== within) continue;
      const lat = table.lats[number] as number;
      const north = Math.abs(lat - point.lat) * KM_PER_DEGREE;
      if (north >= km && north > closeEnoughKm) continue;
      const distance = distanceKm(point, { lat, lon: table.lons[number] as number });
      const areBothClose = distance <= closeEnoughKm && km <= closeEnoughKm;
      if (areBothClose ? number < nearest : distance < km) [nearest, km] = [number, distance];
    }
  }
  return { ...townAt(table, nearest), km };
}

/** This close, a point is in the town. */
export const IN_TOWN_KM = 10;
export const NEAR_KM = 50;

/** The town by which people would say where a point is. It is empty if none is near. */
export function townNear(table: TownTable, site: Point & { country?: string }): string {
  const town = nearestTown(table, site, { country: site.country, closeEnoughKm: IN_TOWN_KM });
  return town.km < NEAR_KM ? townName(town) : '';
}
