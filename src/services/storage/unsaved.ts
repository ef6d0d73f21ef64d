// Changes that a closing page had no time to write are written by the next one to open.
import { closingPage } from '../device/storage/closingPage';
import { keyValueStore } from '../device/storage/keyValueStore';

/** `over` lists the texts that it may replace. Any other is a later tab's work. */
export type Unsaved = { key: string; text: string; over: (string | null)[] };

export function keepOnClosing(unsaved: () => Unsaved[]): void {
  closingPage.leave(() => {
    const left = unsaved();
    return left.length > 0 ? JSON.stringify(left) : undefined;
  });
}

export async function saveWhatWasLeft(): Promise<void> {
  try {
    const left = JSON.parse(closingPage.take() ?? '[]') as Unsaved[];
    if (left.length === 0) return;
    const stored = await keyValueStore.getMany(left.map(({ key }) => key));
    const current = left.filter(({ key, over }) => over.includes(stored[key] ?? null));
    await keyValueStore.setMany(Object.fromEntries(current.map(({ key, text }) => [key, text])));
  } catch {
    // The last good state opens, as after any write that was cut off.
  }
}
