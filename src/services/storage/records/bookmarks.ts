import { object, picklist, string } from 'valibot';
import type { InferOutput } from 'valibot';
import { defineRecord } from '../record';
import { listOf } from '../shapes';

export const MAX_BOOKMARKS = 5000;

const TYPES = ['ayah', 'hadith', 'dua', 'name'] as const;

export type BookmarkType = (typeof TYPES)[number];

const schema = object({
  id: string(),
  type: picklist(TYPES),
  refId: string(),
  createdAt: string(),
});

export type Bookmark = InferOutput<typeof schema>;

/** Newest first. */
export const bookmarks = defineRecord({
  key: 'bookmarks',
  name: (t) => t.bookmarks.recordName,
  shape: listOf(schema),
  version: 1,
});
