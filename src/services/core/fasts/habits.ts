import { addDays, weekdayOf } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { HABITS } from '../calendar/fastPlans';
import type { FastPlans, Habit } from '../calendar/fastPlans';
import { DHUL_HIJJAH, SHAWWAL } from '../calendar/hijri';
import type { HijriDate } from '../calendar/hijri';

const [MONDAY, THURSDAY] = [1, 4];
const MUHARRAM = 1;
export const DAY_OF_ASHURA = 10;

const FASTS_OF_SHAWWAL = 6;

/** They begin after Eid, or when switched on, and pass over a day of no fasting or a make-up. */
function isAmongTheSix(day: number, date: CalendarDay, { marks, habits }: FastPlans): boolean {
  const counts = (each: CalendarDay): boolean => {
    const { off, plan = 'voluntary' } = marks[each] ?? {};
    return each >= (habits.shawwal ?? '') && !off && plan === 'voluntary';
  };
  const sinceEid = Array.from({ length: day - 1 }, (_, back) => addDays(date, -back));
  return day > 1 && counts(date) && sinceEid.filter(counts).length <= FASTS_OF_SHAWWAL;
}

const COVERS: Record<Habit, (hijri: HijriDate, date: CalendarDay, fasts: FastPlans) => boolean> = {
  mondayThursday: (_hijri, date) => [MONDAY, THURSDAY].includes(weekdayOf(date)),
  whiteDays: ({ day }) => day >= 13 && day <= 15,
  shawwal: ({ month, day }, date, fasts) => month === SHAWWAL && isAmongTheSix(day, date, fasts),
  arafah: ({ month, day }) => month === DHUL_HIJJAH && day === 9,
  ashura: ({ month, day }) =>
    month === MUHARRAM && [DAY_OF_ASHURA - 1, DAY_OF_ASHURA].includes(day),
};

/** Of those that are on, with the rarest last. Whether the day can be a fast is not asked. */
export function habitsOn(date: CalendarDay, hijri: HijriDate, fasts: FastPlans): Habit[] {
  return HABITS.filter((habit) => fasts.habits[habit] && COVERS[habit](hijri, date, fasts));
}

export function hasHabit({ habits }: FastPlans): boolean {
  return HABITS.some((habit) => habits[habit]);
}
