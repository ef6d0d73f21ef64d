import { daysBetween } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';
import { dateIn, instantIn } from '../basics/zones';
import type { Almanac } from '../times/almanac';
import { dayTimes } from '../times/dayTimes';
import { dateBegun } from './afterMaghrib';
import { ramadanFor } from './ramadan';
import type { Fast, Ramadan } from './ramadan';

/** While `waiting`, there is a `fast` only on the eve. */
export type FastStatus = { ramadan: Ramadan } & (
  | { phase: 'waiting'; startsAt: Instant; fast?: Fast }
  | { phase: 'sehri' | 'fasting'; fast: Fast }
  | { phase: 'eid'; fast?: undefined }
);

/** Where `now` stands in the year of fasting. After each iftar it looks to the next day. */
export function fastStatus(now: Instant, almanac: Almanac): FastStatus {
  const { site, calculation, calendar } = almanac;
  const today = dateIn(site.timezone, now);
  const ramadan = ramadanFor(today, calendar);

  const date = dateBegun(now, almanac);
  const times = dayTimes(site, date, calculation);

  if (date >= ramadan.eid) return { phase: 'eid', ramadan };

  const fast = { number: daysBetween(ramadan.start, date) + 1, date, times };
  const startsAt = instantIn(site.timezone, ramadan.start);
  if (fast.number < 1) {
    if (now < startsAt) return { phase: 'waiting', ramadan, startsAt };
    const firstTimes = dayTimes(site, ramadan.start, calculation);
    return { phase: 'sehri', ramadan, fast: { number: 1, date: ramadan.start, times: firstTimes } };
  }
  if (now >= times.sehriEnd.at) return { phase: 'fasting', ramadan, fast };
  if (now < startsAt) return { phase: 'waiting', ramadan, startsAt, fast };
  return { phase: 'sehri', ramadan, fast };
}

/** The instant that Today's card counts down to. */
export function countdownEnd(status: FastStatus): Instant | undefined {
  if (status.phase === 'waiting') return status.startsAt;
  return status.fast?.times[status.phase === 'sehri' ? 'sehriEnd' : 'maghrib'].at;
}
