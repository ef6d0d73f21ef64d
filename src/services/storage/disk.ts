// Keeps the records in memory and those on the device in step.
import type { StoreApi } from 'zustand/vanilla';
import { oneAtATime } from '../core/basics/oneAtATime';
import { taskQueue } from '../core/basics/taskQueue';
import { keyValueStore } from '../device/storage/keyValueStore';
import { askForLastingStorage } from '../device/storage/lastingStorage';
import { otherTabs } from '../device/storage/otherTabs';
import { decode, encode } from './codec';
import type { Condition, Declaration } from './codec';
import { forgetUnread, reportUnread, storageHealth } from './health';
import { dropOldCopies, keptAsideKey } from './keptAside';
import { newId } from './newId';
import type { StoredRecord } from './storedRecord';
import { keepOnClosing, receiptFor, saveWhatWasLeft } from './unsaved';
import type { Sent } from './unsaved';

export type Slot<T> = {
  declaration: Declaration<T>;
  record: StoredRecord<T>;
  store: StoreApi<T>;
  /** What the device held when it was last read or written. */
  seen?: { text: string | null; condition: Condition };
  /** The write that is under way. */
  sent?: Sent;
  /** Applied in memory, and yet to reach the device. */
  changes: ((value: T) => T)[];
};

const inUse = new Set<Slot<unknown>>();

/** A read that overlapped a write could bring back what the write replaced. */
const inTurn = taskQueue();
void inTurn(saveWhatWasLeft);

async function take(slot: Slot<unknown>, text: string | null): Promise<void> {
  const { value, condition } = await decode(slot.declaration, text, (key) =>
    keyValueStore.getItem(key),
  );
  slot.seen = { text, condition };
  if (condition === 'damaged' || condition === 'newer') reportUnread(condition, slot.record);
  const changed = slot.changes.reduce((sofar, change) => change(sofar), value);
  slot.store.setState(changed, true);
}

async function read(slots: Slot<unknown>[]): Promise<void> {
  if (slots.length === 0) return;
  const texts = await keyValueStore.getMany(slots.map(({ record }) => record.key));
  for (const slot of slots) {
    const text = texts[slot.record.key] ?? null;
    if (slot.seen?.text !== text) await take(slot, text);
  }
}

/** Loads these, and all that were asked for before. Returns whether the device could be read. */
export async function loadSlots<T>(slots: Slot<T>[] = []): Promise<boolean> {
  slots.forEach((slot) => inUse.add(slot as Slot<unknown>));
  try {
    await inTurn(() => read([...inUse].filter(({ seen }) => !seen)));
    return true;
  } catch {
    storageHealth.setState({ phase: 'unreadable' });
    return false;
  }
}

function isDue({ seen, changes }: Slot<unknown>): boolean {
  return seen?.condition !== 'newer' && (changes.length > 0 || seen?.condition === 'migrated');
}

// A repair is left out, since it must land with the copy of what it replaces.
keepOnClosing(() =>
  [...inUse].filter(isDue).flatMap(({ declaration, record, seen, sent }) => {
    if (!seen || seen.condition === 'damaged') return [];
    const text = encode(declaration, record.get());
    return [{ key: record.key, seen: seen.text, sent, text, counts: declaration.counts }];
  }),
);

async function write(): Promise<void> {
  const due = [...inUse].filter(isDue);
  // Another tab may have written since, and its work must stay.
  await read(due);
  if (!due.some(isDue)) return;
  const id = newId();
  const batch = await receiptFor(id);
  const writes = due.filter(isDue).map((slot) => ({
    slot,
    text: encode(slot.declaration, slot.store.getState()),
    changes: slot.changes.length,
    damagedText: slot.seen?.condition === 'damaged' ? slot.seen.text : null,
  }));
  for (const { slot, text, damagedText } of writes) {
    batch[slot.record.key] = text;
    slot.sent = { id, text };
    if (damagedText !== null) batch[keptAsideKey(slot.record.key)] = damagedText;
  }
  await keyValueStore.setMany(batch);

  for (const { slot, text, changes } of writes) {
    slot.changes.splice(0, changes);
    slot.seen = { text, condition: 'sound' };
    slot.sent = undefined;
  }
  otherTabs.announceWrite();
  void askForLastingStorage();
  if (writes.some(({ damagedText }) => damagedText !== null)) await dropOldCopies();
}

/** Writes what is unsaved as one atomic batch. After a failure it is kept for the next try. */
export const saveRecords = oneAtATime(() =>
  inTurn(() => otherTabs.keepOut(write)).then(
    () => storageHealth.setState({ saveFailed: false }),
    () => storageHealth.setState({ saveFailed: true }),
  ),
);

export function queueChange<T>(slot: Slot<T>, change: (value: T) => T): void {
  inUse.add(slot as Slot<unknown>);
  slot.changes.push(change);
  slot.store.setState(change, true);
  void saveRecords();
}

/** Puts these texts in place as one atomic batch. Rejects, with nothing changed, if that fails. */
export function replaceTexts(texts: Record<string, string>): Promise<void> {
  return inTurn(async () => {
    await otherTabs.keepOut(() => keyValueStore.setMany(texts));
    otherTabs.announceWrite();
    const replaced = [...inUse].filter(({ record }) => record.key in texts);
    for (const slot of replaced) {
      slot.changes.length = 0;
      forgetUnread(slot.record);
      await take(slot, texts[slot.record.key] ?? null);
    }
  });
}

/** Returns how to stop. A read that fails here is made up for before the next write. */
export function followOtherTabs(): () => void {
  return otherTabs.onWrite(() => void inTurn(() => read([...inUse])).catch(() => undefined));
}
