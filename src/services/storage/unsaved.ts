// Changes that a closing page had no time to write are written by the next one to open.
import { closingPage } from '../device/storage/closingPage';
import { keyValueStore } from '../device/storage/keyValueStore';
import { otherTabs } from '../device/storage/otherTabs';
import { DEVICE_KEYS, unwrap, wrap } from './codec';
import { mergeChanges } from './mergeChanges';

/** The ids of the last writes. Only they tell whether a closing page's write had landed. */
const RECEIPTS = `${DEVICE_KEYS}writes`;
const MAX_RECEIPTS = 50;

export type Sent = { id: string; text: string };

export type Unsaved = {
  key: string;
  /** What the device held when it was last read or written. */
  seen: string | null;
  /** The write that was under way. */
  sent?: Sent;
  text: string;
  counts?: boolean;
};

async function receipts(): Promise<string[]> {
  return (await keyValueStore.getItem(RECEIPTS))?.split(' ') ?? [];
}

/** What to add to the batch of the write with this id. */
export async function receiptFor(id: string): Promise<Record<string, string>> {
  if (!closingPage.losesWrites) return {};
  return { [RECEIPTS]: [id, ...(await receipts())].slice(0, MAX_RECEIPTS).join(' ') };
}

export function keepOnClosing(unsaved: () => Unsaved[]): void {
  closingPage.leave(() => {
    const left = unsaved();
    return left.length > 0 ? JSON.stringify(left) : undefined;
  });
}

function onTopOf(stored: string | null, unsaved: Unsaved, landed: string[]): string {
  const { seen, sent, text, counts } = unsaved;
  const base = sent && landed.includes(sent.id) ? sent.text : seen;
  if (stored === null || stored === base) return text;
  const [before, mine, theirs] = [base ?? '', text, stored].map(unwrap);
  if (!mine || mine.format !== theirs?.format) return stored;
  return wrap(mine.format, mergeChanges(before?.data, mine.data, theirs.data, counts));
}

async function save(id: string, left: Unsaved[]): Promise<void> {
  const landed = await receipts();
  if (landed.includes(id)) return;
  const stored = await keyValueStore.getMany(left.map(({ key }) => key));
  const texts = left.map((each) => [each.key, onTopOf(stored[each.key] ?? null, each, landed)]);
  await keyValueStore.setMany({ ...Object.fromEntries(texts), ...(await receiptFor(id)) });
  otherTabs.announceWrite();
}

export async function saveWhatWasLeft(): Promise<void> {
  try {
    for (const [id, text] of Object.entries(closingPage.left()).sort()) {
      await otherTabs.keepOut(() => save(id, JSON.parse(text) as Unsaved[]));
      closingPage.forget(id);
    }
  } catch {
    // The last good state opens, and the next page tries again.
  }
}
