// Which recordings are on the device. The files are the only record of that: each is named for its
// ayah and its size, on a shelf small enough to be listed in a moment.
import { createStore } from 'zustand/vanilla';
import { taskQueue } from '../../core/basics/taskQueue';
import { AYAH_COUNT } from '../../core/quran/quranOutline';
import { RECITERS } from '../../core/quran/recitation';
import type { Reciter } from '../../core/quran/recitation';
import { shelves } from '../../device/audio/shelves';
import { wait } from '../../device/screen/wait';
import { otherTabs } from '../../device/storage/otherTabs';

const SHELF_SIZE = 250;
/** Left free, so that the alarms and places can always be saved. */
const RESERVED_BYTES = 50_000_000;
const FILE_NAME = /^(\d+)-(\d+)\.mp3$/;

export const ALL_RECORDINGS = Array.from({ length: AYAH_COUNT }, (_, index) => index + 1);

/** Rises whenever what is known changes. */
export const inventory = createStore(() => 0);

/** By the ayah's id. Zero for one that is absent, or whose shelf has not been read. */
const sizes = Object.fromEntries(
  RECITERS.map((reciter) => [reciter, new Uint32Array(AYAH_COUNT + 1)]),
) as Record<Reciter, Uint32Array>;
const shelvesRead = new Set<string>();

const shelfNumberOf = (id: number): number => Math.floor(id / SHELF_SIZE);
const shelfAt = (reciter: Reciter, shelfNumber: number): string => `${reciter}-${shelfNumber}`;
const fileOf = (id: number, size: number): string => `${id}-${size}.mp3`;
const shelfNumbersOf = (ids: number[]): number[] => [...new Set(ids.map(shelfNumberOf))];
const changed = (): void => inventory.setState((count) => count + 1);

/** A listing that overlapped a write would undo it. */
const inTurn = taskQueue();

export function forgetShelves(): void {
  shelvesRead.clear();
}
otherTabs.onWrite(forgetShelves);

/** Returns whether that changed what is known. */
const readShelf = (reciter: Reciter, shelfNumber: number): Promise<boolean> =>
  inTurn(async () => {
    const shelf = shelfAt(reciter, shelfNumber);
    if (shelvesRead.has(shelf)) return false;
    const files = await shelves.files(shelf);
    const known = sizes[reciter].subarray(shelfNumber * SHELF_SIZE, (shelfNumber + 1) * SHELF_SIZE);
    const hadAny = known.some(Boolean);
    known.fill(0);
    for (const file of files) {
      const [, id, size] = FILE_NAME.exec(file) ?? [];
      if (id) sizes[reciter][Number(id)] = Number(size);
    }
    shelvesRead.add(shelf);
    return hadAny || files.length > 0;
  });

/** `absent` and `bytesOf` know of these from then on. */
export async function readShelves(reciter: Reciter, ids: number[]): Promise<void> {
  let hasNews = false;
  for (const shelfNumber of shelfNumbersOf(ids)) {
    if (!(await readShelf(reciter, shelfNumber))) continue;
    hasNews = true;
    // A phone's file calls block, and a tap must get in between them.
    await wait();
  }
  if (hasNews) changed();
}

export async function readEveryShelf(): Promise<void> {
  for (const reciter of RECITERS) await readShelves(reciter, ALL_RECORDINGS);
}

function sizeOf(reciter: Reciter, id: number): number {
  return sizes[reciter][id] ?? 0;
}

export function absent(reciter: Reciter, ids: number[]): number[] {
  return ids.filter((id) => sizeOf(reciter, id) === 0);
}

export function bytesOf(reciter: Reciter, ids: number[]): number {
  return ids.reduce((sum, id) => sum + sizeOf(reciter, id), 0);
}

export async function roomLeft(): Promise<number> {
  return Math.max(0, (await shelves.freeBytes()) - RESERVED_BYTES);
}

/** Rejects if there is no room. */
export const keep = (reciter: Reciter, id: number, bytes: Uint8Array<ArrayBuffer>): Promise<void> =>
  inTurn(async () => {
    if (bytes.length > (await roomLeft())) throw new Error('There is no room');
    await shelves.write(shelfAt(reciter, shelfNumberOf(id)), fileOf(id, bytes.length), bytes);
    sizes[reciter][id] = bytes.length;
    changed();
  });

const removeFrom = (
  reciter: Reciter,
  shelfNumber: number,
  unwanted: () => number[],
): Promise<void> =>
  inTurn(async () => {
    const isHere = (id: number): boolean =>
      shelfNumberOf(id) === shelfNumber && sizeOf(reciter, id) > 0;
    const [shelf, ids] = [shelfAt(reciter, shelfNumber), unwanted().filter(isHere)];
    const files = ids.map((id) => fileOf(id, sizeOf(reciter, id)));
    const isAll = ids.length === ALL_RECORDINGS.filter(isHere).length;
    try {
      await (isAll ? shelves.removeShelf(shelf) : shelves.remove(shelf, files));
    } catch (error) {
      shelvesRead.delete(shelf);
      throw error;
    }
    ids.forEach((id) => (sizes[reciter][id] = 0));
    changed();
  });

/** `unwanted` is asked again for each shelf, since a download can be added meanwhile. */
export async function removeStored(reciter: Reciter, unwanted: () => number[]): Promise<void> {
  for (const shelfNumber of shelfNumbersOf(unwanted())) {
    await readShelf(reciter, shelfNumber);
    await removeFrom(reciter, shelfNumber, unwanted);
    await wait();
  }
}

/** A file that a loss of power has cut short is dropped. */
export async function storedSource(reciter: Reciter, id: number): Promise<string | undefined> {
  const shelfNumber = shelfNumberOf(id);
  await readShelf(reciter, shelfNumber);
  const size = sizeOf(reciter, id);
  if (size === 0) return undefined;
  const source = await shelves.sourceOf(shelfAt(reciter, shelfNumber), fileOf(id, size), size);
  if (source === undefined) await removeFrom(reciter, shelfNumber, () => [id]);
  return source;
}
