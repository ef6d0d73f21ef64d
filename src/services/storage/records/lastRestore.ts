import { array, object, optional, string } from 'valibot';
import { defineRecord } from '../record';
import { fieldsOf } from '../shapes';

/** Empty unless a restore can be undone. */
export const lastRestore = defineRecord({
  key: 'lastRestore',
  name: (t) => t.backup.recordName,
  shape: fieldsOf(
    object({
      /** When the restored file was made. */
      savedAt: optional(string()),
      /** Those whose earlier texts are kept. */
      keys: optional(array(string()), []),
    }),
  ),
  version: 1,
  belongsToDevice: true,
});
