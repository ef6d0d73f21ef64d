import { cached } from '../../content/cached';
import { loadContent } from '../../content/loadContent';
import { findHadith, languagesToSearch, numberIn } from '../../core/devotions/hadithSearch';
import type { FoundHadith, SearchedIn } from '../../core/devotions/hadithSearch';
import { keysFile } from './files';
import type { HadithLanguage } from './files';
import { loadHadith } from './hadith';

const textOf = cached(async (language: SearchedIn): Promise<[SearchedIn, string[]]> => {
  const keys = await loadContent(keysFile(language));
  return [language, keys?.split('\n') ?? []];
});

/** Makes the first search in the reader's own script as quick as the rest. */
export async function prepareHadithSearch(reading: HadithLanguage): Promise<void> {
  await Promise.all([textOf(reading), reading !== 'en' && textOf('ar')]);
}

/** By its words, or by HadeethEnc's number. */
export async function searchHadith(typed: string, reading: HadithLanguage): Promise<FoundHadith> {
  const id = numberIn(typed);
  if (id !== undefined) return { ids: (await loadHadith(id, 'ar')) ? [id] : [], isSimilar: false };
  return findHadith(await Promise.all(languagesToSearch(typed, reading).map(textOf)), typed);
}
