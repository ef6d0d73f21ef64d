// What is special about a moment of the year.
import { HOUR, addDays } from '../basics/calendarDay';
import type { CalendarDay, Instant } from '../basics/calendarDay';
import { dateIn, instantIn, zoneOffset } from '../basics/zones';
import { EVENTS } from '../calendar/events';
import { RAMADAN, SHAWWAL, toHijri } from '../calendar/hijri';
import type { HijriOptions } from '../calendar/hijri';
import type { Almanac } from '../times/almanac';
import { EIDS } from '../times/slots';
import { dateBegun, nightAt } from './afterMaghrib';
import { FIRST_OF_LAST_TEN } from './ramadan';

const RAJAB = 7;
export const SHABAN = 8;
const DAYS_OF_SHAWWAL = 7;

/** From Rajab, when timetables are printed, until a week into Shawwal. */
export function isInSeason(date: CalendarDay, calendar: HijriOptions): boolean {
  const { month, day } = toHijri(date, calendar);
  return month === SHAWWAL ? day <= DAYS_OF_SHAWWAL : month >= RAJAB && month <= RAMADAN;
}

const DAYS = [...EIDS, 'arafah', 'ashura'] as const;

export type Occasion = { id: (typeof DAYS)[number] | 'oddNight'; date: CalendarDay };

/** An Eid lasts from the Maghrib before it until midnight. */
export function occasionAt(now: Instant, almanac: Almanac): Occasion | undefined {
  const { site, calendar } = almanac;
  const among = (ids: readonly Occasion['id'][], date: CalendarDay): Occasion | undefined => {
    const { month, day } = toHijri(date, calendar);
    const id = ids.find((each) =>
      EVENTS.some((event) => event.id === each && event.month === month && event.day === day),
    );
    return id && { id, date };
  };
  const date = dateBegun(now, almanac);
  const night = nightAt(now, almanac);
  if (night?.month === RAMADAN && night.day >= FIRST_OF_LAST_TEN && night.day % 2 === 1)
    return { id: 'oddNight', date };
  return among(EIDS, date) ?? among(DAYS, dateIn(site.timezone, now));
}

/** `tonight` until they have changed. */
export type ClockChange = { direction: 'forward' | 'back'; when: 'today' | 'tonight' };

/** Clocks change at night, so it is told from the Maghrib before, and through the day after. */
export function clockChangeAt(now: Instant, almanac: Almanac): ClockChange | undefined {
  const zone = almanac.site.timezone;
  const today = dateIn(zone, now);
  const offsetOn = (date: CalendarDay): number =>
    zoneOffset(zone, instantIn(zone, date, 12 * HOUR));
  const shiftBefore = (date: CalendarDay): number => offsetOn(date) - offsetOn(addDays(date, -1));
  const date = [today, dateBegun(now, almanac)].find((day) => day >= today && shiftBefore(day));
  if (!date) return undefined;
  return {
    direction: shiftBefore(date) > 0 ? 'forward' : 'back',
    when: zoneOffset(zone, now) === offsetOn(date) ? 'today' : 'tonight',
  };
}
