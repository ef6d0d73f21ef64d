// What the user says was announced. Each answer belongs to one month of one year.
import { addDays, daysBetween } from '../core/basics/calendarDay';
import type { CalendarDay } from '../core/basics/calendarDay';
import { RAMADAN } from '../core/calendar/hijri';
import type { EidPrompt } from '../core/fasts/moonSighting';
import { settings } from '../storage/records/settings';

/** Says when this month begins, whatever the calendar forecasts. Undefined takes that back. */
export function setFirstDay(year: number, month: number, first: CalendarDay | undefined): void {
  settings.update(({ announced = [], ...chosen }) => ({
    ...chosen,
    announced: [
      ...announced.filter((other) => other.year !== year || other.month !== month),
      ...(first ? [{ year, month, first }] : []),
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

export function answerEid({ ramadan: { year, start }, date }: EidPrompt, isEid: boolean): void {
  const isDay30 = daysBetween(start, date) === 29;
  // No month has 31 days, so one that is not over began a day later.
  if (!isDay30 && !isEid) setFirstDay(year, RAMADAN, addDays(start, 1));
  setRamadanLength(year, isDay30 && isEid ? 29 : 30);
}
