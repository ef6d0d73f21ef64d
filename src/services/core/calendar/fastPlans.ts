// What the user has said of their own days. Each is kept by its civil date, which no calendar moves.
import type { CalendarDay } from '../basics/calendarDay';

export const HABITS = ['mondayThursday', 'whiteDays', 'shawwal', 'arafah', 'ashura'] as const;
export type Habit = (typeof HABITS)[number];

/** A `makeUp` becomes `madeUp` once the user confirms it. */
export const PLANS = ['makeUp', 'madeUp', 'voluntary'] as const;
export type Plan = (typeof PLANS)[number];

/**
 * What a day was when it was marked as no fast. `counted` has since left Ramadan, and the user
 * still counts it as missed.
 */
export const OFF_KINDS = ['ramadan', 'other', 'counted'] as const;

/** `off` lies over a plan, so that undoing it brings the plan back. */
export type DayMark = { plan?: Plan; off?: (typeof OFF_KINDS)[number]; quietsBells?: true };
export type DayMarks = Record<CalendarDay, DayMark>;

export type FastPlans = {
  marks: DayMarks;
  /** Those that are on, each with the day from which it has been. */
  habits: Partial<Record<Habit, CalendarDay>>;
};

export const NO_PLANS: FastPlans = { marks: {}, habits: {} };

/** The years that the app has clock rules for. */
export const MARKED_YEARS = { first: '2000-01-01', last: '2099-12-31' };
export const MAX_RUN_DAYS = 366;
export const MAX_MARKED_DAYS = 15_000;
export const MAX_EARLIER_FASTS = 3000;
