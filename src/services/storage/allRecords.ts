// Defines every record. A test holds this list to the folder.
import { loadSlots } from './disk';
import type { Slot } from './disk';
import { declared } from './record';
import './records/alarmOptions';
import './records/alarms';
import './records/bells';
import './records/bookmarks';
import './records/downloads';
import './records/fasts';
import './records/khatm';
import './records/places';
import './records/reader';
import './records/reading';
import './records/restores';
import './records/rings';
import './records/settings';
import './records/tasbeeh';
import './records/whereabouts';
import { tableOwnerAt, tableRecord } from './records/mosques';

/** Undefined for a key that is no record of this release's. */
export function slotFor(key: string): Slot<unknown> | undefined {
  const placeId = tableOwnerAt(key);
  return declared.get(placeId ? tableRecord(placeId).key : key);
}

/** All but the tables, which are read when shown. Rejects if the device cannot be read. */
export async function loadRecords(): Promise<void> {
  const unread = [...declared.values()].filter(
    ({ seen, record }) => !seen && !tableOwnerAt(record.key),
  );
  if (unread.length > 0 && !(await loadSlots(unread))) throw new Error('Storage cannot be read');
}
