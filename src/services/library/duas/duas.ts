import { requireContent } from '../../content/loadContent';
import { strings } from '../../i18n/language';
import { DUA_BOOK } from './files';
import type { Dua, DuaBook, DuaCategory } from './files';

export function loadDuaBook(): Promise<DuaBook> {
  return requireContent(DUA_BOOK);
}

export async function loadDua(id: string): Promise<Dua | undefined> {
  return (await loadDuaBook()).duas.find((dua) => dua.id === id);
}

export function sourceOf({ ayat, source, hadithId }: Dua): string {
  const t = strings();
  const parts = [ayat && t.duas.ayat(ayat), source, hadithId && t.hadith.number(hadithId)];
  return t.facts(parts.filter((part) => typeof part === 'string'));
}

export function duasIn({ duas }: DuaBook, category: DuaCategory): Dua[] {
  return duas.filter((dua) => dua.category === category);
}
