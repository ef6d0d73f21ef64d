import type { BookmarkType } from '../../services/storage/records/bookmarks';
import type { BookmarkKind } from './kind';

export const DEVOTION_KINDS: Partial<Record<Exclude<BookmarkType, 'ayah'>, BookmarkKind>> = {};
