import type { Print } from '../../../src/services/core/quran/prints';
import { AYAH_COUNT } from '../../../src/services/core/quran/quranOutline';
import type { Parts } from '../../../src/services/core/quran/quranOutline';
import { wordsIn } from './readLines';
import type { SourceLine } from './readLines';

/** Where the Indo-Pak print begins a juz elsewhere than Madinah's. */
const INDOPAK_JUZ: Record<number, [surah: number, ayah: number]> = {
  4: [3, 92],
  7: [5, 83],
  11: [9, 94],
  14: [15, 2],
  20: [27, 60],
  21: [29, 45],
  23: [36, 22],
};

export async function partsOf(print: Print, pages: SourceLine[][]): Promise<Parts> {
  const { JuzList, SurahList } = (await import('quran-meta')).getListsOfRiwaya('Hafs');
  const juzStarts = JuzList.filter((id) => id >= 1 && id <= AYAH_COUNT).map((id, index) => {
    const moved = print === 'indopak' ? INDOPAK_JUZ[index + 1] : undefined;
    return moved ? (SurahList[moved[0]]?.[0] ?? NaN) + moved[1] - 1 : id;
  });
  return { juzStarts, pageStarts: pages.map((lines) => wordsIn(lines)[0]?.id ?? NaN) };
}
