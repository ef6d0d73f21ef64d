import type { FastPlans } from '../calendar/fastPlans';
import type { HijriOptions } from '../calendar/hijri';
import type { TypedCongregations } from './slots';
import type { Calculation, Site } from './types';

/** Everything that decides a user's dates and times. */
export type Almanac = {
  site: Site;
  calculation: Calculation;
  calendar: HijriOptions;
  congregations?: TypedCongregations;
  fasts?: FastPlans;
};
