// The limits of a mosque's table, and which days it covers.
import { addDays, daysBetween } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { COLUMNS } from '../times/tableDay';
import type { Column, MosqueTable, TableDay, TableDays } from '../times/tableDay';

export const MAX_TABLE_DAYS = 400;
export const MAX_TABLE_KB = 200;
export const MAX_TABLE_BYTES = MAX_TABLE_KB * 1024;

const WARNING_DAYS = 3;
/** For so long after a table's last day, Today says that its times are calculated. */
const ENDED_DAYS = 7;

export function datesOf(days: TableDays): CalendarDay[] {
  return Object.keys(days).sort();
}

/** The days that are still to come are the ones worth reading. */
export function comingFirst(dates: CalendarDay[], today: CalendarDay): CalendarDay[] {
  return [...dates.filter((date) => date >= today), ...dates.filter((date) => date < today)];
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

/** Whether to ask for another row of a matched sheet, whose rows stop telling on `partsOn`. */
export function needsAnotherRow(partsOn: CalendarDay, today: CalendarDay): boolean {
  const days = daysBetween(partsOn, today);
  return days >= -WARNING_DAYS && days < ENDED_DAYS;
}

export function isLongOver(days: TableDays, today: CalendarDay): boolean {
  const since = addDays(today, -ENDED_DAYS);
  const dates = Object.keys(days);
  return dates.length > 0 && dates.every((date) => date < since);
}

/** A sheet of starts keeps the day's saved congregations, and one of congregations its starts. */
export function mergedDay(saved: TableDay = {}, added: TableDay): TableDay {
  const congregation = added.congregation ?? saved.congregation;
  return {
    ...(columnsIn(added).length > 0 ? added : saved),
    ...(congregation && { congregation }),
  };
}

/** An undefined time takes one away. Undefined if the day is then empty. */
export function withCongregation(
  { congregation, ...starts }: TableDay = {},
  changes: TableDay['congregation'],
): TableDay | undefined {
  const times = Object.entries({ ...congregation, ...changes }).filter(([, clock]) => clock);
  if (times.length > 0) return { ...starts, congregation: Object.fromEntries(times) };
  return columnsIn(starts).length > 0 ? starts : undefined;
}

/** The days that give no end of sehri, and those that give no iftar. */
export function daysLacking(days: TableDays): Record<'sehriEnd' | 'maghrib', CalendarDay[]> {
  const without = (...columns: Column[]): CalendarDay[] =>
    datesOf(days).filter((date) => columns.every((column) => !days[date]?.[column]));
  return { sehriEnd: without('sehriEnd', 'fajr'), maghrib: without('maghrib') };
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
