import type { Almanac } from '../services/core/times/almanac';
import { dayTimes } from '../services/core/times/dayTimes';
import type { Calculation, DayTimes } from '../services/core/times/types';
import { useTodayIn } from './dates';

/** Today's calculated times at a place, as they would be after these changes. */
export function useTodaysTimes({
  site,
  calculation,
}: Almanac): (changes?: Partial<Calculation>) => DayTimes {
  const today = useTodayIn(site.timezone);
  return (changes) => dayTimes(site, today, { ...calculation, table: undefined, ...changes });
}
