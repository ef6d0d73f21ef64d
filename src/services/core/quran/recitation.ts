import { AYAH_COUNT, opensWithBasmala, refOf } from './quranOutline';
import type { Outline } from './quranOutline';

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

const BASMALA_ID = 1;

export function firstRecited(outline: Outline, id: number): Recited {
  const { surah, ayah } = refOf(outline, id);
  return { id, round: 1, isBasmala: ayah === 1 && opensWithBasmala(surah) };
}

export function nextRecited(
  outline: Outline,
  { id, round, isBasmala }: Recited,
  { mode, times, first, last }: Repeat,
): Recited | undefined {
  if (isBasmala) return { id, round, isBasmala: false };
  if (mode === 'ayah' && round < times) return { id, round: round + 1, isBasmala };
  if (mode === 'range' && id >= first && id <= last) {
    if (id < last) return { id: id + 1, round, isBasmala };
    return round < times ? { id: first, round: round + 1, isBasmala } : undefined;
  }
  return id < AYAH_COUNT ? firstRecited(outline, id + 1) : undefined;
}

export function recordingUrl(
  address: string,
  reciter: Reciter,
  { id, isBasmala }: Recited,
): string {
  return `${address}/ar.${reciter}/${isBasmala ? BASMALA_ID : id}.mp3`;
}
