import { jsonFile } from '../../content/files';
import type { ContentFile } from '../../content/files';
import type { Translation } from '../../core/quran/quranOutline';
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

export type Book = keyof Strings['duaSources']['books'];
/** The number is the one that the dua's source gives. Editions differ. */
export type Citation = [book: Book, number?: number];

export type Dua = {
  /** `<category>-<title>`. Bookmarks and counts keep it. */
  id: string;
  category: DuaCategory;
  title: DuaTitle;
  arabic: string;
  /** As "2:255" or "112:1–4", for a passage of the Quran. */
  ayat?: string;
  /** Who narrates it, or narrates that the passage is to be said then. */
  citations: Citation[];
  grade?: keyof Strings['duaSources']['grades'];
  /** The number at HadeethEnc of the hadith that it, or its count, comes from. */
  hadithId?: number;
  repeat?: number;
  /** What there is to say of when or how often, beyond the number. */
  practice?: keyof Strings['duaSources']['practices'];
};

export type DuaMeaning = {
  /** English, where the reader's language has none. */
  language: Translation;
  meaning: string;
  /** A line apiece, for a passage of the Quran. Its translation may not be shown without them. */
  footnotes?: string;
  transliteration?: string;
  isModelWritten?: boolean;
};

export type DuaBook<Item = Dua> = {
  duas: Item[];
  /** The categories that lack something, since a download was absent. */
  incomplete: DuaCategory[];
};

export const DUA_BOOK = jsonFile<DuaBook>('devotions/duas');

/** Those of the Quran's passages, by the dua's id. They are cut from the reader's translation. */
export function passagesFile(language: Translation): ContentFile<Record<string, DuaMeaning>> {
  return jsonFile(`quran/dua-passages-${language}`);
}

/** One for each of the book's other duas, and the language's own spelling of some passages. */
export function meaningsFile(
  language: Translation,
): ContentFile<Record<string, Partial<DuaMeaning>>> {
  return jsonFile(`devotions/dua-meanings-${language}`);
}

/** A copy of its own, so that Today need not read the rest. */
export const IFTAR_DUA = jsonFile<{ dua: Dua; meanings: Record<Translation, DuaMeaning> }>(
  'devotions/iftar-dua',
);
