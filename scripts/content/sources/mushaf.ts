import { PRINT_PARTS } from '../../../src/services/library/quran/printFiles';
import { LINE_FILES } from '../mushaf/downloads';
import { partsOf } from '../mushaf/parts';
import { readLines } from '../mushaf/readLines';
import { GITHUB_ADVICE, json } from '../source';
import type { Source } from '../source';

export const mushaf: Source = {
  downloads: {
    what: "the Quran's printed lines",
    otherwise: 'its pages flow and the Indo-Pak print is left out',
    advice: GITHUB_ADVICE,
    files: Object.values(LINE_FILES),
  },
  async build(downloaded) {
    const [madinah, indopak] = [LINE_FILES.madinah, LINE_FILES.indopak].map(({ file }) =>
      downloaded.get(file)?.toString(),
    );
    if (!madinah || !indopak) return [];
    return [
      json(PRINT_PARTS, {
        madinah: await partsOf('madinah', readLines(madinah)),
        indopak: await partsOf('indopak', readLines(indopak)),
      }),
    ];
  },
};
