import type { Point } from '../core/geography';
import { parseCoordinate } from '../core/parseCoordinate';
import { MAX_NAME_LENGTH } from '../storage/records/places';
import { settings } from '../storage/records/settings';
import { MAX_RESULTS, askReverse, askSearch } from './nominatim';
import type { ServiceProblem } from './nominatim';

export const MAX_QUERY_LENGTH = 200;
const MAX_ADDRESS_LENGTH = 300;

export type FoundPlace = Point & { name: string; address: string };
export type SearchProblem = ServiceProblem | 'empty' | 'tooLong' | 'noMatch';
export type SearchResult = { places: FoundPlace[] } | { problem: SearchProblem };

function addressParts(record: unknown): string[] {
  const { display_name: address } = Object(record) as { display_name?: unknown };
  if (typeof address !== 'string') return [];
  return address
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
}

/** The town, its region and its country, without the districts and postcode between them. */
function shortName([town, ...wider]: string[]): string | undefined {
  if (town === undefined) return undefined;
  const regions = wider.filter((part) => !/\d/.test(part) && part !== town);
  return [town, ...regions.slice(-2)].join(', ').slice(0, MAX_NAME_LENGTH);
}

function toFoundPlace(record: unknown): FoundPlace[] {
  const fields = Object(record) as { lat?: unknown; lon?: unknown };
  const lat = parseCoordinate(String(fields.lat), 'lat');
  const lon = parseCoordinate(String(fields.lon), 'lon');
  const parts = addressParts(record);
  const name = shortName(parts);
  if (!name || 'problem' in lat || 'problem' in lon) return [];
  const address = parts.join(', ').slice(0, MAX_ADDRESS_LENGTH);
  return [{ name, address, lat: lat.value, lon: lon.value }];
}

export async function searchPlaces(typed: string, signal: AbortSignal): Promise<SearchResult> {
  if (typed.length > MAX_QUERY_LENGTH) return { problem: 'tooLong' };
  const text = typed.replace(/\s+/g, ' ').trim();
  if (text === '') return { problem: 'empty' };

  const answer = await askSearch(settings.get().searchUrl, text, signal);
  if ('problem' in answer) return answer;
  if (!Array.isArray(answer.body)) return { problem: 'badAnswer' };
  if (answer.body.length === 0) return { problem: 'noMatch' };
  const places = answer.body.slice(0, MAX_RESULTS).flatMap(toFoundPlace);
  return places.length > 0 ? { places } : { problem: 'badAnswer' };
}

export async function lookUpName(point: Point): Promise<string | undefined> {
  const answer = await askReverse(settings.get().searchUrl, point);
  return 'body' in answer ? shortName(addressParts(answer.body)) : undefined;
}
