// What a column's heading says of it.
import { isSubject, tagsIn } from './words';
import type { Subject, Tag } from './words';

const SCHOOLS = ['jafari', 'hanafi', 'standard', 'sunni'] as const;
export type School = (typeof SCHOOLS)[number];
export type Kind = 'start' | 'congregation';

export type Heading = {
  /** As printed. */
  text: string;
  subject?: Subject;
  kind?: Kind;
  /** What a heading over several columns says. It may be meant for their neighbours only. */
  groupKind?: Kind;
  school?: School;
  /** A word that may mean a congregation: "Salah", or one that is not known. */
  doubt?: 'prayer' | 'unknown';
};

export const NO_HEADING: Heading = { text: '' };

/** "Sehri (10 min before Fajr)" is no Fajr. */
const MEASURED_FROM = /(\d+ ?min[a-z]*\.? )?\b(before|after) [a-z]+/gi;

function subjectOf(tags: Tag[]): Subject | undefined {
  const subjects = tags.filter(isSubject);
  const [first] = subjects;
  // "Tahajjud / Sehri ends"
  const endsSehri = subjects.includes('sehri') && tags.includes('end');
  if ((first === 'other' && !endsSehri) || tags.includes('tomorrow')) return 'other';
  if (subjects.includes('iftar')) return 'iftar';
  if (subjects.includes('maghrib')) return 'maghrib';
  if (first === 'sehri' || first === 'imsak' || subjects.includes('sehri'))
    return subjects.includes('fajr') ? 'fajr' : subjects.includes('imsak') ? 'imsak' : 'sehri';
  if (!tags.includes('end')) return first;
  if (tags.includes('fast') && !first) return 'iftar';
  return first === 'fajr' || first === 'sunrise' ? 'sunrise' : first && 'other';
}

export function kindOf(tags: Tag[]): Kind | undefined {
  const [isStart, isCongregation] = [tags.includes('start'), tags.includes('congregation')];
  return isStart === isCongregation ? undefined : isStart ? 'start' : 'congregation';
}

export const schoolOf = (tags: Tag[]): School | undefined =>
  SCHOOLS.find((school) => tags.includes(school));

export function headingOf(text: string): Heading {
  const tags = tagsIn(text.replace(MEASURED_FROM, ''));
  const subject = subjectOf(tags);
  const isWithTaraweeh = subject === 'isha' && tags.includes('other');
  return {
    text: text.replace(/\s+/g, ' ').trim(),
    subject,
    kind: kindOf(tags) ?? (isWithTaraweeh ? 'congregation' : undefined),
    school: schoolOf(tags),
    doubt: (['prayer', 'unknown'] as const).find((tag) => tags.includes(tag)),
  };
}

/** Whether it says anything of a column of times. */
export const isTelling = ({ subject, kind, school }: Heading): boolean =>
  Boolean(subject ?? kind ?? school);
