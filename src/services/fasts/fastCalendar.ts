import type { Instant } from '../core/basics/calendarDay';
import { calendarFile } from '../core/calendar/calendarFile';
import type { CalendarEvent } from '../core/calendar/calendarFile';
import type { Fast, Ramadan } from '../core/fasts/ramadan';
import { dayTimes } from '../core/times/dayTimes';
import { withDigits } from '../i18n/digits';
import { strings } from '../i18n/language';
import { monthNotes, sourceLine } from '../mosque/tableText';
import { outsideName } from '../places/outsideName';
import type { PlaceAlmanac } from '../times/almanac';

export const SEHRI_ALERT_MINUTES = 30;
const LONGEST_RAMADAN = 30;

/** Events are known by their fast, so a second file moves them whatever has changed. */
export function fastCalendar(
  ramadan: Ramadan,
  fasts: Fast[],
  { site, calculation }: PlaceAlmanac,
  now: Instant,
): string {
  const t = strings();
  const eventsOf = (fast: Fast): CalendarEvent[] => {
    const { number, times } = fast;
    const id = (kind: string): string => `${kind}-${ramadan.year}-${number}@ramadan-prayer-time`;
    const notes = [sourceLine(calculation, [fast]), ...monthNotes(calculation, [fast])];
    const shared = { place: outsideName(site), notes: notes.map((note) => withDigits(note)) };
    return [
      {
        ...shared,
        id: id('sehri'),
        at: times.sehriEnd.at,
        title: withDigits(t.shareMonth.sehriEvent(number)),
        alertMinutesBefore: SEHRI_ALERT_MINUTES,
      },
      {
        ...shared,
        id: id('iftar'),
        at: times.maghrib.at,
        title: withDigits(t.shareMonth.iftarEvent(number)),
        alertMinutesBefore: 0,
      },
    ];
  };
  const events = fasts.flatMap(eventsOf);
  // An earlier file may have had a thirtieth fast, on what is now Eid.
  if (fasts.length < LONGEST_RAMADAN) {
    const times = dayTimes(site, ramadan.eid, calculation);
    const withdrawn = eventsOf({ number: LONGEST_RAMADAN, date: ramadan.eid, times });
    events.push(...withdrawn.map((event) => ({ ...event, alertMinutesBefore: undefined })));
  }
  return calendarFile(withDigits(t.share.heading(ramadan.year, outsideName(site))), events, now);
}
