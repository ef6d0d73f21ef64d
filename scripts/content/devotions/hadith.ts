import { searchLines } from '../../../src/services/core/devotions/hadithSearch';
import {
  HADITH_LISTS,
  HADITH_PARTS,
  HADITH_VERSIONS,
  keysFile,
  textsFile,
  titlesFile,
} from '../../../src/services/library/hadith/files';
import type { HadithLanguage, HadithLists } from '../../../src/services/library/hadith/files';
import { byWords, packed } from '../packed';
import { json } from '../source';
import type { Output } from '../source';
import { DAILY, FASTING, NAWAWI } from './hadithLists';
import type { HadithRecord } from './hadithRecords';

// Some references are in Arabic only. Bukhari's other books are not his Sahih, and a hadith whose
// "origin" is in Muslim is another collector's.
const BUKHARI = /Bukhari(?! in Khalq)|البخاري(?! في الأدب)|متفق عليه/;
const MUSLIM = /Muslim|(?<!أصله في صحيح )مسلم|متفق عليه/;

function listsOf(records: HadithRecord[]): HadithLists {
  const ids = new Set(records.map(({ id }) => id));
  const held = (list: number[]): number[] => list.filter((id) => ids.has(id));
  const where = (matches: (reference: string) => boolean): number[] =>
    records.filter(({ en }) => matches(en.reference)).map(({ id }) => id);
  return {
    nawawi: held(NAWAWI),
    fasting: held(FASTING),
    daily: held(DAILY),
    bukhari: where((reference) => BUKHARI.test(reference)),
    muslim: where((reference) => MUSLIM.test(reference)),
    others: where((reference) => !BUKHARI.test(reference) && !MUSLIM.test(reference)),
  };
}

function editionOf(records: HadithRecord[], language: HadithLanguage): Output[] {
  const titles = records.map((record) => [record.id, (record[language] ?? record.en).title]);
  const parts = Array.from({ length: HADITH_PARTS }, (_, part) => {
    const texts = records.flatMap(({ id, [language]: own }) =>
      own && id % HADITH_PARTS === part ? [[id, { ...own, title: undefined }]] : [],
    );
    return packed(textsFile(language, part), Object.fromEntries(texts));
  });
  return [json(titlesFile(language), Object.fromEntries(titles)), ...parts];
}

function keysOf(records: HadithRecord[], language: HadithLanguage): Output {
  const written = records.flatMap(({ id, [language]: own }) => (own ? [{ id, ...own }] : []));
  return byWords(keysFile(language), searchLines(language, written).join('\n'));
}

export function hadithFiles(records: HadithRecord[]): Output[] {
  if (records.length === 0) return [];
  return [
    json(HADITH_LISTS, listsOf(records)),
    ...(Object.keys(HADITH_VERSIONS) as HadithLanguage[]).flatMap((language) => [
      ...editionOf(records, language),
      keysOf(records, language),
    ]),
  ];
}
