import { jsonFile, textFile } from '../../content/files';
import type { Outline } from '../../core/places/borders';
import type { LanguageCode } from '../../i18n/languages';

/** In columns, biggest town first. A town's number is its index in each. */
export type TownTable = {
  names: string[];
  lats: number[];
  lons: number[];
  elevations: number[];
  /** Each of these three is an index into the list of that name. */
  province: number[];
  country: number[];
  zone: number[];
  provinces: Province[];
  countries: Country[];
  zones: string[];
  /** By a town's number, its name where a language has another. */
  localNames: Partial<Record<LanguageCode, Record<number, string>>>;
};

/** Its name, and then any abbreviations. */
export type Province = [name: string, ...short: string[]];

/** `keys` are the search keys of its names in the app's languages. */
export type Country = { code: string; names: Record<LanguageCode, string>; keys: string[] };

export const TOWNS = jsonFile<TownTable>('towns/table');
export const BORDERS = jsonFile<Outline[]>('towns/borders');

/** The marks around a key: a town's own name, another that it is known by, or a name's sound. */
export const OWN = '!';
export const ALIAS = '|';
export const SOUND = '~';

/** Search keys, as `!own!own!|alias|alias|#<town number>;` for each town in turn. */
export const ASCII_NAMES = textFile('towns/ascii');
export const OTHER_NAMES = textFile('towns/other');
export const SOUNDS = textFile('towns/sounds');

export function isAscii(key: string): boolean {
  return /^[ -~]*$/.test(key);
}
