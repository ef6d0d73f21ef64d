import type { Entry } from '../../core/alarms/ringLog';
import { defineRecord } from '../record';

function isEntry(item: Partial<Entry> | null): item is Entry {
  return [item?.at, item?.eventAt, item?.staleAt].every(Number.isFinite);
}

/** Nothing here is the user's, and a lost entry only lets an alarm ring, so none counts as damage. */
export const rings = defineRecord<Entry[]>({
  key: 'rings',
  name: (t) => t.alarms.recordNames.rings,
  shape: {
    initial: () => [],
    read: (data) => ({ value: Array.isArray(data) ? data.filter(isEntry) : [], damaged: false }),
  },
  version: 1,
  belongsToDevice: true,
});
