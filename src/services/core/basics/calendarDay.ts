export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** `YYYY-MM-DD`: a day on a calendar, with no zone. */
export type CalendarDay = string;

/** Epoch milliseconds. */
export type Instant = number;

/** Days since 1970-01-01. */
export function toDayNumber(date: CalendarDay): number {
  return Date.parse(date) / DAY;
}

export function fromDayNumber(dayNumber: number): CalendarDay {
  return new Date(dayNumber * DAY).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDay, days: number): CalendarDay {
  return fromDayNumber(toDayNumber(date) + days);
}

export function weekFrom(first: CalendarDay): CalendarDay[] {
  return Array.from({ length: 7 }, (_, days) => addDays(first, days));
}

export function daysBetween(from: CalendarDay, to: CalendarDay): number {
  return toDayNumber(to) - toDayNumber(from);
}

/** An opening checks thousands of dates, and these need no `Date`. */
const DAY_OF_ANY_MONTH = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])$/;

/** For text from outside: whether it names a real day. */
export function isCalendarDay(text: string): boolean {
  if (DAY_OF_ANY_MONTH.test(text)) return true;
  // Some engines read 30 February as a day in March.
  return /^\d{4}-\d\d-\d\d$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

export const FRIDAY = 5;

/** Sunday is 0. */
export function weekdayOf(date: CalendarDay): number {
  return new Date(date).getUTCDay();
}
