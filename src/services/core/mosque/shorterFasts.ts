// Whether a change of times would shorten any fast of the coming year.
import { MINUTE, addDays } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import type { Almanac } from '../times/almanac';
import { dayTimes } from '../times/dayTimes';
import { clockAt } from './monthSheet';
import { shortFastIn, tellingDates } from './tableChecks';
import type { ShortFast } from './tableChecks';

type Times = Pick<Almanac, 'site' | 'calculation'>;
export type Shortening = ShortFast & { kind: 'laterSehri' | 'earlierIftar' };

const fortnightsFrom = (today: CalendarDay): CalendarDay[] =>
  Array.from({ length: 26 }, (_, count) => addDays(today, 14 * count));

/** For each end of the fast, the day that loses most. */
export function shortenings(after: Times, before: Times, today: CalendarDay): Shortening[] {
  const both = [after, before];
  const inTables = both.flatMap(({ calculation }) => tellingDates(calculation.table?.days ?? {}));
  const dates = [...new Set([...fortnightsFrom(today), ...inTables])].sort();
  const losses = dates
    .filter((date) => date >= today)
    .flatMap((date): Shortening[] => {
      const next = dayTimes(after.site, date, after.calculation);
      const now = dayTimes(before.site, date, before.calculation);
      return [
        { kind: 'laterSehri', date, minutes: (next.sehriEnd.at - now.sehriEnd.at) / MINUTE },
        { kind: 'earlierIftar', date, minutes: (now.maghrib.at - next.maghrib.at) / MINUTE },
      ];
    })
    .filter(({ minutes }) => minutes > 0)
    .sort((a, b) => b.minutes - a.minutes);
  return (['laterSehri', 'earlierIftar'] as const).flatMap(
    (end) => losses.find(({ kind }) => kind === end) ?? [],
  );
}

/** Own angles can put the dawn later than any listed method does, as a table can. */
export function shortFastByAngles(
  { site, calculation }: Times,
  today: CalendarDay,
): ShortFast | undefined {
  if (calculation.method !== 'Own') return undefined;
  const days = fortnightsFrom(today).map((date) => {
    const { at, fromTable } = dayTimes(site, date, calculation).sehriEnd;
    return [date, fromTable ? {} : { sehriEnd: clockAt(at, site.timezone) }];
  });
  return shortFastIn(Object.fromEntries(days), site);
}
