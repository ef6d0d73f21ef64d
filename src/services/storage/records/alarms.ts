import { object } from 'yup';
import type { InferType } from 'yup';
import { MAX_SEHRI_LEAD_MINUTES } from '../../core/notices';
import type { AlarmChoices } from '../../core/notices';
import { defineRecord } from '../record';
import { between, fieldsOf, flag } from '../shapes';

const schema = object({
  sehriEnabled: flag().default(false),
  sehriMinutesBefore: between(0, MAX_SEHRI_LEAD_MINUTES).integer().default(30),
  sehriOnlyInRamadan: flag().default(false),
  iftarEnabled: flag().default(false),
});

export const alarms = defineRecord({
  key: 'alarms',
  name: (t) => t.alarms.recordNames.alarms,
  shape: fieldsOf(schema),
  version: 1,
});

export function sehriChoice(chosen: InferType<typeof schema>): AlarmChoices['sehri'] {
  return {
    enabled: chosen.sehriEnabled,
    minutesBefore: chosen.sehriMinutesBefore,
    onlyInRamadan: chosen.sehriOnlyInRamadan,
  };
}
