import { addDays, daysBetween } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { RAMADAN, SHAWWAL, firstOfMonth, toHijri } from '../calendar/hijri';
import type { HijriOptions } from '../calendar/hijri';
import type { Almanac } from '../times/almanac';
import { dayTimes } from '../times/dayTimes';
import type { DayTimes } from '../times/types';

/** Its night begins at the iftar of the fast before it. */
export const FIRST_OF_LAST_TEN = 21;

export type Ramadan = { year: number; start: CalendarDay; eid: CalendarDay };

/** Sehri ends at `times.sehriEnd`, and iftar is at `times.maghrib`. */
export type Fast = { number: number; date: CalendarDay; times: DayTimes };

export function ramadanOf(year: number, calendar: HijriOptions): Ramadan {
  return {
    year,
    start: firstOfMonth(year, RAMADAN, calendar),
    eid: firstOfMonth(year, SHAWWAL, calendar),
  };
}

export function isShort({ start, eid }: Ramadan): boolean {
  return daysBetween(start, eid) === 29;
}

/** Whether the user has said how many days it has. */
export function isLengthStated(year: number, calendar: HijriOptions): boolean {
  return [calendar.shortRamadans, calendar.longRamadans].some((years) => years?.includes(year));
}

/** The current or next Ramadan. It stays current on Eid. */
export function ramadanFor(date: CalendarDay, calendar: HijriOptions): Ramadan {
  const thisYears = ramadanOf(toHijri(date, calendar).year, calendar);
  return date <= thisYears.eid ? thisYears : ramadanOf(thisYears.year + 1, calendar);
}

/** For thousands of dates in order: it asks the calendar once for each year. */
export function ramadanTest(calendar: HijriOptions): (date: CalendarDay) => boolean {
  let known: (Ramadan & { from: CalendarDay }) | undefined;
  return (date) => {
    if (!known || date < known.from || date > known.eid)
      known = { ...ramadanFor(date, calendar), from: date };
    return date >= known.start && date < known.eid;
  };
}

export function fastsOf({ start, eid }: Ramadan, { site, calculation }: Almanac): Fast[] {
  return Array.from({ length: daysBetween(start, eid) }, (_, index) => {
    const date = addDays(start, index);
    return { number: index + 1, date, times: dayTimes(site, date, calculation) };
  });
}
