// Cuts a table's text into headings and rows of printed times.
import Papa from 'papaparse';
import type { Column } from './mosqueTable';
import { plainDigits } from './plainDigits';
import { searchWords } from './searchKey';
import { HEADINGS } from './tableWords';

/** `isLiteral`: the half of the day is printed. */
export type Printed = { minutes: number; isLiteral: boolean };
export type Cell = Printed | 'ditto' | 'unreadable' | undefined;
/** `rest` is what the row says beside its times. */
export type Row = { line: number; cells: Cell[]; rest: string };
export type Heading = Column | 'iftar' | 'other' | undefined;
export type Sheet = { rows: Row[]; headings: Heading[]; title: string; isSpaced: boolean };

const TIME = /(^|[^\d./:-])(\d\d?)[:.h](\d\d)(?::(\d\d))?(?: ?([ap])\.?m\b\.?)?(?![\d./:-])|〃/gi;
const LONE_DITTO = /(^|[\t,; ])(?:"|''|”|“|„)(?=[\t,; ]|$)/g;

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

function headingOf(text: string): Heading {
  const names = namesIn(text);
  return names.includes('other') ? 'other' : names.includes('fajr') ? 'fajr' : names[0];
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
    .map((line) => line.replace(LONE_DITTO, '$1〃'));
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

  const all = lines.map((text, index): Row => {
    const parts = split(text);
    const cells = delimiter
      ? parts.map((part) => {
          const [first, second] = timesIn(part);
          return second || (!first && /[\p{L}\d]/u.test(part)) ? 'unreadable' : first;
        })
      : timesIn(text);
    return { line: index + 1, cells, rest: parts.join(' ').replace(TIME, '$1 ') };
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
      ? (row.rest.match(/\p{L}{3,}/gu) ?? []).length > 2 ||
        !/\d/.test(row.rest) ||
        namesIn(row.rest).length > 0
      : namesIn(row.rest).includes('other') && !/^\s*\d/.test(row.rest);
  const rows = all.filter((row) => count(row) > 0 && !isAside(row));

  const above = lines.slice(0, (rows[0]?.line ?? 1) - 1);
  const tiers = above.map(split).filter((parts) => parts.filter((part) => part.trim()).length > 1);
  const headings = delimiter
    ? (rows[0]?.cells ?? []).map((_, at) =>
        headingOf(
          tiers
            .slice(-2)
            .map((parts) => parts[at] ?? '')
            .join(' '),
        ),
      )
    : (above
        .map(namesIn)
        .filter((names) => names.length === usual)
        .at(-1) ?? []);
  return { rows, headings, title: above.join(' '), isSpaced: !delimiter };
}
