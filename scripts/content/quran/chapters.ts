import type { Translation } from '../../../src/services/core/quran/quranOutline';
import { packageJson } from '../source';

type Chapter = { type: string; verses: Record<'translation' | 'transliteration', string>[] };

// The package's own Arabic is encoded for one private font, and must never be taken.
export function chaptersOf(edition: Translation | 'transliteration'): Chapter[] {
  return packageJson(`quran-json/dist/quran_${edition}.json`);
}
