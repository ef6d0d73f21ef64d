import { createStore } from 'zustand/vanilla';
import { keyValueStore } from '../device/keyValueStore';
import { phoneUses24Hours } from '../device/phoneClock';
import { oneAtATime } from '../oneAtATime';
import { RECORD_KEYS, decode, encode } from './codec';
import { defaultRecords } from './defaults';
import type { RecordKey, Records } from './schemas';

export type StorageHealth = {
  phase: 'loading' | 'ready' | 'unreadable';
  damaged: RecordKey[];
  saveFailed: boolean;
};

export const records = createStore<Records>(defaultRecords);
export const storageHealth = createStore<StorageHealth>(() => ({
  phase: 'loading',
  damaged: [],
  saveFailed: false,
}));

/** Text by key that has yet to reach the device. */
const unsaved = new Map<string, string>();

/** Does nothing once it has succeeded. Nothing may be changed before then. */
export const loadRecords = oneAtATime(async () => {
  if (storageHealth.getState().phase === 'ready') return;
  const stored = await keyValueStore.getMany(RECORD_KEYS).catch(() => undefined);
  if (!stored) return storageHealth.setState({ phase: 'unreadable' });

  if (!stored.settings) {
    records.setState(({ settings }) => ({
      settings: { ...settings, clock24: phoneUses24Hours() },
    }));
  }

  const damaged: RecordKey[] = [];
  for (const key of RECORD_KEYS) {
    const text = stored[key];
    if (typeof text !== 'string') continue;
    const decoded = decode(key, text, records.getState()[key]);
    records.setState({ [key]: decoded.value });
    if (decoded.damaged) {
      // The copy and the repair go out in one batch with the user's next action, so a
      // background run cannot repair a record without the user ever being told.
      damaged.push(key);
      unsaved.set(`damaged:${key}:${Date.now()}`, text).set(key, encode(decoded.value));
    }
  }
  storageHealth.setState({ phase: 'ready', damaged });
});

/** Writes what is unsaved as one atomic batch. After a failure it is kept for the next try. */
export const saveRecords = oneAtATime(async () => {
  const batch = Object.fromEntries(unsaved);
  try {
    await keyValueStore.setMany(batch);
    for (const [key, text] of Object.entries(batch)) {
      if (unsaved.get(key) === text) unsaved.delete(key);
    }
    storageHealth.setState({ saveFailed: false });
  } catch {
    storageHealth.setState({ saveFailed: true });
  }
});

export function setRecord<K extends RecordKey>(key: K, value: Records[K]): void {
  records.setState({ [key]: value });
  unsaved.set(key, encode(value));
  void saveRecords();
}

export function updateRecord<K extends Exclude<RecordKey, 'places'>>(
  key: K,
  changes: Partial<Records[K]>,
): void {
  setRecord(key, { ...records.getState()[key], ...changes });
}

export function acknowledgeDamage(): void {
  storageHealth.setState({ damaged: [] });
  void saveRecords();
}
