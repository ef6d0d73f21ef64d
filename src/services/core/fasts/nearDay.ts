import { addDays } from '../basics/calendarDay';
import type { CalendarDay, Instant } from '../basics/calendarDay';
import { dateIn } from '../basics/zones';
import { NO_PLANS } from '../calendar/fastPlans';
import type { Almanac } from '../times/almanac';
import { dayTimes } from '../times/dayTimes';
import { dateBegun } from './afterMaghrib';
import { dayKind, isFast } from './dayKind';
import { marksFor, offRunFrom, withMarks } from './marks';
import type { Run } from './marks';

/** A planned fast that can still be skipped, or days of no fasting that begin by tomorrow. */
export type NearDay = Run & { kind: 'planned' | 'off'; when: 'today' | 'tomorrow' };

export function nearDay(now: Instant, almanac: Almanac): NearDay | undefined {
  const { site, calculation, calendar, fasts = NO_PLANS } = almanac;
  const today = dateIn(site.timezone, now);
  const date = dateBegun(now, almanac);
  const { sehriEnd, asr } = dayTimes(site, date, calculation);
  const near = (kind: NearDay['kind'], run: Run | undefined): NearDay | undefined =>
    run && { ...run, kind, when: run.first > today ? 'tomorrow' : 'today' };

  // The evening is taken to begin at Asr, since a summer's Maghrib can come after bedtime.
  const coming = now < sehriEnd.at ? date : now >= asr.at && addDays(date, 1);
  if (coming && dayKind(coming, calendar, fasts) === 'planned')
    return near('planned', { first: coming, last: coming });
  return near('off', offRunFrom(date, fasts.marks) ?? offRunFrom(addDays(today, 1), fasts.marks));
}

/** Whether a day that is marked as no fast would be one without that mark. */
export function isFastIfResumed(
  date: CalendarDay,
  { calendar, fasts = NO_PLANS }: Almanac,
): boolean {
  const resumed = marksFor(
    fasts.marks,
    { first: date, last: date },
    { marking: 'resume' },
    calendar,
  );
  return isFast(dayKind(date, calendar, { ...fasts, marks: withMarks(fasts.marks, resumed) }));
}
