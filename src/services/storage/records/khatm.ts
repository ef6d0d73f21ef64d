import { object, optional } from 'valibot';
import type { InferOutput } from 'valibot';
import { AYAH_COUNT } from '../../core/quran/quranOutline';
import { defineRecord } from '../record';
import { calendarDay, fieldsOf, listOf, text, wholeBetween } from '../shapes';

export const MAX_FINISHED_KHATMS = 1000;

const ayahId = wholeBetween(1, AYAH_COUNT);

/** The khatm that is under way. There is none without `at`, and no other field can cost that. */
export const khatm = defineRecord({
  key: 'khatm',
  name: (t) => t.khatm.recordNames.khatm,
  shape: fieldsOf(
    object({
      at: optional(ayahId),
      startedOn: optional(calendarDay),
      finishBy: optional(calendarDay),
      ramadan: optional(wholeBetween(1400, 1600)),
      movedOn: optional(calendarDay),
      dayBeganAt: optional(ayahId),
    }),
  ),
  version: 1,
});

const finishedSchema = object({
  id: text,
  startedOn: optional(calendarDay),
  finishedOn: calendarDay,
});

export type FinishedKhatm = InferOutput<typeof finishedSchema>;

/** The latest first. It is apart, so that turning a page does not write it again. */
export const finishedKhatms = defineRecord({
  key: 'finishedKhatms',
  name: (t) => t.khatm.recordNames.finished,
  shape: listOf(finishedSchema),
  version: 1,
});
