import { addDays } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';
import { dateIn } from '../basics/zones';
import type { Almanac } from './almanac';
import { dayTimes } from './dayTimes';
import { TIME_NAMES } from './prayers';
import type { TimeName } from './prayers';
import type { DayTime } from './types';

type NamedTime = DayTime & { name: TimeName };
export type PrayerNow = { began: NamedTime; ends: NamedTime };

/** The last of the six times to have come, and the next. After sunrise no prayer is under way. */
export function prayerNow(now: Instant, { site, calculation }: Almanac): PrayerNow {
  const today = dateIn(site.timezone, now);
  const all = [-2, -1, 0, 1, 2].flatMap((days) => {
    const times = dayTimes(site, addDays(today, days), calculation);
    return TIME_NAMES.map((name) => ({ ...times[name], name }));
  });
  return {
    began: all.filter(({ at }) => at <= now).reduce((a, b) => (b.at >= a.at ? b : a)),
    ends: all.filter(({ at }) => at > now).reduce((a, b) => (b.at < a.at ? b : a)),
  };
}
