// A language that is not declared yet must get its dates from CLDR as well.
import { datesOf } from '../../scripts/content/sources/dates';
import { dateWordsFrom } from '../../src/services/i18n/dateWords';
import { LANGUAGES } from '../../src/services/i18n/languages';

test.each(['de', 'es', 'pt', 'ru', 'ms', 'sw', 'fr'])('%s writes a date as ICU does', (code) => {
  const words = dateWordsFrom(datesOf(code, LANGUAGES.en));
  const icu = new Intl.DateTimeFormat(code, { dateStyle: 'full', timeZone: 'UTC' });
  const spaced = (text) => text.replace(/\s/g, ' ');
  expect(spaced(words.fullDate(words.weekdays[1], 8, words.months[1], 2027))).toBe(
    spaced(icu.format(Date.UTC(2027, 1, 8))),
  );
});

test('French writes the first of a month as 1er, and its Hijri months with no stray mark', () => {
  const words = dateWordsFrom(datesOf('fr', LANGUAGES.fr));
  expect([1, 11].map((day) => words.hijriDate(day, words.hijriMonths[10], 1448))).toEqual([
    '1er dhou al-qi’da 1448',
    '11 dhou al-qi’da 1448',
  ]);
  expect(words.day('lun.', 1, 'mars')).toBe('lun. 1er mars');
});
