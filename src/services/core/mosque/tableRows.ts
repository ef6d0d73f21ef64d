// Cuts a table's text into headings and rows of printed times.
import Papa from 'papaparse';
import { plainDigits } from '../basics/plainDigits';
import { searchWords } from '../basics/searchKey';
import type { Column } from '../times/tableDay';
import { HEADINGS, MONTHS, WEEKDAYS } from './tableWords';

/** `isLiteral`: the half of the day is printed. */
export type Printed = { minutes: number; isLiteral: boolean };
export type Cell = Printed | 'ditto' | 'unreadable' | undefined;
/** `rest` is what the row says beside its times. */
export type Row = { line: number; cells: Cell[]; rest: string };
export type Heading = Column | 'iftar' | 'other' | undefined;
export type Sheet = { rows: Row[]; headings: Heading[]; title: string; isSpaced: boolean };

const TIME = /(^|[^\d./:-])(\d\d?)[:.h](\d\d)(?::(\d\d))?(?: ?([ap])\.?m\b\.?)?(?![\d./:-])|〃/gi;
/** No row of a table is longer, and a line of any length would be slow to read. */
const LONGEST_LINE = 1000;
const DECIMAL_COMMA = /([\t;]\d\d?),(?=\d\d(?:[\t;]|$))/g;
const HIJRI_DATE = /\b(\d\d?[/.-]\d\d?[/.-]14\d\d|14\d\d[/.-]\d\d?[/.-]\d\d?)\b/g;
const HEADING_LINES = 30;
const LONE_DITTO = /(^|[\t,; ])(?:"|''|”|“|„)(?=[\t,; ]|$)/g;

export const isPrinted = (cell: Cell): cell is Printed => typeof cell === 'object';

function cellOf([all, , hour, minute, second, half]: RegExpMatchArray): Cell {
  if (all === '〃') return 'ditto';
  if (Number(hour) > (half ? 12 : 23) || Number(minute) > 59) return 'unreadable';
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const minutes = hours * 60 + Number(minute) + Number(second ?? 0) / 60;
  return { minutes, isLiteral: Boolean(half) || hours > 12 };
}

const timesIn = (text: string): Cell[] => [...text.matchAll(TIME)].map(cellOf);
const namesIn = (text: string): Heading[] =>
  searchWords(text)
    .split(' ')
    .flatMap((word) => HEADINGS.get(word) ?? []);

/** The words that are no part of a date. */
const proseIn = (text: string): string[] =>
  (searchWords(text).match(/[\p{L}\p{M}]{3,}/gu) ?? []).filter(
    (word) => !MONTHS.has(word) && !WEEKDAYS.has(word),
  );

function headingOf(text: string): Heading {
  const names = namesIn(text);
  return names.includes('other') ? 'other' : names.includes('fajr') ? 'fajr' : names[0];
}

/** Headings may wrap within their quotes, and stand in two tiers. */
function delimitedHeadings(above: string[], delimiter: string, cells: Cell[]): Heading[] {
  const parse = (text: string): Papa.ParseResult<string[]> =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const whole = parse(above.join('\n'));
  const lines = whole.errors.length === 0 ? whole.data : above.flatMap((line) => parse(line).data);
  const tiers = lines.filter((parts) => parts.some((part, at) => at > 0 && part.trim())).slice(-2);
  // A cell of the upper tier spans the blanks after it.
  const over = (at: number): string =>
    tiers
      .at(-2)
      ?.slice(0, at + 1)
      .filter((part) => part.trim())
      .at(-1) ?? '';
  const isSpanned = (at: number): boolean => headingOf(over(at)) === 'other';
  return cells.map((_, at) =>
    isSpanned(at) ? 'other' : headingOf(tiers.map((parts) => parts[at] ?? '').join(' ')),
  );
}

/** `08.02` is a date, and no time, when the rows count up before the dot. */
function withDottedDates(lines: string[]): string[] {
  const dotted = /(^|[^\d./:-])(\d\d?)\.(0[1-9]|1[0-2])(?![\d./:-])/;
  const days = lines.flatMap((line) => dotted.exec(line)?.[2] ?? []).map(Number);
  const steps = days.filter((day, at) => day - 1 === days[at - 1]).length;
  const areDates = steps > 0 && steps * 2 >= days.length;
  return areDates ? lines.map((line) => line.replace(dotted, '$1$2/$3')) : lines;
}

export function readSheet(source: string): Sheet {
  const printed = plainDigits(source.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .split(/\r\n?|\n/)
    .map((line) =>
      line.slice(0, LONGEST_LINE).replace(LONE_DITTO, '$1〃').replace(DECIMAL_COMMA, '$1.'),
    );
  const lines = withDottedDates(printed);
  const timed = lines.filter((line) => line.search(TIME) >= 0);
  const sample = timed[timed.length >> 1] ?? '';
  const delimiter = ['\t', ';', '|', ','].find((mark) => {
    const parts = sample.split(mark);
    return parts.length > 1 && parts.every((part) => timesIn(part).length < 2);
  });
  // Line by line, so that a stray quote cannot swallow the rows after it.
  const split = (line: string): string[] =>
    delimiter ? (Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data[0] ?? []) : [line];

  const all = lines.flatMap((text, index): Row | [] => {
    if (text.search(TIME) < 0) return [];
    const parts = split(text);
    const cells = delimiter
      ? parts.map((part) => {
          const [first, second] = timesIn(part);
          return second || (!first && /[\p{L}\d]/u.test(part)) ? 'unreadable' : first;
        })
      : timesIn(text);
    return {
      line: index + 1,
      cells,
      rest: parts.join(' ').replace(TIME, '$1 ').replace(HIJRI_DATE, ' '),
    };
  });
  const count = ({ cells }: Row): number =>
    cells.filter((cell) => cell && cell !== 'unreadable').length;
  const counts = all
    .map(count)
    .filter(Boolean)
    .sort((a, b) => a - b);
  const usual = counts[counts.length >> 1] ?? 0;
  // Titles and footers mention times too.
  const isAside = (row: Row): boolean =>
    count(row) < usual
      ? proseIn(row.rest).length > 1 || !/\d/.test(row.rest) || namesIn(row.rest).length > 0
      : namesIn(row.rest).includes('other') && !/^\s*\d/.test(row.rest);
  const rows = all.filter((row) => count(row) > 0 && !isAside(row));

  const above = lines.slice(0, (rows[0]?.line ?? 1) - 1).slice(-HEADING_LINES);
  const headings = delimiter
    ? delimitedHeadings(above, delimiter, rows[0]?.cells ?? [])
    : (above
        .map(namesIn)
        .filter((names) => names.length === rows[0]?.cells.length)
        .at(-1) ?? []);
  return { rows, headings, title: above.join(' '), isSpaced: !delimiter };
}
