import { useStore } from 'zustand';
import type { Strings } from '../services/i18n/catalogue';
import { language } from '../services/i18n/language';

export function useStrings(): Strings {
  return useStore(language, ({ strings }) => strings);
}
