// Keeps to https://operations.osmfoundation.org/policies/nominatim/
import { SECOND } from '../core/basics/calendarDay';
import type { Point } from '../core/basics/geography';
import { IDENTIFYING_HEADERS } from '../device/network/userAgent';
import { wait } from '../device/screen/wait';
import { language } from '../i18n/language';

export type ServiceProblem = 'offline' | 'unavailable' | 'badAnswer';
export type Answer<T> = { value: T } | { problem: ServiceProblem };

/** Gives nothing for an answer that is not sound, which is then not remembered. */
type Reader<T> = (body: unknown) => T | undefined;

const TIMEOUT = 8 * SECOND;
const REQUEST_GAP = 1.1 * SECOND;
const MAX_BODY_BYTES = 256 * 1024;
const CITY_ZOOM = '10';

export const MAX_RESULTS = 5;

const cache = new Map<string, unknown>();
let lastSentAt = -Infinity;

function timeUntilTurn(): number {
  // The absolute value keeps a clock that was set back from stalling every search.
  return REQUEST_GAP - Math.abs(Date.now() - lastSentAt);
}

/** Stops reading at the limit, so an endless answer cannot fill the memory. */
async function textUpToLimit(body: ReadableStream<Uint8Array>): Promise<string | undefined> {
  const [reader, decoder] = [body.getReader(), new TextDecoder()];
  let text = '';
  for (let bytes = 0; bytes <= MAX_BODY_BYTES;) {
    const { done, value } = await reader.read();
    if (done) return text;
    bytes += value.length;
    text += decoder.decode(value, { stream: true });
  }
  return undefined;
}

async function request<T>(url: string, read: Reader<T>): Promise<Answer<T>> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), TIMEOUT);
  try {
    const response = await fetch(url, { headers: IDENTIFYING_HEADERS, signal: controller.signal });
    if (!response.ok) return { problem: 'unavailable' };
    const text = response.body && (await textUpToLimit(response.body));
    const value = text ? read(JSON.parse(text)) : undefined;
    return value === undefined ? { problem: 'badAnswer' } : { value };
  } catch (error) {
    return { problem: error instanceof SyntaxError ? 'badAnswer' : 'offline' };
  } finally {
    clearTimeout(timeout);
    // Drops a body that was refused unread.
    controller.abort();
  }
}

async function ask<T>(
  path: string,
  query: Record<string, string>,
  read: Reader<T>,
  signal?: AbortSignal,
): Promise<Answer<T>> {
  const parameters = new URLSearchParams({
    ...query,
    format: 'jsonv2',
    'accept-language': language.getState().code,
  });
  const url = `${path}?${parameters}`;
  const key = url.toLowerCase();
  // Waiting requests wake together: one goes, and the others look again.
  while (!cache.has(key) && timeUntilTurn() > 0) {
    await wait(timeUntilTurn());
  }
  if (cache.has(key)) return { value: cache.get(key) as T };
  if (signal?.aborted) return { problem: 'offline' };

  lastSentAt = Date.now();
  const answer = await request(url, read);
  if ('value' in answer) cache.set(key, answer.value);
  return answer;
}

export function askSearch<T>(
  service: string,
  text: string,
  read: Reader<T>,
  signal: AbortSignal,
): Promise<Answer<T>> {
  return ask(`${service}/search`, { q: text, limit: String(MAX_RESULTS) }, read, signal);
}

/** Two decimals, about a kilometre, name the town without giving away the house. */
export function askReverse<T>(
  service: string,
  { lat, lon }: Point,
  read: Reader<T>,
): Promise<Answer<T>> {
  const query = { lat: lat.toFixed(2), lon: lon.toFixed(2), zoom: CITY_ZOOM };
  return ask(`${service}/reverse`, query, read);
}
