// What the user says was announced. Each answer belongs to one month of one year.
import { addDays, daysBetween } from '../core/basics/calendarDay';
import type { CalendarDay } from '../core/basics/calendarDay';
import { RAMADAN } from '../core/calendar/hijri';
import { withoutLengths } from '../core/fasts/moonSighting';
import type { EidPrompt } from '../core/fasts/moonSighting';
import { isShort, ramadanOf } from '../core/fasts/ramadan';
import { settings } from '../storage/records/settings';
import { hijriOptions } from '../times/almanac';

/** Says when this month begins, whatever the calendar forecasts. Undefined takes that back. */
export function setFirstDay(
  year: number,
  month: number,
  first: CalendarDay | undefined,
  isInferred?: true,
): void {
  settings.update(({ announced = [], ...chosen }) => ({
    ...chosen,
    announced: [
      ...announced.filter((other) => other.year !== year || other.month !== month),
      ...(first ? [{ year, month, first, ...(isInferred && { isInferred }) }] : []),
    ],
  }));
}

/** Says how long this Ramadan is, whatever the calendar forecasts. Undefined takes that back. */
export function setRamadanLength(year: number, days: 29 | 30 | undefined): void {
  const holding = (years: number[], holds: boolean): number[] => [
    ...years.filter((other) => other !== year),
    ...(holds ? [year] : []),
  ];
  settings.update((chosen) => ({
    ...chosen,
    shortRamadans: holding(chosen.shortRamadans, days === 29),
    longRamadans: holding(chosen.longRamadans, days === 30),
  }));
}

/** Going back to the forecast is no announcement, so a 30th fast is again left possible. */
export function switchRamadanLength(year: number, has29Days: boolean): void {
  const isForecast = has29Days === isShort(ramadanOf(year, withoutLengths(hijriOptions())));
  setRamadanLength(year, isForecast ? undefined : has29Days ? 29 : 30);
}

export function answerEid({ ramadan: { year, start }, date }: EidPrompt, isEid: boolean): void {
  const isDay30 = daysBetween(start, date) === 29;
  // No month has 31 days, so one that is not over began a day later.
  if (!isDay30 && !isEid) setFirstDay(year, RAMADAN, addDays(start, 1), true);
  setRamadanLength(year, isDay30 && isEid ? 29 : 30);
}

/** Takes back all that `answerEid` did. */
export function undoEid(year: number): void {
  const { announced = [] } = settings.get();
  if (announced.some((one) => one.year === year && one.isInferred)) {
    setFirstDay(year, RAMADAN, undefined);
  }
  setRamadanLength(year, undefined);
}
