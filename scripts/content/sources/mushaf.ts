import { SURAH_COUNT } from '../../../src/services/core/quran/quranOutline';
import {
  PRINT_PARTS,
  breaksFile,
  indopakFile,
} from '../../../src/services/library/quran/printFiles';
import { ayatOf, madinahAyat } from '../mushaf/ayat';
import type { Ayah } from '../mushaf/ayat';
import { LINE_FILES } from '../mushaf/downloads';
import { lineBreaks } from '../mushaf/lineBreaks';
import { partsOf } from '../mushaf/parts';
import { readLines, wordsIn } from '../mushaf/readLines';
import { inManzils } from '../quran/verses';
import { GITHUB_ADVICE, json } from '../source';
import type { Output, Source } from '../source';

function indopakFiles(ayat: Ayah[]): Output[] {
  const surahs = Array.from({ length: SURAH_COUNT }, (_, index) =>
    ayat
      .filter(({ surah }) => surah === index + 1)
      .map(({ text }) => text)
      .join('\n'),
  );
  return inManzils(surahs).map((part, index) => ({
    kind: 'text',
    name: indopakFile(index + 1).name,
    data: part.join('\n\n'),
  }));
}

export const mushaf: Source = {
  downloads: {
    what: "the Quran's printed lines",
    otherwise: 'its pages flow and the Indo-Pak print is left out',
    advice: GITHUB_ADVICE,
    files: Object.values(LINE_FILES),
  },
  async build(downloaded) {
    const [madinah, indopak] = [LINE_FILES.madinah, LINE_FILES.indopak].map(({ file }) => {
      const text = downloaded.get(file)?.toString();
      return text === undefined ? undefined : readLines(text);
    });
    if (!madinah || !indopak) return [];
    const indopakAyat = ayatOf(wordsIn(indopak.flat()));
    return [
      json(PRINT_PARTS, {
        madinah: await partsOf('madinah', madinah),
        indopak: await partsOf('indopak', indopak),
      }),
      json(breaksFile('madinah'), await lineBreaks('madinah', madinah, madinahAyat())),
      json(breaksFile('indopak'), await lineBreaks('indopak', indopak, indopakAyat)),
      ...indopakFiles(indopakAyat),
    ];
  },
};
