import type { CalendarDay } from '../basics/calendarDay';
import { onceForEach } from '../basics/onceForEach';
import type { Almanac } from './almanac';
import { dayTimes } from './dayTimes';
import type { DayTimes } from './types';

const knownDays = onceForEach<Almanac, Map<CalendarDay, DayTimes>>(() => new Map());

/** Alarms, congregations and a month's sheet each ask for the same days many times. */
export function timesOn(date: CalendarDay, almanac: Almanac): DayTimes {
  const days = knownDays(almanac);
  const times = days.get(date) ?? dayTimes(almanac.site, date, almanac.calculation);
  days.set(date, times);
  return times;
}
