import type { Outline } from '../../core/quran/quranOutline';
import { reader } from '../../storage/records/reader';
import { reading } from '../../storage/records/reading';
import { loadFont } from '../fonts';
import { loadOutline } from './text';

/** Loads all that the Quran's pages draw with at once, so that none of them waits in turn. */
export async function openQuran(): Promise<Outline> {
  const [outline] = await Promise.all([
    loadOutline(),
    reading.load(),
    reader.load(),
    loadFont('naskh'),
  ]);
  return outline;
}
