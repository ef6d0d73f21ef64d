// Reads a file as storage would read its records, and changes nothing.
import { pickFile } from '../device/sharing/pickFile';
import { slotFor } from '../storage/allRecords';
import { decode } from '../storage/codec';
import type { StoredRecord } from '../storage/storedRecord';
import { isUsers } from '../storage/wholeStore';
import { MAX_BACKUP_BYTES, readBackupFile } from './backupFile';
import type { BackupFile, FileProblem } from './backupFile';

export type Backup = BackupFile & {
  /** What each record would hold, after its migrations. */
  values: Map<StoredRecord<unknown>, unknown>;
};

export type BackupProblem =
  | FileProblem
  | { cause: 'unreadable' | 'noRoom' }
  | { cause: 'damagedRecord'; record: StoredRecord<unknown> };

async function check(file: BackupFile): Promise<Backup | BackupProblem> {
  const texts = Object.fromEntries(Object.entries(file.texts).filter(([key]) => isUsers(key)));
  const values: Backup['values'] = new Map();
  for (const [key, text] of Object.entries(texts)) {
    const slot = slotFor(key);
    if (!slot) continue;
    const read = await decode(slot.declaration, text, async (other) => texts[other] ?? null);
    if (read.condition === 'newer') return { cause: 'newer', release: file.release };
    if (read.condition === 'damaged') return { cause: 'damagedRecord', record: slot.record };
    values.set(slot.record, read.value);
  }
  return { ...file, texts, values };
}

/** Undefined if the user chose no file. */
export async function chooseBackup(): Promise<Backup | BackupProblem | undefined> {
  try {
    // Chats and mail rename a file, so any may be chosen.
    const picked = await pickFile('');
    if (!picked) return undefined;
    if (picked.bytes > MAX_BACKUP_BYTES) return { cause: 'tooLarge' };
    const file = readBackupFile(await picked.text());
    return 'cause' in file ? file : await check(file);
  } catch {
    return { cause: 'unreadable' };
  }
}
