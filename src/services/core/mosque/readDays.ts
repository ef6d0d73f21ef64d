// Turns dated rows into days, once each column has its role, with the user's corrections.
import type { CalendarDay } from '../basics/calendarDay';
import { startOf } from '../times/slots';
import type { Slot } from '../times/slots';
import { clockOf } from '../times/tableDay';
import type { Column, TableDay, TableDays } from '../times/tableDay';
import type { Calculation, Site } from '../times/types';
import { isStart, slotOf } from './roles/roles';
import type { Role } from './roles/roles';
import { isAfter, isPrinted } from './sheet/cells';
import type { Cell } from './sheet/cells';
import type { Row } from './sheet/sheet';
import { congregationSpan, isWithin, minutesOn, nearestTo, sunOn } from './sunSpans';
import { jumpFaults, sunFaults } from './tableChecks';
import type { Day, TimeFault } from './tableChecks';
import { typedTime } from './typedTime';

export type DatedRow = Row & { date: CalendarDay };

/** `at` is the column. The answer under `key` is a time or LEFT_OUT. */
export type Misprint = (TimeFault | { kind: 'badTime'; date: CalendarDay; column: Column }) & {
  line: number;
  at: number;
  key: string;
};
/** A time of the sheet that is not in the table. */
export type Omission = { date: CalendarDay; role: Role };

export const LEFT_OUT = 'leftOut';
export const AS_PRINTED = 'printed';
/** Under this key, LEFT_OUT answers for every misprint that is left. */
export const ALL_MISPRINTS = 'misprints';

export const lineKey = (line: number): string => `line-${line}`;
/** Under this key, AS_PRINTED lets a jump stand. It is apart from the cell's, which may hold a correction. */
export const jumpKey = (key: string): string => `${key}-jump`;
const cellKey = (line: number, at: number): string => `cell-${line}-${at}`;

type RowDay = Day & { row: DatedRow };

/** One that comes before its start, or lies outside its prayer's time, is a misprint. */
function congregationAt(
  { sun, times }: Day,
  slot: Slot,
  cell: Cell,
  isOwn: boolean,
): number | undefined {
  const [span, prayer] = [congregationSpan(sun, slot), startOf(slot)];
  const start = times[prayer] ?? (prayer === 'fajr' ? times.sehriEnd : undefined);
  if (isAfter(cell)) return start === undefined ? undefined : start + cell.after;
  if (!isPrinted(cell)) return undefined;
  const time = Math.ceil(nearestTo(span, cell));
  // The app wrote only those that fit, by wider hours than a guess at a column can allow.
  if (isOwn) return time;
  // The mosque may pray at the other school's Asr.
  const from = prayer === 'asr' ? Math.min(start ?? Infinity, sun.shadows.standard) : start;
  return isWithin(time, { from: from ?? span.from, to: span.to }) ? time : undefined;
}

export function readDays(
  rows: DatedRow[],
  roles: Map<number, Role>,
  site: Site,
  answers: Record<string, string>,
  /** The app's present one, if the sheet is its own CSV. */
  own?: Calculation,
): { days: TableDays; omitted: Omission[] } | { misprints: Misprint[] } {
  const starts = new Map(
    [...roles].flatMap(([at, role]) => (isStart(role) ? [[role, at] as const] : [])),
  );
  const misprints: Misprint[] = [];
  const omitted: Omission[] = [];
  const leavesAll = answers[ALL_MISPRINTS] === LEFT_OUT;

  const refuse = (day: RowDay, fault: TimeFault | { kind: 'badTime'; column: Column }): void => {
    const [{ line, date }, at] = [day.row, starts.get(fault.column) as number];
    const key = cellKey(line, at);
    if (fault.kind === 'jump' && answers[jumpKey(key)] === AS_PRINTED) return;
    if (!leavesAll) misprints.push({ ...fault, date, line, at, key });
    // A day that is an hour out is wrong in every time, and either of two in the wrong order.
    const wrong = fault.kind === 'hourOut' ? [...starts.keys()] : [fault.column];
    for (const column of fault.kind === 'order' ? (['sehriEnd', ...wrong] as const) : wrong) {
      if (day.times[column] !== undefined || fault.kind === 'badTime')
        omitted.push({ date, role: column });
      delete day.times[column];
    }
  };

  const days = rows.map((row): RowDay => {
    const { date, line, cells } = row;
    const day: RowDay = { date, row, sun: sunOn(site, date), times: {} };
    for (const [column, at] of starts) {
      const answer = answers[cellKey(line, at)];
      const cell = (answer && typedTime(answer)) || cells[at];
      // Seconds never shorten the fast.
      const round = day.sun[column].anchor < day.sun.dhuhr.anchor ? Math.floor : Math.ceil;
      if (answer === LEFT_OUT) omitted.push({ date, role: column });
      else if (isPrinted(cell)) day.times[column] = round(nearestTo(day.sun[column], cell));
      else if (cell) refuse(day, { kind: 'badTime', column });
    }
    for (const fault of sunFaults(day)) refuse(day, fault);
    return day;
  });
  const byDate = new Map(days.map((day) => [day.date, day]));
  // Where a table begins or ends within the month, the calculated day beside it is no misprint.
  const isCalculated = ({ date, column, minutes }: TimeFault): boolean =>
    own !== undefined &&
    [own, { ...own, offsets: {} }].some(
      (calculation) => minutesOn(site, date, calculation, 'at')(column) === minutes,
    );
  for (const fault of jumpFaults(days).filter((each) => !isCalculated(each)))
    refuse(byDate.get(fault.date) as RowDay, fault);
  if (misprints.length > 0) return { misprints };

  const columns = [...roles].map(([at, role]) => ({ at, role, slot: slotOf(role) }));
  const table: TableDays = {};
  for (const day of days) {
    const entry: TableDay = {};
    for (const { at, role, slot } of columns) {
      const cell = day.row.cells[at];
      const time = isStart(role) ? day.times[role] : slot && congregationAt(day, slot, cell, !!own);
      if (time === undefined) {
        if (slot && cell) omitted.push({ date: day.date, role });
      } else if (slot) (entry.congregation ??= {})[slot] = clockOf(time);
      else entry[role as Column] = clockOf(time);
    }
    if (Object.keys(entry).length > 0) table[day.date] = entry;
  }
  return { days: table, omitted };
}
