// What a day's times are made from, and what they are.
import type { Instant } from '../basics/calendarDay';
import type { Point } from '../basics/geography';
import type { AsrSchool, HighLatRule, MethodChoice } from './methods';
import type { Offsets, TimeName } from './prayers';
import type { MosqueTable } from './tableDay';

export type Site = Point & {
  timezone: string;
  /** An ISO code. */
  country?: string;
  /** In metres. */
  elevation?: number;
};

export type Calculation = MethodChoice & {
  asrSchool: AsrSchool;
  highLatRule: HighLatRule;
  offsets?: Offsets;
  /** Its times stand in for the method's, on the days that it has. */
  table?: MosqueTable;
};

export type DayTime = {
  /** Unrounded, and without the method's minutes or the offset. */
  exact: Instant;
  /** The minute that screens, countdowns and alarms use. */
  at: Instant;
  estimated: boolean;
  fromTable?: true;
};

export type DayTimes = Record<TimeName, DayTime> & {
  /** Fajr, or imsak where there is one. */
  sehriEnd: DayTime;
};
