import { object, string } from 'yup';
import type { InferType } from 'yup';
import { defineRecord } from '../record';
import { listOf, oneOf } from '../shapes';

export const MAX_BOOKMARKS = 5000;
export const BOOKMARK_TYPES = ['ayah', 'hadith', 'dua', 'name'] as const;

const schema = object({
  id: string().required(),
  type: oneOf(BOOKMARK_TYPES),
  refId: string().required(),
  createdAt: string().required(),
});

export type Bookmark = InferType<typeof schema>;
export type BookmarkType = Bookmark['type'];

/** Newest first. */
export const bookmarks = defineRecord({
  key: 'bookmarks',
  name: (t) => t.bookmarks.recordName,
  shape: listOf(schema),
  version: 1,
});
