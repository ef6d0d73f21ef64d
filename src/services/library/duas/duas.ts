import { requireContent } from '../../content/loadContent';
import { strings } from '../../i18n/language';
import { present } from '../../i18n/present';
import { DUA_BOOK } from './files';
import type { Dua, DuaBook, DuaCategory } from './files';

export function loadDuaBook(): Promise<DuaBook> {
  return requireContent(DUA_BOOK);
}

export function sourceOf({ ayat, source, hadithId }: Dua): string {
  const t = strings();
  return t.facts(present(ayat && t.duas.ayat(ayat), source, hadithId && t.hadith.number(hadithId)));
}

export function duasIn({ duas }: DuaBook, category: DuaCategory): Dua[] {
  return duas.filter((dua) => dua.category === category);
}
