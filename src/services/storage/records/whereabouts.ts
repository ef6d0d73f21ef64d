import { number, object, optional, string } from 'valibot';
import { defineRecord } from '../record';
import { fieldsOf } from '../shapes';

export const whereabouts = defineRecord({
  key: 'whereabouts',
  name: (t) => t.storage.recordNames.whereabouts,
  shape: fieldsOf(
    object({
      /** When the GPS place was last known to be right. */
      checkedAt: optional(number()),
      /** The phone's zone when the user last chose a place, or chose to keep it. */
      phoneZone: optional(string()),
    }),
  ),
  version: 1,
});
