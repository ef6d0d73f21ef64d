// Reads a mosque's table. What the sun cannot settle is asked, and never guessed.
import { daysBetween } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { clockOf } from '../times/tableDay';
import type { Column, TableDay, TableDays } from '../times/tableDay';
import type { Calculation, Site } from '../times/types';
import { MAX_TABLE_BYTES, MAX_TABLE_DAYS } from './mosqueTable';
import { alignRows } from './tableAlign';
import { checkDays, jumpKey, sunOn } from './tableChecks';
import type { Day, RowProblem } from './tableChecks';
import { columnsOf, nearestTo } from './tableColumns';
import { dateReadings, fitsWeekday } from './tableDates';
import { isPrinted, readSheet } from './tableRows';
import type { Heading, Row, Sheet } from './tableRows';

export type TableProblem =
  | RowProblem
  | { kind: 'tooLarge' | 'tooManyDays' | 'noRoom' | 'notText' | 'noTimes' | 'noDates' }
  | { kind: 'badDate' | 'ragged'; line: number }
  | { kind: 'weekday'; line: number; date: CalendarDay }
  | { kind: 'badTime'; line: number; date: CalendarDay; column: Column }
  | { kind: 'whichDate'; line: number; key: string; options: CalendarDay[] }
  | { kind: 'whichColumn'; line: number; key: string; options: Column[]; minutes: number };

export type ParsedTable = { days: TableDays } | { problem: TableProblem };

export type TableContext = {
  site: Site;
  calculation: Calculation;
  today: CalendarDay;
  /** By the `key` of an earlier problem: one of its options, or `other` to leave a column out. */
  answers?: Record<string, string>;
};

function read(sheet: Sheet, dates: CalendarDay[], context: TableContext): ParsedTable {
  const { site, calculation, answers = {} } = context;
  const { rows } = sheet;
  const days = rows.map(({ line }, at): Day => {
    const date = dates[at] as CalendarDay;
    return { date, line, sun: sunOn(site, date), times: {} };
  });
  const misdated = days.find(({ date }, at) => !fitsWeekday(rows[at] as Row, date));
  if (misdated) return { problem: { kind: 'weekday', line: misdated.line, date: misdated.date } };

  const width = Math.max(...rows.map(({ cells }) => cells.length));
  const headings = Array.from(
    { length: width },
    (_, at) => (answers[`column-${at}`] as Heading) ?? sheet.headings[at],
  );
  const columns = columnsOf(
    { ...sheet, headings },
    days.map(({ sun }) => sun),
    calculation.asrSchool,
  );
  if ('at' in columns) {
    const { at, options } = columns;
    const { line, cells } = rows.find((row) => isPrinted(row.cells[at])) as Row;
    const cell = cells[at];
    const minutes = isPrinted(cell) ? Math.floor(cell.minutes) : 0;
    return { problem: { kind: 'whichColumn', line, key: `column-${at}`, options, minutes } };
  }
  if (columns.size === 0) return { problem: { kind: 'noTimes' } };

  for (const [row, { line, date, sun, times }] of days.entries()) {
    for (const [column, at] of columns) {
      const cell = rows[row]?.cells[at];
      if (!cell) continue;
      if (!isPrinted(cell)) return { problem: { kind: 'badTime', line, date, column } };
      // Seconds never shorten the fast.
      const round = sun[column].anchor < sun.dhuhr.anchor ? Math.floor : Math.ceil;
      times[column] = round(nearestTo(sun[column], cell));
    }
  }
  const problem = checkDays(days, (date, column) => jumpKey(date, column) in answers);
  if (problem) return { problem };
  const clocks = ({ times }: Day): TableDay =>
    Object.fromEntries(Object.entries(times).map(([name, time]) => [name, clockOf(time)]));
  return { days: Object.fromEntries(days.map((day) => [day.date, clocks(day)])) };
}

/** How many rows are the day after the one above. */
function runOf(dates: (CalendarDay | undefined)[]): number {
  return dates.filter((date, at) => date && daysBetween(dates[at - 1] ?? date, date) === 1).length;
}

function readDated(sheet: Sheet, context: TableContext): ParsedTable {
  const readings = dateReadings(sheet, context.today).sort((a, b) => runOf(b) - runOf(a));
  const differsAt = sheet.rows.findIndex(
    (_, at) => new Set(readings.map((dates) => dates[at])).size === readings.length,
  );
  const chosen = readings.filter((dates) => dates[differsAt] === context.answers?.date);
  const results = (chosen.length > 0 ? chosen : readings).map((dates) => {
    const undated = sheet.rows[dates.indexOf(undefined)];
    const result: ParsedTable = undated
      ? { problem: { kind: 'badDate', line: undated.line } }
      : read(sheet, dates as CalendarDay[], context);
    return { dates, result };
  });
  // A wrong reading fails from its first row. A later misprint must not hand the table to one.
  const isPlausible = (result: ParsedTable): boolean => {
    if ('days' in result || ['jump', 'whichColumn'].includes(result.problem.kind)) return true;
    return 'line' in result.problem && result.problem.line !== sheet.rows[0]?.line;
  };
  const longest = runOf(results[0]?.dates ?? []);
  const likeliest = results.filter(({ dates }) => runOf(dates) === longest);
  const plausible = likeliest.filter(({ result }) => isPlausible(result));
  const rivals =
    plausible.length === 0 && results.some(({ result }) => 'days' in result) ? results : plausible;
  if (rivals.length < 2)
    return (rivals[0] ?? results[0])?.result ?? { problem: { kind: 'noDates' } };
  const options = rivals.flatMap(({ dates }) => dates[differsAt] ?? []);
  const row = sheet.rows[differsAt];
  return {
    problem: row
      ? { kind: 'whichDate', line: row.line, key: 'date', options }
      : { kind: 'noDates' },
  };
}

export function parseTimetable(text: string, context: TableContext): ParsedTable {
  if (text.length > MAX_TABLE_BYTES) return { problem: { kind: 'tooLarge' } };
  if (text.includes('\0')) return { problem: { kind: 'notText' } };
  const sheet = readSheet(text);
  const { rows } = sheet;
  if (rows.length === 0) return { problem: { kind: 'noTimes' } };
  if (rows.length > MAX_TABLE_DAYS) return { problem: { kind: 'tooManyDays' } };
  const ragged = alignRows(sheet);
  if (ragged) return { problem: { kind: 'ragged', line: ragged.line } };
  return readDated(sheet, context);
}
