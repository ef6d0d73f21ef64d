import { addDays, daysBetween } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { firstOfMonth, toHijri } from './hijri';
import type { HijriOptions } from './hijri';

/** In the order of the Hijri year. */
export const EVENTS = [
  { id: 'newYear', month: 1, day: 1, isNight: false },
  { id: 'ashura', month: 1, day: 10, isNight: false },
  { id: 'arbain', month: 2, day: 20, isNight: false },
  { id: 'mawlid', month: 3, day: 12, isNight: false },
  { id: 'israMiraj', month: 7, day: 27, isNight: true },
  { id: 'midShaban', month: 8, day: 15, isNight: true },
  { id: 'ramadan', month: 9, day: 1, isNight: false },
  { id: 'night19', month: 9, day: 19, isNight: true },
  { id: 'night21', month: 9, day: 21, isNight: true },
  { id: 'lastTenNights', month: 9, day: 21, isNight: true },
  { id: 'night23', month: 9, day: 23, isNight: true },
  { id: 'night27', month: 9, day: 27, isNight: true },
  { id: 'eidAlFitr', month: 10, day: 1, isNight: false },
  { id: 'arafah', month: 12, day: 9, isNight: false },
  { id: 'eidAlAdha', month: 12, day: 10, isNight: false },
  { id: 'ghadir', month: 12, day: 18, isNight: false },
] as const;

export type IslamicEvent = (typeof EVENTS)[number];
export type EventId = IslamicEvent['id'];

export const EVENT_IDS: EventId[] = EVENTS.map(({ id }) => id);

const SHIA_EVENTS: EventId[] = ['arbain', 'night19', 'night21', 'night23', 'ghadir'];

/** What everyone is shown. */
export const COMMON_EVENTS = EVENTS.filter(({ id }) => !SHIA_EVENTS.includes(id));

export type Occurrence = {
  event: IslamicEvent;
  /** The Hijri year. */
  year: number;
  /** The day that bears the event's Hijri date. */
  date: CalendarDay;
  /** `date`, but for a night the day before, at whose Maghrib it begins. */
  beginsOn: CalendarDay;
};

export function findEvent(id: string | undefined): IslamicEvent | undefined {
  return EVENTS.find((event) => event.id === id);
}

export function occurrenceIn(
  year: number,
  event: IslamicEvent,
  calendar: HijriOptions,
): Occurrence {
  const date = addDays(firstOfMonth(year, event.month, calendar), event.day - 1);
  return { event, year, date, beginsOn: event.isNight ? addDays(date, -1) : date };
}

/** The first whose `date` is `from` or later: a night still runs in the small hours of its date. */
export function nextOccurrence(
  event: IslamicEvent,
  from: CalendarDay,
  calendar: HijriOptions,
): Occurrence {
  const thisYears = occurrenceIn(toHijri(from, calendar).year, event, calendar);
  return thisYears.date >= from ? thisYears : occurrenceIn(thisYears.year + 1, event, calendar);
}

/** The next occurrence of each event, soonest first. */
export function upcomingEvents(
  from: CalendarDay,
  calendar: HijriOptions,
  events: readonly IslamicEvent[] = COMMON_EVENTS,
): Occurrence[] {
  return events
    .map((event) => nextOccurrence(event, from, calendar))
    .sort((a, b) => daysBetween(b.date, a.date));
}
