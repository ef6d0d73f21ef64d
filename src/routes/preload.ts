import { codeAhead } from './codeAhead';

/** Time for the page in view to be drawn. */
const DELAY = 300;

export const loadRecords = async (): Promise<void> =>
  (await import('../services/storage/allRecords')).loadRecords();

/** Loads ahead what the next tap may need. */
export function preloadAfter(page: string): void {
  // A failure shows when the page is opened and tries again.
  for (const load of [loadRecords, ...codeAhead(page)])
    setTimeout(() => load().catch(() => undefined), DELAY);
}
