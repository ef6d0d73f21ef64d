// A calendar is only a forecast, so the user is asked at both ends of Ramadan.
import { addDays, daysBetween } from '../basics/calendarDay';
import type { CalendarDay, Instant } from '../basics/calendarDay';
import { dateIn } from '../basics/zones';
import { MAX_HIJRI_ADJUST, RAMADAN, SHAWWAL, firstOfMonth, toHijri } from '../calendar/hijri';
import type { HijriOptions } from '../calendar/hijri';
import type { Almanac } from '../times/almanac';
import { dateBegun } from './afterMaghrib';
import { ramadanOf } from './ramadan';
import type { Ramadan } from './ramadan';

const DAYS_OF_NOTICE = 4;

export type FirstFast = { date: CalendarDay; hijriAdjust: number };

/** Each date on which this Hijri year's Ramadan can be made to begin, earliest first. */
export function firstFastChoices(today: CalendarDay, calendar: HijriOptions): FirstFast[] {
  const { year } = toHijri(today, calendar);
  return Array.from({ length: 2 * MAX_HIJRI_ADJUST + 1 }, (_, index) => {
    const hijriAdjust = MAX_HIJRI_ADJUST - index;
    return { date: firstOfMonth(year, RAMADAN, { ...calendar, hijriAdjust }), hijriAdjust };
  });
}

/** From the last days of Sha'ban until the first fast's own day is over. */
export function asksFirstFast(today: CalendarDay, calendar: HijriOptions): boolean {
  const start = firstOfMonth(toHijri(today, calendar).year, RAMADAN, calendar);
  const forecast = addDays(start, calendar.hijriAdjust);
  return today >= addDays(forecast, -DAYS_OF_NOTICE) && today <= start;
}

export function isShort({ start, eid }: Ramadan): boolean {
  return daysBetween(start, eid) === 29;
}

/** The Ramadan whose length can be changed: through Shawwal, the one that has just ended. */
export function ramadanToSettle(today: CalendarDay, calendar: HijriOptions): Ramadan {
  const { year, month } = toHijri(today, calendar);
  return ramadanOf(month <= SHAWWAL ? year : year + 1, calendar);
}

/** `ask` is for the day after the 29th, from the Maghrib before it. `undo` follows an answer. */
export type EidPrompt = { kind: 'ask' | 'undo'; ramadan: Ramadan; day30: CalendarDay };

export function eidPrompt(now: Instant, almanac: Almanac): EidPrompt | undefined {
  const { site, calendar } = almanac;
  const ramadan = ramadanToSettle(dateIn(site.timezone, now), calendar);
  const day30 = addDays(ramadan.start, 29);
  const date = dateBegun(now, almanac);
  if (date < day30) return undefined;

  const forecast = ramadanOf(ramadan.year, { ...calendar, shortRamadans: [], longRamadans: [] });
  if (isShort(ramadan) !== isShort(forecast)) return { kind: 'undo', ramadan, day30 };
  if (date > day30) return undefined;
  return { kind: calendar.shortRamadans.includes(ramadan.year) ? 'undo' : 'ask', ramadan, day30 };
}
