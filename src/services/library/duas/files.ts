import { jsonFile } from '../../content/files';
import type { Strings } from '../../i18n/catalogue';

export const DUA_CATEGORIES = [
  'ramadan',
  'iftar',
  'morning',
  'evening',
  'afterPrayer',
  'daily',
] as const;
export type DuaCategory = (typeof DUA_CATEGORIES)[number];

export type DuaTitle = keyof Strings['duaTitles'];

export type Dua = {
  /** `<category>-<title>`. Bookmarks and counts keep it. */
  id: string;
  category: DuaCategory;
  title: DuaTitle;
  arabic: string;
  transliteration: string;
  english: string;
  /** As "2:255" or "112:1–4", for a passage of the Quran. */
  ayat?: string;
  /** Who narrates it, or narrates that the passage is to be said then. */
  source?: string;
  /** Its number at HadeethEnc, if it was cut from there. */
  hadithId?: number;
  repeat?: number;
  /** What the source says of when or how often, beyond a number. */
  note?: string;
};

export type DuaBook = {
  duas: Dua[];
  /** The categories that lack something, since a download was absent. */
  incomplete: DuaCategory[];
};

export const DUA_BOOK = jsonFile<DuaBook>('devotions/duas');

/** A copy of its own, so that Today need not read the rest. */
export const IFTAR_DUA = jsonFile<Dua>('devotions/iftar-dua');
