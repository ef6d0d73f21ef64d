import { gunzipSync } from 'node:zlib';
import type { HadithLanguage, HadithText } from '../../../src/services/library/hadith/files';
import { LEFT_OUT } from './hadithLists';

export const HADITH_FILE = 'hadeethenc-en-1.24.0.json.gz';

type Column = 'title' | 'hadith_text' | 'explanation' | 'grade' | 'source_reference';
type Row = Record<Column | `${Column}_arabic` | 'source_url', string> & {
  id: number;
  benefits: string[];
};

export type HadithRecord = Record<HadithLanguage, HadithText & { title: string }> & { id: number };

/** The source has a private character for one space, and brackets around most labels. */
const spaced = (text: string): string => text.replaceAll('\uf020', ' ').trim();
const label = (text = ''): string => spaced(text).replace(/^\[(.*)\]$/s, '$1');

function recordOf(row: Row): HadithRecord {
  // Where the link is missing, these columns have slipped.
  const [grade, reference, arabicGrade, arabicReference] = row.source_url
    ? [row.grade, row.source_reference, row.grade_arabic, row.source_reference_arabic]
    : [row.source_reference_arabic, row.grade, row.benefits[0], row.grade_arabic];
  return {
    id: row.id,
    en: {
      // In ten titles, two bars follow the narrator's name.
      title: spaced(row.title).replace(/^.*\|\|/s, ''),
      text: spaced(row.hadith_text),
      explanation: spaced(row.explanation),
      grade: label(grade),
      reference: label(reference),
    },
    ar: {
      title: spaced(row.title_arabic),
      text: spaced(row.hadith_text_arabic),
      explanation: spaced(row.explanation_arabic),
      grade: label(arabicGrade),
      reference: label(arabicReference),
    },
  };
}

export function readHadith(pack: Buffer): HadithRecord[] {
  const { records } = JSON.parse(gunzipSync(pack).toString()) as { records: Row[] };
  return records.filter(({ id }) => !LEFT_OUT.includes(id)).map(recordOf);
}
