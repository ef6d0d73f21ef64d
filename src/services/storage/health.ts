import { createStore } from 'zustand/vanilla';
import type { StoredRecord } from './storedRecord';

export type StorageHealth = {
  phase: 'loading' | 'ready' | 'unreadable';
  /** Stay listed until the user has been told. */
  damaged: StoredRecord<unknown>[];
  /** Written by a later release, so neither read nor written. */
  newer: StoredRecord<unknown>[];
  saveFailed: boolean;
};

export const storageHealth = createStore<StorageHealth>(() => ({
  phase: 'loading',
  damaged: [],
  newer: [],
  saveFailed: false,
}));

export function reportUnread(cause: 'damaged' | 'newer', record: StoredRecord<unknown>): void {
  storageHealth.setState((health) => ({ [cause]: [...new Set([...health[cause], record])] }));
}

export function forgetUnread(record: StoredRecord<unknown>): void {
  const isOther = (other: StoredRecord<unknown>): boolean => other !== record;
  storageHealth.setState(({ damaged, newer }) => ({
    damaged: damaged.filter(isOther),
    newer: newer.filter(isOther),
  }));
}

/** Whether defaults may be standing in for what the user chose. */
export function isInDoubt(record: StoredRecord<unknown>): boolean {
  const { damaged, newer } = storageHealth.getState();
  return damaged.includes(record) || newer.includes(record);
}

/** A record is repaired only once the user changes it or has been told. */
export function acknowledgeDamage(): void {
  storageHealth.getState().damaged.forEach((record) => record.update((value) => value));
  storageHealth.setState({ damaged: [] });
}
