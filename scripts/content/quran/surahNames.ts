// Model-written. Each file gives a surah's name, and what that name means where it is not plain.
import type { Surah } from '../../../src/services/core/quran/quranOutline';
import type { LanguageCode } from '../../../src/services/i18n/languages';
import ar from './surahNames/ar.json';
import bn from './surahNames/bn.json';
import en from './surahNames/en.json';
import fr from './surahNames/fr.json';
import id from './surahNames/id.json';
import tr from './surahNames/tr.json';
import ur from './surahNames/ur.json';

const FILES: Partial<Record<LanguageCode, Record<string, string[]>>> = {
  ar,
  bn,
  en,
  fr,
  id,
  tr,
  ur,
};

export function namesOf(surah: number): Pick<Surah, 'names' | 'meanings'> {
  const column = (index: number): Surah['names'] =>
    Object.fromEntries(
      Object.entries(FILES).map(([code, names]) => [code, names[surah]?.[index]]),
    ) as Surah['names'];
  return { names: column(0), meanings: column(1) };
}
