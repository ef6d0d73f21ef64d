import {
  array,
  boolean,
  maxLength,
  nonEmpty,
  object,
  optional,
  picklist,
  pipe,
  string,
} from 'valibot';
import * as rules from '../../core/alarms/alarms';
import type { Alarm } from '../../core/alarms/alarms';
import { SOUNDS } from '../../core/alarms/sounds';
import type { Migration } from '../codec';
import { defineRecord } from '../record';
import { clockTime, fieldsOf, listOf, text, wholeBetween } from '../shapes';

const { PLAIN_ALARM, SEHRI, IFTAR, MAX_ALARM_OFFSET_MINUTES } = rules;

/** A damaged field takes the value that is likelier to ring, and to ring early. */
const alarmSchema = object({
  id: text,
  kind: picklist(rules.ALARM_KINDS),
  enabled: optional(boolean(), true),
  label: optional(pipe(string(), maxLength(rules.MAX_LABEL_LENGTH)), ''),
  starter: optional(picklist(rules.STARTER_NAMES)),
  anchor: optional(picklist(rules.ANCHORS), 'sehriEnd'),
  offsetMin: optional(
    wholeBetween(-MAX_ALARM_OFFSET_MINUTES, MAX_ALARM_OFFSET_MINUTES),
    SEHRI.offsetMin,
  ),
  clockTime: optional(clockTime, PLAIN_ALARM.clockTime),
  daysBefore: optional(wholeBetween(0, rules.MAX_DAYS_BEFORE), PLAIN_ALARM.daysBefore),
  weekdays: optional(pipe(array(picklist(rules.WEEKDAYS)), nonEmpty()), rules.WEEKDAYS),
  onlyInRamadan: optional(boolean(), false),
  followsPlans: optional(boolean()),
  sound: optional(picklist(SOUNDS), 'sehri'),
});

const fourSettings = fieldsOf(
  object({
    sehriEnabled: optional(boolean(), false),
    sehriMinutesBefore: optional(wholeBetween(0, rules.MAX_SEHRI_LEAD_MINUTES), 30),
    sehriOnlyInRamadan: optional(boolean(), false),
    iftarEnabled: optional(boolean(), false),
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
