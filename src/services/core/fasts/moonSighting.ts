// A calendar is only a forecast, so the user is asked at both ends of Ramadan.
import { addDays } from '../basics/calendarDay';
import type { CalendarDay, Instant } from '../basics/calendarDay';
import { dateIn } from '../basics/zones';
import { MAX_HIJRI_ADJUST, RAMADAN, SHAWWAL, firstOfMonth, toHijri } from '../calendar/hijri';
import type { HijriOptions } from '../calendar/hijri';
import type { Almanac } from '../times/almanac';
import { dateBegun } from './afterMaghrib';
import { dayKind } from './dayKind';
import { isLengthStated, ramadanOf } from './ramadan';
import type { Ramadan } from './ramadan';

const DAYS_OF_NOTICE = 4;

function forecastFirst(year: number, month: number, { calendar }: HijriOptions): CalendarDay {
  return firstOfMonth(year, month, { calendar, hijriAdjust: 0 });
}

/** Each date on which a month can be said to begin, earliest first. */
export function firstDayChoices(
  year: number,
  month: number,
  calendar: HijriOptions,
): CalendarDay[] {
  const forecast = forecastFirst(year, month, calendar);
  const near = Array.from({ length: 2 * MAX_HIJRI_ADJUST + 1 }, (_, index) =>
    addDays(forecast, index - MAX_HIJRI_ADJUST),
  );
  // An answer given under the other calendar can lie further off.
  return [...new Set([...near, firstOfMonth(year, month, calendar)])].sort();
}

/** From the last days of Sha'ban until the first fast's own day is over. */
export function asksFirstFast(today: CalendarDay, calendar: HijriOptions): boolean {
  const { year } = toHijri(today, calendar);
  if (today > firstOfMonth(year, RAMADAN, calendar)) return false;
  return today >= addDays(forecastFirst(year, RAMADAN, calendar), -DAYS_OF_NOTICE);
}

/** From the day on whose evening the earliest announcement is likely. */
export function isFirstFastNear(today: CalendarDay, calendar: HijriOptions): boolean {
  return today >= addDays(firstOfMonth(toHijri(today, calendar).year, RAMADAN, calendar), -2);
}

/** The Ramadan whose length can be changed: through Shawwal, the one that has just ended. */
export function ramadanToSettle(today: CalendarDay, calendar: HijriOptions): Ramadan {
  const { year, month } = toHijri(today, calendar);
  return ramadanOf(month <= SHAWWAL ? year : year + 1, calendar);
}

/** As if the user had said nothing of any Ramadan's length. */
export function withoutLengths(calendar: HijriOptions): HijriOptions {
  return { ...calendar, shortRamadans: [], longRamadans: [] };
}

/** `ask` is for a `date` that may be Eid or a fast, from the Maghrib before. `undo` follows an answer. */
export type EidPrompt = { kind: 'ask' | 'undo'; ramadan: Ramadan; date: CalendarDay };

export function eidPrompt(now: Instant, almanac: Almanac): EidPrompt | undefined {
  const { site, calendar } = almanac;
  const ramadan = ramadanToSettle(dateIn(site.timezone, now), calendar);
  const day30 = addDays(ramadan.start, 29);
  const date = dateBegun(now, almanac);
  if (date < day30) return undefined;

  const unanswered = withoutLengths(calendar);
  const departs = ramadan.eid !== ramadanOf(ramadan.year, unanswered).eid;
  if (!departs && date > day30 && dayKind(date, unanswered) !== 'perhaps') return undefined;
  return { kind: isLengthStated(ramadan.year, calendar) ? 'undo' : 'ask', ramadan, date };
}
