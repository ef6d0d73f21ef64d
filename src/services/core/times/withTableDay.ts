import { MINUTE } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { imsakOf } from './methods';
import { COLUMNS, instantNear } from './tableDay';
import type { TableDay } from './tableDay';
import type { Calculation, DayTimes } from './types';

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
    // Sehri may end on Fajr's own minute.
    latest = times[name].at - (name === 'fajr' ? 0 : MINUTE);
  }
  let earliest = -Infinity;
  for (const name of COLUMNS) {
    if (times[name].at < earliest) times[name] = { ...times[name], at: earliest };
    earliest = times[name].at + (name === 'sehriEnd' ? 0 : MINUTE);
  }
  return times;
}
