// What is missed, and what is left to make up.
import { weekFrom } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import type { DayMark, DayMarks, FastPlans, Habit } from '../calendar/fastPlans';
import { toHijri } from '../calendar/hijri';
import type { HijriOptions } from '../calendar/hijri';
import { dayKind } from './dayKind';
import { habitsOn } from './habits';
import { markIndexOf } from './markIndex';
import { canBePlanned } from './marks';
import { ramadanTest } from './ramadan';

/** A day that has left Ramadan since it was marked counts until the user says otherwise. */
function isMissed({ off }: DayMark, isRamadan: boolean): boolean {
  return off === 'other' ? isRamadan : off !== undefined;
}

/** Marked as missed, and since taken out of Ramadan by a change of its dates. */
export function movedOut(marks: DayMarks, calendar: HijriOptions): CalendarDay[] {
  const isRamadan = ramadanTest(calendar);
  return markIndexOf(marks).missed.filter((date) => !isRamadan(date));
}

/** Marked as no fast while outside Ramadan, and now among its fasts of the coming week. */
export function movedIn(marks: DayMarks, from: CalendarDay, calendar: HijriOptions): CalendarDay[] {
  return weekFrom(from).filter(
    (date) => marks[date]?.off === 'other' && dayKind(date, calendar) === 'ramadan',
  );
}

/** The make-up fasts before this date that the user has not yet confirmed. */
export function unconfirmed(
  marks: DayMarks,
  before: CalendarDay,
  calendar: HijriOptions,
): CalendarDay[] {
  return markIndexOf(marks).makeUps.filter((date) => date < before && canBePlanned(date, calendar));
}

export type Carried = { earlier: number; settled: number };

export type Owed = Carried & {
  left: number;
  missed: number;
  madeUp: number;
  /** Marked as no fast, and still to come. */
  ahead: number;
};

/** A make-up counts only against what was missed before it, so none hides a later miss. */
export function owedFasts(
  marks: DayMarks,
  { earlier, settled }: Carried,
  today: CalendarDay,
  calendar: HijriOptions,
): Owed {
  let [missed, madeUp, ahead] = [0, 0, 0];
  const isRamadan = ramadanTest(calendar);
  for (const date of Object.keys(marks).sort()) {
    const mark = marks[date] ?? {};
    if (!mark.off && mark.plan === 'madeUp') madeUp = Math.min(madeUp + 1, earlier + missed);
    if (!isMissed(mark, isRamadan(date))) continue;
    if (date > today) ahead++;
    else missed++;
  }
  const left = Math.max(0, earlier + missed - madeUp - settled);
  return { left, earlier, missed, madeUp, settled, ahead };
}

/** `off` is no fast, on a day that is still to come or need not be made up. */
export type Standing = 'kept' | 'missed' | 'planned' | 'off';

/** How a day stands in the user's record. Only a make-up needs confirming to be kept. */
export function standingOf(
  date: CalendarDay,
  today: CalendarDay,
  calendar: HijriOptions,
  fasts: FastPlans,
): Standing | undefined {
  const mark = fasts.marks[date] ?? {};
  if (mark.off)
    return date <= today && isMissed(mark, dayKind(date, calendar) === 'ramadan')
      ? 'missed'
      : 'off';
  const kind = dayKind(date, calendar, fasts);
  if (kind === 'ramadan') return date < today ? 'kept' : undefined;
  if (mark.plan === 'madeUp') return 'kept';
  if (kind !== 'planned') return undefined;
  if (date >= today || mark.plan === 'makeUp') return 'planned';
  const habits = habitsOn(date, toHijri(date, calendar), fasts);
  const wasOn = (habit: Habit): boolean =>
    habit === 'shawwal' || (fasts.habits[habit] ?? '') < date;
  const wasPlanned = mark.plan ?? habits.some(wasOn);
  return wasPlanned ? 'kept' : undefined;
}
