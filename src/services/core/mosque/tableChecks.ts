// Holds a table's days against the sun, and against each other.
import { toDayNumber } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { COLUMNS, minutesOf } from '../times/tableDay';
import type { Column, TableDays } from '../times/tableDay';
import type { Site } from '../times/types';
import { datesOf } from './mosqueTable';
import { isWithin, latestListedDawn, nearestTo, sunOn } from './sunSpans';
import type { Sun } from './sunSpans';

export type Day = { date: CalendarDay; sun: Sun; times: Partial<Record<Column, number>> };
export type TimeFault = {
  kind: 'hourOut' | 'beforeSunset' | 'order' | 'far' | 'jump';
  date: CalendarDay;
  column: Column;
  /** The time as it was read. */
  minutes: number;
  sunset: number;
};
/** The day on which sehri ends longest after the latest dawn of any listed method. */
export type ShortFast = { date: CalendarDay; minutes: number };

const JUMP_MINUTES = 5;
/** Sheets round, and add a minute or two of their own. */
const DAWN_SLACK = 3;
const MOST_DAWNS = 60;

/** The times that no method moves by much. */
const SOLAR: Column[] = ['sunrise', 'dhuhr', 'maghrib'];

function faultOf({ date, times, sun }: Day, kind: TimeFault['kind'], column: Column): TimeFault {
  return { kind, date, column, minutes: times[column] ?? 0, sunset: Math.ceil(sun.maghrib.anchor) };
}

/** The times of one day that the sun does not allow. */
export function sunFaults(day: Day): TimeFault[] {
  const { sun, times } = day;
  const given = COLUMNS.filter((column) => times[column] !== undefined);
  const fits = (column: Column, shift = 0): boolean =>
    isWithin((times[column] ?? 0) + shift, sun[column]);
  const far = given.filter((column) => !fits(column));
  const solar = given.filter((column) => SOLAR.includes(column));
  const isOutBy = (shift: number): boolean => solar.every((column) => fits(column, shift));
  if (far.length > 0 && solar[0] && (isOutBy(60) || isOutBy(-60)))
    return [faultOf(day, 'hourOut', solar[0])];
  const isEarly = (column: Column): boolean =>
    column === 'maghrib' && (times.maghrib as number) < sun.maghrib.from;
  if (far.length > 0)
    return far.map((column) => faultOf(day, isEarly(column) ? 'beforeSunset' : 'far', column));
  return given
    .filter(
      (column, at) => (times[column] as number) < (times[given[at - 1] as Column] ?? -Infinity),
    )
    .map((column) => faultOf(day, 'order', column));
}

/**
 * Times that lie outside two nearby days which agree, also where two days in a row are misprinted.
 * A lasting step is a change of rule.
 */
export function jumpFaults(days: Day[]): TimeFault[] {
  const numbers = days.map(({ date }) => toDayNumber(date));
  const byNumber = new Map(days.map((day, at) => [numbers[at] as number, day]));
  return days.flatMap((day, at) => {
    const near = [-2, -1, 1, 2].map((by) => byNumber.get((numbers[at] as number) + by));
    return COLUMNS.flatMap((column) => {
      if (day.times[column] === undefined) return [];
      const drift = (each?: Day): number =>
        each ? (each.times[column] ?? NaN) - each.sun[column].anchor : NaN;
      const [own, earlier, before, after, later] = [day, ...near].map(drift) as number[] as [
        number,
        number,
        number,
        number,
        number,
      ];
      const isApart = (a: number, b: number): boolean =>
        Math.abs(a - b) <= JUMP_MINUTES &&
        Math.min(Math.abs(own - a), Math.abs(own - b)) > JUMP_MINUTES &&
        // An imsak that strays early, beside a sound Fajr, costs no one a fast.
        !(column === 'sehriEnd' && day.times.fajr !== undefined && own < a);
      // At either end a change of rule looks like a jump, and Isha's changes with Ramadan.
      const isFirst = column !== 'isha' && Number.isNaN(earlier) && Number.isNaN(before);
      const isLast = column !== 'isha' && Number.isNaN(after) && Number.isNaN(later);
      const jumps =
        isApart(before, after) ||
        isApart(before, later) ||
        isApart(earlier, after) ||
        (isFirst && isApart(after, later)) ||
        (isLast && isApart(before, earlier));
      return jumps ? faultOf(day, 'jump', column) : [];
    });
  });
}

/** A saved day, as the checks take it. */
export function dayOf(site: Site, date: CalendarDay, days: TableDays): Day {
  const sun = sunOn(site, date);
  const times = COLUMNS.flatMap((column) => {
    const clock = days[date]?.[column];
    return clock
      ? [[column, nearestTo(sun[column], { minutes: minutesOf(clock), isLiteral: true })] as const]
      : [];
  });
  return { date, sun, times: Object.fromEntries(times) };
}

/** A long table is judged on days spread through it, since a lone one would be a jump. */
export function shortFastIn(days: TableDays, site: Site): ShortFast | undefined {
  const dates = datesOf(days);
  const every = Math.ceil(dates.length / MOST_DAWNS);
  const late = dates.flatMap((date, at) => {
    const clock = days[date]?.sehriEnd ?? days[date]?.fajr;
    if (!clock || at % every !== 0) return [];
    const dawn = latestListedDawn(site, date);
    const end = nearestTo({ from: dawn, to: dawn }, { minutes: minutesOf(clock), isLiteral: true });
    return { date, minutes: Math.round(end - dawn) };
  });
  return late
    .filter(({ minutes }) => minutes > DAWN_SLACK)
    .sort((a, b) => b.minutes - a.minutes)[0];
}
