// Each load gives undefined in a build without the hadith.
import { loadContent } from '../../content/loadContent';
import { hasArabicLetter } from '../../core/basics/arabicScript';
import type { CalendarDay } from '../../core/basics/calendarDay';
import { ofTheDay } from '../../core/devotions/ofTheDay';
import { usesArabicScript } from '../../i18n/languages';
import { HADITH_LISTS, textsFile, titlesFile } from './files';
import type { HadithLanguage, HadithLists, HadithText } from './files';

export type Hadith = Required<HadithText> & { id: number; language: HadithLanguage };
export type HadithIndex = { lists: HadithLists; titles: Record<number, string> };

/** Reads only the lists of numbers, about 20 KB. */
export async function hasHadith(): Promise<boolean> {
  return (await loadContent(HADITH_LISTS)) !== undefined;
}

export async function loadHadithIndex(language: HadithLanguage): Promise<HadithIndex | undefined> {
  const [lists, titles] = await Promise.all([
    loadContent(HADITH_LISTS),
    loadContent(titlesFile(language)),
  ]);
  return lists && titles && { lists, titles };
}

/** The language of a title in the index of `language`. */
export function languageOfTitle(title: string, language: HadithLanguage): HadithLanguage {
  return usesArabicScript(language) && !hasArabicLetter(title) ? 'en' : language;
}

/** In English, if the language lacks it. */
export async function loadHadith(
  id: number,
  language: HadithLanguage,
): Promise<Hadith | undefined> {
  const [ar, own] = await Promise.all(
    (['ar', language] as const).map(async (code) => (await loadContent(textsFile(code, id)))?.[id]),
  );
  if (ar && own) return { id, language, arabic: ar.text, ...own };
  return ar && language !== 'en' ? loadHadith(id, 'en') : undefined;
}

export async function loadHadithOfTheDay(
  date: CalendarDay,
  language: HadithLanguage,
): Promise<Hadith | undefined> {
  const id = ofTheDay((await loadContent(HADITH_LISTS))?.daily ?? [], date);
  return id === undefined ? undefined : loadHadith(id, language);
}
