// The year, month and day that a row or a title prints, in each way that they can be read.
import { addDays } from '../../basics/calendarDay';
import type { Line } from './cells';
import type { Row, Sheet } from './sheet';
import { MONTHS, isNumber, tagsIn, tokensIn } from './words';

export type DateParts = { year?: number; month?: number; day?: number };

const NUMERIC = /(?<![\d/])(\d{1,4})([/.-])(\d\d?)(?:\2(\d{4}|\d\d?))?(?![\d/])/g;
export const YEAR = /^20\d\d$/;
const BETWEEN = /^(st|nd|rd|th|er|of|de)$/;

export const numberOf = (text?: string): number | undefined =>
  isNumber(text) ? Number(text) : undefined;
const yearOf = (text?: string): number | undefined =>
  text?.length === 2 ? 2000 + Number(text) : numberOf(text);
export const yearIn = (tokens: string[]): number | undefined =>
  numberOf(tokens.find((token) => YEAR.test(token)));

/** A row's words and numbers, read once for every way of dating it. */
type Words = { rest: string; tokens: string[]; numeric: (string | undefined)[][] };

export function wordsOf({ rest }: Row): Words {
  return {
    rest,
    tokens: tokensIn(rest).filter((token) => !BETWEEN.test(token)),
    numeric: [...rest.matchAll(NUMERIC)].map(([, a, , b, c]) => [a, b, c]),
  };
}

export function numericDate(
  found: (string | undefined)[] = [],
  order: 'ymd' | 'dmy' | 'mdy',
): DateParts {
  if ((found[0]?.length === 4) !== (order === 'ymd')) return {};
  const part = (name: string): string | undefined => found[order.indexOf(name)];
  return { year: yearOf(part('y')), month: numberOf(part('m')), day: numberOf(part('d')) };
}

/** `side`: where the day stands from its month. French "mar" is Tuesday, so either may be meant. */
export function namedDate({ rest, tokens }: Words, side: number, which: number): DateParts {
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
export function serialDate({ tokens }: Words): DateParts {
  const days = tokens.find((token) => /^[45]\d{4}$/.test(token));
  const date = days
    ? addDays('1899-12-30', Number(days)).replaceAll('-', '')
    : tokens.find((token) => /^20\d{6}$/.test(token));
  return date ? numericDate([date.slice(0, 4), date.slice(4, 6), date.slice(6)], 'ymd') : {};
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
export function daysUnder(
  days: (number | undefined)[],
  titled: (DateParts | undefined)[],
): DateParts[] {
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
export function titledMonths({ rows, titles }: Sheet): (DateParts | undefined)[] {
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
