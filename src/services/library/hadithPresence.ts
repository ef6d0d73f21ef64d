import { loadContent } from '../content/loadContent';
import { HADITH_LISTS } from './hadith/files';

/** Reads only the lists of numbers, about 20 KB. */
export async function hasHadith(): Promise<boolean> {
  return (await loadContent(HADITH_LISTS)) !== undefined;
}
