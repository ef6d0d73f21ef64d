import { gunzipSync } from 'node:zlib';
import { HADITH_VERSIONS } from '../../../src/services/library/hadith/files';
import type { HadithText } from '../../../src/services/library/hadith/files';
import type { Downloaded } from './cuts';
import { LEFT_OUT, WITHOUT_URDU } from './hadithLists';

type Column = 'title' | 'hadith_text' | 'explanation' | 'grade' | 'source_reference';
type Row = Record<Column | `${Column}_arabic` | 'source_url', string> & {
  id: number;
  benefits: string[];
};

type Titled = HadithText & { title: string };
export type HadithRecord = { id: number; en: Titled; ar: Titled; ur?: Titled };

/** The source has a private character for one space, and brackets around most labels. */
const spaced = (text: string): string => text.replaceAll('\uf020', ' ').trim();
const label = (text = ''): string => spaced(text).replace(/^\[(.*)\]$/s, '$1');

/** Where the link is missing, the grades and references are in other columns. */
const hasSlipped = (row: Row): boolean => !row.source_url;

function translationOf(row: Row): Titled {
  return {
    // In ten titles, two bars follow the narrator's name.
    title: spaced(row.title).replace(/^.*\|\|/s, ''),
    text: spaced(row.hadith_text),
    explanation: spaced(row.explanation),
    grade: label(hasSlipped(row) ? row.source_reference_arabic : row.grade),
    reference: label(hasSlipped(row) ? row.grade : row.source_reference),
  };
}

function arabicOf(row: Row): Titled {
  return {
    title: spaced(row.title_arabic),
    text: spaced(row.hadith_text_arabic),
    explanation: spaced(row.explanation_arabic),
    grade: label(hasSlipped(row) ? row.benefits[0] : row.grade_arabic),
    reference: label(hasSlipped(row) ? row.grade_arabic : row.source_reference_arabic),
  };
}

function rowsOf(downloaded: Downloaded, language: 'en' | 'ur', leftOut: number[]): Row[] {
  const pack = downloaded.get(`hadeethenc-${language}-${HADITH_VERSIONS[language]}.json.gz`);
  if (!pack) return [];
  const { records } = JSON.parse(gunzipSync(pack).toString()) as { records: Row[] };
  return records.filter(({ id }) => !leftOut.includes(id));
}

export function readHadith(downloaded: Downloaded): HadithRecord[] {
  const inUrdu = new Map(rowsOf(downloaded, 'ur', WITHOUT_URDU).map((row) => [row.id, row]));
  return rowsOf(downloaded, 'en', LEFT_OUT).map((row) => {
    const [ar, urdu] = [arabicOf(row), inUrdu.get(row.id)];
    const revised = urdu && arabicOf(urdu).text;
    const ur = urdu && { ...translationOf(urdu), ...(revised !== ar.text && { arabic: revised }) };
    return { id: row.id, en: translationOf(row), ar, ur };
  });
}
