import { jsonFile, textFile } from '../../content/files';

/** In columns, biggest town first. A town's number is its place in each. */
export type TownTable = {
  names: string[];
  lats: number[];
  lons: number[];
  elevations: number[];
  /** Each of these three is an index into the list of that name. */
  province: number[];
  country: number[];
  zone: number[];
  provinces: string[];
  countries: Country[];
  zones: string[];
};

/** `keys` are the search keys of its names in the app's languages. */
export type Country = { code: string; name: string; keys: string[] };

export const TOWNS = jsonFile<TownTable>('towns/table');

/** Search keys, as `|key|key|#<town number>;` for each town in turn. */
export const ASCII_NAMES = textFile('towns/ascii');
export const OTHER_NAMES = textFile('towns/other');

export function isAscii(key: string): boolean {
  return /^[ -~]*$/.test(key);
}
