// Any month of either calendar, as a sheet for the notice board has it.
import { MINUTE, addDays } from '../basics/calendarDay';
import type { CalendarDay, Instant } from '../basics/calendarDay';
import { zoneOffset } from '../basics/zones';
import { toHijri } from '../calendar/hijri';
import type { HijriOptions } from '../calendar/hijri';
import { daysOfMonth, isCalendarYear } from '../calendar/monthGrid';
import type { Almanac } from '../times/almanac';
import { congregationsOn } from '../times/congregations';
import { hasImsak } from '../times/dayTimes';
import { TIME_NAMES } from '../times/prayers';
import { COLUMNS, clockOf } from '../times/tableDay';
import type { TableDay, TableDays } from '../times/tableDay';
import { timesOn } from '../times/timesOn';

export const MONTH_KINDS = ['gregorian', 'hijri'] as const;
export type MonthKind = (typeof MONTH_KINDS)[number];

/** Its year tells which calendar it is of. */
export type Month = { year: number; month: number };

export function kindOf({ year }: Month): MonthKind | undefined {
  if (year >= 2000 && year <= 2099) return 'gregorian';
  return isCalendarYear(year) ? 'hijri' : undefined;
}

/** `2027-02` or `1448-09` */
export const monthKey = ({ year, month }: Month): string =>
  `${year}-${`${month}`.padStart(2, '0')}`;

export function parseMonth(key = ''): Month | undefined {
  const [, year, month] = /^(\d{4})-(0[1-9]|1[0-2])$/.exec(key) ?? [];
  const parsed = { year: Number(year), month: Number(month) };
  return kindOf(parsed) && parsed;
}

export function monthOf(date: CalendarDay, kind: MonthKind, calendar: HijriOptions): Month {
  if (kind === 'hijri') return toHijri(date, calendar);
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)) };
}

export function datesIn(month: Month, calendar: HijriOptions): CalendarDay[] {
  if (kindOf(month) === 'hijri') return daysOfMonth(month, calendar).map(({ date }) => date);
  const key = monthKey(month);
  const longest = Array.from({ length: 31 }, (_, days) => addDays(`${key}-01`, days));
  return longest.filter((date) => date.startsWith(key));
}

export const clockAt = (at: Instant, zone: string): string =>
  clockOf((at + zoneOffset(zone, at)) / MINUTE);

/** Those that fit their prayer's time. */
export function congregationClocks(date: CalendarDay, almanac: Almanac): TableDay['congregation'] {
  const clocks = congregationsOn(date, almanac)
    .filter(({ misfit }) => !misfit)
    .map(({ slot, at }) => [slot, clockAt(at, almanac.site.timezone)]);
  return clocks.length > 0 ? Object.fromEntries(clocks) : undefined;
}

/** The six times of each date, its congregations, and the end of sehri if the month sets it apart. */
export function sheetDays(dates: CalendarDay[], almanac: Almanac): TableDays {
  const { site, calculation } = almanac;
  const rowOn = (date: CalendarDay): TableDay | undefined => calculation.table?.days[date];
  const all = dates.map((date) => ({ date, times: timesOn(date, almanac) }));
  const hasSehri = all.some(({ date, times }) => hasImsak(times) || rowOn(date)?.sehriEnd);
  const days = all.map(({ date, times }) => {
    const starts = (hasSehri ? COLUMNS : TIME_NAMES).map((column) => [
      column,
      clockAt(times[column].at, site.timezone),
    ]);
    const congregation = congregationClocks(date, almanac);
    return [date, { ...Object.fromEntries(starts), ...(congregation && { congregation }) }];
  });
  return Object.fromEntries(days);
}
