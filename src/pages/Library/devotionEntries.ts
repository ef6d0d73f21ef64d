import type { Entry } from './entries';

/** They stand between the Quran and Bookmarks. */
export const DEVOTION_ENTRIES: Entry[] = [];
