// Each table's days are a record of their own, so that opening reads only the active place's.
import { is } from 'valibot';
import { isCalendarDay } from '../../core/basics/calendarDay';
import type { TableDay, TableDays } from '../../core/times/tableDay';
import { defineRecord } from '../record';
import { CLOCK_TIME, entriesOf, isObject, text } from '../shapes';
import type { Shape } from '../shapes';
import type { StoredRecord } from '../storedRecord';

/** By the id of its place, the name of each table. */
export const mosques = defineRecord({
  key: 'mosques',
  name: (t) => t.mosque.recordName,
  shape: entriesOf<string>((_id, name) => is(text, name)),
  version: 1,
});

/** Not a schema, which is slow for a backup's tens of thousands of days. */
function holdsTimes(day: unknown, mayNest = true): boolean {
  if (!isObject(day)) return false;
  for (const name in day) {
    const time = day[name];
    const isSound =
      mayNest && name === 'congregation'
        ? holdsTimes(time, false)
        : typeof time === 'string' && CLOCK_TIME.test(time);
    if (!isSound) return false;
  }
  return true;
}

const daysShape: Shape<TableDays> = entriesOf<TableDay>(
  (date, day) => isCalendarDay(date) && holdsTimes(day),
);

const TABLE_KEYS = 'table:';

/** The id of the place whose table is stored at this key, if one is. */
export function tableOwnerAt(key: string): string | undefined {
  return key.startsWith(TABLE_KEYS) ? key.slice(TABLE_KEYS.length) : undefined;
}

const tables = new Map<string, StoredRecord<TableDays>>();
const listeners = new Set<() => void>();

export function tableRecord(placeId: string): StoredRecord<TableDays> {
  const known = tables.get(placeId);
  if (known) return known;
  const table = defineRecord({
    key: TABLE_KEYS + placeId,
    name: (t) => t.mosque.recordName,
    shape: daysShape,
    version: 1,
  });
  table.subscribe(() => listeners.forEach((listener) => listener()));
  tables.set(placeId, table);
  return table;
}

export function onTableChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function removeTable(placeId: string): void {
  if (!mosques.get()[placeId]) return;
  tableRecord(placeId).update(() => ({}));
  mosques.update((all) => Object.fromEntries(Object.entries(all).filter(([id]) => id !== placeId)));
}
