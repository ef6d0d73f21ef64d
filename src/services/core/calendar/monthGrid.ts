import { addDays, daysBetween, weekdayOf } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { COMMON_EVENTS, occurrenceIn } from './events';
import type { IslamicEvent, Occurrence } from './events';
import { firstOfMonth } from './hijri';
import type { HijriOptions } from './hijri';

export type HijriMonth = { year: number; month: number };

/** The whole Hijri years within 2000–2100, for which zone rules are bundled. */
const FIRST_YEAR = 1421;
const LAST_YEAR = 1522;

export function isCalendarYear(year: number): boolean {
  return Number.isInteger(year) && year >= FIRST_YEAR && year <= LAST_YEAR;
}

export function addMonths({ year, month }: HijriMonth, months: number): HijriMonth {
  const count = year * 12 + month - 1 + months;
  return { year: Math.floor(count / 12), month: (count % 12) + 1 };
}

export type GridDay = {
  day: number;
  date: CalendarDay;
  /** The event that bears this date, or the night that begins on its evening. */
  occurrence?: Occurrence;
};

export function daysOfMonth(
  shown: HijriMonth,
  calendar: HijriOptions,
  events: readonly IslamicEvent[] = COMMON_EVENTS,
): GridDay[] {
  const next = addMonths(shown, 1);
  const first = firstOfMonth(shown.year, shown.month, calendar);
  const length = daysBetween(first, firstOfMonth(next.year, next.month, calendar));
  const occurrences = events
    .filter(({ month }) => month === shown.month)
    .map((event) => occurrenceIn(shown.year, event, calendar));
  return Array.from({ length }, (_, index) => {
    const date = addDays(first, index);
    const occurrence = occurrences.find((one) => one.date === date || one.beginsOn === date);
    return { day: index + 1, date, occurrence };
  });
}

/** Rows of seven, with gaps before the first day and after the last. */
export function inWeeks(days: GridDay[], firstWeekday: number): (GridDay | undefined)[][] {
  const gaps = days[0] ? (weekdayOf(days[0].date) - firstWeekday + 7) % 7 : 0;
  return Array.from({ length: Math.ceil((gaps + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, column) => days[week * 7 + column - gaps]),
  );
}
