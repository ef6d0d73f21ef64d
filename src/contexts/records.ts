import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { storageHealth } from '../services/storage/health';
import type { StorageHealth } from '../services/storage/health';
import { places } from '../services/storage/records/places';
import type { Place } from '../services/storage/records/places';
import { settings } from '../services/storage/records/settings';
import type { Settings } from '../services/storage/records/settings';
import type { StoredRecord } from '../services/storage/storedRecord';
import { activeAlmanac, activePlace, onAlmanacChange } from '../services/times/almanac';
import type { PlaceAlmanac } from '../services/times/almanac';
import type { Loaded } from './useLoaded';

/** For a record that is loaded before its page is shown. `select` must not build a new object. */
export function useSelected<T, Part>(record: StoredRecord<T>, select: (value: T) => Part): Part {
  if (!record.isLoaded()) throw new Error(`${record.key} is read before it has loaded`);
  return useSyncExternalStore(record.subscribe, () => select(record.get()));
}

export function useRecord<T>(record: StoredRecord<T>): T {
  return useSelected(record, (value) => value);
}

/** For a record that is one of many, as a place's table is, and so is read only when shown. */
export function useLoadedRecord<T>(record: StoredRecord<T>): Loaded<T> {
  const isLoaded = record.isLoaded();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    // This never fails: if the device cannot be read, the whole app gives way to a retry.
    if (!isLoaded) void record.load().then(redraw);
  }, [record, isLoaded]);
  const value = useSyncExternalStore(record.subscribe, record.get);
  return isLoaded ? { state: 'ready', value } : { state: 'loading' };
}

export function useField<T, F extends keyof T>(record: StoredRecord<T>, field: F): T[F] {
  return useSelected(record, (value) => value[field]);
}

export function useSetting<K extends keyof Settings>(key: K): Settings[K] {
  return useField(settings, key);
}

export function useActivePlace(): Place | undefined {
  return useSelected(places, activePlace);
}

export function useActiveZone(): string | undefined {
  return useSelected(places, () => activePlace()?.timezone);
}

export function usePlace(id: string): Place | undefined {
  return useSelected(places, (all) => all.find((place) => place.id === id));
}

/** Undefined until a place is chosen. */
export function useAlmanac(): PlaceAlmanac | undefined {
  return useSyncExternalStore(onAlmanacChange, activeAlmanac);
}

export function useStorageHealth<K extends keyof StorageHealth>(key: K): StorageHealth[K] {
  return useStore(storageHealth, (health) => health[key]);
}
