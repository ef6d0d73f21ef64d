// A restore and the means to undo it are one write, so a kill leaves the old state or the new.
import { askPermissionAndSync } from '../alarms/actions';
import { alarmInputs } from '../alarms/inputs';
import { syncAlarms } from '../alarms/sync';
import { keyValueStore } from '../device/storage/keyValueStore';
import { DEVICE_KEYS, wrap } from '../storage/codec';
import { saveRecords } from '../storage/disk';
import { storageHealth } from '../storage/health';
import { lastRestore } from '../storage/records/lastRestore';
import { readEverything, replaceEverything } from '../storage/wholeStore';
import type { Texts } from '../storage/wholeStore';
import type { BackupFile } from './backupFile';

const BEFORE = `${DEVICE_KEYS}before:`;

/** Those that an undo no longer needs. What a failure leaves goes the next time. */
async function dropCopies(): Promise<void> {
  const needed = new Set(lastRestore.get().keys.map((key) => BEFORE + key));
  const isSpare = (key: string): boolean => key.startsWith(BEFORE) && !needed.has(key);
  await keyValueStore
    .getAllKeys()
    .then((keys) => keyValueStore.removeMany(keys.filter(isSpare)))
    .catch(() => undefined);
}

async function putInPlace(texts: Texts, undo?: { savedAt: string; before: Texts }): Promise<void> {
  const { savedAt, before = {} } = undo ?? {};
  await replaceEverything(texts, {
    ...Object.fromEntries(Object.entries(before).map(([key, text]) => [BEFORE + key, text])),
    [lastRestore.key]: wrap(1, { savedAt, keys: Object.keys(before) }),
  });
  // A new phone has yet to be asked for permission.
  void (alarmInputs().alarms.length > 0 ? askPermissionAndSync() : syncAlarms());
  await dropCopies();
}

/** Rejects, with nothing changed, if the device cannot hold it. */
export async function restore({ texts, savedAt }: BackupFile): Promise<void> {
  await putInPlace(texts, { savedAt, before: await readEverything() });
}

export async function undoRestore(): Promise<void> {
  const { savedAt, keys } = lastRestore.get();
  if (savedAt === undefined) return;
  const copies = await keyValueStore.getMany(keys.map((key) => BEFORE + key));
  await putInPlace(Object.fromEntries(keys.map((key) => [key, copies[BEFORE + key] as string])));
}

/** Gives up the undo, and with it what was here before. */
export async function keepRestore(): Promise<void> {
  lastRestore.update(() => ({ keys: [] }));
  await saveRecords();
  if (!storageHealth.getState().saveFailed) await dropCopies();
}
