import { array, object, string } from 'yup';
import * as rules from '../../core/alarms';
import type { Alarm } from '../../core/alarms';
import { SOUNDS } from '../../core/notices';
import { strings } from '../../i18n/language';
import type { Migration } from '../codec';
import { defineRecord } from '../record';
import { between, fieldsOf, flag, listOf, oneOf } from '../shapes';

const { PLAIN_ALARM, SEHRI, IFTAR, MAX_LABEL_LENGTH, MAX_ALARM_OFFSET_MINUTES } = rules;

export const labelSchema = string().max(MAX_LABEL_LENGTH, () =>
  strings().tooLong(MAX_LABEL_LENGTH),
);

export const weekdaysSchema = array()
  .required()
  .test(
    'days',
    () => strings().editAlarm.daysMissing,
    (days) => days?.length > 0 && days.every((day) => rules.WEEKDAYS.includes(day)),
  );

/** A damaged field takes the value that is likelier to ring, and to ring early. */
const alarmSchema = object({
  id: string().required(),
  kind: oneOf(rules.ALARM_KINDS),
  enabled: flag().default(true),
  label: labelSchema.defined().default(''),
  anchor: oneOf(rules.ANCHORS).default('sehriEnd'),
  offsetMin: between(-MAX_ALARM_OFFSET_MINUTES, MAX_ALARM_OFFSET_MINUTES)
    .integer()
    .default(SEHRI.offsetMin),
  clockTime: string()
    .required()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/)
    .default(PLAIN_ALARM.clockTime),
  daysBefore: between(0, rules.MAX_DAYS_BEFORE).integer().default(PLAIN_ALARM.daysBefore),
  weekdays: weekdaysSchema.default(rules.WEEKDAYS),
  onlyInRamadan: flag().default(false),
  sound: oneOf(SOUNDS).default('sehri'),
});

const fourSettings = fieldsOf(
  object({
    sehriEnabled: flag().default(false),
    sehriMinutesBefore: between(0, rules.MAX_SEHRI_LEAD_MINUTES).integer().default(30),
    sehriOnlyInRamadan: flag().default(false),
    iftarEnabled: flag().default(false),
  }),
);

const settingsToList: Migration = async (_data, borrow) => {
  const old = await borrow('alarms', fourSettings);
  const onlyInRamadan = old.sehriOnlyInRamadan;
  return [
    { ...SEHRI, enabled: old.sehriEnabled, offsetMin: -old.sehriMinutesBefore, onlyInRamadan },
    { ...IFTAR, enabled: old.iftarEnabled, onlyInRamadan },
  ];
};

/** One of the app's own alarms is listed only once it has been changed. */
export const alarms = defineRecord<Alarm[]>({
  key: 'alarms',
  name: (t) => t.alarms.recordNames.alarms,
  shape: listOf(alarmSchema),
  version: 2,
  migrations: [settingsToList],
});

/** `alarm` as it is stored, or itself if it never was. */
export function asStored(list: Alarm[], alarm: Alarm): Alarm {
  return list.find(({ id }) => id === alarm.id) ?? alarm;
}

export function changeAlarm(alarm: Alarm, fields: Partial<Alarm>): void {
  alarms.update((list) => {
    const stored = asStored(list, alarm);
    const changed = { ...stored, ...fields };
    return list.includes(stored)
      ? list.map((each) => (each === stored ? changed : each))
      : [...list, changed];
  });
}

export function deleteAlarm(id: string): void {
  alarms.update((list) => list.filter((alarm) => alarm.id !== id));
}

/** One choice governs both. */
export function setOnlyInRamadan(onlyInRamadan: boolean): void {
  [SEHRI, IFTAR].forEach((alarm) => changeAlarm(alarm, { onlyInRamadan }));
}
