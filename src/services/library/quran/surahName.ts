import { surahOf } from '../../core/quran/quranOutline';
import type { AyahRef, Outline, Surah } from '../../core/quran/quranOutline';
import { language, strings } from '../../i18n/language';
import { usesArabicScript } from '../../i18n/languages';
import type { LanguageCode } from '../../i18n/languages';

/** The name that readers of the interface's language know it by. */
export function surahName(surah: Surah): string {
  const { code } = language.getState();
  return surah.names[code] ?? (usesArabicScript(code) ? surah.arabic : surah.names.en);
}

/** As in "Al-Baqarah 2:255". */
export function ayahName(outline: Outline, { surah, ayah }: AyahRef): string {
  return strings().quran.reference(surahName(surahOf(outline, surah)), surah, ayah);
}

/** What its name means, where that is not plain from the name. */
export function surahMeaning(surah: Surah, locale: LanguageCode): string | undefined {
  return surah.meanings[locale];
}
