// A time that a mosque's table prints has the table's offset, and a calculated one the place's own.
import type { CalendarDay } from '../basics/calendarDay';
import { byPrayer } from './prayers';
import type { Offsets } from './prayers';
import { prints } from './tableDay';
import type { Calculation } from './types';

export function offsetsOn(date: CalendarDay, { offsets, table }: Calculation): Offsets | undefined {
  const day = table?.days[date];
  if (!day || !table.offsets) return offsets;
  return byPrayer((prayer) => (prints(day, prayer) ? table.offsets : offsets)?.[prayer] ?? 0);
}

/** Those that hold on every one of these days, and so can head a column. */
export function offsetsThroughout(
  days: { date: CalendarDay }[],
  calculation: Calculation,
): Offsets {
  const [first, ...others] = days.map(({ date }) => offsetsOn(date, calculation));
  return byPrayer((prayer) =>
    others.every((offsets) => offsets?.[prayer] === first?.[prayer]) ? (first?.[prayer] ?? 0) : 0,
  );
}
