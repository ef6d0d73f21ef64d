// All that is the user's, taken and put back by key, so that no record can be forgotten.
import { keyValueStore } from '../device/storage/keyValueStore';
import { slotFor } from './allRecords';
import { DEVICE_KEYS, encode, initialOf } from './codec';
import { loadSlots, replaceTexts } from './disk';
import type { Slot } from './disk';
import { dropOldCopies, isKeptAside, keptAsideKey } from './keptAside';
import { declared } from './record';

/** Stored texts by their keys. */
export type Texts = Record<string, string>;

export function isUsers(key: string): boolean {
  return !key.startsWith(DEVICE_KEYS) && !slotFor(key)?.declaration.belongsToDevice;
}

/** Those on the device, and those whose first write has yet to reach it. */
async function usersKeys(): Promise<string[]> {
  const unsaved = [...declared].filter(([, { changes }]) => changes.length > 0).map(([key]) => key);
  return [...new Set([...(await keyValueStore.getAllKeys()), ...unsaved])].filter(isUsers);
}

/** As the app shows it: with changes that a full disk has refused, and with damage set apart. */
function textsOf({ declaration, record, seen, changes }: Slot<unknown>): [string, string][] {
  const { text = null, condition } = seen ?? {};
  if (text === null && changes.length === 0) return [];
  const isAsStored = condition === 'newer' || (condition === 'sound' && changes.length === 0);
  if (text !== null && isAsStored) return [[record.key, text]];
  const current: [string, string] = [record.key, encode(declaration, record.get())];
  return text !== null && condition === 'damaged'
    ? [current, [keptAsideKey(record.key), text]]
    : [current];
}

export async function readEverything(): Promise<Texts> {
  const keys = await usersKeys();
  const slots = keys.flatMap((key) => slotFor(key) ?? []);
  if (!(await loadSlots(slots))) throw new Error('Storage cannot be read');
  const others = await keyValueStore.getMany(keys.filter((key) => !slotFor(key)));
  return { ...(others as Texts), ...Object.fromEntries(slots.flatMap(textsOf)) };
}

/** One atomic batch, with `beside` in it. A record that `texts` lacks goes back to its defaults. */
export async function replaceEverything(texts: Texts, beside: Texts): Promise<void> {
  const absent = (await usersKeys()).filter((key) => !(key in texts) && !isKeptAside(key));
  // A batch cannot delete, so they are emptied.
  const emptied = absent
    .flatMap((key) => slotFor(key)?.declaration ?? [])
    .map((declaration) => [declaration.key, encode(declaration, initialOf(declaration))]);
  await replaceTexts({ ...Object.fromEntries(emptied), ...texts, ...beside });
  await dropOldCopies();
}
