// A mosque's own timetable, and how it takes the place of calculated times.
import { DAY, MINUTE, addDays, daysBetween } from './calendarDay';
import type { CalendarDay, Instant } from './calendarDay';
import type { Calculation, DayTimes } from './dayTimes';
import { imsakOf } from './methods';
import { TIME_NAMES } from './prayers';
import { instantIn } from './zones';

/** In the order of the day. */
export const COLUMNS = ['sehriEnd', ...TIME_NAMES] as const;
export type Column = (typeof COLUMNS)[number];

/** `HH:mm` on the place's clock. */
export type TableDay = Partial<Record<Column, string>>;
export type TableDays = Record<CalendarDay, TableDay>;
export type MosqueTable = { name: string; days: TableDays };

export const MAX_TABLE_DAYS = 400;
export const MAX_TABLE_KB = 200;
export const MAX_TABLE_BYTES = MAX_TABLE_KB * 1024;

const WARNING_DAYS = 3;

export function minutesOf(clock: string): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
}

export function clockOf(minutes: number): string {
  const inDay = ((minutes % 1440) + 1440) % 1440;
  return [Math.floor(inDay / 60), inDay % 60].map((part) => `${part}`.padStart(2, '0')).join(':');
}

/** A summer Isha can fall after midnight, and still belongs to its row. */
export function instantNear(
  zone: string,
  date: CalendarDay,
  clock: string,
  near: Instant,
): Instant {
  const sinceMidnight = minutesOf(clock) * MINUTE;
  const at = instantIn(zone, date, sinceMidnight);
  const days = Math.round((near - at) / DAY);
  return days === 0 ? at : instantIn(zone, date, sinceMidnight + days * DAY);
}

/** Puts a row's times in. Those that it lacks give way, so that the day stays in order. */
export function withTableDay(
  calculated: DayTimes,
  row: TableDay,
  zone: string,
  date: CalendarDay,
  calculation: Calculation,
): DayTimes {
  const times = { ...calculated };
  for (const name of COLUMNS) {
    const isByImsak = name === 'sehriEnd' && !row.sehriEnd;
    const clock = isByImsak ? row.fajr : row[name];
    if (!clock) continue;
    const offset =
      name === 'sunrise' ? 0 : calculation.offsets?.[name === 'sehriEnd' ? 'fajr' : name];
    const minutes = (offset ?? 0) - (isByImsak ? imsakOf(calculation) : 0);
    const { exact } = times[name];
    const at = instantNear(zone, date, clock, exact) + minutes * MINUTE;
    times[name] = { exact, at, estimated: false, fromTable: true };
  }
  // Fajr cannot come before sehri ends, so it is then the table's time, and not the method's.
  if (!row.fajr && row.sehriEnd && times.fajr.at < times.sehriEnd.at)
    times.fajr = { ...times.sehriEnd };

  let latest = Infinity;
  for (const name of [...COLUMNS].reverse()) {
    const { at, fromTable } = times[name];
    if (!fromTable && at > latest) times[name] = { ...times[name], at: latest };
    latest = times[name].at - MINUTE;
  }
  let earliest = -Infinity;
  for (const name of COLUMNS) {
    if (times[name].at < earliest) times[name] = { ...times[name], at: earliest };
    earliest = times[name].at + (name === 'sehriEnd' ? 0 : MINUTE);
  }
  return times;
}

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
export function gapsIn(dates: CalendarDay[]): { count: number; first: CalendarDay } | undefined {
  const [start, end] = [dates[0], dates.at(-1)];
  const before = dates.find((date, at) => dates[at + 1] !== addDays(date, 1));
  if (!start || !end || !before || before === end) return undefined;
  return { count: daysBetween(start, end) + 1 - dates.length, first: addDays(before, 1) };
}
