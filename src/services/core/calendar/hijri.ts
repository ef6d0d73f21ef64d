import { IslamicUmalquraCalendar } from '@internationalized/date';
import type { AnyCalendarDate } from '@internationalized/date';
import { fromDayNumber, toDayNumber } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { onceForEach } from '../basics/onceForEach';

export const RAMADAN = 9;
export const SHAWWAL = 10;
export const DHUL_HIJJAH = 12;
export const MAX_HIJRI_ADJUST = 2;

export const HIJRI_CALENDARS = ['tabular', 'ummAlQura'] as const;
export type HijriCalendar = (typeof HIJRI_CALENDARS)[number];

export type HijriDate = { year: number; month: number; day: number };

/** By its civil date, so that no change of calendar or adjustment moves it. */
export type AnnouncedMonth = { year: number; month: number; first: CalendarDay };

export type HijriOptions = {
  hijriAdjust: number;
  announced?: readonly AnnouncedMonth[];
  /** The Hijri years whose Ramadan has 29 days, whatever the calendar says. */
  shortRamadans?: readonly number[];
  /** And those whose Ramadan has 30. */
  longRamadans?: readonly number[];
  calendar?: HijriCalendar;
};

/** 1 Muharram 1, Friday 16 July 622 (Julian), in days since 1970-01-01. */
const EPOCH = -492148;
const JULIAN_DAY_OF_1970 = 2440588;
const MEAN_MONTH = 10631 / 360;
/** No choice of date, calendar and adjustment lies further than this from the forecast. */
const FURTHEST_DAYS = 7;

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

function forecastStart(months: number, { calendar, hijriAdjust }: HijriOptions): number {
  return (calendar === 'ummAlQura' ? ummAlQuraStart : tabularStart)(months) - hijriAdjust;
}

/** A month whose first day the user has settled. */
type Settled = { months: number; start: number };

/** Earliest first. */
const settledMonths = onceForEach((options: HijriOptions): Settled[] => {
  const { announced = [], shortRamadans = [], longRamadans = [] } = options;
  const firsts = announced
    .map(({ year, month, first }) => ({
      months: monthNumber(year, month),
      start: toDayNumber(first),
    }))
    .filter(
      ({ months, start }) => Math.abs(start - forecastStart(months, options)) <= FURTHEST_DAYS,
    );
  const eids = [...shortRamadans, ...longRamadans].map((year) => {
    const months = monthNumber(year, RAMADAN);
    const start =
      firsts.find((one) => one.months === months)?.start ?? forecastStart(months, options);
    return { months: months + 1, start: start + (shortRamadans.includes(year) ? 29 : 30) };
  });
  return [...firsts, ...eids].sort((a, b) => a.months - b.months);
});

/** The nearest day to `start` that leaves 29 or 30 days for each month up to the settled one. */
function fitting(start: number, months: number, settled: Settled): number {
  const bounds = [29, 30].map((days) => settled.start + days * (months - settled.months));
  return Math.max(Math.min(...bounds), Math.min(Math.max(...bounds), start));
}

/** Counts the years that run from one Ramadan to the next. */
const fastingYearOf = (months: number): number => Math.floor((months - RAMADAN + 1) / 12);

/**
 * A settled month moves those beside it only until one has room. It never moves the start or the
 * end of a Ramadan but its own.
 */
function monthStart(months: number, options: HijriOptions): number {
  const settled = settledMonths(options);
  const after = settled.find((one) => one.months > months);
  const before = settled[(after ? settled.indexOf(after) : settled.length) - 1];
  const year = fastingYearOf(months);
  const boundsRamadan = monthOf(months) === RAMADAN || monthOf(months) === SHAWWAL;
  let start = forecastStart(months, options);
  if (after && !boundsRamadan && fastingYearOf(after.months - 1) === year) {
    start = fitting(start, months, after);
  }
  return before && fastingYearOf(before.months) === year ? fitting(start, months, before) : start;
}

export function isAnnounced(year: number, month: number, { announced }: HijriOptions): boolean {
  return announced?.some((one) => one.year === year && one.month === month) ?? false;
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
