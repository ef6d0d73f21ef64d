import { daysBetween } from '../core/basics/calendarDay';
import type { CalendarDay, Instant } from '../core/basics/calendarDay';
import { dateIn } from '../core/basics/zones';
import type { Occurrence } from '../core/calendar/events';
import type { HijriMonth } from '../core/calendar/monthGrid';
import { formatDayAndYear } from './format';
import { strings } from './language';

/** "Ramadan 1448" */
export function formatHijriMonth({ year, month }: HijriMonth): string {
  const t = strings();
  return t.calendar.month(t.hijriMonths[month - 1] ?? '', year);
}

function gregorian(date: CalendarDay): { year: number; month: string; day: number } {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  return { year, month: strings().shortMonths[month - 1] ?? '', day };
}

export function dayOfMonth(date: CalendarDay): number {
  return gregorian(date).day;
}

/** "8 Feb" */
export function formatDayOfMonth(date: CalendarDay): string {
  const { day, month } = gregorian(date);
  return strings().calendar.dayOfMonth(day, month);
}

/** "Feb – Mar 2027", "Dec 2026 – Jan 2027" or "Jan 2028" */
export function formatMonthSpan(from: CalendarDay, to: CalendarDay): string {
  const t = strings().calendar;
  const [first, last] = [gregorian(from), gregorian(to)];
  const end = t.month(last.month, last.year);
  if (first.month === last.month) return end;
  return t.span(first.year === last.year ? first.month : t.month(first.month, first.year), end);
}

/** "Mon 8 Feb 2027", or for a night "Evening of Fri 5 Mar 2027" */
export function formatEventDate(
  { event, beginsOn }: Occurrence,
  format: (date: CalendarDay) => string = formatDayAndYear,
): string {
  return event.isNight ? strings().calendar.eveningOf(format(beginsOn)) : format(beginsOn);
}

/** "Tonight", "Tomorrow" or "In 12 days". Undefined once the day on which it began is over. */
export function formatTimeToEvent(
  { event, beginsOn }: Occurrence,
  today: CalendarDay,
): string | undefined {
  const t = strings().calendar;
  const days = daysBetween(today, beginsOn);
  if (days < 0) return undefined;
  return [event.isNight ? t.tonight : t.today, t.tomorrow][days] ?? t.inDays(days);
}

/** Says so if one of `date`'s times falls outside that date on the clock. */
export function formatMidnightNote(
  at: Instant,
  date: CalendarDay,
  zone: string,
): string | undefined {
  const onClock = dateIn(zone, at);
  if (onClock === date) return undefined;
  return onClock > date ? strings().moments.afterMidnight : strings().moments.beforeMidnight;
}
