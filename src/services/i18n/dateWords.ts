// A language's dates and digits, from the CLDR data that the content step cuts.
import { jsonFile } from '../content/files';
import type { ContentFile } from '../content/files';

/** Weekdays start on Sunday. */
type Names = Record<
  'weekdays' | 'shortWeekdays' | 'months' | 'shortMonths' | 'hijriMonths',
  string[]
> & {
  /** The script's own, from zero to nine. */
  digits: string;
};

export type CldrDates = Names & {
  patterns: Record<'day' | 'dayAndYear' | 'fullDate' | 'hijriDate' | 'time12', string>;
  am: string;
  pm: string;
  firstOfMonth: string;
};

export type DateWords = Names & {
  day(weekday: string, day: number, month: string): string;
  dayAndYear(weekday: string, day: number, month: string, year: number): string;
  fullDate(weekday: string, day: number, month: string, year: number): string;
  hijriDate(day: number, month: string, year: number): string;
  time12(time: string, isMorning: boolean): string;
};

export function cldrDatesFile(code: string): ContentFile<CldrDates> {
  return jsonFile(`dates/${code}`);
}

function fill(pattern: string, fields: Record<string, string | number>): string {
  return pattern.replace(
    /'([^']*)'|h[:.]mm|E+|d+|M+|y|a/g,
    (field, quoted?: string) => quoted ?? String(fields[field.charAt(0)]),
  );
}

export function dateWordsFrom({ patterns, am, pm, firstOfMonth, ...names }: CldrDates): DateWords {
  const dated = (day: number): string | number => (day === 1 ? firstOfMonth : day);
  return {
    ...names,
    day: (E, d, M) => fill(patterns.day, { E, d: dated(d), M }),
    dayAndYear: (E, d, M, y) => fill(patterns.dayAndYear, { E, d: dated(d), M, y }),
    fullDate: (E, d, M, y) => fill(patterns.fullDate, { E, d: dated(d), M, y }),
    hijriDate: (d, M, y) => fill(patterns.hijriDate, { d: dated(d), M, y }),
    time12: (h, isMorning) => fill(patterns.time12, { h, a: isMorning ? am : pm }),
  };
}
