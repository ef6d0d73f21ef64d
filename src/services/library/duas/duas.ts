import { cached } from '../../content/cached';
import { loadContent, requireContent } from '../../content/loadContent';
import { translationFor } from '../quran/editions';
import { DUA_BOOK, IFTAR_DUA, meaningsFile, passagesFile } from './files';
import type { Dua, DuaBook, DuaCategory, DuaMeaning } from './files';

export type TranslatedDua = Dua & DuaMeaning;

export const loadDuaBook = cached(async (locale: string): Promise<DuaBook<TranslatedDua>> => {
  const language = translationFor(locale);
  const [book, passages, others] = await Promise.all([
    requireContent(DUA_BOOK),
    requireContent(passagesFile(language)),
    requireContent(meaningsFile(language)),
  ]);
  const duas = book.duas.map((dua) => ({
    ...dua,
    ...(passages[dua.id] as DuaMeaning),
    ...others[dua.id],
  }));
  return { ...book, duas };
});

/** Undefined in a build without the duas. */
export async function loadIftarDua(locale: string): Promise<TranslatedDua | undefined> {
  const iftar = await loadContent(IFTAR_DUA);
  return iftar && { ...iftar.dua, ...iftar.meanings[translationFor(locale)] };
}

export function duasIn<Item extends Dua>({ duas }: DuaBook<Item>, category: DuaCategory): Item[] {
  return duas.filter((dua) => dua.category === category);
}
