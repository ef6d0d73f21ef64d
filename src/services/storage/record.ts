import { createStore } from 'zustand/vanilla';
import type { Declaration } from './codec';
import { loadSlots, queueChange } from './disk';
import type { Slot } from './disk';
import type { StoredRecord } from './storedRecord';

/** Every record that has been defined, by its key. */
export const declared = new Map<string, Slot<unknown>>();

export function defineRecord<T>(declaration: Declaration<T>): StoredRecord<T> {
  const { key, name, shape, version, migrations = [] } = declaration;
  if (migrations.length !== version - 1) {
    throw new Error(`Version ${version} of ${key} needs a migration from each one before it`);
  }
  const store = createStore<T>(shape.initial);
  const record: StoredRecord<T> = {
    key,
    name,
    get: store.getState,
    subscribe: store.subscribe,
    isLoaded: () => slot.seen !== undefined,
    load: async () => record.isLoaded() || loadSlots([slot]),
    update: (change) => queueChange(slot, change),
  };
  const slot: Slot<T> = { declaration, record, store, changes: [] };
  declared.set(key, slot as Slot<unknown>);
  return record;
}

export function setFields<T extends object>(record: StoredRecord<T>, fields: Partial<T>): void {
  record.update((value) => ({ ...value, ...fields }));
}
