import { boolean, integer, number, object, optional, pipe } from 'valibot';
import { defineRecord } from '../record';
import { fieldsOf } from '../shapes';

const hijriYear = optional(pipe(number(), integer()), 0);

const schema = object({
  /** iOS only: the other systems always do. */
  ringsAgain: optional(boolean(), false),
  /** The last years in which Today's two questions were answered. */
  answeredBefore: hijriYear,
  answeredAfter: hijriYear,
});

export const alarmOptions = defineRecord({
  key: 'alarmOptions',
  name: (t) => t.alarms.recordNames.alarmOptions,
  shape: fieldsOf(schema),
  version: 1,
});
