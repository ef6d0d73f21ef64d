// A dua's meaning is its language's Quran translation, its source's, or model-written, in that order.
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
import { translatedAyat } from './passages';

export type PlannedDua = { dua: Dua; origin: Origin };

/** By the id of any one of the duas that have the same Arabic. */
type Written = Record<string, Pick<DuaMeaning, 'meaning' | 'transliteration'>>;

export const WRITTEN: Partial<Record<Translation, Written>> = { en: {}, bn, fr, id, tr, ur };

export function meaningsIn(
  language: Translation,
  planned: PlannedDua[],
  downloaded: Downloaded,
): Record<string, DuaMeaning> {
  const [translated, transliterated] = [
    translatedAyat(language),
    translatedAyat('transliteration'),
  ];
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

  /** Latin letters help only those whose own language is written in them. */
  const withLatin = (own: DuaMeaning, latin?: string): DuaMeaning =>
    /[a-z]/.test(own.meaning) ? { transliteration: latin, ...own } : own;

  function meaningOf({ dua, origin }: PlannedDua): DuaMeaning {
    if ('quran' in origin)
      return withLatin(
        { language, meaning: translated(origin.quran) },
        transliterated(origin.quran),
      );
    const english = fromSource(origin, 'en') as DuaMeaning;
    const own = written.get(dua.arabic.normalize());
    return (
      fromSource(origin, language) ??
      (own
        ? withLatin({ language, ...own, isModelWritten: true }, english.transliteration)
        : english)
    );
  }

  return Object.fromEntries(planned.map((each) => [each.dua.id, meaningOf(each)]));
}
