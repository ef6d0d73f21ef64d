// The times of a day that are no prayer's own: Duha, and two points of the night.
import { MINUTE, addDays } from '../basics/calendarDay';
import type { CalendarDay, Instant } from '../basics/calendarDay';
import { dateIn } from '../basics/zones';
import type { Almanac } from './almanac';
import { dayTimes } from './dayTimes';
import { methodOf } from './methods';
import type { Calculation, DayTime } from './types';

export const EXTRA_TIMES = ['duha', 'midnight', 'lastThird'] as const;
export type ExtraTime = (typeof EXTRA_TIMES)[number];

export const DUHA_MINUTES = 20;

type Reckoning = Pick<Almanac, 'site' | 'calculation'>;

export function isExtraTime(name: string): name is ExtraTime {
  return EXTRA_TIMES.some((each) => each === name);
}

/** Those who wait past sunset for Maghrib still count the night from sunset. */
export function nightBeginsAt(calculation: Calculation): 'sunset' | 'maghrib' {
  return methodOf(calculation).maghribAngle ? 'sunset' : 'maghrib';
}

export function duhaOn(date: CalendarDay, { site, calculation }: Reckoning): DayTime {
  const { sunrise, dhuhr } = dayTimes(site, date, calculation);
  const at = Math.min(sunrise.at + DUHA_MINUTES * MINUTE, dhuhr.at - MINUTE);
  return { exact: at, at, estimated: sunrise.estimated };
}

/** Of the night that follows `evening`. The middle is a deadline to some, so it rounds down. */
export function nightAfter(
  evening: CalendarDay,
  { site, calculation }: Reckoning,
): Record<'midnight' | 'lastThird', DayTime> {
  const fromSunset = nightBeginsAt(calculation) === 'sunset';
  // By this method, the exact Maghrib is sunset.
  const { maghrib } = dayTimes(
    site,
    evening,
    fromSunset ? { ...calculation, method: 'MWL' } : calculation,
  );
  const start = fromSunset ? maghrib.exact : maghrib.at;
  const { fajr } = dayTimes(site, addDays(evening, 1), calculation);
  const point = (share: number, round: (minutes: number) => number): DayTime => {
    const exact: Instant = Math.round(start + (fajr.at - start) * share);
    const estimated = maghrib.estimated || fajr.estimated;
    return { exact, at: round(exact / MINUTE) * MINUTE, estimated };
  };
  return { midnight: point(1 / 2, Math.floor), lastThird: point(2 / 3, Math.ceil) };
}

/** A date's Duha and the night that follows it. Until today's Fajr, it is the night under way. */
export function extraTimesOn(
  date: CalendarDay,
  now: Instant,
  reckoning: Reckoning,
): Record<ExtraTime, DayTime> {
  const { site, calculation } = reckoning;
  const isBeforeDawn =
    date === dateIn(site.timezone, now) && now < dayTimes(site, date, calculation).fajr.at;
  const evening = isBeforeDawn ? addDays(date, -1) : date;
  return { duha: duhaOn(date, reckoning), ...nightAfter(evening, reckoning) };
}
