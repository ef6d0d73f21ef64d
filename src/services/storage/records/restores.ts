import { array, boolean, object, string } from 'valibot';
import type { InferOutput } from 'valibot';
import { defineRecord } from '../record';
import { listOf, text } from '../shapes';

const schema = object({
  id: text,
  /** When the restored file was made. */
  savedAt: text,
  /** Those whose earlier texts are kept. */
  keys: array(string()),
  /** The app had not been set up, so the undo would only empty it. */
  wasEmpty: boolean(),
});

export type Restore = InferOutput<typeof schema>;

/** Those that can be undone, the latest first. */
export const restores = defineRecord({
  key: 'restores',
  name: (t) => t.backup.recordName,
  shape: listOf(schema),
  version: 1,
  belongsToDevice: true,
});
