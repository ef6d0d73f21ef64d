import { weekdayOf } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { HABITS } from '../calendar/fastPlans';
import type { FastPlans, Habit } from '../calendar/fastPlans';
import { DHUL_HIJJAH, SHAWWAL } from '../calendar/hijri';
import type { HijriDate } from '../calendar/hijri';

const [MONDAY, THURSDAY] = [1, 4];
const MUHARRAM = 1;

const COVERS: Record<Habit, (hijri: HijriDate, date: CalendarDay) => boolean> = {
  mondayThursday: (_hijri, date) => [MONDAY, THURSDAY].includes(weekdayOf(date)),
  whiteDays: ({ day }) => day >= 13 && day <= 15,
  shawwal: ({ month, day }) => month === SHAWWAL && day >= 2 && day <= 7,
  arafah: ({ month, day }) => month === DHUL_HIJJAH && day === 9,
  ashura: ({ month, day }) => month === MUHARRAM && (day === 9 || day === 10),
};

/** Of those that are on, with the rarest last. Whether the day can be a fast is not asked. */
export function habitsOn(date: CalendarDay, hijri: HijriDate, { habits }: FastPlans): Habit[] {
  return HABITS.filter((habit) => habits[habit] && COVERS[habit](hijri, date));
}

export function hasHabit({ habits }: FastPlans): boolean {
  return HABITS.some((habit) => habits[habit]);
}
