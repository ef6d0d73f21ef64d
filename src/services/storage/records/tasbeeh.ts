import { boolean, maxLength, object, optional, picklist, pipe, string } from 'valibot';
import type { InferOutput } from 'valibot';
import { SITTINGS } from '../../core/devotions/adhkar';
import { MAX_TARGET } from '../../core/devotions/tasbeeh';
import { ROUND } from '../../core/devotions/tasbeehPresets';
import { MAX_NAME_LENGTH } from '../placeFields';
import { defineRecord } from '../record';
import { fieldsOf, listOf, text, textUpTo, wholeBetween } from '../shapes';

export const MAX_DHIKRS = 200;
export const MAX_ARABIC_LENGTH = 1000;

const dhikrSchema = object({
  id: text,
  name: textUpTo(MAX_NAME_LENGTH),
  arabic: optional(pipe(string(), maxLength(MAX_ARABIC_LENGTH)), ''),
  target: optional(wholeBetween(1, MAX_TARGET), 33),
});

export type OwnDhikr = InferOutput<typeof dhikrSchema>;

export const dhikrs = defineRecord({
  key: 'dhikrs',
  name: (t) => t.tasbeeh.recordNames.dhikrs,
  shape: listOf(dhikrSchema),
  version: 1,
});

const taps = optional(wholeBetween(0, Number.MAX_SAFE_INTEGER), 0);
const tallySchema = object({
  id: text,
  count: taps,
  totalAllTime: taps,
  /** A dua's count holds for this occasion only. */
  occasion: optional(text),
});

export type Tally = InferOutput<typeof tallySchema>;

/** Apart from the adhkar's words, so that a tap writes little. */
export const tallies = defineRecord({
  key: 'tallies',
  name: (t) => t.tasbeeh.recordNames.tallies,
  shape: listOf(tallySchema),
  counts: true,
  version: 1,
});

export const tasbeeh = defineRecord({
  key: 'tasbeeh',
  name: (t) => t.tasbeeh.recordNames.tasbeeh,
  shape: fieldsOf(
    object({
      /** The round's, a preset's, a dua's or one of the user's own. */
      chosenId: optional(text, ROUND.id),
      tickEachTap: optional(boolean(), true),
    }),
  ),
  version: 1,
});

const sittingSchema = object({ id: picklist(SITTINGS), occasion: text, step: taps });

/** Where each sitting stands, so it has at most three items. Its counts are among the tallies. */
export const sittings = defineRecord({
  key: 'sittings',
  name: (t) => t.adhkar.recordName,
  shape: listOf(sittingSchema),
  belongsToDevice: true,
  version: 1,
});
