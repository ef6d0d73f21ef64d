import { COORDINATE_LIMITS } from '../basics/geography';
import type { Point } from '../basics/geography';
import { plainDigits } from '../basics/plainDigits';
import { isLink, positionsInLink } from './mapLinks';

export type Axis = keyof typeof COORDINATE_LIMITS;

export type CoordinateProblem =
  'empty' | 'tooLong' | 'notANumber' | 'wrongAxis' | 'conflictingSign' | 'outOfRange';
export type PointProblem = CoordinateProblem | 'onlyOne' | 'ambiguous' | 'linkWithoutPosition';

export type ParsedCoordinate = { value: number } | { problem: CoordinateProblem };
export type ParsedPoint = Point | { problem: PointProblem };

export const MAX_COORDINATE_LENGTH = 60;
export const MAX_LINK_LENGTH = 2000;

const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const SIDE = '(north|south|east|west|[nsew])?';
const LABEL = '(?:(lat(?:itude)?|lng|lon(?:g|gitude)?)\\.? ?[:=]? ?)?';
const MINUTES_AND_SECONDS = `(?:(?:° ?| )${NUMBER} ?'?(?:(?<=[' ]) ?${NUMBER} ?(?:"|'')?)?)?`;
const COORDINATE = new RegExp(
  `^${LABEL}${SIDE} ?([+-])? ?${NUMBER} ?${MINUTES_AND_SECONDS}°? ?${SIDE}$`,
);
const NAMES_AXIS = /[a-z]/;

/** Where one coordinate may end and the other begin. */
const GAP = /[\s,;/|]+|(?<=[nsew])(?=\d)/g;

/**
 * The compass and the axes in the app's other languages. Turkish B, like Indonesian's, is west.
 * O is left out, since it is west in French and east in German.
 */
const WORDS = Object.entries({
  n: 'nord|k|kuzey|u|lu|utara|lintang utara|(?:ال)?شمال[ايی]?|উত্তর|উ',
  s: 'sud|g|güney|ls|selatan|lintang selatan|(?:ال)?جنوب[ايی]?|দক্ষিণ|দ',
  e: 'est|d|doğu|t|bt|timur|bujur timur|(?:ال|م)?شرق[ايی]?|পূর্ব|পূ',
  w: 'ouest|b|bat[ıi]|bb|barat|bujur barat|(?:ال|م)?غرب[ايی]?|পশ্চিম|প',
  lat: 'enlem|lintang|خط العرض|عرض بلد|অক্ষাংশ',
  lon: 'boylam|bujur|خط الطول|طول بلد|দ্রাঘিমাংশ',
});

/** Made on first use, since they are slow to make and the opening loads this file. */
let patterns: [english: string, pattern: RegExp][] | undefined;

function inEnglish(text: string): string {
  patterns ??= WORDS.map(([english, words]) => [
    english,
    new RegExp(`(?<![\\p{L}\\p{M}])(?:${words})(?![\\p{L}\\p{M}])`, 'gu'),
  ]);
  return patterns.reduce((sofar, [english, pattern]) => sofar.replace(pattern, english), text);
}

function toPlainText(text: string): string {
  const plain = plainDigits(text.replace(/[º˚]/g, '°').normalize('NFKC'))
    .replace(/[\p{Cf}\u064b-\u0652]/gu, '')
    .replace(/٫/g, '.')
    .replace(/،/g, ',')
    .replace(/؛/g, ';')
    .replace(/[−‐-―]/g, '-')
    .replace(/[′’‘]/g, "'")
    .replace(/[”“]/g, '"')
    .replace(/[\s()[\]{}]+/g, ' ')
    .trim()
    .toLowerCase();
  return inEnglish(plain);
}

function readCoordinate(plain: string, axis: Axis): ParsedCoordinate {
  const match = COORDINATE.exec(plain.replace(/,/g, '.'));
  if (!match) return { problem: 'notANumber' };
  const [, label, sideBefore, sign, degrees = '', minutes, seconds, sideAfter] = match;
  const side = (sideBefore ?? sideAfter)?.charAt(0);
  // With no mark or letter, "31 52" could as well be two coordinates.
  const isBare = minutes !== undefined && !seconds && !side && !/[°']/.test(plain);
  const hasInnerFraction =
    (minutes && degrees.includes('.')) || (seconds && minutes?.includes('.'));
  const isPast59 = Number(minutes) >= 60 || Number(seconds) >= 60;
  if ((sideBefore && sideAfter) || isBare || hasInnerFraction || isPast59) {
    return { problem: 'notANumber' };
  }

  if (label && label.startsWith('lat') !== (axis === 'lat')) return { problem: 'wrongAxis' };
  if (side && !{ lat: 'ns', lon: 'ew' }[axis].includes(side)) return { problem: 'wrongAxis' };
  const southOrWest = side === 's' || side === 'w';
  if (side && sign && (sign === '-') !== southOrWest) return { problem: 'conflictingSign' };

  const size = Number(degrees) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
  if (size > COORDINATE_LIMITS[axis]) return { problem: 'outOfRange' };
  return { value: sign === '-' || southOrWest ? 0 - size : size };
}

/** Reads decimal degrees, or degrees, minutes and seconds, in any script's digits. */
export function parseCoordinate(text: string, axis: Axis): ParsedCoordinate {
  if (text.length > MAX_COORDINATE_LENGTH) return { problem: 'tooLong' };
  const plain = toPlainText(text);
  return plain === '' ? { problem: 'empty' } : readCoordinate(plain, axis);
}

function readHalves(latText: string, lonText: string): ParsedPoint {
  const [lat, lon] = [readCoordinate(latText, 'lat'), readCoordinate(lonText, 'lon')];
  if ('value' in lat && 'value' in lon) return { lat: lat.value, lon: lon.value };
  const problems = [lat, lon].flatMap((half) => ('problem' in half ? [half.problem] : []));
  return { problem: problems.includes('notANumber') ? 'notANumber' : (problems[0] ?? 'empty') };
}

/** Every way to cut the text in two. The longitude may come first only if both say which they are. */
function readings(plain: string): ParsedPoint[] {
  return [...plain.matchAll(GAP)].flatMap(({ 0: gap, index }): ParsedPoint[] => {
    const [first, second] = [plain.slice(0, index), plain.slice(index + gap.length)];
    const reading = readHalves(first, second);
    // A dash that stands apart may be a minus or a separator.
    if ('lat' in reading && gap === ' ' && second.startsWith('- '))
      return [{ problem: 'ambiguous' }];
    const swapped = NAMES_AXIS.test(first) && NAMES_AXIS.test(second) && readHalves(second, first);
    return [swapped && 'lat' in swapped ? swapped : reading];
  });
}

/** Reads a whole position, as people paste it: a pair, a maps link or a `geo:` address. */
export function parsePoint(text: string): ParsedPoint {
  if (text.length > MAX_LINK_LENGTH) return { problem: 'tooLong' };
  if (isLink(text)) {
    const points = positionsInLink(text).map((position) => readPair(position, true));
    return points.find((point) => 'lat' in point) ?? { problem: 'linkWithoutPosition' };
  }
  return readPair(text, false);
}

function readPair(text: string, isSurelyPair: boolean): ParsedPoint {
  if (text.length > 2 * MAX_COORDINATE_LENGTH) return { problem: 'tooLong' };
  const plain = toPlainText(text).replace(/[,;.]$/, '');
  if (plain === '') return { problem: 'empty' };

  const all = readings(plain);
  const [point, ...others] = all.filter((reading) => 'lat' in reading);
  const isSingle =
    !isSurelyPair &&
    (['lat', 'lon'] as const).some((axis) => 'value' in readCoordinate(plain, axis));
  if (isSingle) return { problem: point && /^\S+,\d+$/.test(plain) ? 'ambiguous' : 'onlyOne' };
  if (point) {
    const agree = others.every(({ lat, lon }) => lat === point.lat && lon === point.lon);
    return agree ? point : { problem: 'ambiguous' };
  }
  const telling = all.find((reading) => 'problem' in reading && reading.problem !== 'notANumber');
  return telling ?? { problem: 'notANumber' };
}
