import { integer, number, object, optional, pipe } from 'valibot';
import { isCalendarDay } from '../../core/basics/calendarDay';
import {
  HABITS,
  MAX_EARLIER_FASTS,
  MAX_MARKED_DAYS,
  OFF_KINDS,
  PLANS,
} from '../../core/calendar/fastPlans';
import type { DayMark, FastPlans, Habit } from '../../core/calendar/fastPlans';
import { defineRecord } from '../record';
import { calendarDay, entriesOf, fieldsOf, isObject, wholeBetween } from '../shapes';

const isAbsentOr = (values: readonly unknown[], value: unknown): boolean =>
  value === undefined || values.includes(value);

/** Not a schema, which is slow for the thousands of days that an opening reads. */
function isMark(mark: unknown): boolean {
  if (!isObject(mark)) return false;
  const { plan, off, quietsBells } = mark;
  const isQuietSound = quietsBells === undefined || (quietsBells === true && off !== undefined);
  return isAbsentOr(PLANS, plan) && isAbsentOr(OFF_KINDS, off) && isQuietSound;
}

export const fastDays = defineRecord({
  key: 'fastDays',
  name: (t) => t.fasts.recordNames.days,
  shape: entriesOf<DayMark>((date, mark) => isCalendarDay(date) && isMark(mark)),
  version: 1,
});

const since = optional(calendarDay);

const schema = object({
  // A field for each habit, so that damage to one costs no other.
  ...(Object.fromEntries(HABITS.map((habit) => [habit, since])) as Record<Habit, typeof since>),
  /** Missed in earlier years, as the user typed it. */
  earlier: optional(wholeBetween(0, MAX_EARLIER_FASTS), 0),
  /** Settled in another way than by fasting. */
  settled: optional(wholeBetween(0, MAX_EARLIER_FASTS + MAX_MARKED_DAYS), 0),
  /** The last Hijri year in whose Sha'ban Today said what is owed. */
  toldOwedIn: optional(pipe(number(), integer()), 0),
});

export const fastOptions = defineRecord({
  key: 'fastOptions',
  name: (t) => t.fasts.recordNames.options,
  shape: fieldsOf(schema),
  version: 1,
});

export function fastPlans(): FastPlans {
  return { marks: fastDays.get(), habits: fastOptions.get() };
}
