// The parts of the Quran that can be downloaded, and what they weigh.
import { juzOf, lastOnPage } from './prints';
import { AYAH_COUNT, idOf, opensWithBasmala } from './quranOutline';
import type { AyahRef, Outline } from './quranOutline';
import { BASMALA_ID, holds, surahSpan } from './recitation';
import type { Reciter, Span } from './recitation';

export const PORTION_KINDS = ['surah', 'juz', 'quran'] as const;
export type PortionKind = (typeof PORTION_KINDS)[number];

export type Portion = Span & {
  kind: PortionKind;
  /** Of the surah or the juz. */
  number: number;
  /** A surah within it opens with the basmala, whose recording lies outside it. */
  needsBasmala: boolean;
};

/** Roughly how long each takes over the whole Quran. The service publishes no sizes. */
const HOURS: Record<Reciter, number> = { alafasy: 29, husary: 42, mahermuaiqly: 21, hudhaify: 31 };
/** At 64 kbit/s. */
const BYTES_AN_HOUR = 8000 * 3600;
/** The first two pages are mostly ornament. */
const OPENING_PAGE = 0.4;

function spanOf(outline: Outline, kind: PortionKind, at: AyahRef): Span & { number: number } {
  if (kind === 'quran') return { number: 1, first: 1, last: AYAH_COUNT };
  if (kind === 'surah') return { number: at.surah, ...surahSpan(outline, at.surah) };
  const number = juzOf(outline, idOf(outline, at));
  const [first = 1, next = AYAH_COUNT + 1] = outline.juzStarts.slice(number - 1);
  return { number, first, last: next - 1 };
}

export function portionAt(outline: Outline, kind: PortionKind, at: AyahRef): Portion {
  const span = spanOf(outline, kind, at);
  const hasOpening = outline.surahs.some(
    ({ number, firstId }) => opensWithBasmala(number) && holds(span, firstId),
  );
  return { kind, ...span, needsBasmala: hasOpening && !holds(span, BASMALA_ID) };
}

/** The ids of the recordings that it takes to play it through. */
export function recordingsOf({ first, last, needsBasmala }: Portion): number[] {
  const ids = Array.from({ length: last - first + 1 }, (_, index) => first + index);
  return needsBasmala ? [BASMALA_ID, ...ids] : ids;
}

/** Every page takes about as long to recite, and its ayat share it equally. */
export function estimateBytes(outline: Outline, reciter: Reciter, ids: number[]): number {
  const wanted = new Set(ids);
  let pages = 0;
  outline.pageStarts.forEach((first, index) => {
    const last = lastOnPage(outline, index + 1);
    const share = (index < 2 ? OPENING_PAGE : 1) / (last - first + 1);
    for (let id = first; id <= last; id++) if (wanted.has(id)) pages += share;
  });
  return (pages / outline.pageStarts.length) * HOURS[reciter] * BYTES_AN_HOUR;
}
