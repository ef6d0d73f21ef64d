import { useStore } from 'zustand';
import type { Strings } from '../services/i18n/catalogue';
import { language } from '../services/i18n/language';
import type { LanguageState } from '../services/i18n/language';
import { LANGUAGES } from '../services/i18n/languages';
import type { Direction } from '../services/i18n/languages';

export function useStrings(): Strings {
  return useStore(language, ({ strings }) => strings);
}

/** The language that is shown, which follows the setting once it has loaded. */
export function useLanguage(): LanguageState {
  return useStore(language);
}

export function useDirection(): Direction {
  return useStore(language, ({ code }) => LANGUAGES[code].direction);
}

/** Whether the interface is in Arabic, whose readers need no transliteration or meaning. */
export function useArabicAlone(): boolean {
  return useStrings().scriptureIn === 'ar';
}
