import { newId } from '../newId';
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

/** Puts a bookmark in its place by age. Returns false if there is no room for it. */
export function restoreBookmark(bookmark: Bookmark): boolean {
  if (bookmarks.get().length >= MAX_BOOKMARKS) return false;
  bookmarks.update((all) => {
    if (isBookmarked(all, bookmark)) return all;
    const isNewer = ({ createdAt }: Bookmark): boolean => createdAt > bookmark.createdAt;
    return [...all.filter(isNewer), bookmark, ...all.filter((other) => !isNewer(other))];
  });
  return true;
}

export function toggleBookmark({ type, refId }: Bookmarkable): 'added' | 'removed' | 'full' {
  if (isBookmarked(bookmarks.get(), { type, refId })) {
    removeBookmark({ type, refId });
    return 'removed';
  }
  const createdAt = new Date().toISOString();
  return restoreBookmark({ id: newId(), type, refId, createdAt }) ? 'added' : 'full';
}
