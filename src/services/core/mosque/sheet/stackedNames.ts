// Text copied from a web page or an app has a time's name on a line of its own, above or under it.
import type { Line } from './cells';
import { headingOf } from './heading';
import { countOf, hasDate, isSubject, tagsIn } from './words';

const isTimed = (line?: Line): boolean => Boolean(line?.cells.length);
const isBare = ({ rest }: Line): boolean => !/\p{L}{3}/u.test(rest);
const isWordLine = (line: Line): boolean =>
  !isTimed(line) && !hasDate(line.text) && countOf(tagsIn(line.text), 'unknown') < 2;

/** "Iftar timetable" and "Sehri / Iftar" name no one time. */
function isName(line: Line): boolean {
  const tags = tagsIn(line.text);
  const isOfFast = tags.includes('iftar') && (tags.includes('sehri') || tags.includes('imsak'));
  return isWordLine(line) && tags.some(isSubject) && !tags.includes('title') && !isOfFast;
}

/** For those of a day's times that are named on other lines, the lines that name them. */
export function stackedNames(day: Line[]): Map<Line, Line[]> {
  const named = new Map<Line, Line[]>();
  const names = new Set(day.filter(isName));
  if (names.size === 0) return named;
  const order = day.filter((line) => names.has(line) || isTimed(line));
  // Names that follow each other are a list of headings.
  if (order.some((line, at) => names.has(line) && names.has(order[at + 1] as Line))) return named;
  const areUnder = isTimed(order[0]) && !isTimed(order.at(-1));
  if (areUnder && order.length !== names.size * 2) return named;

  let [name, kind]: (Line | undefined)[] = [];
  let isFirst = false;
  for (const line of areUnder ? [...day].reverse() : day) {
    if (names.has(line)) [name, kind, isFirst] = [line, undefined, true];
    else if (!isTimed(line)) kind = isWordLine(line) && headingOf(line.text).kind ? line : kind;
    else {
      const own = headingOf(line.rest);
      if (own.subject) name = undefined;
      // A second time with no word at all is left to the sun.
      if (name && (own.kind ?? own.school ?? kind ?? (isFirst && isBare(line))))
        named.set(line, kind ? [name, kind] : [name]);
      [kind, isFirst] = [undefined, false];
    }
  }
  return named;
}
