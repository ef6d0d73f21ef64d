// A restore and the means to undo it are one write, so a kill leaves the old state or the new.
import { askPermissionAndSync } from '../alarms/actions';
import { alarmInputs } from '../alarms/inputs';
import { syncAlarms } from '../alarms/sync';
import { keyValueStore } from '../device/storage/keyValueStore';
import { followPhone } from '../places/gps';
import { DEVICE_KEYS, wrap } from '../storage/codec';
import { saveRecords } from '../storage/disk';
import { storageHealth } from '../storage/health';
import { newId } from '../storage/newId';
import { restores } from '../storage/records/restores';
import type { Restore } from '../storage/records/restores';
import { settings } from '../storage/records/settings';
import { readEverything, replaceEverything } from '../storage/wholeStore';
import type { Texts } from '../storage/wholeStore';
import type { BackupFile } from './backupFile';

const BEFORE = `${DEVICE_KEYS}before:`;
const MAX_UNDOS = 3;

const copyKey = (id: string, key: string): string => `${BEFORE}${id}:${key}`;

/** Those that no undo needs. What a failure leaves goes the next time. */
async function dropCopies(): Promise<void> {
  const isSpare = (key: string): boolean =>
    key.startsWith(BEFORE) && !restores.get().some(({ id }) => key.startsWith(copyKey(id, '')));
  await keyValueStore
    .getAllKeys()
    .then((keys) => keyValueStore.removeMany(keys.filter(isSpare)))
    .catch(() => undefined);
}

async function putInPlace(texts: Texts, undoable: Restore[], copies: Texts = {}): Promise<void> {
  await replaceEverything(texts, { ...copies, [restores.key]: wrap(1, undoable) });
  // A new phone has yet to be asked for permission, and may not be where the old one was.
  void (alarmInputs().alarms.length > 0 ? askPermissionAndSync() : syncAlarms());
  void followPhone();
  await dropCopies();
}

/** Rejects, with nothing changed, if the device cannot hold it. */
export async function restore({ texts, savedAt }: BackupFile): Promise<void> {
  const before = Object.entries(await readEverything());
  const id = newId();
  const keys = before.map(([key]) => key);
  const all = [{ id, savedAt, keys, wasEmpty: !settings.get().onboarded }, ...restores.get()];
  // The oldest holds what was the user's own, however many files they then try.
  if (all.length > MAX_UNDOS) all.splice(-2, 1);
  await putInPlace(
    texts,
    all,
    Object.fromEntries(before.map(([key, text]) => [copyKey(id, key), text])),
  );
}

export async function undoRestore(): Promise<void> {
  const [latest, ...earlier] = restores.get();
  if (!latest) return;
  const { id, keys } = latest;
  const copies = await keyValueStore.getMany(keys.map((key) => copyKey(id, key)));
  await putInPlace(
    Object.fromEntries(keys.map((key) => [key, copies[copyKey(id, key)] as string])),
    earlier,
  );
}

/** Gives up these undos, and with them what was here before. */
export async function keepRestores(isKept: (restore: Restore) => boolean): Promise<void> {
  if (!restores.get().some(isKept)) return;
  restores.update((all) => all.filter((each) => !isKept(each)));
  await saveRecords();
  if (!storageHealth.getState().saveFailed) await dropCopies();
}
