import { newId } from '../storage/newId';
import { MAX_BOOKMARKS, bookmarks } from '../storage/records/bookmarks';
import type { Bookmark, BookmarkType } from '../storage/records/bookmarks';

export type Bookmarkable = { type: BookmarkType; refId: string };

const isOf =
  ({ type, refId }: Bookmarkable) =>
  (bookmark: Bookmark): boolean =>
    bookmark.refId === refId && bookmark.type === type;

export function isBookmarked(all: Bookmark[], item: Bookmarkable): boolean {
  return all.some(isOf(item));
}

export function removeBookmark(item: Bookmarkable): void {
  const isIt = isOf(item);
  bookmarks.update((all) => all.filter((bookmark) => !isIt(bookmark)));
}

/** Puts a bookmark in its place by age. An undo always has room. */
export function restoreBookmark(bookmark: Bookmark): void {
  bookmarks.update((all) => {
    if (isBookmarked(all, bookmark)) return all;
    const isNewer = ({ createdAt }: Bookmark): boolean => createdAt > bookmark.createdAt;
    return [...all.filter(isNewer), bookmark, ...all.filter((other) => !isNewer(other))];
  });
}

export function toggleBookmark({ type, refId }: Bookmarkable): 'added' | 'removed' | 'full' {
  if (isBookmarked(bookmarks.get(), { type, refId })) {
    removeBookmark({ type, refId });
    return 'removed';
  }
  if (bookmarks.get().length >= MAX_BOOKMARKS) return 'full';
  restoreBookmark({ id: newId(), type, refId, createdAt: new Date().toISOString() });
  return 'added';
}
