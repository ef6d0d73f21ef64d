// Every way in which a table's dates can be read. The sun chooses among them.
import { DAY, addDays, daysBetween, fromDayNumber } from './calendarDay';
import type { CalendarDay } from './calendarDay';
import { searchWords } from './searchKey';
import type { Sheet } from './tableRows';
import { MONTHS } from './tableWords';

type Parts = { year?: number; month?: number; day?: number };
export type DateReading = (CalendarDay | undefined)[];

const NUMERIC = /(?:^|\D)(?!14\d\d)(\d{1,4})[/.-](\d\d?)(?:[/.-](\d{4}|\d\d?))?(?![\d/-])/;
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

/** Spreadsheets count days from 30 December 1899. */
function serial(rest: string): Parts {
  const days = /\b[45]\d{4}\b/.exec(rest)?.[0];
  return days ? numeric(addDays('1899-12-30', Number(days)), 'ymd') : {};
}

function inColumns(rest: string, month: number, day: number): Parts {
  const numbers = rest.match(/\b\d\d?\b/g) ?? [];
  return {
    year: yearOf(YEAR.exec(rest)?.[0]),
    month: numberOf(numbers[month]),
    day: numberOf(numbers[day]),
  };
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

export function dateReadings({ rows, title }: Sheet, today: CalendarDay): DateReading[] {
  const kinds: ((rest: string) => Parts)[][] = [
    (['ymd', 'dmy', 'mdy'] as const).map((order) => (rest) => numeric(rest, order)),
    [-1, 1].map((side) => (rest) => named(rest, side)),
    [serial],
    [(rest) => inColumns(rest, 0, 1), (rest) => inColumns(rest, 1, 0)],
  ];
  const count = (dates: DateReading): number => dates.filter(Boolean).length;
  for (const readers of kinds) {
    const readings = readers.map((read) =>
      nearest(
        rows.map(({ rest }) => read(rest)),
        title,
        today,
      ),
    );
    const most = Math.max(...readings.map(count));
    if (most * 2 < rows.length) continue;
    const fullest = readings.filter((dates) => count(dates) === most);
    return [...new Map(fullest.map((dates) => [dates.join(), dates])).values()];
  }
  return [];
}
