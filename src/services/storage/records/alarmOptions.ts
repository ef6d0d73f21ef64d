import { boolean, integer, number, object, optional, pipe, string } from 'valibot';
import { defineRecord } from '../record';
import { fieldsOf, wholeBetween } from '../shapes';

const hijriYear = optional(pipe(number(), integer()), 0);

const schema = object({
  /** iOS only: the other systems always ring again until they are answered. */
  ringsOnce: optional(boolean(), false),
  /** Bells and own alarms before this instant are passed over. */
  quietUntil: optional(wholeBetween(0, Date.UTC(2100, 0))),
  /** The day whose pages of the khatm are read, so that its reminder stays silent. */
  khatmReadOn: optional(string()),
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
