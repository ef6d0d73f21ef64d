// The high-latitude rule applies only on days with no dawn, so times leap where it begins and ends.
import { DAY, MINUTE, addDays, daysBetween } from '../basics/calendarDay';
import type { CalendarDay, Instant } from '../basics/calendarDay';
import type { Almanac } from './almanac';
import { dayTimes } from './dayTimes';

const DAYS_AROUND = 3;
const NOTICEABLE = 15 * MINUTE;

/** Nearer the equator than this, the sun reaches every method's angle all year. */
const LOWEST_LATITUDE = 45;

export type Jump = { prayer: 'fajr' | 'isha'; date: CalendarDay; from: Instant; to: Instant };

/** The first leap within a few days of these dates. */
export function summerJump(
  { site, calculation }: Almanac,
  first: CalendarDay,
  last = first,
): Jump | undefined {
  if (Math.abs(site.lat) < LOWEST_LATITUDE) return undefined;
  const days = Array.from(
    { length: daysBetween(first, last) + 2 * DAYS_AROUND + 1 },
    (_, index) => {
      const date = addDays(first, index - DAYS_AROUND);
      return { date, times: dayTimes(site, date, calculation) };
    },
  );
  for (const prayer of ['fajr', 'isha'] as const) {
    for (const [index, { date, times }] of days.entries()) {
      const [before, after] = [days[index - 1]?.times[prayer], times[prayer]];
      if (!before || before.estimated === after.estimated) continue;
      if (Math.abs(after.at - before.at - DAY) < NOTICEABLE) continue;
      return { prayer, date, from: before.at, to: after.at };
    }
  }
  return undefined;
}
