import { AYAH_COUNT, idOf, opensWithBasmala, refOf, refText, surahOf } from './quranOutline';
import type { AyahRef, Outline } from './quranOutline';

export const RECITERS = ['alafasy', 'husary', 'mahermuaiqly', 'hudhaify'] as const;
export type Reciter = (typeof RECITERS)[number];

export const REPEAT_MODES = ['off', 'ayah', 'range'] as const;

/** Ayat that follow one another, by the ids of the first and the last. */
export type Span = { first: number; last: number };

export type Repeat = Span & {
  mode: (typeof REPEAT_MODES)[number];
  /** How often each ayah, or the range, is heard. It may be infinite. */
  times: number;
};

export type Recited = {
  id: number;
  /** Which hearing this is, from 1. */
  round: number;
  /** The basmala that leads into the ayah, and not the ayah itself. */
  isBasmala: boolean;
};

export const BASMALA_ID = 1;
const USUAL_RANGE = 5;

export function firstRecited(outline: Outline, id: number): Recited {
  const { surah, ayah } = refOf(outline, id);
  return { id, round: 1, isBasmala: ayah === 1 && opensWithBasmala(surah) };
}

export function holds({ first, last }: Span, id: number): boolean {
  return id >= first && id <= last;
}

export function isOutside(repeat: Repeat, id: number): boolean {
  return repeat.mode === 'range' && !holds(repeat, id);
}

export function surahSpan(outline: Outline, surah: number): Span {
  const { firstId, ayahCount } = surahOf(outline, surah);
  return { first: firstId, last: firstId + ayahCount - 1 };
}

export function usualRange(outline: Outline, at: AyahRef): Span {
  const first = idOf(outline, at);
  return { first, last: Math.min(first + USUAL_RANGE - 1, surahSpan(outline, at.surah).last) };
}

/** A range is kept for as long as the reader is in one of its surahs. */
export function isNear(outline: Outline, range: Span, at: AyahRef): boolean {
  const { first, last } = surahSpan(outline, at.surah);
  return range.first <= last && range.last >= first;
}

/** As in `2:10–12`, or `113:1–114:6`. */
export function spanText(outline: Outline, { first, last }: Span): string {
  const [from, to] = [refOf(outline, first), refOf(outline, last)];
  if (first === last) return refText(from);
  return `${refText(from)}–${from.surah === to.surah ? to.ayah : refText(to)}`;
}

export function nextRecited(
  outline: Outline,
  { id, round, isBasmala }: Recited,
  repeat: Repeat,
): Recited | undefined {
  const { mode, times, first, last } = repeat;
  if (isOutside(repeat, id)) return firstRecited(outline, first);
  if (isBasmala) return { id, round, isBasmala: false };
  if (mode === 'ayah' && round < times) return { id, round: round + 1, isBasmala };
  if (mode === 'range') {
    if (id < last) return { ...firstRecited(outline, id + 1), round };
    return round < times ? { id: first, round: round + 1, isBasmala } : undefined;
  }
  return id < AYAH_COUNT ? firstRecited(outline, id + 1) : undefined;
}

/** The id of the ayah whose recording is heard. */
export function recordingOf({ id, isBasmala }: Recited): number {
  return isBasmala ? BASMALA_ID : id;
}

export function recordingUrl(address: string, reciter: Reciter, id: number): string {
  return `${address}/ar.${reciter}/${id}.mp3`;
}
