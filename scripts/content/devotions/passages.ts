import { endMark } from '../../../src/services/core/quran/ayahText';
import type { Translation } from '../../../src/services/core/quran/quranOutline';
import type { Dua, DuaMeaning } from '../../../src/services/library/duas/files';
import type { Translated } from '../quran/translations';
import { readVerses } from '../quran/verses';
import { PLANNED } from './duaPlan';
import type { Passage } from './duaPlan';
import { withLatin } from './withLatin';

export function arabicAyat(): (passage: Passage) => Pick<Dua, 'arabic' | 'ayat'> {
  const verses = readVerses();
  return ([surah, first, last = first]) => ({
    arabic: verses
      .filter((verse) => verse.surah === surah && verse.ayah >= first && verse.ayah <= last)
      .map(({ text, ayah }) => `${text}\u00a0${endMark(ayah)}`)
      .join(' '),
    ayat: last === first ? `${surah}:${first}` : `${surah}:${first}–${last}`,
  });
}

/** The reader's translation of each passage, a line for each ayah, by the dua's id. */
export function passageMeanings(
  language: Translation,
  { surahs }: Translated,
  transliterated: string[][],
): Record<string, DuaMeaning> {
  function meaningOf([surah, first, last = first]: Passage): DuaMeaning {
    const ayat = surahs[surah - 1]?.slice(first - 1, last) ?? [];
    const footnotes = ayat.flatMap((ayah) => ayah.footnotes || []).join('\n');
    return withLatin(
      {
        language,
        // The Turkish repeats one text over a run of ayat.
        meaning: [...new Set(ayat.map(({ text }) => text))].join('\n'),
        ...(footnotes && { footnotes }),
      },
      transliterated[surah - 1]?.slice(first - 1, last).join('\n'),
    );
  }
  return Object.fromEntries(
    PLANNED.flatMap(({ id, origin }) => ('quran' in origin ? [[id, meaningOf(origin.quran)]] : [])),
  );
}
