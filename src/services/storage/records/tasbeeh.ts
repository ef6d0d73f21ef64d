import { object, string } from 'yup';
import type { InferType } from 'yup';
import { MAX_TARGET } from '../../core/tasbeeh';
import { strings } from '../../i18n/language';
import { ROUND } from '../../library/tasbeeh/presets';
import { defineRecord } from '../record';
import { between, fieldsOf, flag, listOf } from '../shapes';

export const MAX_DHIKRS = 200;
const MAX_NAME_LENGTH = 100;
const MAX_ARABIC_LENGTH = 1000;

export const DHIKR_WORDS = {
  name: string()
    .required(() => strings().tasbeeh.nameMissing)
    .max(MAX_NAME_LENGTH, () => strings().tooLong(MAX_NAME_LENGTH)),
  arabic: string()
    .max(MAX_ARABIC_LENGTH, () => strings().tooLong(MAX_ARABIC_LENGTH))
    .default(''),
};

const dhikrSchema = object({
  id: string().required(),
  ...DHIKR_WORDS,
  target: between(1, MAX_TARGET).integer().default(33),
});

export type OwnDhikr = InferType<typeof dhikrSchema>;

export const dhikrs = defineRecord({
  key: 'dhikrs',
  name: (t) => t.tasbeeh.recordNames.dhikrs,
  shape: listOf(dhikrSchema),
  version: 1,
});

const taps = between(0, Number.MAX_SAFE_INTEGER).integer().default(0);
const tallySchema = object({ id: string().required(), count: taps, totalAllTime: taps });

export type Tally = InferType<typeof tallySchema>;

/** Apart from the adhkar's words, so that a tap writes little. */
export const tallies = defineRecord({
  key: 'tallies',
  name: (t) => t.tasbeeh.recordNames.tallies,
  shape: listOf(tallySchema),
  version: 1,
});

export const tasbeeh = defineRecord({
  key: 'tasbeeh',
  name: (t) => t.tasbeeh.recordNames.tasbeeh,
  shape: fieldsOf(
    object({
      /** The round's, a preset's, a dua's or one of the user's own. */
      chosenId: string().required().default(ROUND.id),
      tickEachTap: flag().default(true),
    }),
  ),
  version: 1,
});
