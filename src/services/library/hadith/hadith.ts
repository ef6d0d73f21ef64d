// Each load gives undefined in a build without the hadith.
import { cached } from '../../content/cached';
import { loadContent } from '../../content/loadContent';
import type { CalendarDay } from '../../core/basics/calendarDay';
import { plainDigits } from '../../core/basics/plainDigits';
import { findHadith, parseQuery } from '../../core/devotions/hadithSearch';
import type { Script } from '../../core/devotions/hadithSearch';
import { ofTheDay } from '../../core/devotions/ofTheDay';
import { HADITH_LISTS, keysFile, textsFile, titlesFile } from './files';
import type { HadithLanguage, HadithLists, HadithText } from './files';

export type Hadith = Record<HadithLanguage, HadithText> & { id: number };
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

export async function loadHadith(id: number): Promise<Hadith | undefined> {
  const [en, ar] = await Promise.all(
    (['en', 'ar'] as const).map(async (code) => (await loadContent(textsFile(code, id)))?.[id]),
  );
  return en && ar && { id, en, ar };
}

export async function loadHadithOfTheDay(date: CalendarDay): Promise<Hadith | undefined> {
  const id = ofTheDay((await loadContent(HADITH_LISTS))?.daily ?? [], date);
  return id === undefined ? undefined : loadHadith(id);
}

const linesOf = cached(
  async (script: Script) => (await loadContent(keysFile(script)))?.split('\n') ?? [],
);

/** By words in Arabic or English, or by HadeethEnc's number. */
export async function searchHadith(typed: string): Promise<number[]> {
  const query = parseQuery(typed);
  if (query) return findHadith(await linesOf(query.script), query);
  const id = Number(/\d+/.exec(plainDigits(typed))?.[0]);
  return (await loadHadith(id)) ? [id] : [];
}
