// Names, patterns and digits from Unicode CLDR, for each language but English.
import { cldrDatesFile } from '../../../src/services/i18n/dateWords';
import type { CldrDates } from '../../../src/services/i18n/dateWords';
import { LANGUAGES, LANGUAGE_CODES } from '../../../src/services/i18n/languages';
import type { Language } from '../../../src/services/i18n/languages';
import { json, packageJson } from '../source';
import type { Source } from '../source';

type Widths = { format: Record<'wide' | 'abbreviated', Record<string, string>> };
type Calendar = Record<'months' | 'days' | 'dayPeriods', Widths> & {
  dateFormats: Record<'full' | 'long', string>;
  dateTimeFormats: { availableFormats: Record<'MMMEd' | 'yMMMEd' | 'hm', string> };
};

function calendarOf(packageName: string, code: string, name: string): Calendar {
  type File = { main: Record<string, { dates: { calendars: Record<string, Calendar> } }> };
  const file = packageJson<File>(`${packageName}/main/${code}/ca-${name}.json`);
  return file.main[code]?.dates.calendars[name] as Calendar;
}

function digitsOf(system: string): string {
  type File = { supplemental: { numberingSystems: Record<string, { _digits: string }> } };
  const { supplemental } = packageJson<File>('cldr-core/supplemental/numberingSystems.json');
  return supplemental.numberingSystems[system]?._digits as string;
}

/** CLDR's Urdu has a stray space inside "Rabi", and its French a backtick for an apostrophe. */
const mended = (month: string): string => month.replace(/^ر /, 'ر').replace(' qi`', '-qi’');

/** Keeps to the fields that `dateWordsFrom` fills: a stand-alone form is taken as the usual one. */
function plain(pattern: string): string {
  const forms: Record<string, string> = { c: 'E', L: 'M', K: 'h', B: 'a' };
  return pattern.replace(/'[^']*'|[cLKB]/g, (field) => forms[field] ?? field);
}

export function datesOf(
  code: string,
  { numbering = 'latn', firstOfMonth = '1' }: Language,
): CldrDates {
  const { months, days, dayPeriods, dateFormats, dateTimeFormats } = calendarOf(
    'cldr-dates-full',
    code,
    'gregorian',
  );
  const { MMMEd, yMMMEd, hm } = dateTimeFormats.availableFormats;
  const { am = '', pm = '' } = dayPeriods.format.abbreviated;
  const hijri = calendarOf('cldr-cal-islamic-full', code, 'islamic');
  return {
    weekdays: Object.values(days.format.wide),
    shortWeekdays: Object.values(days.format.abbreviated),
    months: Object.values(months.format.wide),
    shortMonths: Object.values(months.format.abbreviated),
    hijriMonths: Object.values(hijri.months.format.wide).map(mended),
    digits: digitsOf(numbering),
    patterns: {
      day: plain(MMMEd),
      dayAndYear: plain(yMMMEd),
      fullDate: plain(dateFormats.full),
      hijriDate: plain(dateFormats.long),
      time12: plain(hm).replace(/\s/, '\u00a0'),
    },
    am,
    pm,
    firstOfMonth,
  };
}

export const dates: Source = {
  build: () =>
    LANGUAGE_CODES.filter((code) => code !== 'en').map((code) =>
      json(cldrDatesFile(code), datesOf(code, LANGUAGES[code])),
    ),
};
