import { DAY, daysBetween, fromDayNumber } from '../../basics/calendarDay';
import type { CalendarDay } from '../../basics/calendarDay';
import type { DateParts } from './dateParts';

function datedFrom(rows: DateParts[], firstYear: number): (CalendarDay | undefined)[] {
  let [running, lastMonth] = [firstYear, 0];
  return rows.map(({ year, month, day }) => {
    if (!month || !day || month > 12) return undefined;
    if (month < lastMonth - 6) running++;
    [running, lastMonth] = [year ?? running, month];
    const at = Date.UTC(running, month - 1, day);
    const isReal = day <= 28 || at < Date.UTC(running, month, 1);
    return isReal && running >= 2000 && running < 2100 ? fromDayNumber(at / DAY) : undefined;
  });
}

/** Without a year in its rows, a table is for its title's, for now, or for what comes next. */
export function withYears(
  rows: DateParts[],
  titledYears: number[],
  today: CalendarDay,
): (CalendarDay | undefined)[] {
  const steps = (by: number): number =>
    rows.filter(({ day = NaN }, at) => day - by === rows[at - 1]?.day).length;
  if (steps(-1) > steps(1)) return withYears([...rows].reverse(), titledYears, today).reverse();
  const year = Number(today.slice(0, 4));
  const near = [year, year + 1, year - 1];
  const titled = near.filter((each) => titledYears.includes(each));
  const known = rows.filter(({ month, day }) => month && day);
  if (known[0]?.year) return datedFrom(rows, year);
  // Every tenth row keeps the turns of the year, at a tenth of the work.
  const some = known.filter((_, at) => at % 10 === 0 || at === known.length - 1);
  const distance = (firstYear: number): number => {
    const dates = datedFrom(some, firstYear).filter((date) => date !== undefined);
    const [first = '2099-01-01', last = today] = [dates[0], dates.at(-1)];
    const gone = daysBetween(first, today);
    // In late December, a year's sheet is for the year to come.
    return Math.max(-gone, gone / 8, 4 * daysBetween(last, today));
  };
  const years = titled.length > 0 ? titled : near;
  return datedFrom(
    rows,
    years.reduce((best, next) => (distance(next) < distance(best) ? next : best)),
  );
}
