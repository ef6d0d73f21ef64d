// What Maghrib begins: the iftar, and the night of the next date.
import { MINUTE, addDays } from '../basics/calendarDay';
import type { CalendarDay, Instant } from '../basics/calendarDay';
import { dateIn } from '../basics/zones';
import { toHijri } from '../calendar/hijri';
import type { HijriDate } from '../calendar/hijri';
import type { Almanac } from '../times/almanac';
import { dayTimes } from '../times/dayTimes';
import { fastOn } from './ownFast';
import type { OwnFast } from './ownFast';

const IFTAR_HOLD = 30 * MINUTE;

/** The date whose Maghrib is the next to come. */
export function dateBegun(now: Instant, { site, calculation }: Almanac): CalendarDay {
  // Yesterday's Maghrib can fall after midnight.
  let date = addDays(dateIn(site.timezone, now), -1);
  while (dayTimes(site, date, calculation).maghrib.at <= now) date = addDays(date, 1);
  return date;
}

/** The first date on which a fast can still be begun. In the small hours, that is today. */
export function dateOfNextSehri(now: Instant, almanac: Almanac): CalendarDay {
  const date = dateBegun(now, almanac);
  const { sehriEnd } = dayTimes(almanac.site, date, almanac.calculation);
  return now < sehriEnd.at ? date : addDays(date, 1);
}

/** From Maghrib until Fajr, the Hijri date whose night it is. */
export function nightAt(now: Instant, almanac: Almanac): HijriDate | undefined {
  const date = dateBegun(now, almanac);
  const { fajr } = dayTimes(almanac.site, date, almanac.calculation);
  return now < fajr.at ? toHijri(date, almanac.calendar) : undefined;
}

/** The fast that ended within the last half hour, unless the next has already begun. */
export function fastJustEnded(now: Instant, almanac: Almanac): OwnFast | undefined {
  const { site, calculation } = almanac;
  const next = dateBegun(now, almanac);
  const date = addDays(next, -1);
  if (now >= dayTimes(site, date, calculation).maghrib.at + IFTAR_HOLD) return undefined;
  if (now >= dayTimes(site, next, calculation).sehriEnd.at) return undefined;
  return fastOn(date, almanac);
}
