// Changing the marks on a run of days.
import { addDays, daysBetween } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { MARKED_YEARS, MAX_MARKED_DAYS, MAX_RUN_DAYS } from '../calendar/fastPlans';
import type { DayMark, DayMarks } from '../calendar/fastPlans';
import type { HijriOptions } from '../calendar/hijri';
import { dayKind } from './dayKind';

export type Run = { first: CalendarDay; last: CalendarDay };

export const MARKINGS = ['off', 'makeUp', 'voluntary', 'clear'] as const;
export type Marking = (typeof MARKINGS)[number];

/** `resume` takes back `off` alone. */
export type Change = { marking: Marking | 'resume'; quietsBells?: boolean };

function daysOf({ first, last }: Run): CalendarDay[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index));
}

function changed(
  { plan, off }: DayMark,
  { marking, quietsBells }: Change,
  isRamadan: boolean,
): DayMark {
  switch (marking) {
    case 'off':
      // What is already counted as missed stays so.
      return {
        ...(plan && { plan }),
        off: isRamadan ? 'ramadan' : (off ?? 'other'),
        ...(quietsBells && { quietsBells }),
      };
    case 'resume':
      return plan ? { plan } : {};
    case 'clear':
      return {};
    default:
      return { plan: marking === 'makeUp' && plan === 'madeUp' ? plan : marking };
  }
}

/** The new mark of each day of the run. An empty one removes the old. */
export function marksFor(
  marks: DayMarks,
  run: Run,
  change: Change,
  calendar: HijriOptions,
): DayMarks {
  return Object.fromEntries(
    daysOf(run).map((date) => [
      date,
      changed(marks[date] ?? {}, change, dayKind(date, calendar) === 'ramadan'),
    ]),
  );
}

export function withMarks(marks: DayMarks, changes: DayMarks): DayMarks {
  const all = { ...marks, ...changes };
  for (const [date, { plan, off }] of Object.entries(changes)) if (!plan && !off) delete all[date];
  return all;
}

export type RunProblem =
  | { cause: 'backwards' | 'tooLong' | 'outOfRange' | 'full' }
  | { cause: 'ramadan' | 'eid'; date: CalendarDay };

export function runProblem(
  marks: DayMarks,
  run: Run,
  marking: Marking,
  calendar: HijriOptions,
): RunProblem | undefined {
  const { first, last } = run;
  if (last < first) return { cause: 'backwards' };
  if (first < MARKED_YEARS.first || last > MARKED_YEARS.last) return { cause: 'outOfRange' };
  if (daysBetween(first, last) >= MAX_RUN_DAYS) return { cause: 'tooLong' };
  if (marking === 'clear') return undefined;
  const days = daysOf(run);
  const added = days.filter((date) => !marks[date]).length;
  if (added > 0 && Object.keys(marks).length + added > MAX_MARKED_DAYS) return { cause: 'full' };
  if (marking === 'off') return undefined;
  const date = days.find((day) => !canBePlanned(day, calendar));
  if (!date) return undefined;
  return { cause: dayKind(date, calendar) === 'ramadan' ? 'ramadan' : 'eid', date };
}

export function canBePlanned(date: CalendarDay, calendar: HijriOptions): boolean {
  return ['ordinary', 'tashriq'].includes(dayKind(date, calendar));
}

/** What is left of `old` on either side of `run`. */
export function partsOutside(old: Run, run: Run): Run[] {
  const [before, after] = [addDays(run.first, -1), addDays(run.last, 1)];
  return [
    { first: old.first, last: before < old.last ? before : old.last },
    { first: after > old.first ? after : old.first, last: old.last },
  ].filter(({ first, last }) => first <= last);
}

/** The days of no fasting from this date on. Undefined if it is not one. */
export function offRunFrom(first: CalendarDay, marks: DayMarks): Run | undefined {
  if (!marks[first]?.off) return undefined;
  let last = first;
  while (marks[addDays(last, 1)]?.off) last = addDays(last, 1);
  return { first, last };
}

/**
 * The first `count` runs of neighbouring dates that are alike, none too long to be changed.
 * `dates` has the latest first.
 */
export function runsOf(
  dates: CalendarDay[],
  likeness: (date: CalendarDay) => string,
  count: number,
): Run[] {
  const runs: Run[] = [];
  let before = '';
  for (const date of dates) {
    const [run, like] = [runs.at(-1), likeness(date)];
    const joins =
      run &&
      like === before &&
      daysBetween(date, run.first) === 1 &&
      daysBetween(date, run.last) < MAX_RUN_DAYS;
    before = like;
    if (joins) run.first = date;
    else if (runs.length === count) break;
    else runs.push({ first: date, last: date });
  }
  return runs;
}
