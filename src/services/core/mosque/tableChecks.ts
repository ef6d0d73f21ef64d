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
const SPREAD_DAYS = 31;
/** From one day's change to the next, rounding alone can make this much. */
const BEND_MINUTES = 2;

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
  const drifts = days.map(({ times, sun }) =>
    COLUMNS.map((column) => (times[column] ?? NaN) - sun[column].anchor),
  );
  const byNumber = new Map(numbers.map((number, at) => [number, drifts[at]]));
  return days.flatMap((day, at) => {
    const near = [-2, -1, 0, 1, 2].map((by) => byNumber.get((numbers[at] as number) + by));
    const jumping = COLUMNS.filter((column, index) => {
      const drift = (by: number): number => near[by + 2]?.[index] ?? NaN;
      const own = drift(0);
      const before = drift(-1);
      const after = drift(1);
      // Nearly every time ends here.
      if (Number.isNaN(own) || Math.abs(own - before) + Math.abs(own - after) <= JUMP_MINUTES)
        return false;
      const [earlier, later] = [drift(-2), drift(2)];
      const isApart = (a: number, b: number): boolean =>
        Math.abs(a - b) <= JUMP_MINUTES &&
        Math.min(Math.abs(own - a), Math.abs(own - b)) > JUMP_MINUTES &&
        // An imsak that strays early, beside a sound Fajr, costs no one a fast.
        !(column === 'sehriEnd' && day.times.fajr !== undefined && own < a);
      // At either end a change of rule looks like a jump, and Isha's changes with Ramadan.
      const isFirst = column !== 'isha' && Number.isNaN(earlier) && Number.isNaN(before);
      const isLast = column !== 'isha' && Number.isNaN(after) && Number.isNaN(later);
      return (
        isApart(before, after) ||
        isApart(before, later) ||
        isApart(earlier, after) ||
        (isFirst && isApart(after, later)) ||
        (isLast && isApart(before, earlier))
      );
    });
    return jumping.map((column) => faultOf(day, 'jump', column));
  });
}

/** A saved day, as the checks take it. */
export function dayOf(
  site: Site,
  date: CalendarDay,
  days: TableDays,
  sun = sunOn(site, date),
): Day {
  const times: Day['times'] = {};
  for (const column of COLUMNS) {
    const clock = days[date]?.[column];
    if (clock)
      times[column] = nearestTo(sun[column], { minutes: minutesOf(clock), isLiteral: true });
  }
  return { date, sun, times };
}

/** Days that speak for a long table's fasts: some spread through it, and each where it bends. */
export function tellingDates(days: TableDays): CalendarDay[] {
  const dates = datesOf(days);
  const every = Math.ceil(dates.length / SPREAD_DAYS);
  const ends = [
    dates.map((date) => days[date]?.sehriEnd ?? days[date]?.fajr),
    dates.map((date) => days[date]?.maghrib),
  ].map((clocks) => clocks.map((clock) => (clock ? minutesOf(clock) : undefined)));
  const bendsAt = (times: (number | undefined)[], at: number): boolean => {
    const [before, own, after] = [times[at - 1], times[at], times[at + 1]];
    if (own === undefined) return false;
    return !before || !after || Math.abs(before - 2 * own + after) > BEND_MINUTES;
  };
  return dates.filter((_, at) => at % every === 0 || ends.some((times) => bendsAt(times, at)));
}

export function shortFastIn(days: TableDays, site: Site): ShortFast | undefined {
  const late = tellingDates(days).flatMap((date) => {
    const clock = days[date]?.sehriEnd ?? days[date]?.fajr;
    if (!clock) return [];
    const dawn = latestListedDawn(site, date);
    const end = nearestTo({ from: dawn, to: dawn }, { minutes: minutesOf(clock), isLiteral: true });
    return { date, minutes: Math.round(end - dawn) };
  });
  return late
    .filter(({ minutes }) => minutes > DAWN_SLACK)
    .sort((a, b) => b.minutes - a.minutes)[0];
}
