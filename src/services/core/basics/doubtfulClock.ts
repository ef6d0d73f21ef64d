import type { Instant } from './calendarDay';
import { ZONE_DATA_VERSION } from './zones';

/** The zone rules are named for their year, which dates the build with nothing to keep in step. */
const BUILD_YEAR = parseInt(ZONE_DATA_VERSION, 10);
const YEARS_IN_SERVICE = 5;

/** A clock from before the app was built is wrong, and one long after it probably is. */
export function isClockDoubtful(now: Instant): boolean {
  const year = new Date(now).getUTCFullYear();
  return year < BUILD_YEAR || year > BUILD_YEAR + YEARS_IN_SERVICE;
}
