// A day's times as a mosque's table prints them.
import { DAY, MINUTE } from '../basics/calendarDay';
import type { CalendarDay, Instant } from '../basics/calendarDay';
import { instantIn } from '../basics/zones';
import { TIME_NAMES } from './prayers';
import type { Offsets, Prayer } from './prayers';
import type { Slot } from './slots';

/** In the order of the day. */
export const COLUMNS = ['sehriEnd', ...TIME_NAMES] as const;
export type Column = (typeof COLUMNS)[number];

/** `HH:mm` on the place's clock. A congregation moves none of the day's times. */
export type TableDay = Partial<Record<Column, string>> & {
  congregation?: Partial<Record<Slot, string>>;
};
export type TableDays = Record<CalendarDay, TableDay>;
export type MosqueTable = {
  name: string;
  days: TableDays;
  /** For the times that it prints, in place of the calculation's. */
  offsets?: Offsets;
};

/** Fajr's offset also moves the end of sehri, so either counts as Fajr. */
export function prints(day: TableDay | undefined, prayer: Prayer): boolean {
  return Boolean(day?.[prayer] ?? (prayer === 'fajr' && day?.sehriEnd));
}

export function minutesOf(clock: string): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
}

const twoDigits = (number: number): string => (number < 10 ? `0${number}` : `${number}`);

export function clockOf(minutes: number): string {
  const inDay = ((minutes % 1440) + 1440) % 1440;
  return `${twoDigits(Math.floor(inDay / 60))}:${twoDigits(inDay % 60)}`;
}

/** A summer Isha can fall after midnight, and still belongs to its row. */
export function instantNear(
  zone: string,
  date: CalendarDay,
  clock: string,
  near: Instant,
): Instant {
  const sinceMidnight = minutesOf(clock) * MINUTE;
  const at = instantIn(zone, date, sinceMidnight);
  const days = Math.round((near - at) / DAY);
  return days === 0 ? at : instantIn(zone, date, sinceMidnight + days * DAY);
}
