import { strings } from '../../services/i18n/language';
import { loadDua } from '../../services/library/duas/duas';
import { loadHadithIndex } from '../../services/library/hadith/hadith';
import { loadNames } from '../../services/library/names/names';
import { linkTo } from '../../services/links';
import type { BookmarkType } from '../../services/storage/records/bookmarks';
import type { BookmarkKind } from './kind';

export const DEVOTION_KINDS: Record<Exclude<BookmarkType, 'ayah'>, BookmarkKind> = {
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
