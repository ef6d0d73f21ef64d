// The moment of a date that an alarm counts its minutes from.
import { MINUTE, addDays, weekFrom, weekdayOf } from '../basics/calendarDay';
import type { CalendarDay, Instant } from '../basics/calendarDay';
import { instantIn } from '../basics/zones';
import type { Almanac } from '../times/almanac';
import { congregationsOn } from '../times/congregations';
import type { Congregation } from '../times/congregations';
import { duhaOn, nightAfter } from '../times/extraTimes';
import { minutesOf } from '../times/tableDay';
import { timesOn } from '../times/timesOn';
import { isAtMosque, withoutMosque } from './alarms';
import type { Alarm, Anchor } from './alarms';

function followedOn(date: CalendarDay, anchor: Anchor, almanac: Almanac): Congregation[] {
  const prayer = withoutMosque(anchor);
  return congregationsOn(date, almanac).filter(
    ({ follows, gathering }) => follows === prayer && gathering !== 'tarawih',
  );
}

/** Friday's Dhuhr is the first Jumu'ah. */
export function congregationAt(
  date: CalendarDay,
  anchor: Anchor,
  almanac: Almanac,
): Instant | undefined {
  return followedOn(date, anchor, almanac).find(({ misfit }) => !misfit)?.at;
}

/** The dates of the coming week that are among an alarm's weekdays. */
export function comingDays(weekdays: number[], today: CalendarDay): CalendarDay[] {
  return weekFrom(today).filter((date) => weekdays.includes(weekdayOf(date)));
}

/** The first congregation of the coming week whose time is in doubt, and costs the alarm a ring. */
export function doubtedCongregation(
  { anchor, weekdays }: Alarm,
  today: CalendarDay,
  almanac: Almanac,
): Congregation | undefined {
  if (!isAtMosque(anchor)) return undefined;
  return comingDays(weekdays, today)
    .map((date) => followedOn(date, anchor, almanac))
    .filter((sittings) => sittings.every(({ misfit }) => misfit))
    .flat()[0];
}

/** Undefined on a date that has no such moment. */
export function anchorOn(
  date: CalendarDay,
  { anchor, clockTime }: Alarm,
  { almanac, phoneZone }: { almanac: Almanac; phoneZone: string },
): Instant | undefined {
  if (isAtMosque(anchor)) return congregationAt(date, anchor, almanac);
  switch (anchor) {
    case 'clock':
    case 'hijri':
      return instantIn(phoneZone, date, minutesOf(clockTime) * MINUTE);
    case 'iftar':
      return timesOn(date, almanac).maghrib.at;
    case 'duha':
      return duhaOn(date, almanac).at;
    case 'midnight':
      return nightAfter(date, almanac).midnight.at;
    // It rings in the small hours, so its weekday is the morning's.
    case 'lastThird':
      return nightAfter(addDays(date, -1), almanac).lastThird.at;
    default:
      return timesOn(date, almanac)[anchor].at;
  }
}

/** Whether it lies in the night that follows its date. That night belongs to the next day. */
export function isOfNextNight({ anchor }: Pick<Alarm, 'anchor'>): boolean {
  return withoutMosque(anchor) === 'isha' || anchor === 'midnight';
}
