// Where the letters are Latin, English is a word that English has too, and that no translated string has.
import { readFileSync, readdirSync } from 'node:fs';
import { cldrDatesFile } from '../../src/services/i18n/dateWords';
import { NAME_LIST } from '../../src/services/library/names/list';
import { OUTLINE } from '../../src/services/library/quran/files';
import { shipped } from '../../tests/support/quranSources';
import { isName } from './latinNames';

const LOCALES = 'src/services/i18n/locales';

/** Names that a language in Latin letters may write as English does. */
const ALIKE = `ISNA Moonsighting Committee World Magnetic Model
  Azerbaijan Kazakhstan Kosovo Malaysia Oman Sri Lanka Tajikistan Tunisia Türkiye Kemenag JAKIM
  Saheeh International Abul Maududi Diyanet İşleri Muhiuddin Khan Muhammad Hamidullah Mishary Alafasy
  Abu Dawud Ahmad Darimi Majah Hibban Ayat Kursi Sayyid Istighfar Mawlid
  Alhamdulillah Allahu akbar ilaha illallah ${NAME_LIST.map(([, latin]) => latin)}`;

/** Titles, whose words are English anywhere else. */
const TITLES = /Ramadan Prayer Time|The Adhan - Muslim Call to Prayer/g;

export const wordsIn = (texts) =>
  texts
    .join(' ')
    .replace(TITLES, '')
    .match(/\p{Script=Latin}{3,}/gu) ?? [];

function stringsOf(code) {
  const source = readdirSync(`${LOCALES}/${code}`)
    .map((file) => readFileSync(`${LOCALES}/${code}/${file}`, 'utf8'))
    .join('\n')
    .replace(/^import .*|import\(.*|^\s*(\/\/|\/\*).*/gm, '')
    .replace(/\$\{[^}]*\}|\\u\w{4}|\\n/g, ' ');
  return source.match(/'[^'\n]*'|`[^`]*`/g);
}

export function vocabularyOf(code) {
  const [english, own] = [new Set(stringsOf('en')), stringsOf(code)];
  const { weekdays, shortWeekdays, months, shortMonths, hijriMonths } = shipped(
    cldrDatesFile(code),
  );
  const translated = own.filter((text) => !english.has(text));
  const surahs = shipped(OUTLINE).surahs.flatMap(({ names, meanings }) => [
    names[code] ?? names.en,
    meanings[code],
  ]);
  const known = new Set(
    wordsIn(
      [translated, surahs, weekdays, shortWeekdays, months, shortMonths, hijriMonths, ALIKE].flat(),
    ).map((word) => word.toLowerCase()),
  );
  const lacks = (word) => !known.has(word.toLowerCase()) && !isName(word);
  return {
    lacks,
    untranslated: own.filter((text) => english.has(text) && wordsIn([text]).some(lacks)),
  };
}
