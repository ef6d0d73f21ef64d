import { defineRecord } from '../record';
import type { Shape } from '../shapes';

export const MAX_BOOKMARKS = 5000;

const TYPES = ['ayah', 'hadith', 'dua', 'name'] as const;

export type BookmarkType = (typeof TYPES)[number];
export type Bookmark = { id: string; type: BookmarkType; refId: string; createdAt: string };

function isBookmark(item: unknown): item is Bookmark {
  const { id, type, refId, createdAt } = Object(item) as Bookmark;
  return TYPES.includes(type) && [id, refId, createdAt].every((text) => typeof text === 'string');
}

/** As `listOf` would read it, but a schema takes longer over 5,000 than a page may take to open. */
const shape: Shape<Bookmark[]> = {
  initial: () => [],
  read(data) {
    if (!Array.isArray(data)) return { value: [], damaged: true };
    const value = data.filter(isBookmark);
    return { value, damaged: value.length < data.length };
  },
};

/** Newest first. */
export const bookmarks = defineRecord({
  key: 'bookmarks',
  name: (t) => t.bookmarks.recordName,
  shape,
  version: 1,
});
