import { gunzipSync } from 'node:zlib';
import {
  HADITH_LISTS,
  HADITH_PARTS,
  HADITH_VERSIONS,
  textsFile,
  titlesFile,
} from '../../src/services/library/hadith/files';
import { languageOfTitle } from '../../src/services/library/hadith/hadith';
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
    expect(version).toBe(HADITH_VERSIONS.en);
    expect(new Set(records.filter(({ id }) => !en[id]).map(({ id }) => id))).toEqual(
      new Set([4292, 5647, 10860, 10877, 65065, 66392]),
    );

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

withDownloads('the Urdu is as its source has it, beside the Arabic that it translates', () => {
  const { version, records } = JSON.parse(gunzipSync(original('hadeethenc-ur-1.33.0.json.gz')));
  const [ur, ar, titles] = [all('ur'), all('ar'), shipped(titlesFile('ur'))];
  expect(version).toBe(HADITH_VERSIONS.ur);
  const kept = records.filter(({ id }) => ur[id]);
  expect([kept.length, Object.keys(ur).length]).toEqual([2165, 2165]);

  const faulty = kept.filter((record) => {
    const { text, explanation, grade, reference, arabic = ar[record.id].text } = ur[record.id];
    const source = (column) => record[column].replace('\uf020', ' ').trim();
    return !(
      text === source('hadith_text') &&
      arabic === source('hadith_text_arabic') &&
      explanation === source('explanation') &&
      source('title').endsWith(titles[record.id]) &&
      /صح[یي]ح|حَ?سَ?ن|حکم نہیں/.test(grade) &&
      /روایت|رواه|متفق/.test(reference)
    );
  });
  expect(faulty.map(({ id }) => id)).toEqual([]);
  expect(
    Object.keys(ar).filter((id) => languageOfTitle(titles[id], 'ur') !== (ur[id] ? 'ur' : 'en')),
  ).toEqual([]);
});

// A new version fails this until what it flags has been read against the Arabic.
withDownloads('no translation is far shorter than its Arabic, but for those that were read', () => {
  const ar = all('ar');
  const letters = (text) => text.match(/\p{L}/gu).length;
  const shorterThan = (ratio, language) =>
    Object.entries(all(language))
      .filter(([id, { text, arabic = ar[id].text }]) => letters(text) < ratio * letters(arabic))
      .map(([id]) => Number(id));
  // Each translates the first part, or the first narration, in whole sentences.
  expect(shorterThan(1, 'en')).toEqual([4952, 6611, 66536, 66540, 66541]);
  expect(shorterThan(0.85, 'ur')).toEqual([]);
});

withDownloads('the lists are whole, and each day’s hadith is short and authentic', () => {
  const [lists, en] = [shipped(HADITH_LISTS), all('en')];
  expect([lists.nawawi, lists.fasting, lists.daily].map((ids) => new Set(ids).size)).toEqual([
    42, 60, 366,
  ]);
  expect(
    lists.daily.filter((id) => en[id].grade !== 'Authentic hadith' || en[id].text.length > 600),
  ).toEqual([]);
  expect(new Set([...lists.bukhari, ...lists.muslim, ...lists.others]).size).toBe(2322);

  const references = (list) => lists[list].map((id) => en[id].reference).join('\n');
  expect(references('others')).not.toMatch(/Narrated by (Bukhari|Muslim)|متفق/);
  expect(references('bukhari')).not.toMatch(/Khalq|الأدب المفرد|^Narrated by Muslim$/m);
  expect(references('muslim')).not.toMatch(/^Narrated by Bukhari$/m);
});
