// Finds a sheet's layout, and cuts it into headings and rows of printed times.
import { hasArabicLetter } from '../../basics/arabicScript';
import { LONGEST_LINE, cutAtTimes, isPrinted, linesOf } from './cells';
import type { Line } from './cells';
import { delimitedLayout, delimiterOf } from './delimited';
import { isLabelled, labelledLayout } from './labelled';
import type { Layout, Row, Sheet } from './sheet';
import { spacedLayout } from './spaced';
import { typicalLine } from './tableLines';
import { countOf, hasDate, isSubject, tagsIn } from './words';
import type { Tag } from './words';

export const MAX_COLUMNS = 30;
/** Enough for a year at one line a time, with its titles. */
const MAX_LINES = 4000;
const UNMARKED_TIME = /(?<![\d/-])(?:0?[1-9]|1\d|2[0-3])[;']?[0-5]\d(?![\d/-])/g;

/** Tabs that line a typed table up are as many as each row needs, and part no cells. */
function isPadded(lines: Line[], typical: Line): boolean {
  const tabsBeforeTimes = ({ text }: Line): number =>
    cutAtTimes(text).pieces[0]?.split('\t').length ?? 0;
  const full = lines.filter(
    ({ cells, text }) => cells.length === typical.cells.length && text.includes('\t'),
  );
  const usual = tabsBeforeTimes(typical);
  return full.filter((line) => tabsBeforeTimes(line) !== usual).length * 10 > full.length;
}

function layoutOf(lines: Line[], typical: Line): Layout {
  if (isLabelled(lines, typical)) return labelledLayout(lines);
  const delimiter = delimiterOf(typical);
  const isSpaced = !delimiter || (delimiter === '\t' && isPadded(lines, typical));
  return isSpaced ? spacedLayout(lines) : delimitedLayout(lines, typical, delimiter);
}

function titleKindOf(others: Line[]): Sheet['titleKind'] {
  const titles = others
    .filter(({ cells }) => cells.length === 0)
    .map(({ text }) => tagsIn(text))
    .filter((tags) => tags.includes('congregation'))
    .filter((tags) => !tags.includes('start') && !tags.some(isSubject));
  if (titles.length === 0) return undefined;
  // The word alone may be a tier of headings that has lost its place.
  const isPlain = titles.some(
    (tags) =>
      !tags.includes('unknown') &&
      !tags.includes('and') &&
      tags.some((tag) => tag !== 'congregation'),
  );
  return isPlain ? 'congregation' : 'hint';
}

function fillDittos(rows: Row[]): void {
  for (const [at, row] of rows.entries()) {
    const above = rows[at - 1]?.cells;
    row.cells = row.cells.map((cell, i) =>
      cell === 'ditto' ? (above?.[i] ?? 'unreadable') : cell,
    );
  }
}

/** A spreadsheet takes an iftar typed as 5:04 for morning, and saves it as 5:04:00 AM. */
function doubtMornings(rows: Row[]): void {
  const printed = rows.flatMap(({ cells }) => cells.filter(isPrinted));
  if (printed.some(({ minutes }) => minutes >= 13 * 60)) return;
  for (const cell of printed) cell.isLiteral = false;
}

/** Parts of a month side by side, or a day in each column. */
function hasSeveralDays({ text }: Line): boolean {
  const { cells, pieces } = cutAtTimes(text);
  if (cells.length === 0) return text.split(/[\t,;|]/).filter(hasDate).length > 2;
  const [first, width = NaN] = pieces
    .slice(0, -1)
    .flatMap((piece, at) => (hasDate(piece) ? at : []));
  const isDated = (_: unknown, at: number): boolean => at % width > 0 || hasDate(pieces[at] ?? '');
  return first === 0 && cells.length % width === 0 && cells.every(isDated);
}

/** Headings between the rows that are not those at the top. The columns under them have moved. */
function changedHeadings(titles: Line[], rows: Row[]): Line | undefined {
  const [first = 0, last = 0] = [rows[0]?.line, rows.at(-1)?.line];
  const meaningOf = ({ text }: Line): Tag[] =>
    tagsIn(text).filter((tag) => (isSubject(tag) && tag !== 'other') || tag === 'congregation');
  const above = new Set(
    titles.filter(({ number }) => number < first).map((line) => meaningOf(line).join()),
  );
  return titles.find((line) => {
    const meaning = line.number > first && line.number < last ? meaningOf(line) : [];
    return (
      meaning.length > 1 && !above.has(meaning.join()) && countOf(tagsIn(line.text), 'unknown') < 2
    );
  });
}

/** A row whose times all lack their mark, as in `9 Feb,533,506`, counts as one with times. */
function hasTimes({ cells, text }: Line): boolean {
  const unmarked = text.match(UNMARKED_TIME)?.filter((time) => !/^(20[23]\d|14[45]\d)$/.test(time));
  return cells.some(isPrinted) || ((unmarked?.length ?? 0) > 1 && hasDate(text));
}

export type SheetProblem =
  { kind: 'noTimes' | 'tooManyDays' } | { kind: 'tooWide' | 'newHeadings'; line: number };

export function readSheet(source: string): Sheet | SheetProblem {
  const lines = linesOf(source);
  const typical = typicalLine(lines.filter(({ cells }) => cells.some(isPrinted)));
  if (!typical) return { kind: 'noTimes' };
  if (lines.length > MAX_LINES) return { kind: 'tooManyDays' };
  const wide = lines.find(
    ({ raw, cells }) => cells.length > (raw.length > LONGEST_LINE ? 0 : MAX_COLUMNS),
  );
  if (wide) return { kind: 'tooWide', line: wide.number };

  const { rows, headings, looseTags, others } = layoutOf(lines, typical);
  fillDittos(rows);
  doubtMornings(rows);
  const rowLines = new Set(rows.map(({ line }) => line));
  const titles = lines.filter(({ number, cells }) => cells.length === 0 && !rowLines.has(number));
  const firstLine = lines.find(({ number }) => number === rows[0]?.line);
  if (firstLine && hasSeveralDays(firstLine)) return { kind: 'tooWide', line: firstLine.number };
  const changed = changedHeadings(titles, rows);
  if (changed) return { kind: 'newHeadings', line: changed.number };
  return {
    rows,
    headings,
    looseTags,
    titles,
    asides: others.filter(hasTimes).map(({ number }) => number),
    titleKind: titleKindOf(others),
    isRightToLeft: hasArabicLetter(source),
  };
}
