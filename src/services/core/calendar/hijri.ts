import { IslamicUmalquraCalendar } from '@internationalized/date';
import type { AnyCalendarDate } from '@internationalized/date';
import { fromDayNumber, toDayNumber } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';

export const RAMADAN = 9;
export const SHAWWAL = 10;
export const MAX_HIJRI_ADJUST = 2;

export const HIJRI_CALENDARS = ['tabular', 'ummAlQura'] as const;
export type HijriCalendar = (typeof HIJRI_CALENDARS)[number];

export type HijriDate = { year: number; month: number; day: number };

export type HijriOptions = {
  hijriAdjust: number;
  /** The Hijri years whose Ramadan has 29 days, whatever the calendar says. */
  shortRamadans: readonly number[];
  /** And those whose Ramadan has 30. */
  longRamadans?: readonly number[];
  calendar?: HijriCalendar;
};

/** 1 Muharram 1, Friday 16 July 622 (Julian), in days since 1970-01-01. */
const EPOCH = -492148;
const JULIAN_DAY_OF_1970 = 2440588;
const MEAN_MONTH = 10631 / 360;

// Months are counted from Muharram of the year 1, and days from 1970-01-01.
const monthNumber = (year: number, month: number): number => 12 * (year - 1) + month - 1;
const yearOf = (months: number): number => Math.floor(months / 12) + 1;
const monthOf = (months: number): number => (months % 12) + 1;
const monthNear = (dayNumber: number): number => Math.floor((dayNumber - EPOCH) / MEAN_MONTH);

/** The civil tabular calendar: months of 30 and 29 days in turn, and 11 leap days in 30 years. */
function tabularStart(months: number): number {
  const year = yearOf(months);
  const leapDays = Math.floor((3 + 11 * year) / 30);
  return EPOCH + 354 * (year - 1) + leapDays + Math.ceil(29.5 * (months % 12));
}

let ummAlQura: IslamicUmalquraCalendar | undefined;
const ummAlQuraStarts = new Map<number, number>();

function ummAlQuraStart(months: number): number {
  let start = ummAlQuraStarts.get(months);
  if (start === undefined) {
    ummAlQura ??= new IslamicUmalquraCalendar();
    const first = { year: yearOf(months), month: monthOf(months), day: 1 } as AnyCalendarDate;
    start = ummAlQura.toJulianDay(first) - JULIAN_DAY_OF_1970;
    ummAlQuraStarts.set(months, start);
  }
  return start;
}

/** A Ramadan of another length moves the months after it, until one of them has room. */
function monthStart(months: number, options: HijriOptions): number {
  const forecastOf = options.calendar === 'ummAlQura' ? ummAlQuraStart : tabularStart;
  const year = yearOf(months - RAMADAN);
  const isShort = options.shortRamadans.includes(year);
  if (!isShort && !options.longRamadans?.includes(year)) {
    return forecastOf(months) - options.hijriAdjust;
  }
  const ramadan = monthNumber(year, RAMADAN);
  let start = forecastOf(ramadan) + (isShort ? 29 : 30);
  for (let later = ramadan + 2; later <= months; later++) {
    start = Math.max(start + 29, Math.min(start + 30, forecastOf(later)));
  }
  return start - options.hijriAdjust;
}

export function toHijri(date: CalendarDay, options: HijriOptions): HijriDate {
  const dayNumber = toDayNumber(date);
  let months = monthNear(dayNumber) + 1;
  while (monthStart(months, options) > dayNumber) months--;
  const day = dayNumber - monthStart(months, options) + 1;
  return { year: yearOf(months), month: monthOf(months), day };
}

/** A month past 12 runs on into the next year. */
export function firstOfMonth(year: number, month: number, options: HijriOptions): CalendarDay {
  return fromDayNumber(monthStart(monthNumber(year, month), options));
}

export function isUmmAlQuraRamadan(dayNumber: number): boolean {
  const ramadan = monthNumber(yearOf(monthNear(dayNumber)), RAMADAN);
  return dayNumber >= ummAlQuraStart(ramadan) && dayNumber < ummAlQuraStart(ramadan + 1);
}
