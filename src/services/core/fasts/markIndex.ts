// What an opening needs of the marks, found in one pass, since they can be thousands.
import type { CalendarDay } from '../basics/calendarDay';
import { onceForEach } from '../basics/onceForEach';
import type { DayMarks } from '../calendar/fastPlans';

type MarkIndex = {
  /** In Ramadan when they were marked as no fast. Earliest first, as are the make-ups. */
  missed: CalendarDay[];
  /** Neither confirmed nor skipped. */
  makeUps: CalendarDay[];
  lastPlan: CalendarDay;
};

export const markIndexOf = onceForEach((marks: DayMarks): MarkIndex => {
  const index: MarkIndex = { missed: [], makeUps: [], lastPlan: '' };
  for (const date in marks) {
    const { off, plan } = marks[date] ?? {};
    if (off === 'ramadan') index.missed.push(date);
    if (plan === 'makeUp' && !off) index.makeUps.push(date);
    if (plan && date > index.lastPlan) index.lastPlan = date;
  }
  index.missed.sort();
  index.makeUps.sort();
  return index;
});
