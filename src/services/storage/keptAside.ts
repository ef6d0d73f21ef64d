// The text of a damaged record is copied aside when it is repaired.
import { keyValueStore } from '../device/storage/keyValueStore';

const COPIES_OF_EACH = 3;
const COPY = /^damaged:(.+):(\d+)$/;

export function keptAsideKey(key: string): string {
  return `damaged:${key}:${Date.now()}`;
}

export function isKeptAside(key: string): boolean {
  return COPY.test(key);
}

function oldCopies(keys: string[]): string[] {
  const copies = keys
    .map((key) => COPY.exec(key))
    .filter((copy) => copy !== null)
    .sort((a, b) => Number(b[2]) - Number(a[2]));
  const counts = new Map<string, number>();
  return copies.flatMap(([key, record = '']) => {
    const count = (counts.get(record) ?? 0) + 1;
    counts.set(record, count);
    return count > COPIES_OF_EACH ? [key] : [];
  });
}

export async function dropOldCopies(): Promise<void> {
  try {
    await keyValueStore.removeMany(oldCopies(await keyValueStore.getAllKeys()));
  } catch {
    // Nothing of the user's is at stake, and the next repair tries again.
  }
}
