// What the user says of their own fasts.
import type { CalendarDay } from '../core/basics/calendarDay';
import type { DayMark, DayMarks, Habit } from '../core/calendar/fastPlans';
import { marksFor, partsOutside, withMarks } from '../core/fasts/marks';
import type { Change, Run } from '../core/fasts/marks';
import { setFields } from '../storage/record';
import { fastDays, fastOptions } from '../storage/records/fasts';
import { hijriOptions } from '../times/almanac';

function amend(dates: CalendarDay[], fields: DayMark): void {
  fastDays.update((marks) =>
    withMarks(
      marks,
      Object.fromEntries(dates.map((date) => [date, { ...marks[date], ...fields }])),
    ),
  );
}

/** Returns how to undo it. */
export function markDays(run: Run, change: Change): () => void {
  const [old, calendar] = [fastDays.get(), hijriOptions()];
  const changes = marksFor(old, run, change, calendar);
  const before: DayMarks = Object.fromEntries(
    Object.keys(changes).map((date) => [date, old[date] ?? {}]),
  );
  fastDays.update((marks) => withMarks(marks, marksFor(marks, run, change, calendar)));
  return () => fastDays.update((marks) => withMarks(marks, before));
}

/** Changes a marked run into another. The days that it no longer covers lose their mark. */
export function changeRun(old: Run & Change, changed: Run & Change): () => void {
  const dropped = changed.marking === 'clear' ? [] : partsOutside(old, changed);
  const marking = old.marking === 'off' ? 'resume' : 'clear';
  const undos = [...dropped.map((run) => markDays(run, { marking })), markDays(changed, changed)];
  return () => undos.forEach((undo) => undo());
}

export function answerMakeUp(date: CalendarDay, wasKept: boolean): void {
  amend([date], wasKept ? { plan: 'madeUp' } : { off: 'other' });
}

/** For missed days that a change of the calendar has taken out of Ramadan. */
export function answerMovedOut(dates: CalendarDay[], stillCount: boolean): void {
  amend(dates, { off: stillCount ? 'counted' : 'other' });
}

/** For days of no fasting that a change of the calendar has brought into Ramadan. */
export function answerMovedIn(dates: CalendarDay[], isFasting: boolean): void {
  if (!isFasting) return amend(dates, { off: 'ramadan' });
  for (const date of dates) markDays({ first: date, last: date }, { marking: 'resume' });
}

export function switchHabit(habit: Habit, isOn: boolean, today: CalendarDay): void {
  setFields(fastOptions, { [habit]: isOn ? today : undefined });
}
