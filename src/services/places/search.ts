import { hasArabicLetter } from '../core/basics/arabicScript';
import type { Point } from '../core/basics/geography';
import { plainDigits } from '../core/basics/plainDigits';
import { oneLine } from '../core/basics/plainText';
import { parseCoordinate } from '../core/places/parseCoordinate';
import { MAX_NAME_LENGTH } from '../storage/placeFields';
import { settings } from '../storage/records/settings';
import { MAX_RESULTS, askReverse, askSearch } from './nominatim';
import type { ServiceProblem } from './nominatim';

export const MAX_QUERY_LENGTH = 200;
const MAX_ADDRESS_LENGTH = 300;

export type FoundPlace = Point & { name: string; address: string; countryName: string };
export type SearchProblem = ServiceProblem | 'empty' | 'tooLong' | 'noMatch';
export type SearchResult = { places: FoundPlace[] } | { problem: SearchProblem };

type Found = Point & { parts: string[] };

function addressParts(record: unknown): string[] {
  const { display_name: address } = Object(record) as { display_name?: unknown };
  if (typeof address !== 'string') return [];
  const parts = oneLine(address)
    .split(/ ?[,،] ?/)
    .filter(Boolean);
  // A house number names nothing without its street.
  const isHouse = parts.length > 1 && /^\d\S*$/.test(plainDigits(parts[0] ?? ''));
  return isHouse ? [parts.slice(0, 2).join(' '), ...parts.slice(2)] : parts;
}

/** With the comma of the script that the names are in, which need not be the reader's. */
function joined(parts: string[]): string {
  const all = parts.join('');
  return parts.join(hasArabicLetter(all) && !/[a-z]/i.test(all) ? '، ' : ', ');
}

/** The town, its region and its country, without the postcode and, unless asked, the district. */
function shortName([town = '', ...wider]: string[], district?: string): string {
  const regions = wider.filter((part) => !/\d/.test(part) && part !== town).slice(-2);
  const parts = new Set([town, ...(district ? [district] : []), ...regions]);
  return joined([...parts]).slice(0, MAX_NAME_LENGTH);
}

function toFound(record: unknown): Found[] {
  const fields = Object(record) as { lat?: unknown; lon?: unknown };
  const lat = parseCoordinate(String(fields.lat), 'lat');
  const lon = parseCoordinate(String(fields.lon), 'lon');
  const parts = addressParts(record);
  if (parts.length === 0 || 'problem' in lat || 'problem' in lon) return [];
  return [{ parts, lat: lat.value, lon: lon.value }];
}

function readPlaces(body: unknown): FoundPlace[] | undefined {
  if (!Array.isArray(body)) return undefined;
  const found = body.slice(0, MAX_RESULTS).flatMap(toFound);
  if (found.length === 0 && body.length > 0) return undefined;
  return found.map(({ parts, lat, lon }) => {
    const namesakes = found.filter((other) => shortName(other.parts) === shortName(parts));
    const district = parts.find(
      (part) => !/\d/.test(part) && namesakes.some((other) => !other.parts.includes(part)),
    );
    return {
      lat,
      lon,
      name: shortName(parts, district),
      address: joined(parts).slice(0, MAX_ADDRESS_LENGTH),
      countryName: parts.at(-1) ?? '',
    };
  });
}

export async function searchPlaces(typed: string, signal: AbortSignal): Promise<SearchResult> {
  if (typed.length > MAX_QUERY_LENGTH) return { problem: 'tooLong' };
  const text = oneLine(typed);
  if (text === '') return { problem: 'empty' };

  const answer = await askSearch(settings.get().searchUrl, text, readPlaces, signal);
  if ('problem' in answer) return answer;
  return answer.value.length > 0 ? { places: answer.value } : { problem: 'noMatch' };
}

/** At sea the name is empty, and there is no point in asking again. */
function readName(body: unknown): string | undefined {
  if ((Object(body) as { error?: unknown }).error === 'Unable to geocode') return '';
  return shortName(addressParts(body)) || undefined;
}

export async function lookUpName(point: Point): Promise<string | undefined> {
  const answer = await askReverse(settings.get().searchUrl, point, readName);
  return ('value' in answer && answer.value) || undefined;
}
