// Reads a mosque's table. What the sun cannot settle is a problem, and never a guess.
import type { CalendarDay } from './calendarDay';
import type { Calculation, Site } from './dayTimes';
import { MAX_TABLE_BYTES, MAX_TABLE_DAYS, clockOf } from './mosqueTable';
import type { Column, TableDays } from './mosqueTable';
import { TIME_NAMES } from './prayers';
import { checkDays, isWithin, sunOn } from './tableChecks';
import type { Day, RowProblem, Span } from './tableChecks';
import { dateReadings } from './tableDates';
import { readSheet } from './tableRows';
import type { Cell, Printed, Sheet } from './tableRows';

export type TableProblem =
  | RowProblem
  | { kind: 'tooLarge' | 'tooManyDays' | 'noTimes' | 'noDates' | 'whichDate' | 'whichColumn' }
  | { kind: 'badDate' | 'badTime'; line: number };
export type ParsedTable = { days: TableDays } | { problem: TableProblem };
type Context = { site: Site; calculation: Calculation; today: CalendarDay };

const isPrinted = (cell: Cell): cell is Printed => typeof cell === 'object';

function nearestTo({ from, to }: Span, { minutes, isLiteral }: Printed): number {
  const period = isLiteral ? 1440 : 720;
  return minutes + period * Math.round(((from + to) / 2 - minutes) / period);
}

/** Each time's column: by its heading, or else the one that follows the sun as it should. */
function columnsOf(
  { rows, headings }: Sheet,
  days: Day[],
  { asrSchool }: Calculation,
): Map<Column, number> | undefined {
  const mostly = (at: number, test: (cell: Printed, day: Day) => boolean): boolean => {
    const results = days.flatMap((day, row) => {
      const cell = rows[row]?.cells[at];
      return isPrinted(cell) ? [test(cell, day)] : [];
    });
    return results.filter(Boolean).length > results.length * 0.9;
  };
  const width = Math.max(...rows.map(({ cells }) => cells.length));
  const timed = [...Array(width).keys()].filter(
    (at) => headings[at] !== 'other' && mostly(at, () => true),
  );
  const isRound = (at: number): boolean =>
    rows.length > 3 && mostly(at, ({ minutes }) => minutes % 5 === 0);
  const isBefore = (name: Column, a: number, b: number): boolean =>
    mostly(a, (cell, day) => {
      const other = rows[days.indexOf(day)]?.cells[b];
      return !isPrinted(other) || nearestTo(day.sun[name], cell) <= nearestTo(day.sun[name], other);
    });

  const columns = new Map<Column, number>();
  for (const at of timed) {
    const name = headings[at];
    if (!name || name === 'other') continue;
    const rival = columns.get(name);
    const wantsLater = name === 'asr' && asrSchool === 'hanafi';
    if (rival === undefined || isBefore(name, rival, at) === wantsLater) columns.set(name, at);
  }
  // Congregations are at round times.
  let open = timed.filter((at) => !headings[at] && !isRound(at));
  const namesFor = (at: number): Column[] =>
    TIME_NAMES.filter(
      (name) =>
        !columns.has(name) &&
        mostly(at, (cell, { sun }) => isWithin(nearestTo(sun[name], cell), sun[name])),
    );
  for (let at; (at = open.find((each) => namesFor(each).length === 1)) !== undefined;) {
    const settled = at;
    columns.set(namesFor(at)[0] as Column, at);
    open = open.filter((each) => each !== settled);
  }
  return open.length === 0 && columns.size > 0 ? columns : undefined;
}

function read(sheet: Sheet, dates: CalendarDay[], { site, calculation }: Context): ParsedTable {
  const days = dates.map((date, at): Day => ({
    date,
    line: sheet.rows[at]?.line ?? 0,
    sun: sunOn(site, date),
    times: {},
  }));
  const columns = columnsOf(sheet, days, calculation);
  if (!columns) return { problem: { kind: 'whichColumn' } };
  for (const [row, { line, sun, times }] of days.entries()) {
    for (const [name, at] of columns) {
      const cell = sheet.rows[row]?.cells[at];
      if (!cell) continue;
      if (!isPrinted(cell)) return { problem: { kind: 'badTime', line } };
      // Seconds never shorten the fast.
      const round = sun[name].anchor < sun.dhuhr.anchor ? Math.floor : Math.ceil;
      times[name] = round(nearestTo(sun[name], cell));
    }
  }
  const problem = checkDays(days);
  if (problem) return { problem };
  const clocks = ({ times }: Day): object =>
    Object.fromEntries(Object.entries(times).map(([name, time]) => [name, clockOf(time)]));
  return { days: Object.fromEntries(days.map((day) => [day.date, clocks(day)])) };
}

export function parseTimetable(text: string, context: Context): ParsedTable {
  if (text.length > MAX_TABLE_BYTES) return { problem: { kind: 'tooLarge' } };
  const sheet = readSheet(text);
  const { rows, isSpaced } = sheet;
  if (rows.length === 0) return { problem: { kind: 'noTimes' } };
  if (rows.length > MAX_TABLE_DAYS) return { problem: { kind: 'tooManyDays' } };
  for (const [at, row] of rows.entries()) {
    const above = rows[at - 1]?.cells;
    // Between spaces, a missing time leaves no trace of its column.
    if (isSpaced && above && above.length !== row.cells.length)
      return { problem: { kind: 'badTime', line: row.line } };
    row.cells = row.cells.map((cell, column) => (cell === 'ditto' && above?.[column]) || cell);
  }

  const results = dateReadings(sheet, context.today).map((dates): ParsedTable => {
    const undated = rows[dates.indexOf(undefined)];
    return undated
      ? { problem: { kind: 'badDate', line: undated.line } }
      : read(sheet, dates as CalendarDay[], context);
  });
  const sound = results.filter((result) => 'days' in result);
  if (sound.length > 1) return { problem: { kind: 'whichDate' } };
  return sound[0] ?? results[0] ?? { problem: { kind: 'noDates' } };
}
