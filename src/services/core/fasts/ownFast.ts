import type { CalendarDay } from '../basics/calendarDay';
import { NO_PLANS } from '../calendar/fastPlans';
import type { Habit, Plan } from '../calendar/fastPlans';
import { toHijri } from '../calendar/hijri';
import type { Almanac } from '../times/almanac';
import { dayTimes } from '../times/dayTimes';
import type { DayTimes } from '../times/types';
import { dayKind, isFast } from './dayKind';
import { DAY_OF_ASHURA, habitsOn } from './habits';

/** A fast of Ramadan has its `number`, and any other its `reason`. */
export type OwnFast = { date: CalendarDay; times: DayTimes } & (
  { number: number; reason?: undefined } | { number?: undefined; reason: Plan | Habit }
);

/** Undefined if the user does not fast on this date. */
export function fastOn(date: CalendarDay, almanac: Almanac): OwnFast | undefined {
  const { site, calculation, calendar, fasts = NO_PLANS } = almanac;
  const kind = dayKind(date, calendar, fasts);
  if (!isFast(kind)) return undefined;
  const hijri = toHijri(date, calendar);
  const times = dayTimes(site, date, calculation);
  if (kind === 'ramadan') return { date, times, number: hijri.day };
  const habit = habitsOn(date, hijri, fasts).at(-1);
  // The habit covers the day before too, which nobody must take for Ashura itself.
  const name = habit === 'ashura' && hijri.day !== DAY_OF_ASHURA ? undefined : habit;
  const reason = fasts.marks[date]?.plan ?? name ?? 'voluntary';
  return { date, times, reason };
}
