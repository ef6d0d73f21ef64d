import type { Calculation, Site } from './dayTimes';
import type { HijriOptions } from './hijri';

/** Everything that decides a user's dates and times. */
export type Almanac = { site: Site; calculation: Calculation; calendar: HijriOptions };
