import type { IconName } from '../../components/plain/Icon';
import { exists, idOf, parseRefText, partOf } from '../../services/core/quranOutline';
import { strings } from '../../services/i18n/language';
import { loadDua } from '../../services/library/duas/duas';
import { loadHadithIndex } from '../../services/library/hadith/hadith';
import { loadNames } from '../../services/library/names/names';
import { ayahName } from '../../services/library/quran/surahName';
import { loadOutline } from '../../services/library/quran/text';
import { linkTo } from '../../services/links';
import type { BookmarkType } from '../../services/storage/records/bookmarks';

type Described = { title: string; detail?: string };

type BookmarkKind = {
  icon: IconName;
  /** Undefined if this build lacks the item. Only the rows in view ask. */
  describe(refId: string): Promise<Described | undefined>;
  /** From `linkTo`. */
  link(refId: string): string;
};

export const KINDS: Record<BookmarkType, BookmarkKind> = {
  ayah: {
    icon: 'book-outline',
    async describe(refId) {
      const [outline, ref] = [await loadOutline(), parseRefText(refId)];
      if (!exists(outline, ref)) return undefined;
      const juz = partOf(outline.juzStarts, idOf(outline, ref));
      return { title: ayahName(outline, ref), detail: strings().quran.juz(juz) };
    },
    link: (refId) => linkTo('Reader', { at: refId }),
  },
  hadith: {
    icon: 'chatbox-ellipses-outline',
    async describe(refId) {
      const [t, id] = [strings(), Number(refId)];
      const title = (await loadHadithIndex(t.scriptureIn))?.titles[id];
      return title === undefined ? undefined : { title, detail: t.hadith.number(id) };
    },
    link: (id) => linkTo('HadithDetail', { id }),
  },
  dua: {
    icon: 'heart-outline',
    async describe(refId) {
      const [t, dua] = [strings(), await loadDua(refId)];
      return dua && { title: t.duaTitles[dua.title], detail: t.duas.categories[dua.category] };
    },
    link: (id) => linkTo('DuaDetail', { id }),
  },
  name: {
    icon: 'grid-outline',
    async describe(refId) {
      const t = strings();
      const name = (await loadNames(t)).names.find(({ number }) => `${number}` === refId);
      const spelling = t.scriptureIn === 'ar' ? 'arabic' : 'transliteration';
      return name && { title: name[spelling], detail: name.meaning };
    },
    link: (number) => linkTo('NameDetail', { number }),
  },
};
