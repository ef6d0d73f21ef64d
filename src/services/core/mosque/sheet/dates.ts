// The ways in which a sheet's rows can be dated. The sun chooses among them, or else the user.
import { DAY, addDays, daysBetween, fromDayNumber, weekdayOf } from '../../basics/calendarDay';
import type { CalendarDay } from '../../basics/calendarDay';
import type { Line } from './cells';
import type { Row, Sheet } from './sheet';
import { MONTHS, WEEKDAYS, isNumber, tagsIn, tokensIn } from './words';

type Parts = { year?: number; month?: number; day?: number };
/** `isGuess`: the sheet names no month for it, so the user confirms it. */
export type Dating = { dates: (CalendarDay | undefined)[]; isGuess?: boolean };

const NUMERIC = /(?<![\d/])(\d{1,4})([/.-])(\d\d?)(?:\2(\d{4}|\d\d?))?(?![\d/])/g;
const YEAR = /^20\d\d$/;
const BETWEEN = /^(st|nd|rd|th|er|of|de)$/;
const DAY_COLUMNS = [0, 1, 2];

const numberOf = (text?: string): number | undefined => (isNumber(text) ? Number(text) : undefined);
const yearOf = (text?: string): number | undefined =>
  text?.length === 2 ? 2000 + Number(text) : numberOf(text);
const yearIn = (tokens: string[]): number | undefined =>
  numberOf(tokens.find((token) => YEAR.test(token)));

/** A row's words and numbers, read once for every way of dating it. */
type Words = { rest: string; tokens: string[]; numeric: (string | undefined)[][] };

function wordsOf({ rest }: Row): Words {
  return {
    rest,
    tokens: tokensIn(rest).filter((token) => !BETWEEN.test(token)),
    numeric: [...rest.matchAll(NUMERIC)].map(([, a, , b, c]) => [a, b, c]),
  };
}

function numeric(found: (string | undefined)[] = [], order: 'ymd' | 'dmy' | 'mdy'): Parts {
  if ((found[0]?.length === 4) !== (order === 'ymd')) return {};
  const part = (name: string): string | undefined => found[order.indexOf(name)];
  return { year: yearOf(part('y')), month: numberOf(part('m')), day: numberOf(part('d')) };
}

/** `side`: where the day stands from its month. French "mar" is Tuesday, so either may be meant. */
function named({ rest, tokens }: Words, side: number, which: number): Parts {
  const isDay = (token = ''): boolean => /^\d\d?$/.test(token);
  const at = tokens
    .flatMap((word, i) => (MONTHS.has(word) && isDay(tokens[i + side]) ? i : []))
    .at(which);
  const shortYear = /\d([-/])[^\d\s]+\1(\d\d)\b/.exec(rest)?.[2];
  if (at === undefined || (shortYear && side > 0)) return {};
  return {
    year: yearIn(tokens) ?? yearOf(shortYear),
    month: MONTHS.get(tokens[at] as string),
    day: numberOf(tokens[at + side]),
  };
}

/** `20270208`, or a spreadsheet's count of days from 30 December 1899. */
function serial({ tokens }: Words): Parts {
  const days = tokens.find((token) => /^[45]\d{4}$/.test(token));
  const date = days
    ? addDays('1899-12-30', Number(days)).replaceAll('-', '')
    : tokens.find((token) => /^20\d{6}$/.test(token));
  return date ? numeric([date.slice(0, 4), date.slice(4, 6), date.slice(6)], 'ymd') : {};
}

/** "May Allah accept" names no month: a short word needs a number or a title's word after it. */
function monthsIn({ text }: Line): number[] {
  return text.split(/[\t,;|]/).flatMap((cell) => {
    const tokens = tokensIn(cell);
    return tokens.flatMap((word, at) => {
      const next = tokens[at + 1];
      const isMeant = word.length > 3 || !next || !tagsIn(next).includes('unknown');
      return (isMeant && MONTHS.get(word)) || [];
    });
  });
}

/** A column of days takes its month from the title above, and turns it when they start again. */
function daysUnder(days: (number | undefined)[], titled: (Parts | undefined)[]): Parts[] {
  let [month, year, lastDay]: (number | undefined)[] = [];
  return days.map((day, at) => {
    const title = titled[at];
    const hasTurned = day !== undefined && lastDay !== undefined && day < lastDay - 20;
    if (title && (month === undefined || hasTurned)) ({ month, year } = title);
    else if (month && hasTurned)
      [month, year] = [(month % 12) + 1, year && year + Number(month === 12)];
    lastDay = day ?? lastDay;
    return { year, month, day };
  });
}

/** For each row, the month that the last title since the row before it names. */
function titledMonths({ rows, titles }: Sheet): (Parts | undefined)[] {
  const naming = titles.flatMap((line) => {
    const [month] = monthsIn(line);
    return month ? { line: line.number, month, year: yearIn(tokensIn(line.text)) } : [];
  });
  return rows.map(({ line }, at) => {
    const since = naming.filter(
      (each) => each.line < line && each.line > (rows[at - 1]?.line ?? 0),
    );
    return since.at(-1);
  });
}

function dated(rows: Parts[], firstYear: number): Dating['dates'] {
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
function nearest(rows: Parts[], titledYears: number[], today: CalendarDay): Dating['dates'] {
  const steps = (by: number): number =>
    rows.filter(({ day = NaN }, at) => day - by === rows[at - 1]?.day).length;
  if (steps(-1) > steps(1)) return nearest([...rows].reverse(), titledYears, today).reverse();
  const year = Number(today.slice(0, 4));
  const near = [year, year + 1, year - 1];
  const titled = near.filter((each) => titledYears.includes(each));
  const known = rows.filter(({ month, day }) => month && day);
  if (known[0]?.year) return dated(rows, year);
  // Every tenth row keeps the turns of the year, at a tenth of the work.
  const some = known.filter((_, at) => at % 10 === 0 || at === known.length - 1);
  const distance = (firstYear: number): number => {
    const dates = dated(some, firstYear).filter((date) => date !== undefined);
    const [first = '2099-01-01', last = today] = [dates[0], dates.at(-1)];
    const gone = daysBetween(first, today);
    // In late December, a year's sheet is for the year to come.
    return Math.max(-gone, gone / 8, 4 * daysBetween(last, today));
  };
  const years = titled.length > 0 ? titled : near;
  return dated(
    rows,
    years.reduce((best, next) => (distance(next) < distance(best) ? next : best)),
  );
}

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

/** How many rows are a day from the one above. */
function runOf({ dates }: Dating): number {
  return dates.filter(
    (date, at) => date && Math.abs(daysBetween(dates[at - 1] ?? date, date)) === 1,
  ).length;
}

/** Those that date most rows. In a sheet of some length, they must also run from day to day. */
function fullest(datings: Dating[], rows: number): Dating[] {
  const count = ({ dates }: Dating): number => dates.filter(Boolean).length;
  const distinct = [...new Map(datings.map((each) => [each.dates.join(), each])).values()];
  const enough = distinct.filter((each) => count(each) * 2 >= rows);
  const scores = enough.map((each) => count(each) + runOf(each));
  const best = Math.max(...scores);
  // A misprint costs the right reading up to three, and must not hand the sheet to a wrong one.
  return enough.filter(
    (_, at) => (scores[at] as number) >= best - Math.min(3, Math.floor(rows / 10)),
  );
}

/** `firstFast`: the forecast for the Ramadan that a sheet of numbered fasts would be for. */
export function datingsOf(sheet: Sheet, today: CalendarDay, firstFast: CalendarDay): Dating[] {
  const { rows, titles } = sheet;
  const words = rows.map(wordsOf);
  const titleTokens = titles.flatMap(({ text }) => tokensIn(text));
  const titledYears = titleTokens.filter((token) => YEAR.test(token)).map(Number);
  const datings = (readings: Parts[][]): Dating[] => {
    const texts = new Set<string>();
    const isNew = (parts: Parts[]): boolean => {
      const text = parts.map(({ month, day }) => month && day && month * 100 + day).join();
      return /\d/.test(text) && !texts.has(text) && Boolean(texts.add(text));
    };
    return readings.filter(isNew).map((parts) => ({ dates: nearest(parts, titledYears, today) }));
  };

  const whole = [0, -1].flatMap((which) => [
    ...(['ymd', 'dmy', 'mdy'] as const).map((order) =>
      words.map((each) => numeric(each.numeric.at(which), order)),
    ),
    ...[-1, 1].map((side) => words.map((each) => named(each, side, which))),
  ]);
  const plain = fullest(datings(whole), rows.length);
  if (plain.length > 0) return plain;
  const serials = fullest(datings([words.map(serial)]), rows.length);
  if (serials.length > 0) return serials;

  const numbers = words.map(({ tokens }) => tokens.filter((token) => /^\d{1,3}$/.test(token)));
  const columns = DAY_COLUMNS.map((at) => numbers.map((each) => numberOf(each[at])));
  const paired = (
    months: (number | undefined)[] = [],
    days: (number | undefined)[] = [],
  ): Parts[] =>
    words.map(({ tokens }, at) => ({ year: yearIn(tokens), month: months[at], day: days[at] }));
  const titled = titledMonths(sheet);
  const byColumns = fullest(
    datings([
      ...columns.map((days) => daysUnder(days, titled)),
      ...[0, 1].flatMap((at) => [
        paired(columns[at], columns[at + 1]),
        paired(columns[at + 1], columns[at]),
      ]),
    ]),
    rows.length,
  ).filter((each) => rows.length < 3 || runOf(each) > 0);

  // A lone column that counts up within 30 may be the fasts, whatever month the title names.
  const isCounting = (counts: (number | undefined)[]): boolean =>
    counts.every((count = 0, at) => count <= 30 && count > (counts[at - 1] ?? 0));
  // A row number beside "1 Ramadan" only says the same again.
  const headed = rows.map(({ fast }) => fast);
  const hasOneColumn = numbers.every((each) => new Set(each.map(Number)).size <= 1);
  const isEcho = hasOneColumn && headed.every((fast, at) => fast === columns[0]?.[at]);
  const speaksOfFasts = [...titles.map(({ text }) => text), rows[0]?.rest ?? ''].some((text) =>
    tagsIn(text).includes('fast'),
  );
  const mayBeFasts = hasOneColumn && (speaksOfFasts || byColumns.length === 0);
  const fasts = [headed, ...(mayBeFasts ? columns.slice(0, 1) : [])].find(isCounting);
  if (byColumns.length > 0 && (!fasts || (fasts === headed && !isEcho))) return byColumns;

  const weekdays = weekdaysOf(rows);
  const fitsWeekdays = ({ dates }: Dating): boolean =>
    dates.every((date, at) => date && fitsWeekday(weekdays[at], date));
  const ofFasts = (fasts ? [0, -1, 1] : []).map((moon) => ({
    dates: fasts?.map((fast = 0) => addDays(firstFast, moon + fast - 1)) ?? [],
  }));
  // Days under no month: any month may be meant.
  const ofAnyMonth = datings(
    columns.flatMap((days) =>
      Array.from({ length: 12 }, (_, at) => daysUnder(days, [{ month: at + 1 }])),
    ),
  ).filter((each) => runOf(each) === rows.length - 1 && each.dates[0]);
  const isOfMonth = fasts !== headed && byColumns.length === 0;
  const guesses = [...ofFasts, ...byColumns, ...(isOfMonth || !fasts ? ofAnyMonth : [])];
  const fitting = guesses.filter(fitsWeekdays);
  const turnsMonth = ({ dates }: Dating): boolean => dates[0]?.[6] !== dates.at(-1)?.[6];
  // The weekdays and the day on which a column starts again tell its month, and so do 31 days.
  const isTold = (each: Dating): boolean =>
    !fasts && (rows.length > 30 || (weekdays.length > 0 && turnsMonth(each)));
  const kept = fitting.length > 0 ? fitting : ofFasts;
  const told = kept.filter(isTold);
  return told.length > 0 ? told : kept.map((each) => ({ ...each, isGuess: true }));
}
