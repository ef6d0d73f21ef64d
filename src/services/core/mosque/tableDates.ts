// Every way in which a table's dates can be read. The sun chooses among them.
import { DAY, addDays, daysBetween, fromDayNumber, weekdayOf } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { searchWords } from '../basics/searchKey';
import type { Row, Sheet } from './tableRows';
import { MONTHS, WEEKDAYS } from './tableWords';

type Parts = { year?: number; month?: number; day?: number };
export type DateReading = (CalendarDay | undefined)[];

const NUMERIC = /(?:^|\D)(\d{1,4})[/.-](\d\d?)(?:[/.-](\d{4}|\d\d?))?(?![\d/-])/;
const YEAR = /\b20\d\d\b/;

const numberOf = (text?: string): number | undefined => (text ? Number(text) : undefined);
const yearOf = (text?: string): number | undefined =>
  text?.length === 2 ? 2000 + Number(text) : numberOf(text);

function numeric(rest: string, order: 'ymd' | 'dmy' | 'mdy'): Parts {
  const [, ...found] = NUMERIC.exec(rest) ?? [];
  if ((found[0]?.length === 4) !== (order === 'ymd')) return {};
  const part = (name: string): string | undefined => found[order.indexOf(name)];
  return { year: yearOf(part('y')), month: numberOf(part('m')), day: numberOf(part('d')) };
}

function named(rest: string, side: number): Parts {
  const words = searchWords(rest).split(' ');
  const at = words.map((word) => MONTHS.has(word)).lastIndexOf(true);
  const year = YEAR.exec(rest)?.[0] ?? /\d-\p{L}+-(\d\d)\b/u.exec(rest)?.[1];
  return {
    year: yearOf(year),
    month: MONTHS.get(words[at] ?? ''),
    day: parseInt(words[at + side] ?? ''),
  };
}

/** `20270208`, or a spreadsheet's count of days from 30 December 1899. */
function serial(rest: string): Parts {
  const days = /\b[45]\d{4}\b/.exec(rest)?.[0];
  const date = days
    ? addDays('1899-12-30', Number(days))
    : rest.replace(/\b(20\d\d)(\d\d)(\d\d)\b/, '$1-$2-$3');
  return numeric(date, 'ymd');
}

function inColumns(rest: string, month: number, day: number): Parts {
  const numbers = rest.match(/\b\d\d?\b/g) ?? [];
  return {
    year: yearOf(YEAR.exec(rest)?.[0]),
    month: numberOf(numbers[month]),
    day: numberOf(numbers[day]),
  };
}

/** A column of days, whose month turns when they start again. */
function daysFrom(first: number | undefined, rows: Row[], column: number): Parts[] {
  let [turns, lastDay] = [0, 0];
  return rows.map(({ rest }): Parts => {
    const day = numberOf(rest.match(/\b\d\d?\b/g)?.[column]);
    if (day && day < lastDay - 20) turns++;
    lastDay = day ?? lastDay;
    return { month: first && ((first + turns - 1) % 12) + 1, day };
  });
}

const staysInMonth = (parts: Parts[]): boolean => parts[0]?.month === parts.at(-1)?.month;

function underTitle({ rows, title }: Sheet, column: number): Parts[] {
  const months = new Set(
    searchWords(title)
      .split(' ')
      .flatMap((word) => MONTHS.get(word) ?? []),
  );
  const [first] = months;
  const parts = daysFrom(first, rows, column);
  // Under two months, a column that never starts again counts the fasts.
  return months.size > 1 && staysInMonth(parts) ? rows.map(() => ({})) : parts;
}

function dated(rows: Parts[], firstYear: number): DateReading {
  let [running, lastMonth] = [firstYear, 0];
  return rows.map(({ year, month, day }) => {
    if (!month || !day) return undefined;
    if (month < lastMonth - 6) running++;
    lastMonth = month;
    const at = new Date(Date.UTC(year ?? running, month - 1, day));
    const isReal = at.getUTCMonth() === month - 1 && at.getUTCDate() === day;
    return isReal && /^20\d\d$/.test(`${year ?? running}`)
      ? fromDayNumber(at.getTime() / DAY)
      : undefined;
  });
}

/** Without a year anywhere, a table is for now or for what comes next. */
function nearest(rows: Parts[], title: string, today: CalendarDay): DateReading {
  const year = Number(today.slice(0, 4));
  const near = [year, year + 1, year - 1];
  const titled = near.filter((each) => title.includes(String(each)));
  if (rows.every((row) => row.year || !row.day)) return dated(rows, year);
  const distance = (dates: DateReading): number => {
    const [first = today, last = today] = [dates.find(Boolean), dates.filter(Boolean).at(-1)];
    return Math.max(0, daysBetween(today, first), 4 * daysBetween(last, today));
  };
  const readings = (titled.length > 0 ? titled : near).map((each) => dated(rows, each));
  return readings.reduce((best, next) => (distance(next) < distance(best) ? next : best));
}

const weekdaysIn = ({ rest }: Row): number[] =>
  (rest.toLowerCase().match(/[a-z]+/g) ?? []).flatMap((word) => WEEKDAYS.get(word) ?? []);

export function fitsWeekday(row: Row, date: CalendarDay): boolean {
  const named = weekdaysIn(row);
  return named.length === 0 || named.includes(weekdayOf(date));
}

/** With no month named, the weekdays and the day on which the column starts again tell it. */
function byWeekdays({ rows, title }: Sheet, column: number, today: CalendarDay): Parts[][] {
  if (rows.some((row) => weekdaysIn(row).length === 0)) return [];
  const fits = (parts: Parts[]): boolean => {
    const dates = nearest(parts, title, today);
    const [first] = dates;
    const isInStep = (row: Row, at: number): boolean =>
      first !== undefined && dates[at] === addDays(first, at) && fitsWeekday(row, dates[at]);
    return !staysInMonth(parts) && rows.every(isInStep);
  };
  return Array.from({ length: 12 }, (_, at) => daysFrom(at + 1, rows, column)).filter(fits);
}

export function dateReadings(sheet: Sheet, today: CalendarDay): DateReading[] {
  const { rows, title } = sheet;
  const each = (read: (rest: string) => Parts): Parts[] => rows.map(({ rest }) => read(rest));
  // From the plainest kind to the least.
  const kinds: (() => Parts[][])[] = [
    () => (['ymd', 'dmy', 'mdy'] as const).map((order) => each((rest) => numeric(rest, order))),
    () => [-1, 1].map((side) => each((rest) => named(rest, side))),
    () => [each(serial)],
    () => [0, 1].map((column) => underTitle(sheet, column)),
    () => [0, 1].map((month) => each((rest) => inColumns(rest, month, 1 - month))),
    () => [0, 1].flatMap((column) => byWeekdays(sheet, column, today)),
  ];
  const count = (dates: DateReading): number => dates.filter(Boolean).length;
  for (const kind of kinds) {
    const readings = kind().map((parts) => nearest(parts, title, today));
    const most = Math.max(...readings.map(count));
    if (most * 2 < rows.length) continue;
    const fullest = readings.filter((dates) => count(dates) === most);
    return [...new Map(fullest.map((dates) => [dates.join(), dates])).values()];
  }
  return [];
}
