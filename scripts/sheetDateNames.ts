// Writes the names of months and weekdays that a mosque's sheet may use, from Unicode CLDR.
// Run `npx tsx scripts/sheetDateNames.ts` after a change of the languages or of CLDR.
import { writeFileSync } from 'node:fs';
import { searchWords } from '../src/services/core/basics/searchKey';
import { packageJson } from './content/source';

const LANGUAGES =
  `en en-GB ar ar-DZ ar-MA ar-SY az bn bs da de es fa fi fr gu ha hi id it kk ky ml ms
  nb nl pl pt ru so sq sv sw ta tg tr uk ur uz uz-Cyrl`.split(/\s+/);

type Names = Record<'format' | 'stand-alone', Record<string, Record<string, string>>>;
type File = {
  main: Record<string, { dates: { calendars: { gregorian: Record<'months' | 'days', Names> } } }>;
};

/** For each month or weekday, its words in every language. A name of two words is joined. */
function wordsOf(kind: 'months' | 'days'): string[] {
  const lists = LANGUAGES.flatMap((code) => {
    const { main } = packageJson<File>(`cldr-dates-full/main/${code}/ca-gregorian.json`);
    const names = main[code]?.dates.calendars.gregorian[kind] as Names;
    return Object.values(names).flatMap(({ wide = {}, abbreviated = {} }) =>
      [wide, abbreviated].map((list) => Object.values(list).map(searchWords)),
    );
  });
  return (lists[0] ?? []).map((_, at) => {
    const words = lists.map((list) => list[at]?.replaceAll(' ', '') ?? '');
    return [...new Set(words)].filter((word) => /^\D{2,}$/.test(word)).join(' ');
  });
}

const names = { months: wordsOf('months'), weekdays: wordsOf('days') };
writeFileSync(
  'src/services/core/mosque/sheet/dateNames.json',
  `${JSON.stringify(names, null, 2)}\n`,
);
