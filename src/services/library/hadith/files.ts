import { jsonFile } from '../../content/files';
import type { ContentFile } from '../../content/files';
import { packedFile } from '../../content/packedFile';
import { wordsFile } from '../../content/wordsFile';

/** The Arabic comes from the English edition. */
export const HADITH_VERSIONS = { en: '1.24.0', ar: '1.24.0', ur: '1.33.0' };

export const COLLECTIONS = ['nawawi', 'fasting', 'bukhari', 'muslim', 'others'] as const;
export type Collection = (typeof COLLECTIONS)[number];

export type HadithLanguage = keyof typeof HADITH_VERSIONS;

/** A hadith's id is its number at HadeethEnc, and no collection's own. */
export type HadithLists = Record<Collection | 'daily', number[]>;
export type HadithText = Record<'text' | 'explanation' | 'grade' | 'reference', string> & {
  /** What this translates, where a later edition has revised the Arabic. */
  arabic?: string;
};

export const HADITH_PARTS = 64;

/** Absent if the build has no hadith, and small enough to ask at any time. */
export const HADITH_LISTS = jsonFile<HadithLists>('devotions/hadith/lists');

/** A hadith that the language lacks has its English title. */
export function titlesFile(language: HadithLanguage): ContentFile<Record<number, string>> {
  return jsonFile(`devotions/hadith/titles-${language}`);
}

/** A line for each hadith, as `searchLines` writes it. */
export function keysFile(language: HadithLanguage): ContentFile<string> {
  return wordsFile(`devotions/hadith/keys-${language}`);
}

/** The part that holds this hadith. */
export function textsFile(
  language: HadithLanguage,
  id: number,
): ContentFile<Record<number, HadithText>> {
  return packedFile(`devotions/hadith/${language}-${id % HADITH_PARTS}`);
}
