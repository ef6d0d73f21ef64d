import { object, optional } from 'valibot';
import type { InferOutput } from 'valibot';
import { AYAH_COUNT, SURAH_COUNT } from '../../core/quran/quranOutline';
import { defineRecord } from '../record';
import { listOf, text, wholeBetween } from '../shapes';

const schema = object({
  surah: wholeBetween(1, SURAH_COUNT),
  ayah: wholeBetween(1, AYAH_COUNT),
  updatedAt: text,
  /** The id of the ayah from which this reading has come. Without it, its surah's first. */
  beganAt: optional(wholeBetween(1, AYAH_COUNT)),
});

export type Position = InferOutput<typeof schema>;

/** The latest first. */
export const reading = defineRecord({
  key: 'reading',
  name: (t) => t.quran.recordNames.reading,
  shape: listOf(schema),
  version: 1,
});
