import type { Outline } from '../../core/quran/quranOutline';
import { loadFont } from '../fonts';
import { loadOutline } from './text';

/** Loads all that the Quran's pages draw with at once, so that none of them waits in turn. */
export async function openQuran(): Promise<Outline> {
  const [outline] = await Promise.all([loadOutline(), loadFont('naskh')]);
  return outline;
}
