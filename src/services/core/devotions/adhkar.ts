import { addDays } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';
import { dateIn } from '../basics/zones';
import type { Almanac } from '../times/almanac';
import { nextPrayer } from '../times/nextPrayer';

/** The duas that are said together, in order. */
export const SITTINGS = ['morning', 'evening', 'afterPrayer'] as const;
export type Sitting = (typeof SITTINGS)[number];

/**
 * Names the occasion that a count belongs to: when the name changes, the count starts afresh.
 * That is at each prayer for those after prayer, at Fajr for the evening's, which run past
 * midnight, and otherwise at midnight, since the morning's may be begun before Fajr.
 */
export function occasionOf(category: string, now: Instant, almanac: Almanac): string {
  if (category !== 'evening' && category !== 'afterPrayer')
    return dateIn(almanac.site.timezone, now);
  const { prayer, date } = nextPrayer(now, almanac);
  if (category === 'afterPrayer') return `${date} before ${prayer}`;
  return prayer === 'fajr' ? addDays(date, -1) : date;
}

/** For an occasion of the adhkar after prayer. */
export function followsFajr(occasion: string): boolean {
  return occasion.endsWith('before dhuhr');
}
