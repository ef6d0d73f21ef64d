import type { IconName } from '../../components/plain/Icon';
import { requireContent } from '../../services/content/loadContent';
import { juzOf } from '../../services/core/quran/prints';
import { exists, idOf, parseRefText } from '../../services/core/quran/quranOutline';
import type { Strings } from '../../services/i18n/catalogue';
import { DUA_BOOK } from '../../services/library/duas/files';
import { loadHadithIndex } from '../../services/library/hadith/hadith';
import { loadNames } from '../../services/library/names/names';
import { inChosenPrint } from '../../services/library/quran/chosenPrint';
import { ayahName } from '../../services/library/quran/surahName';
import { loadOutline } from '../../services/library/quran/text';
import { linkTo } from '../../services/navigation/links';
import type { BookmarkType } from '../../services/storage/records/bookmarks';

type Described = { title: string; detail?: string };

/** Undefined if this build lacks the item. */
export type Describe = (refId: string) => Described | undefined;

type BookmarkKind = {
  icon: IconName;
  load(t: Strings): Promise<Describe>;
  /** From `linkTo`. */
  link(refId: string): string;
};

export const KINDS: Record<BookmarkType, BookmarkKind> = {
  ayah: {
    icon: 'book-outline',
    async load(t) {
      const outline = inChosenPrint(await loadOutline());
      return (refId) => {
        const ref = parseRefText(refId);
        if (!exists(outline, ref)) return undefined;
        const juz = juzOf(outline, idOf(outline, ref));
        return { title: ayahName(outline, ref), detail: t.quran.juz(juz) };
      };
    },
    link: (refId) => linkTo('Reader', { at: refId }),
  },
  hadith: {
    icon: 'chatbox-ellipses-outline',
    async load(t) {
      const index = await loadHadithIndex(t.scriptureIn);
      return (refId) => {
        const title = index?.titles[Number(refId)];
        return title === undefined ? undefined : { title, detail: t.hadith.number(Number(refId)) };
      };
    },
    link: (id) => linkTo('HadithDetail', { id }),
  },
  dua: {
    icon: 'heart-outline',
    async load(t) {
      const { duas } = await requireContent(DUA_BOOK);
      return (refId) => {
        const dua = duas.find(({ id }) => id === refId);
        return dua && { title: t.duaTitles[dua.title], detail: t.duas.categories[dua.category] };
      };
    },
    link: (id) => linkTo('DuaDetail', { id }),
  },
  name: {
    icon: 'grid-outline',
    async load(t) {
      const { names } = await loadNames(t);
      const spelling = t.scriptureIn === 'ar' ? 'arabic' : 'transliteration';
      return (refId) => {
        const name = names.find(({ number }) => `${number}` === refId);
        return name && { title: name[spelling], detail: name.meaning };
      };
    },
    link: (number) => linkTo('NameDetail', { number }),
  },
};
