// Small files in the shape of the downloads. None of their text is scripture.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { DAILY, FASTING, NAWAWI } from '../../scripts/content/devotions/hadithLists';
import { textFiles } from '../../scripts/content/devotions/texts';

/** Whether the content step found the downloads. */
export const HAS_DEVOTIONS = ['hadith/lists.text.js', 'iftar-dua.text.js', 'names/name_99.mp3']
  .map((file) => join(__dirname, '../../content/devotions', file))
  .every(existsSync);

const FILLER = Array(50).fill('نَصٌّ').join(' ');

/** Odd numbers have the slipped columns that the real file has. */
function hadith(id) {
  const [grade, reference] = ['[Made-up grade]', `[Narrated by ${id % 3 ? 'Bukhari' : 'Muslim'}]`];
  const [arabicGrade, arabicReference] = ['درجة', 'مرجع'];
  return {
    id,
    title: id === 4498 ? 'A title about Sahūr' : `Title ${id}`,
    title_arabic: id === 4498 ? 'عنوان السَّحُور' : 'عنوان',
    hadith_text: `English ${id}`,
    hadith_text_arabic: `${FILLER} ${id}`,
    explanation: `Explanation ${id}`,
    explanation_arabic: 'شرح',
    ...(id % 2
      ? {
          source_reference_arabic: grade,
          grade: reference,
          source_reference: 'en',
          benefits: [arabicGrade],
          grade_arabic: arabicReference,
          source_url: '',
        }
      : {
          grade,
          source_reference: reference,
          grade_arabic: arabicGrade,
          source_reference_arabic: arabicReference,
          source_url: 'link',
        }),
  };
}

/** The fourth of Nawawi's is absent, and the second has its Arabic revised. */
const urduHadith = (ids) =>
  ids
    .filter((id) => id !== NAWAWI[3])
    .map((id) => ({
      ...hadith(id),
      title: `سرخی ${id}`,
      hadith_text: `ترجمہ ${id}`,
      explanation: 'وضاحت',
      ...(id % 2
        ? { source_reference_arabic: 'درجہ', grade: 'حوالہ' }
        : { grade: 'درجہ', source_reference: 'حوالہ' }),
      ...(id === NAWAWI[1] && { hadith_text_arabic: 'نص منقح' }),
    }));

const duas = (file) =>
  Array.from({ length: 40 }, (_, index) => ({
    // No two alike, since duas with the same Arabic share a meaning.
    arabic: `${FILLER.slice(0, 65)} ${file.length}${file.charCodeAt(0)}.${index}`,
    latin: `latin ${file} ${index}`,
    translation: `Meaning of ${file} ${index}`,
    source: 'HR. Muslim No. 1 and Ahmad 2/3',
    notes: file === 'daily-dua' ? null : 'Read 3x',
  }));

function madeUpDownloads() {
  const ids = new Set([...NAWAWI, ...FASTING, ...DAILY, 5377]);
  const json = (value) => Buffer.from(JSON.stringify(value));
  const files = [
    'daily-dua',
    'selected-dua',
    'dhikr-after-salah',
    'morning-dhikr',
    'evening-dhikr',
  ];
  return new Map([
    ['hadeethenc-en-1.24.0.json.gz', gzipSync(json({ records: [...ids].map(hadith) }))],
    ['hadeethenc-ur-1.33.0.json.gz', gzipSync(json({ records: urduHadith([...ids]) }))],
    ['riyad-as-salihin.json', json({ hadiths: [{ id: 41581, arabic: FILLER }] })],
    ...files.map((file) => [`duas/${file}.en.json`, json(duas(file))]),
    // The Indonesian of the others is absent.
    ['duas/daily-dua.id.json', json(duas('harian'))],
  ]);
}

const byName = (outputs) => Object.fromEntries(outputs.map(({ name, data }) => [name, data]));

/** What the content step makes of them, by each file's name. */
export function madeUpContent(recordingOf) {
  const recordings = Array.from({ length: 99 }, (_, index) => ({
    name: `devotions/names/name_${index + 1}.mp3`,
    data: recordingOf(index + 1),
  }));
  return byName([...textFiles(madeUpDownloads()), ...recordings]);
}

export const contentWithoutDownloads = () => byName(textFiles(new Map()));
