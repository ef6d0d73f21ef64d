// Keeps to https://operations.osmfoundation.org/policies/nominatim/
import { SECOND } from '../core/calendarDay';
import type { Point } from '../core/geography';
import { IDENTIFYING_HEADERS } from '../device/userAgent';

export type ServiceProblem = 'offline' | 'unavailable' | 'badAnswer';
export type Answer = { body: unknown } | { problem: ServiceProblem };

const TIMEOUT = 8 * SECOND;
const REQUEST_GAP = 1.1 * SECOND;
const MAX_BODY_LENGTH = 256 * 1024;
const CITY_ZOOM = '10';

export const MAX_RESULTS = 5;

const cache = new Map<string, unknown>();
let lastSentAt = -Infinity;

function timeUntilTurn(): number {
  // The absolute value keeps a clock that was set back from stalling every search.
  return REQUEST_GAP - Math.abs(Date.now() - lastSentAt);
}

async function request(url: string): Promise<Answer> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), TIMEOUT);
  try {
    const response = await fetch(url, { headers: IDENTIFYING_HEADERS, signal: controller.signal });
    if (!response.ok) return { problem: 'unavailable' };
    const declaredLength = Number(response.headers.get('content-length'));
    const text = declaredLength > MAX_BODY_LENGTH ? undefined : await response.text();
    if (text === undefined || text.length > MAX_BODY_LENGTH) return { problem: 'badAnswer' };
    return { body: JSON.parse(text) };
  } catch (error) {
    return { problem: error instanceof SyntaxError ? 'badAnswer' : 'offline' };
  } finally {
    clearTimeout(timeout);
    // Drops a body that was refused unread.
    controller.abort();
  }
}

async function ask(
  path: string,
  query: Record<string, string>,
  signal?: AbortSignal,
): Promise<Answer> {
  const parameters = new URLSearchParams({ ...query, format: 'jsonv2', 'accept-language': 'en' });
  const url = `${path}?${parameters}`;
  const key = url.toLowerCase();
  // Waiting requests wake together: one goes, and the others look again.
  while (!cache.has(key) && timeUntilTurn() > 0) {
    await new Promise<void>((resolve) => setTimeout(resolve, timeUntilTurn()));
  }
  if (cache.has(key)) return { body: cache.get(key) };
  if (signal?.aborted) return { problem: 'offline' };

  lastSentAt = Date.now();
  const answer = await request(url);
  // An error object may be a passing fault.
  if ('body' in answer && !('error' in Object(answer.body))) cache.set(key, answer.body);
  return answer;
}

export function askSearch(service: string, text: string, signal: AbortSignal): Promise<Answer> {
  return ask(`${service}/search`, { q: text, limit: String(MAX_RESULTS) }, signal);
}

/** Two decimals, about a kilometre, name the town without giving away the house. */
export function askReverse(service: string, { lat, lon }: Point): Promise<Answer> {
  return ask(`${service}/reverse`, { lat: lat.toFixed(2), lon: lon.toFixed(2), zoom: CITY_ZOOM });
}
