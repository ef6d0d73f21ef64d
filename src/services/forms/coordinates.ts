// What the Location page's fields accept as a position.
import { object, string } from 'yup';
import type { StringSchema } from 'yup';
import type { Point } from '../core/basics/geography';
import { isLink } from '../core/places/mapLinks';
import {
  MAX_COORDINATE_LENGTH,
  MAX_LINK_LENGTH,
  parseCoordinate,
  parsePoint,
} from '../core/places/parseCoordinate';
import type { Axis, ParsedPoint } from '../core/places/parseCoordinate';
import { strings } from '../i18n/language';
import { placeNameSchema } from './nameRules';

export const AXES = ['lat', 'lon'] as const;

type CoordinateTexts = Record<Axis, string>;

/** A whole position in either field. What reads as one coordinate is never cut in two. */
export function pastedPoint(texts: CoordinateTexts): Point | undefined {
  return AXES.filter((axis) => 'problem' in parseCoordinate(texts[axis], axis))
    .map((axis) => parsePoint(texts[axis]))
    .find((point) => 'lat' in point);
}

export function typedPoint(texts: CoordinateTexts): Point | undefined {
  const [lat, lon] = [parseCoordinate(texts.lat, 'lat'), parseCoordinate(texts.lon, 'lon')];
  return 'value' in lat && 'value' in lon ? { lat: lat.value, lon: lon.value } : pastedPoint(texts);
}

function problemWith(text: string, axis: Axis): string | undefined {
  const t = strings();
  const single = parseCoordinate(text, axis);
  if ('value' in single) return undefined;
  if (single.problem !== 'notANumber' && single.problem !== 'tooLong') {
    return t.location.coordinateProblems[axis][single.problem];
  }
  const pair = parsePoint(text);
  if ('lat' in pair) return undefined;
  switch (pair.problem) {
    case 'tooLong':
      return t.tooLong(isLink(text) ? MAX_LINK_LENGTH : 2 * MAX_COORDINATE_LENGTH);
    case 'empty':
    case 'onlyOne':
    case 'notANumber':
      return t.location.coordinateProblems[axis].notANumber;
    default:
      return t.location.pointProblems[pair.problem];
  }
}

function coordinateField(axis: Axis): StringSchema {
  return string().test((text = '', context) => {
    // A whole position in one field is enough.
    const { lat = '', lon = '' } = context.parent as Partial<CoordinateTexts>;
    const message = pastedPoint({ lat, lon }) ? undefined : problemWith(text, axis);
    return message === undefined || context.createError({ message });
  });
}

export const coordinateSchema = object({
  lat: coordinateField('lat'),
  lon: coordinateField('lon'),
  name: placeNameSchema.optional(),
});

/** For the town field: a position or a map's link, even a faulty one. Undefined for a name. */
export function pastedIn(text: string): ParsedPoint | undefined {
  const parsed = parsePoint(text);
  // Bare numbers that are no position may be a postcode.
  const isFaulty =
    'problem' in parsed && parsed.problem in strings().location.pointProblems && /[.٫°]/.test(text);
  const isMeant = 'lat' in parsed || isFaulty || isLink(text.slice(0, MAX_LINK_LENGTH));
  return isMeant ? parsed : undefined;
}

export function pastedMessage({ problem }: Extract<ParsedPoint, { problem: string }>): string {
  const t = strings();
  const messages: Partial<Record<string, string>> = t.location.pointProblems;
  return messages[problem] ?? t.tooLong(MAX_LINK_LENGTH);
}
