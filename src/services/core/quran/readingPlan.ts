import { AYAH_COUNT, partOf } from './quranOutline';
import type { Outline } from './quranOutline';

export type Progress = {
  /** The ayah being read, and the one at which today began, by id. */
  id: number;
  dayBeganAt: number;
  /** Today's number in the month, and the month's length. */
  day: number;
  days: number;
};

export type Share =
  | { state: 'finished' | 'read' }
  /** `pages` counts from the one being read to the one that ends with `lastId`. */
  | { state: 'open'; lastId: number; pages: number };

/** Today's even share of the pages that were left this morning, so reading does not move its end. */
export function todaysShare(
  { pageStarts }: Outline,
  { id, dayBeganAt, day, days }: Progress,
): Share {
  if (id === AYAH_COUNT) return { state: 'finished' };
  const pagesRead = partOf(pageStarts, Math.min(id, dayBeganAt)) - 1;
  const lastPage = pagesRead + Math.ceil((pageStarts.length - pagesRead) / (days - day + 1));
  const lastId = (pageStarts[lastPage] ?? AYAH_COUNT + 1) - 1;
  if (id >= lastId) return { state: 'read' };
  return { state: 'open', lastId, pages: lastPage - partOf(pageStarts, id) + 1 };
}

/** How much lies before an ayah, in juz: 1.5 is half way through the second. */
export function juzRead({ juzStarts }: Outline, id: number): number {
  const juz = partOf(juzStarts, id);
  const [first = 1, next = AYAH_COUNT] = juzStarts.slice(juz - 1);
  return juz - 1 + (id - first) / (next - first);
}
