// Times that the user types pass the same checks as a sheet's.
import { addDays } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { COLUMNS, clockOf, minutesOf } from '../times/tableDay';
import type { Column, TableDay, TableDays } from '../times/tableDay';
import type { Site } from '../times/types';
import { columnsIn } from './mosqueTable';
import { nearestTo, sunOn } from './sunSpans';
import { dayOf, jumpFaults, shortFastIn, sunFaults } from './tableChecks';
import type { ShortFast, TimeFault } from './tableChecks';
import { asTyped, typedTime } from './typedTime';

export type TypedDay = { date: CalendarDay; typed: Partial<Record<Column, string>> };
export type TypedProblem = TimeFault | { kind: 'twice'; date: CalendarDay };
/** What may be right, and so is put to the user. */
export type Caution = TimeFault | ({ kind: 'shortFast' } & ShortFast);

/** A saved day's starts, as its form shows them. */
export function typedOf(day: TableDay, clock24: boolean): TypedDay['typed'] {
  const typed = columnsIn(day).map((column) => [
    column,
    asTyped(minutesOf(day[column] as string), clock24),
  ]);
  return Object.fromEntries(typed);
}

function readDay({ date, typed }: TypedDay, site: Site): TableDay {
  const sun = sunOn(site, date);
  const clocks = COLUMNS.flatMap((column) => {
    const time = typedTime(typed[column]);
    return time ? [[column, clockOf(nearestTo(sun[column], time))] as const] : [];
  });
  return Object.fromEntries(clocks);
}

export function readTypedDays(
  typed: TypedDay[],
  site: Site,
): { days: TableDays } | { problem: TypedProblem } {
  const twice = typed.find(({ date }, at) => typed.findIndex((each) => each.date === date) < at);
  if (twice) return { problem: { kind: 'twice', date: twice.date } };
  const days = Object.fromEntries(typed.map((day) => [day.date, readDay(day, site)]));
  const [problem] = typed.flatMap(({ date }) => sunFaults(dayOf(site, date, days)));
  return problem ? { problem } : { days };
}

/** What is doubtful in the times that a correction changes, beside the saved days around it. */
export function cautionFor(
  date: CalendarDay,
  day: TableDay,
  saved: TableDays,
  site: Site,
): Caution | undefined {
  const days = { ...saved, [date]: day };
  const near = [-2, -1, 0, 1, 2].map((by) => dayOf(site, addDays(date, by), days));
  const jump = jumpFaults(near).find(
    (fault) => fault.date === date && day[fault.column] !== saved[date]?.[fault.column],
  );
  const lateness = (each: TableDay = {}): number =>
    shortFastIn({ [date]: each }, site)?.minutes ?? 0;
  const minutes = lateness(day);
  return (
    jump ?? (minutes > lateness(saved[date]) ? { kind: 'shortFast', date, minutes } : undefined)
  );
}
