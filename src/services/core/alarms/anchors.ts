// The moment of a date that an alarm counts its minutes from.
import { HOUR, MINUTE, addDays } from '../basics/calendarDay';
import type { CalendarDay, Instant } from '../basics/calendarDay';
import { instantIn } from '../basics/zones';
import type { Almanac } from '../times/almanac';
import { congregationsOn } from '../times/congregations';
import { dayTimes } from '../times/dayTimes';
import { duhaOn, nightAfter } from '../times/extraTimes';
import type { DayTimes } from '../times/types';
import { isAtMosque, withoutMosque } from './alarms';
import type { Alarm, Anchor } from './alarms';

const knownDays = new WeakMap<Almanac, Map<CalendarDay, DayTimes>>();

/** Every alarm asks for the same few days. */
export function timesOn(date: CalendarDay, almanac: Almanac): DayTimes {
  const days = knownDays.get(almanac) ?? new Map<CalendarDay, DayTimes>();
  const times = days.get(date) ?? dayTimes(almanac.site, date, almanac.calculation);
  knownDays.set(almanac, days.set(date, times));
  return times;
}

/** Friday's Dhuhr is the first Jumu'ah. */
export function congregationAt(
  date: CalendarDay,
  anchor: Anchor,
  almanac: Almanac,
): Instant | undefined {
  const prayer = withoutMosque(anchor);
  return congregationsOn(date, almanac).find(
    ({ follows, gathering, misfit }) => follows === prayer && gathering !== 'tarawih' && !misfit,
  )?.at;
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
    case 'hijri': {
      const [hours = 0, minutes = 0] = clockTime.split(':').map(Number);
      return instantIn(phoneZone, date, hours * HOUR + minutes * MINUTE);
    }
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
