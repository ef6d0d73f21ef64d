import { object, string } from 'yup';
import type { InferType } from 'yup';
import { AYAH_COUNT, SURAH_COUNT } from '../../core/quranOutline';
import { defineRecord } from '../record';
import { between, listOf } from '../shapes';

const schema = object({
  surah: between(1, SURAH_COUNT).integer(),
  ayah: between(1, AYAH_COUNT).integer(),
  updatedAt: string().required(),
  /** The day on which it last moved, and the id of the ayah at which it began that day. */
  day: string().required(),
  dayBeganAt: between(1, AYAH_COUNT).integer(),
});

export type Position = InferType<typeof schema>;

/** The latest first. */
export const reading = defineRecord({
  key: 'reading',
  name: (t) => t.quran.recordNames.reading,
  shape: listOf(schema),
  version: 1,
});
