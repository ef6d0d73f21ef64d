// The ways in which a sheet's rows can be dated. The sun chooses among them, or else the user.
import { addDays, daysBetween } from '../../basics/calendarDay';
import type { CalendarDay } from '../../basics/calendarDay';
import {
  YEAR,
  daysUnder,
  namedDate,
  numberOf,
  numericDate,
  serialDate,
  titledMonths,
  wordsOf,
  yearIn,
} from './dateParts';
import type { DateParts } from './dateParts';
import type { Row, Sheet } from './sheet';
import { fitsWeekday, weekdaysOf } from './weekdays';
import { withYears } from './withYears';
import { tagsIn, tokensIn } from './words';

/** `isGuess`: the sheet names no month for it, so the user confirms it. */
export type Dating = { dates: (CalendarDay | undefined)[]; isGuess?: boolean };

const DAY_COLUMNS = [0, 1, 2];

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

/** The guesses that the weekdays allow. `ofFasts`, for a sheet that counts them, stand if none is. */
function byWeekdays(rows: Row[], guesses: Dating[], ofFasts: Dating[] | undefined): Dating[] {
  const weekdays = weekdaysOf(rows);
  const fitsWeekdays = ({ dates }: Dating): boolean =>
    dates.every((date, at) => date && fitsWeekday(weekdays[at], date));
  const fitting = guesses.filter(fitsWeekdays);
  const turnsMonth = ({ dates }: Dating): boolean => dates[0]?.[6] !== dates.at(-1)?.[6];
  // The weekdays and the day on which a column starts again tell its month, and so do 31 days.
  const isTold = (each: Dating): boolean =>
    !ofFasts && (rows.length > 30 || (weekdays.length > 0 && turnsMonth(each)));
  const kept = fitting.length > 0 ? fitting : (ofFasts ?? []);
  const told = kept.filter(isTold);
  return told.length > 0 ? told : kept.map((each) => ({ ...each, isGuess: true }));
}

/** `firstFast`: the forecast for the Ramadan that a sheet of numbered fasts would be for. */
export function datingsOf(sheet: Sheet, today: CalendarDay, firstFast: CalendarDay): Dating[] {
  const { rows, titles } = sheet;
  const words = rows.map(wordsOf);
  const titleTokens = titles.flatMap(({ text }) => tokensIn(text));
  const titledYears = titleTokens.filter((token) => YEAR.test(token)).map(Number);
  const datings = (readings: DateParts[][]): Dating[] => {
    const texts = new Set<string>();
    const isNew = (parts: DateParts[]): boolean => {
      const text = parts.map(({ month, day }) => month && day && month * 100 + day).join();
      return /\d/.test(text) && !texts.has(text) && Boolean(texts.add(text));
    };
    return readings.filter(isNew).map((parts) => ({ dates: withYears(parts, titledYears, today) }));
  };

  const whole = [0, -1].flatMap((which) => [
    ...(['ymd', 'dmy', 'mdy'] as const).map((order) =>
      words.map((each) => numericDate(each.numeric.at(which), order)),
    ),
    ...[-1, 1].map((side) => words.map((each) => namedDate(each, side, which))),
  ]);
  const plain = fullest(datings(whole), rows.length);
  if (plain.length > 0) return plain;
  const serials = fullest(datings([words.map(serialDate)]), rows.length);
  if (serials.length > 0) return serials;

  const numbers = words.map(({ tokens }) => tokens.filter((token) => /^\d{1,3}$/.test(token)));
  const columns = DAY_COLUMNS.map((at) => numbers.map((each) => numberOf(each[at])));
  const paired = (
    months: (number | undefined)[] = [],
    days: (number | undefined)[] = [],
  ): DateParts[] =>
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
  return byWeekdays(rows, guesses, fasts && ofFasts);
}
