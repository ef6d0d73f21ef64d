import { addDays } from '../basics/calendarDay';
import type { CalendarDay, Instant } from '../basics/calendarDay';
import { dateIn } from '../basics/zones';
import type { Almanac } from './almanac';
import { dayTimes } from './dayTimes';
import { PRAYERS } from './prayers';
import type { Prayer } from './prayers';
import type { DayTimes } from './types';

export type NextPrayer = { prayer: Prayer; at: Instant; date: CalendarDay; times: DayTimes };

/** Neighbouring days count too: Isha can come after midnight, and Fajr before it. */
export function nextPrayer(now: Instant, { site, calculation }: Almanac): NextPrayer {
  const today = dateIn(site.timezone, now);
  return [-1, 0, 1, 2]
    .flatMap((days) => {
      const date = addDays(today, days);
      const times = dayTimes(site, date, calculation);
      return PRAYERS.map((prayer) => ({ prayer, at: times[prayer].at, date, times }));
    })
    .filter(({ at }) => at > now)
    .reduce((soonest, other) => (other.at < soonest.at ? other : soonest));
}
