// The two prints number their pages differently, and begin seven juz at different ayat.
import { AYAH_COUNT, partOf } from './quranOutline';
import type { Outline, Parts } from './quranOutline';

export const PRINTS = ['madinah', 'indopak'] as const;
export type Print = (typeof PRINTS)[number];

/** An outline whose pages and juz are those of one print. */
export type PrintedOutline = Outline & { print: Print };

/** A build without the line files has the Madinah print alone. */
export function inPrint(outline: Outline, print: Print): PrintedOutline {
  if (!outline.prints) return { ...outline, print: 'madinah' };
  return { ...outline, ...outline.prints[print], print };
}

export function pageOf({ pageStarts }: Parts, id: number): number {
  return partOf(pageStarts, id);
}

export function juzOf({ juzStarts }: Parts, id: number): number {
  return partOf(juzStarts, id);
}

export function hasPage({ pageStarts }: Parts, page: number): boolean {
  return Number.isInteger(page) && page >= 1 && page <= pageStarts.length;
}

export function firstOnPage({ pageStarts }: Parts, page: number): number {
  const id = pageStarts[page - 1];
  if (id === undefined) throw new RangeError(`There is no page ${page}`);
  return id;
}

/** No ayah crosses a page. */
export function lastOnPage(parts: Parts, page: number): number {
  return page === parts.pageStarts.length ? AYAH_COUNT : firstOnPage(parts, page + 1) - 1;
}
