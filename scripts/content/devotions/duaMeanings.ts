// The meaning of a dua that is not from the Quran is its source's, or else model-written.
import type { Translation } from '../../../src/services/core/quran/quranOutline';
import type { Dua, DuaMeaning } from '../../../src/services/library/duas/files';
import { duaEntry } from './cuts';
import type { Downloaded } from './cuts';
import type { Origin } from './duaPlan';
import bn from './meanings/bn.json';
import fr from './meanings/fr.json';
import id from './meanings/id.json';
import tr from './meanings/tr.json';
import ur from './meanings/ur.json';
import { withLatin } from './withLatin';

export type PlannedDua = { dua: Dua; origin: Origin };

/** By the id of any one of the duas that have the same Arabic. */
type Written = Record<string, Pick<DuaMeaning, 'meaning' | 'transliteration'>>;

export const WRITTEN: Partial<Record<Translation, Written>> = { en: {}, bn, fr, id, tr, ur };

const AYAH_NUMBER = / *\(\d+\) */g;

export function meaningsIn(
  language: Translation,
  planned: PlannedDua[],
  downloaded: Downloaded,
): Record<string, Partial<DuaMeaning>> {
  const written = new Map(
    planned.flatMap(({ dua }) => {
      const own = WRITTEN[language]?.[dua.id];
      return own ? [[dua.arabic.normalize(), own]] : [];
    }),
  );

  function fromSource(origin: Origin, code: Translation): DuaMeaning | undefined {
    if ('words' in origin) {
      const { english: meaning, transliteration } = origin;
      return code === 'en'
        ? { language: code, meaning, transliteration, isModelWritten: true }
        : undefined;
    }
    const entry = origin.entry && duaEntry(downloaded, origin.entry, code);
    return entry && { language: code, meaning: entry.translation, transliteration: entry.latin };
  }

  function meaningOf({ dua, origin }: PlannedDua): DuaMeaning {
    const english = fromSource(origin, 'en') as DuaMeaning;
    const own = written.get(dua.arabic.normalize());
    return (
      fromSource(origin, language) ??
      (own
        ? withLatin({ language, ...own, isModelWritten: true }, english.transliteration)
        : english)
    );
  }

  /** The Quran's own transliteration is spelt for readers of English. */
  function spellingOf({ origin }: PlannedDua): Pick<DuaMeaning, 'transliteration'> | undefined {
    const own = language === 'en' ? undefined : fromSource(origin, language);
    return own && { transliteration: own.transliteration?.replace(AYAH_NUMBER, '\n').trim() };
  }

  return Object.fromEntries(
    planned.flatMap((each) => {
      const own = each.dua.ayat ? spellingOf(each) : meaningOf(each);
      return own ? [[each.dua.id, own]] : [];
    }),
  );
}
