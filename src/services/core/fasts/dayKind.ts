// What a date is, for its user.
import { addDays } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { DHUL_HIJJAH, RAMADAN, SHAWWAL, isAnnounced, toHijri } from '../calendar/hijri';
import type { HijriOptions } from '../calendar/hijri';
import { isLengthStated, isShort, ramadanFor, ramadanOf } from './ramadan';

export const DAY_OF_ADHA = 10;
const LAST_OF_TASHRIQ = 13;

/** `perhaps` is a forecast Eid al-Fitr that may yet prove a fast. `tashriq` follows Eid al-Adha. */
export type DayKind = 'ramadan' | 'perhaps' | 'eid' | 'tashriq' | 'ordinary';

/** A month of 29 days may get a 30th, and one of 30 may have begun a day after its forecast. */
function mayRunOn(year: number, calendar: HijriOptions): boolean {
  if (isLengthStated(year, calendar)) return false;
  return isShort(ramadanOf(year, calendar)) || !isAnnounced(year, RAMADAN, calendar);
}

export function dayKind(date: CalendarDay, calendar: HijriOptions): DayKind {
  const { year, month, day } = toHijri(date, calendar);
  if (month === RAMADAN) return 'ramadan';
  if (month === SHAWWAL && day === 1) return mayRunOn(year, calendar) ? 'perhaps' : 'eid';
  if (month !== DHUL_HIJJAH || day < DAY_OF_ADHA || day > LAST_OF_TASHRIQ) return 'ordinary';
  return day === DAY_OF_ADHA ? 'eid' : 'tashriq';
}

/** A forecast can be a day out, so only what the user has said makes an Eid certain. */
export function isCertainEid(date: CalendarDay, calendar: HijriOptions): boolean {
  if (dayKind(date, calendar) !== 'eid') return false;
  const { year, month } = toHijri(date, calendar);
  return month === SHAWWAL || isAnnounced(year, month, calendar);
}

/** The first date from this one that is, or may be, a fast. */
export function possibleFastFrom(date: CalendarDay, calendar: HijriOptions): CalendarDay {
  const kind = dayKind(date, calendar);
  if (kind === 'ramadan' || kind === 'perhaps') return date;
  return ramadanFor(addDays(date, 1), calendar).start;
}
