import type { CalendarDay } from '../core/basics/calendarDay';
import { shareFile } from '../device/sharing/shareFile';
import type { FileOutcome } from '../device/sharing/shareTypes';
import { slotFor } from '../storage/allRecords';
import { readEverything } from '../storage/wholeStore';
import { writeBackupFile } from './backupFile';

export async function saveBackup(today: CalendarDay): Promise<FileOutcome> {
  const texts = await readEverything().catch(() => undefined);
  if (!texts) return 'failed';
  return shareFile({
    name: `ramadan-prayer-time-${today}.json`,
    type: 'application/json',
    content: writeBackupFile(texts, Date.now(), (key) => slotFor(key) !== undefined),
    encoding: 'utf8',
  });
}
