// The civil tabular calendar: months of 30 and 29 days in turn, and 11 leap days in 30 years.
import { fromDayNumber, toDayNumber } from './calendarDay';
import type { CalendarDay } from './calendarDay';

export const RAMADAN = 9;
export const SHAWWAL = 10;
export const MAX_HIJRI_ADJUST = 2;

/** 1 Muharram 1, Friday 16 July 622 (Julian), in days since 1970-01-01. */
const EPOCH = -492148;

export type HijriDate = { year: number; month: number; day: number };

export type HijriOptions = {
  hijriAdjust: number;
  /** The Hijri years whose Ramadan has 29 days. */
  shortRamadans: readonly number[];
};

function monthStart(year: number, month: number, options: HijriOptions): number {
  const leapDays = Math.floor((3 + 11 * year) / 30);
  const tabular = EPOCH + 354 * (year - 1) + leapDays + Math.ceil(29.5 * (month - 1));
  const startsEarly = month === SHAWWAL && options.shortRamadans.includes(year);
  return tabular - options.hijriAdjust - (startsEarly ? 1 : 0);
}

export function toHijri(date: CalendarDay, options: HijriOptions): HijriDate {
  const dayNumber = toDayNumber(date);
  const year = Math.floor((30 * (dayNumber + options.hijriAdjust - EPOCH) + 10646) / 10631);
  let month = 12;
  while (monthStart(year, month, options) > dayNumber) month--;
  return { year, month, day: dayNumber - monthStart(year, month, options) + 1 };
}

export function firstOfMonth(year: number, month: number, options: HijriOptions): CalendarDay {
  return fromDayNumber(monthStart(year, month, options));
}
