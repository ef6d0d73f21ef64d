import { daysBetween } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';

/** By the day of the year, from 1, modulo the length: the same for everyone on a date. */
export function ofTheDay<Item>(list: readonly Item[], date: CalendarDay): Item | undefined {
  const dayOfYear = daysBetween(`${date.slice(0, 4)}-01-01`, date) + 1;
  return list[dayOfYear % list.length];
}
