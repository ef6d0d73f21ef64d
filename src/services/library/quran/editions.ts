import { TRANSLATIONS } from '../../core/quran/quranOutline';
import type { Translation } from '../../core/quran/quranOutline';
import type { ReaderSettings } from '../../storage/records/reader';

/** The translation in the language of the interface, or else English. */
export function translationFor(locale: string): Translation {
  return TRANSLATIONS.find((code) => code === locale) ?? 'en';
}

/** Until the user chooses, it follows the interface. A reader of Arabic needs none. */
export function chosenTranslation(
  chosen: ReaderSettings['translation'],
  locale: string,
): Translation | 'off' {
  return chosen ?? (locale === 'ar' ? 'off' : translationFor(locale));
}

/** This one gives a single text for a run of ayat, and repeats it for each. */
export function joinsAyat(translation: Translation): boolean {
  return translation === 'tr';
}
