// Says where times come from, once a place has its mosque's table.
import { DAY, MINUTE, fromDayNumber } from '../core/basics/calendarDay';
import type { CalendarDay } from '../core/basics/calendarDay';
import type { Fast } from '../core/fasts/ramadan';
import { isLongOver } from '../core/mosque/mosqueTable';
import type { MethodChoice } from '../core/times/methods';
import { COLUMNS } from '../core/times/tableDay';
import type { Column } from '../core/times/tableDay';
import type { Calculation, DayTimes } from '../core/times/types';
import { formatDayAndYear, formatTime, isolate } from '../i18n/format';
import { strings } from '../i18n/language';
import { present } from '../i18n/present';

export function columnName(column: Column): string {
  return strings().names[column === 'sehriEnd' ? 'sehri' : column];
}

/** Minutes since midnight, on the user's clock. */
export function clockText(minutes: number, clock24: boolean): string {
  return formatTime(minutes * MINUTE, 'UTC', clock24);
}

/** A method's name, or the angles that stand for one. */
export function methodFacts({ method, ownAngles }: MethodChoice): string[] {
  const t = strings();
  const own = method === 'Own' ? ownAngles : undefined;
  return present(
    own ? t.tableMatch.fajrAngle(own.fajrAngle) : t.methods[method].name,
    own?.ishaAngle && t.tableMatch.ishaAngle(own.ishaAngle),
    own?.ishaMinutes && t.tableMatch.ishaInterval(own.ishaMinutes),
  );
}

function tableNameIn({ table }: Calculation, fasts: Fast[]): string | undefined {
  return table && fasts.some(({ date }) => table.days[date]) ? isolate(table.name) : undefined;
}

/** The table's name if any of these fasts is from it, or else the method's. */
function sourceName(calculation: Calculation, fasts: Fast[]): string {
  return tableNameIn(calculation, fasts) ?? strings().methods[calculation.method].name;
}

/** The same, with a word for what it is. */
export function sourceLine(calculation: Calculation, fasts: Fast[]): string {
  const t = strings();
  const line = tableNameIn(calculation, fasts) ? t.shareMonth.source : t.share.method;
  return line(sourceName(calculation, fasts));
}

/** Which of a day's times the table lacks. Undefined if none, or if it is long over. */
export function calculatedTimesNote(
  { table, method }: Calculation,
  times: DayTimes,
): string | undefined {
  const t = strings();
  const lacking = COLUMNS.filter((column) => !times[column].fromTable);
  if (!table || lacking.length === 0) return undefined;
  const [name, by] = [isolate(table.name), t.methods[method].name];
  if (lacking.length < COLUMNS.length)
    return t.mosque.timesCalculated(name, t.list(lacking.map(columnName)), by);
  // Noon's date at Greenwich is near enough to count a week by.
  const date = fromDayNumber(Math.floor(times.dhuhr.at / DAY));
  return isLongOver(table.days, date) ? undefined : t.mosque.dayCalculated(name, by);
}

/** "1–3, 30" */
function runsOf(numbers: number[]): string {
  const starts = numbers.filter((number) => !numbers.includes(number - 1));
  const ends = numbers.filter((number) => !numbers.includes(number + 1));
  return strings().list(
    starts.map((start, index) => (start === ends[index] ? `${start}` : `${start}–${ends[index]}`)),
  );
}

/** Which fasts the table lacks a time of. Undefined if none, or if there is no table. */
export function calculatedFastsNote(
  { table, method }: Calculation,
  fasts: Fast[],
): string | undefined {
  const t = strings();
  const lacking = fasts.filter(
    ({ times }) => !times.sehriEnd.fromTable || !times.maghrib.fromTable,
  );
  if (!table || lacking.length === 0) return undefined;
  const numbers = runsOf(lacking.map(({ number }) => number));
  const by = t.methods[method].name;
  return t.mosque.fastsCalculated(lacking.length, numbers, isolate(table.name), by);
}

export function hasEstimate({ times }: Fast): boolean {
  return times.sehriEnd.estimated || times.maghrib.estimated;
}

/** What goes under these fasts wherever they are shared. */
export function monthNotes(calculation: Calculation, fasts: Fast[]): string[] {
  const t = strings();
  return present(
    calculatedFastsNote(calculation, fasts),
    fasts.some(hasEstimate) && t.timetable.estimated,
    t.timetable.moonSighting,
  );
}

/** "30 days: Mon 8 Feb 2027 to Tue 9 Mar 2027" */
export function spanOf(dates: CalendarDay[]): string | undefined {
  const [first, last] = [dates[0], dates.at(-1)];
  return (
    first &&
    last &&
    strings().mosque.span(dates.length, formatDayAndYear(first), formatDayAndYear(last))
  );
}
