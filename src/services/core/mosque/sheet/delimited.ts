// A sheet whose cells are parted by tabs, semicolons, bars or commas.
import Papa from 'papaparse';
import { cutAtTimes, hasDigit, isPrinted } from './cells';
import type { Cell, Line } from './cells';
import { NO_HEADING, headingOf, isTelling, kindOf, schoolOf } from './heading';
import type { Heading } from './heading';
import { timedColumns } from './sheet';
import type { Layout, Row } from './sheet';
import { spacedHeadings } from './spaced';
import { tableLines } from './tableLines';
import { countOf, isSubject, tagsIn } from './words';

const MOST_TIERS = 3;

const parse = (text: string, delimiter: string): Papa.ParseResult<string[]> =>
  Papa.parse<string[]>(text, { delimiter, newline: '\n' });

/** Line by line, so that a stray quote cannot swallow the rows after it. */
const partsOf = (text: string, delimiter: string): string[] =>
  text.includes('"') ? (parse(text, delimiter).data[0] ?? []) : text.split(delimiter);

export function delimiterOf({ text }: Line): string | undefined {
  return ['\t', ';', '|', ','].find((mark) => {
    const parts = partsOf(text, mark);
    return parts.length > 1 && parts.every((part) => cutAtTimes(part).cells.length < 2);
  });
}

function readPart(part: string): { cell: Cell; rest: string } {
  const { cells, pieces } = cutAtTimes(part);
  if (cells.length === 0)
    return { cell: /[\p{L}\d]/u.test(part) ? 'unreadable' : undefined, rest: part };
  const rest = pieces.join(' ');
  const isNote = cells.length > 1 || (rest.length > 9 && countOf(tagsIn(rest), 'unknown') > 1);
  return isNote ? { cell: 'unreadable', rest: '' } : { cell: cells[0], rest };
}

/** Headings may wrap within their quotes. A lone cell is a title, unless it only names a group. */
function tiersIn(above: Line[], delimiter: string): string[][] {
  const whole = parse(above.map(({ raw }) => raw).join('\n'), delimiter);
  const lines =
    whole.errors.length === 0 ? whole.data : above.map(({ raw }) => partsOf(raw, delimiter));
  const isTier = (parts: string[], at: number): boolean => {
    const filled = parts.filter((part) => /\p{L}/u.test(part));
    if (parts.some((part) => cutAtTimes(part).cells.some(isPrinted))) return false;
    if (filled.length !== 1) return filled.length > 1;
    const heading = headingOf(filled[0] as string);
    const isOverOneColumn = parts.length === 2 && !tagsIn(heading.text).includes('title');
    // Just above the rows, an unknown word is about its column too.
    const isTold =
      isTelling(heading) || (at > 0 && at === lines.length - 1 && heading.doubt !== undefined);
    return !parts[0]?.trim() && isTold && (!heading.subject || isOverOneColumn);
  };
  return lines.filter(isTier).slice(-MOST_TIERS);
}

const subjectsIn = (parts: string[]): number =>
  parts.filter((part) => headingOf(part).subject).length;

/** A cell spans the blanks after it, for as long as a lower tier has something under them. */
function headingAt(tiers: string[][], main: number, at: number): Heading {
  const own = tiers.map((parts) => parts[at]?.trim() ?? '');
  const hasSubject = own.some((text) => headingOf(text).subject);
  const texts = tiers.map((parts, tier) => {
    const isCovered = own.slice(tier + 1).some(Boolean);
    const spanning =
      parts
        .slice(1, at)
        .filter((part) => part.trim())
        .at(-1) ?? '';
    const text = own[tier] || (isCovered ? spanning : '');
    const tags = tagsIn(text);
    const isTitle = tier < main && (countOf(tags, 'unknown') > 1 || tags.includes('and'));
    return isTitle || (!own[tier] && hasSubject && tags.some(isSubject)) ? '' : text;
  });
  const [upper, lower] = [texts.slice(0, main).join(' '), texts.slice(main).join(' ')];
  const [heading, group] = [headingOf(lower), tagsIn(upper)];
  return {
    ...heading,
    text: headingOf(`${upper} ${lower}`).text,
    subject: heading.subject ?? headingOf(`${upper} ${lower}`).subject,
    school: heading.school ?? schoolOf(group),
    groupKind: kindOf(group),
    doubt: heading.doubt ?? headingOf(upper).doubt,
  };
}

type Headings = Pick<Layout, 'headings' | 'looseTags'> & { tiers: string[][] };

function headingsOf(above: Line[], delimiter: string, rows: Row[], width: number): Headings {
  // A column of notes may have a time here and there.
  const timed = timedColumns(rows).filter(
    (at) => rows.filter(({ cells }) => typeof cells[at] === 'object').length * 10 >= rows.length,
  );
  const all = tiersIn(above, delimiter);
  const isOverDates = (part: string, at: number): boolean =>
    at < (timed[0] ?? 0) && headingOf(part).subject !== undefined;
  // "Day" and "Date" may both be over one cell.
  const overhangs = (parts: string[]): boolean =>
    subjectsIn(parts.slice(width)) > 0 && subjectsIn(parts.slice(0, (timed[0] ?? 0) + 1)) === 0;
  // A web page's merged cells are copied as one, which moves those after them.
  const isLinedUp = (parts: string[]): boolean =>
    !parts.some(isOverDates) &&
    !overhangs(parts) &&
    (parts.length > (timed.at(-1) ?? 0) || (delimiter !== '\t' && !parts[0]?.trim()));
  const most = Math.max(0, ...all.map(subjectsIn));
  const tiers = all.filter(isLinedUp);
  const main = tiers.map(subjectsIn).lastIndexOf(most);
  if (main < 0) {
    const loose = spacedHeadings(above, timed.length);
    const headings = Array.from({ length: width }, (_, at) => loose.headings[timed.indexOf(at)]);
    return { ...loose, headings: headings.map((each) => each ?? NO_HEADING), tiers: all };
  }
  const strays = all.filter((parts) => !isLinedUp(parts)).map((parts) => tagsIn(parts.join(' ')));
  return {
    headings: Array.from({ length: width }, (_, at) => headingAt(tiers, main, at)),
    looseTags: strays
      .filter((tags) => tags.includes('start') || !tags.includes('unknown'))
      .flatMap((tags) => tags.filter((tag) => !isSubject(tag)))
      // Beside a word for the start, an unknown one is likely to be the congregation's.
      .map((tag) => (tag === 'unknown' ? 'prayer' : tag)),
    tiers: all,
  };
}

export function delimitedLayout(lines: Line[], typical: Line, delimiter: string): Layout {
  const usualWidth = partsOf(typical.text, delimiter).length;
  const isShapedLike = ({ text }: Line): boolean => {
    const parts = partsOf(text, delimiter);
    const isBare = (part: string): boolean => !/\d[:.]\d\d/.test(part) || part.length <= 12;
    return parts.length === usualWidth && parts.every(isBare);
  };
  const table = tableLines(
    lines.filter(({ cells }) => cells.length > 0),
    isShapedLike,
  );
  const parts = table.map(({ text }) => partsOf(text, delimiter).map(readPart));
  const rows = table.map(({ number }, at): Row => {
    return { line: number, cells: parts[at]?.map(({ cell }) => cell) ?? [], rest: '' };
  });
  const width = Math.max(0, ...parts.map(({ length }) => length));
  const above = lines.filter(({ number }) => number < (table[0]?.number ?? 0)).slice(-30);
  const { headings, looseTags, tiers } = headingsOf(above, delimiter, rows, width);

  // "Iqamah 5:48" in a cell speaks for its column.
  for (const [at, heading] of headings.entries()) {
    const { cell, rest = '' } = parts[0]?.[at] ?? {};
    if (isPrinted(cell)) headings[at] = { ...heading, kind: heading.kind ?? kindOf(tagsIn(rest)) };
  }

  const counter = headings.findIndex(({ text, subject }, at) => {
    const first = parts[0]?.[at]?.rest ?? '';
    return !subject && tagsIn(text).includes('fast') && /^\s*\d\d?\s*(\(\D*\))?$/.test(first);
  });
  for (const [at, row] of rows.entries()) {
    const rests = parts[at]?.map(({ rest }) => rest) ?? [];
    const count = rests[counter] ?? '';
    if (hasDigit(count)) row.fast = Number(/\d+/.exec(count)?.[0]);
    row.rest = rests.map((rest, i) => (i === counter ? rest.replace(/\d+/, '') : rest)).join(' ');
  }
  const inTiers = new Set(tiers.map((each) => each.join()));
  const inTable = new Set(table);
  const others = lines.filter(
    (line) => !inTable.has(line) && !inTiers.has(partsOf(line.raw, delimiter).join()),
  );
  return { rows, headings, looseTags, others };
}
