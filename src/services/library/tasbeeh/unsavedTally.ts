// Keeps the latest tally until its record has been written. A failure here must not stop a count.
import { scratch } from '../../device/scratch';
import { saveRecords } from '../../storage/disk';
import { storageHealth } from '../../storage/health';
import { tallySchema } from '../../storage/records/tasbeeh';
import type { Tally } from '../../storage/records/tasbeeh';

const KEY = 'ramadan-prayer-time:unsaved-tally';

async function hold(text: string): Promise<void> {
  scratch.write(KEY, text);
  await saveRecords();
  if (!storageHealth.getState().saveFailed && scratch.read(KEY) === text) scratch.write(KEY, null);
}

export function holdUntilSaved(tally: Tally): void {
  hold(JSON.stringify(tally)).catch(() => undefined);
}

export function unsavedTally(): Tally | undefined {
  try {
    return tallySchema.validateSync(JSON.parse(scratch.read(KEY) ?? 'null'));
  } catch {
    return undefined;
  }
}
