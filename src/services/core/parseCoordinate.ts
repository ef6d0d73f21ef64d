import { COORDINATE_LIMITS } from './geography';
import { plainDigits } from './plainDigits';

export type Axis = keyof typeof COORDINATE_LIMITS;

export type CoordinateProblem =
  'empty' | 'tooLong' | 'notANumber' | 'wrongAxis' | 'conflictingSign' | 'outOfRange';

export type ParsedCoordinate = { value: number } | { problem: CoordinateProblem };

export const MAX_COORDINATE_LENGTH = 60;

const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const SIDE = '(north|south|east|west|[nsew])?';
const MINUTES_AND_SECONDS = `(?:(?:° ?| )${NUMBER} ?(?:'|' ?${NUMBER} ?(?:"|'')?))?`;
const COORDINATE = new RegExp(`^${SIDE} ?([+-])? ?${NUMBER} ?${MINUTES_AND_SECONDS}°? ?${SIDE}$`);

function toPlainText(text: string): string {
  return plainDigits(text)
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[,٫،]/g, '.')
    .replace(/[−‐-―]/g, '-')
    .replace(/[′’‘]/g, "'")
    .replace(/[”“]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Reads decimal degrees, or degrees, minutes and seconds, in any script's digits. */
export function parseCoordinate(text: string, axis: Axis): ParsedCoordinate {
  if (text.length > MAX_COORDINATE_LENGTH) return { problem: 'tooLong' };
  const plain = toPlainText(text);
  if (plain === '') return { problem: 'empty' };

  const match = COORDINATE.exec(plain);
  if (!match) return { problem: 'notANumber' };
  const [, sideBefore, sign, degrees, minutes = '0', seconds = '0', sideAfter] = match;
  if ((sideBefore && sideAfter) || Number(minutes) >= 60 || Number(seconds) >= 60) {
    return { problem: 'notANumber' };
  }

  const side = (sideBefore ?? sideAfter)?.charAt(0);
  if (side && !{ lat: 'ns', lon: 'ew' }[axis].includes(side)) return { problem: 'wrongAxis' };
  const southOrWest = side === 's' || side === 'w';
  if (side && sign && (sign === '-') !== southOrWest) return { problem: 'conflictingSign' };

  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (size > COORDINATE_LIMITS[axis]) return { problem: 'outOfRange' };
  return { value: sign === '-' || southOrWest ? 0 - size : size };
}

/** Splits a pair as maps copy it, such as "31.52, 74.35". */
export function splitCoordinatePair(text: string): Record<Axis, string> | undefined {
  if (text.length > 2 * MAX_COORDINATE_LENGTH) return undefined;
  const [, lat, lon] =
    /^([^.]*\.[^.,;]*?)\s*[,;\s]\s*([-+−]?\d[^.]*\.[^.]*)$/.exec(text.trim()) ?? [];
  return lat && lon ? { lat, lon } : undefined;
}
