import type { Almanac } from '../services/core/almanac';
import { dayTimes } from '../services/core/dayTimes';
import type { Calculation, DayTimes } from '../services/core/dayTimes';
import { dateIn } from '../services/core/zones';
import { useMinute } from './clock';

/** Today's calculated times at a place, as they would be after these changes. */
export function useTodaysTimes({
  site,
  calculation,
}: Almanac): (changes?: Partial<Calculation>) => DayTimes {
  const today = dateIn(site.timezone, useMinute());
  return (changes) => dayTimes(site, today, { ...calculation, table: undefined, ...changes });
}
