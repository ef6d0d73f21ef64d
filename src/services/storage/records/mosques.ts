// Each table's days are a record of their own, so that opening reads only the active place's.
import { string } from 'yup';
import { isCalendarDay } from '../../core/calendarDay';
import type { TableDays } from '../../core/mosqueTable';
import { strings } from '../../i18n/language';
import { defineRecord } from '../record';
import type { StoredRecord } from '../record';
import type { Shape } from '../shapes';
import { MAX_NAME_LENGTH } from './places';

export const tableNameSchema = string()
  .required(() => strings().mosque.nameMissing)
  .max(MAX_NAME_LENGTH, () => strings().tooLong(MAX_NAME_LENGTH));

const CLOCK = /^([01]\d|2[0-3]):[0-5]\d$/;

const isObject = (data: unknown): data is Record<string, unknown> =>
  typeof data === 'object' && data !== null && !Array.isArray(data);

/** Checked without Yup, which is too slow for a year of times at every opening. */
function entriesOf<T>(isSound: (key: string, value: unknown) => boolean): Shape<Record<string, T>> {
  return {
    initial: () => ({}),
    read(data) {
      if (!isObject(data)) return { value: {}, damaged: true };
      const sound = Object.entries(data).filter(([key, value]) => isSound(key, value));
      const value = Object.fromEntries(sound) as Record<string, T>;
      return { value, damaged: sound.length < Object.keys(data).length };
    },
  };
}

/** By the id of its place, the name of each table. */
export const mosques = defineRecord({
  key: 'mosques',
  name: (t) => t.mosque.recordName,
  shape: entriesOf<string>((_id, name) => typeof name === 'string' && name !== ''),
  version: 1,
});

const daysShape: Shape<TableDays> = entriesOf(
  (date, day) =>
    isCalendarDay(date) &&
    isObject(day) &&
    Object.values(day).every((clock) => typeof clock === 'string' && CLOCK.test(clock)),
);

const tables = new Map<string, StoredRecord<TableDays>>();
const listeners = new Set<() => void>();

export function tableRecord(placeId: string): StoredRecord<TableDays> {
  const known = tables.get(placeId);
  if (known) return known;
  const record = defineRecord({
    key: `table:${placeId}`,
    name: (t) => t.mosque.recordName,
    shape: daysShape,
    version: 1,
  });
  record.subscribe(() => listeners.forEach((listener) => listener()));
  tables.set(placeId, record);
  return record;
}

export function onTableChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
