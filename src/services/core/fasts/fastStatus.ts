import type { Instant } from '../basics/calendarDay';
import { dateIn, instantIn } from '../basics/zones';
import type { Almanac } from '../times/almanac';
import { dateBegun } from './afterMaghrib';
import { fastOn } from './ownFast';
import type { OwnFast } from './ownFast';
import { ramadanFor } from './ramadan';
import type { Ramadan } from './ramadan';

/** `off` is a day of Ramadan that is marked as no fast. */
export type FastStatus = { ramadan: Ramadan } & (
  | { phase: 'waiting'; startsAt: Instant; fast?: undefined }
  | { phase: 'sehri' | 'fasting'; fast: OwnFast }
  | { phase: 'eid' | 'off'; fast?: undefined }
);

/** Where `now` stands in the year of fasting. After each Maghrib it looks to the next day. */
export function fastStatus(now: Instant, almanac: Almanac): FastStatus {
  const { site, calendar } = almanac;
  const today = dateIn(site.timezone, now);
  const ramadan = ramadanFor(today, calendar);
  const date = dateBegun(now, almanac);
  // The clock can reach Ramadan before the Maghrib that begins it.
  const isLateEve = date < ramadan.start && today >= ramadan.start;

  const fast = fastOn(date, almanac) ?? (isLateEve ? fastOn(ramadan.start, almanac) : undefined);
  if (fast) return { phase: now < fast.times.sehriEnd.at ? 'sehri' : 'fasting', ramadan, fast };
  if (date >= ramadan.eid) return { phase: 'eid', ramadan };
  if (date >= ramadan.start || isLateEve) return { phase: 'off', ramadan };
  return { phase: 'waiting', ramadan, startsAt: instantIn(site.timezone, ramadan.start) };
}
