import { number, object } from 'yup';
import { defineRecord } from '../record';
import { fieldsOf, flag } from '../shapes';

const hijriYear = number().integer().required().default(0);

const schema = object({
  /** iOS only: the other systems always do. */
  ringsAgain: flag().default(false),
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
