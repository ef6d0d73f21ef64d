// The weekdays that a sheet prints, against which its dates are held.
import { weekdayOf } from '../../basics/calendarDay';
import type { CalendarDay } from '../../basics/calendarDay';
import type { Row } from './sheet';
import { MONTHS, WEEKDAYS, tokensIn } from './words';

/** For each row, the weekdays that it may name. Empty, unless the sheet has a column of them. */
export function weekdaysOf(rows: Row[]): number[][] {
  // "To" is Thursday in Danish, and only a column of such words shows that it is meant so.
  const shortest = rows.length < 3 ? 3 : 1;
  const named = rows.map(({ rest }) =>
    (rest.match(/[^\d\s,;|/.()-]+/g) ?? [])
      .flatMap(tokensIn)
      .filter(({ length }) => length >= shortest)
      .flatMap((word) => (MONTHS.has(word) ? [] : (WEEKDAYS.get(word) ?? []))),
  );
  const changing = named.filter((days, at) => days.length > 0 && `${days}` !== `${named[at - 1]}`);
  return changing.length * 3 > rows.length * 2 ? named : [];
}

export const fitsWeekday = (named: number[] = [], date: CalendarDay): boolean =>
  named.length === 0 || named.includes(weekdayOf(date));
