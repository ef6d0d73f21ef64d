// The limits of a mosque's table, and which days it covers.
import { addDays, daysBetween } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { COLUMNS } from '../times/tableDay';
import type { Column, MosqueTable, TableDay, TableDays } from '../times/tableDay';

export const MAX_TABLE_DAYS = 400;
export const MAX_TABLE_KB = 200;
export const MAX_TABLE_BYTES = MAX_TABLE_KB * 1024;

const WARNING_DAYS = 3;

export function datesOf(days: TableDays): CalendarDay[] {
  return Object.keys(days).sort();
}

/** Only days that are past may be given up for new ones. */
export function hasRoomFor(added: TableDays, saved: TableDays, today: CalendarDay): boolean {
  const coming = datesOf(saved).filter((date) => date >= today);
  return new Set([...coming, ...datesOf(added)]).size <= MAX_TABLE_DAYS;
}

/** The last day before calculated times take over, if that is within a few days. */
export function runsOutOn({ days }: MosqueTable, today: CalendarDay): CalendarDay | undefined {
  if (!days[today]) return undefined;
  for (let last = today; daysBetween(today, last) < WARNING_DAYS; last = addDays(last, 1)) {
    if (!days[addDays(last, 1)]) return last;
  }
  return undefined;
}

export function columnsIn(day: TableDay = {}): Column[] {
  return COLUMNS.filter((column) => day[column]);
}

/** The days that lie between these, in order, and are not among them. */
export function missingDays(
  dates: CalendarDay[],
): { count: number; first: CalendarDay } | undefined {
  const [start, end] = [dates[0], dates.at(-1)];
  const before = dates.find((date, at) => dates[at + 1] !== addDays(date, 1));
  if (!start || !end || !before || before === end) return undefined;
  return { count: daysBetween(start, end) + 1 - dates.length, first: addDays(before, 1) };
}
