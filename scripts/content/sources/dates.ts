// Names, patterns and digits from Unicode CLDR, for each language but English.
import { cldrDatesFile } from '../../../src/services/i18n/dateWords';
import type { CldrDates } from '../../../src/services/i18n/dateWords';
import { LANGUAGES, LANGUAGE_CODES } from '../../../src/services/i18n/languages';
import type { LanguageCode } from '../../../src/services/i18n/languages';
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

function datesOf(code: LanguageCode): CldrDates {
  const { numbering = 'latn', firstOfMonth = '1' } = LANGUAGES[code];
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
      day: MMMEd,
      dayAndYear: yMMMEd,
      fullDate: dateFormats.full,
      hijriDate: dateFormats.long,
      time12: hm.replace(/\s/, '\u00a0'),
    },
    am,
    pm,
    firstOfMonth,
  };
}

export const dates: Source = {
  build: () =>
    LANGUAGE_CODES.filter((code) => code !== 'en').map((code) =>
      json(cldrDatesFile(code), datesOf(code)),
    ),
};
