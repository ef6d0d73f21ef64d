// What a date is, for its user.
import { addDays } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { NO_PLANS } from '../calendar/fastPlans';
import type { FastPlans } from '../calendar/fastPlans';
import { DHUL_HIJJAH, RAMADAN, SHAWWAL, isAnnounced, toHijri } from '../calendar/hijri';
import type { HijriOptions } from '../calendar/hijri';
import { habitsOn, hasHabit } from './habits';
import { markIndexOf } from './markIndex';
import { isLengthStated, isShort, ramadanFor, ramadanOf } from './ramadan';

export const DAY_OF_ADHA = 10;
const LAST_OF_TASHRIQ = 13;

/**
 * `off` is marked as no fast. `perhaps` is a forecast Eid al-Fitr that may yet prove a fast.
 * `tashriq` follows Eid al-Adha.
 */
export type DayKind = 'off' | 'ramadan' | 'perhaps' | 'eid' | 'tashriq' | 'planned' | 'ordinary';

/** A month of 29 days may get a 30th, and one of 30 may have begun a day after its forecast. */
function mayRunOn(year: number, calendar: HijriOptions): boolean {
  if (isLengthStated(year, calendar)) return false;
  return isShort(ramadanOf(year, calendar)) || !isAnnounced(year, RAMADAN, calendar);
}

/** Without `fasts`, what the calendar alone makes of it. */
export function dayKind(date: CalendarDay, calendar: HijriOptions, fasts = NO_PLANS): DayKind {
  const mark = fasts.marks[date];
  if (mark?.off) return 'off';
  const hijri = toHijri(date, calendar);
  const { year, month, day } = hijri;
  if (month === RAMADAN) return 'ramadan';
  if (month === SHAWWAL && day === 1) return mayRunOn(year, calendar) ? 'perhaps' : 'eid';
  if (month === DHUL_HIJJAH && day === DAY_OF_ADHA) return 'eid';
  // Communities differ over the days of tashriq, so only a habit passes over them.
  if (mark?.plan) return 'planned';
  if (month === DHUL_HIJJAH && day > DAY_OF_ADHA && day <= LAST_OF_TASHRIQ) return 'tashriq';
  return habitsOn(date, hijri, fasts).length > 0 ? 'planned' : 'ordinary';
}

export function isFast(kind: DayKind): boolean {
  return kind === 'ramadan' || kind === 'planned';
}

/** A forecast can be a day out, so only what the user has said makes an Eid certain. */
export function isCertainEid(date: CalendarDay, calendar: HijriOptions): boolean {
  if (dayKind(date, calendar) !== 'eid') return false;
  const { year, month } = toHijri(date, calendar);
  return month === SHAWWAL || isAnnounced(year, month, calendar);
}

/** Whether anything is planned for this date or a later one. */
export function plansFrom(date: CalendarDay, fasts: FastPlans): boolean {
  return hasHabit(fasts) || date <= markIndexOf(fasts.marks).lastPlan;
}

/** The first date from this one that is, or may be, a fast. */
export function possibleFastFrom(
  from: CalendarDay,
  calendar: HijriOptions,
  fasts = NO_PLANS,
): CalendarDay {
  for (let date = from; ;) {
    const kind = dayKind(date, calendar, fasts);
    if (isFast(kind) || kind === 'perhaps') return date;
    const skipsToRamadan = kind === 'ordinary' && !plansFrom(date, fasts);
    date = skipsToRamadan ? ramadanFor(date, calendar).start : addDays(date, 1);
  }
}
