// Each table's days are a record of their own, so that opening reads only the active place's.
import { check, custom, objectWithRest, optional, pipe, record, string } from 'valibot';
import type { GenericSchema } from 'valibot';
import { isCalendarDay } from '../../core/basics/calendarDay';
import type { TableDay, TableDays } from '../../core/times/tableDay';
import { defineRecord } from '../record';
import { clockTime, entriesOf, isObject, text } from '../shapes';
import type { Shape } from '../shapes';
import type { StoredRecord } from '../storedRecord';

/** By the id of its place, the name of each table. */
export const mosques = defineRecord({
  key: 'mosques',
  name: (t) => t.mosque.recordName,
  shape: entriesOf(string(), text),
  version: 1,
});

const daysShape: Shape<TableDays> = entriesOf(
  pipe(string(), check(isCalendarDay)),
  // By itself the schema would take a list too.
  pipe(
    custom<object>(isObject),
    objectWithRest({ congregation: optional(record(string(), clockTime)) }, clockTime),
  ) as GenericSchema<unknown, TableDay>,
);

const tables = new Map<string, StoredRecord<TableDays>>();
const listeners = new Set<() => void>();

export function tableRecord(placeId: string): StoredRecord<TableDays> {
  const known = tables.get(placeId);
  if (known) return known;
  const table = defineRecord({
    key: `table:${placeId}`,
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
