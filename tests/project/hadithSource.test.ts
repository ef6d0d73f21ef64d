import { gunzipSync } from 'node:zlib';
import { findHadith, parseQuery } from '../../src/services/core/devotions/hadithSearch';
import {
  HADITH_LISTS,
  HADITH_PARTS,
  HADITH_VERSION,
  keysFile,
  textsFile,
  titlesFile,
} from '../../src/services/library/hadith/files';
import { original, shipped, withDownloads } from '../support/devotionSources';

const all = (language) =>
  Object.assign(
    {},
    ...Array.from({ length: HADITH_PARTS }, (_, part) => shipped(textsFile(language, part))),
  );
const GRADE = /authentic|good|hasan|sahih|judgment|حسن|صحيح/i;

withDownloads(
  'every hadith is as its source has it, with a grade and a reference of its own',
  () => {
    const { version, records } = JSON.parse(gunzipSync(original('hadeethenc-en-1.24.0.json.gz')));
    const [en, ar, titles] = [all('en'), all('ar'), shipped(titlesFile('en'))];
    expect(version).toBe(HADITH_VERSION);
    expect(records.filter(({ id }) => !en[id]).map(({ id }) => id)).toEqual([10877]);

    const faulty = records
      .filter(({ id }) => en[id])
      .filter((record) => {
        const { id } = record;
        const source = (column) => record[column].replace('\uf020', ' ').trim();
        const cells = Object.values(record).flat().join('\n');
        const labels = [en[id].grade, en[id].reference, ar[id].grade, ar[id].reference];
        return !(
          en[id].text === source('hadith_text') &&
          ar[id].text === source('hadith_text_arabic') &&
          en[id].explanation === source('explanation') &&
          ar[id].explanation === source('explanation_arabic') &&
          source('title').endsWith(titles[id]) &&
          [titles[id], ...Object.values(en[id]), ...Object.values(ar[id])].every(
            (text) => text.length > 2,
          ) &&
          labels.every((label) => cells.includes(label)) &&
          GRADE.test(en[id].grade) &&
          !/^Narrated/.test(en[id].grade) &&
          !/authentic|hasan|good|^حسن|^صحيح$|http/i.test(en[id].reference) &&
          !/[a-z]|^صحيح$|^حسن$/.test(ar[id].reference) &&
          !/[a-z]|^رواه|^متفق/.test(ar[id].grade)
        );
      });
    expect(faulty.map(({ id }) => id)).toEqual([]);
  },
);

withDownloads('the lists are whole, and each day’s hadith is short and authentic', () => {
  const [lists, en] = [shipped(HADITH_LISTS), all('en')];
  expect([lists.nawawi, lists.fasting, lists.daily].map((ids) => new Set(ids).size)).toEqual([
    42, 60, 366,
  ]);
  expect(
    lists.daily.filter((id) => en[id].grade !== 'Authentic hadith' || en[id].text.length > 600),
  ).toEqual([]);
  expect(new Set([...lists.bukhari, ...lists.muslim, ...lists.others]).size).toBe(2327);

  const references = (list) => lists[list].map((id) => en[id].reference).join('\n');
  expect(references('others')).not.toMatch(/Narrated by (Bukhari|Muslim)|متفق/);
  expect(references('bukhari')).not.toMatch(/Khalq|الأدب المفرد|^Narrated by Muslim$/m);
  expect(references('muslim')).not.toMatch(/^Narrated by Bukhari$/m);
});

withDownloads.each([
  ['intentions', 4560],
  ['sahur blessing', 4498],
  ['Rayyan', 3738],
  ['بالنيات', 4560],
  ['الريان', 3738],
])('a search for %s has no. %i among its first three', (typed, id) => {
  const query = parseQuery(typed);
  expect(findHadith(shipped(keysFile(query.script)).split('\n'), query).slice(0, 3)).toContain(id);
});
