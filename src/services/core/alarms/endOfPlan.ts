// How long the pending notices last, and the reminders to open the app before they end.
import { DAY, HOUR, addDays } from '../basics/calendarDay';
import type { CalendarDay, Instant } from '../basics/calendarDay';
import { dateIn, instantIn } from '../basics/zones';
import { byTime } from './notices';
import type { Alert, SystemLimits } from './notices';

const NOON = 12 * HOUR;
/** Longer than lies between the white days, or than a month of no fasting. */
const LONG_WAIT = 60 * DAY;

/**
 * Days after the last that is set. Android forgets what it missed by over a day, so for a phone
 * that was off, one of these must lie ahead. Any delivery moves them all on.
 */
const ANDROID_REMINDER_DAYS = [-1, 2, 4, 8, 16, 32];

export const MAX_REMINDERS = { android: ANDROID_REMINDER_DAYS.length, ios: 2, browser: 0 };

/** The first ring that is not set: of any alarm, and of sehri. */
export type FirstUnset = { any: Instant; sehri: Instant };

export function firstUnset(unset: Alert[]): FirstUnset {
  const first = (alerts: Alert[]): Instant => Math.min(...alerts.map(({ at }) => at));
  return {
    any: first(unset.filter(({ kind }) => kind !== 'repeat')),
    sehri: first(unset.filter(({ kind }) => kind === 'sehri')),
  };
}

/** At midday, because a reminder at the hour of an alarm would be slept through. */
function remindersAround(gap: Instant, days: number[], zone: string): Alert[] {
  const lastDay = addDays(dateIn(zone, gap), -1);
  const noonOn = (date: CalendarDay): Instant => instantIn(zone, date, NOON);
  return days
    .map((after) => addDays(lastDay, after))
    .map((date) => ({
      id: `reminder-${date}`,
      alarm: 'reminder',
      kind: 'reminder',
      anchor: 'clock',
      date,
      at: noonOn(date),
      eventAt: noonOn(lastDay),
      staleAt: noonOn(date) + 2 * DAY,
      sound: 'chime',
    }));
}

export function reminders(
  gaps: FirstUnset,
  now: Instant,
  zone: string,
  system: SystemLimits['system'],
): Alert[] {
  if (system === 'browser' || gaps.any === Infinity) return [];
  if (system === 'android') {
    return remindersAround(Math.max(gaps.any, now + 7 * DAY), ANDROID_REMINDER_DAYS, zone);
  }
  const sehriLastsLonger = gaps.sehri !== Infinity && gaps.sehri > gaps.any + 3 * DAY;
  return (sehriLastsLonger ? [gaps.any, gaps.sehri] : [gaps.any]).flatMap((gap) => {
    const usable = remindersAround(gap, [-1, 0, 1], zone).filter(({ at }) => at > now && at < gap);
    // One that came just after the app was open would only annoy.
    return usable.find(({ at }) => at > now + NOON) ?? usable.slice(-1);
  });
}

/** The last ring before the day of a gap, or before the long wait for another Ramadan. */
function endOfRun(alerts: Alert[], gap: Instant, zone: string): Instant | undefined {
  const end = gap === Infinity ? gap : instantIn(zone, dateIn(zone, gap));
  const run = alerts.filter(({ at }) => at < end).sort(byTime);
  const isLast = ({ at }: Alert, index: number): boolean =>
    (run[index + 1]?.at ?? Infinity) - at > LONG_WAIT;
  return run.find(isLast)?.at;
}

export type SetUntil = {
  all?: Instant;
  /** Given when sehri is set much further ahead than the rest. */
  sehri?: Instant;
};

/** Each instant falls on the last day, in the zone, that has all its rings. */
export function setUntil(held: Alert[], gaps: FirstUnset, zone: string): SetUntil {
  const daily = held.filter(({ kind }) => !['event', 'reminder', 'test'].includes(kind));
  const all = endOfRun(daily, gaps.any, zone);
  const sehri = endOfRun(
    held.filter(({ kind }) => kind === 'sehri'),
    gaps.sehri,
    zone,
  );
  return all && sehri && sehri > all + 2 * DAY ? { all, sehri } : { all };
}
