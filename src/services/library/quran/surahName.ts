import { searchKey } from '../../core/basics/searchKey';
import { surahOf } from '../../core/quran/quranOutline';
import type { AyahRef, Outline, Surah } from '../../core/quran/quranOutline';
import { language, strings } from '../../i18n/language';
import { translationFor } from './editions';

/** The name that readers of the interface's language know it by. */
export function surahName(surah: Surah): string {
  const locale: string = language.getState().code;
  if (locale === 'ar' || locale === 'ur') return surah.arabic;
  return locale === 'tr' ? surah.titles.tr : surah.latin;
}

/** As in "Al-Baqarah 2:255". */
export function ayahName(outline: Outline, { surah, ayah }: AyahRef): string {
  return strings().quran.reference(surahName(surahOf(outline, surah)), surah, ayah);
}

/** What its name means, in a language that does not simply use the name. */
export function surahTitle(surah: Surah, locale: string): string | undefined {
  const title = surah.titles[translationFor(locale)];
  return locale === 'ar' || searchKey(title) === searchKey(surahName(surah)) ? undefined : title;
}
