import { exists, idOf, parseRefText, partOf } from '../../services/core/quranOutline';
import { strings } from '../../services/i18n/language';
import { ayahName } from '../../services/library/quran/surahName';
import { loadOutline } from '../../services/library/quran/text';
import { linkTo } from '../../services/links';
import type { BookmarkKind } from './kind';

export const AYAH_KIND: BookmarkKind = {
  icon: 'book-outline',
  async describe(refId) {
    const [outline, ref] = [await loadOutline(), parseRefText(refId)];
    if (!exists(outline, ref)) return undefined;
    const juz = partOf(outline.juzStarts, idOf(outline, ref));
    return { title: ayahName(outline, ref), detail: strings().quran.juz(juz) };
  },
  link: (refId) => linkTo('Reader', { at: refId }),
};
