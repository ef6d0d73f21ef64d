import { useEffect } from 'react';
import { PAGES, TABS } from './pages';

/** Time for the first screen to be drawn. */
const DELAY = 100;

export const loadRecords = async (): Promise<void> =>
  (await import('../services/storage/allRecords')).loadRecords();

/** Loads the pages' code and the records ahead, so that they open quickly, and in a browser with no network. */
export function usePreloadedPages(): void {
  useEffect(() => {
    const loaders = [
      loadRecords,
      ...Object.values(TABS).map(({ load }) => load),
      ...Object.values(PAGES),
    ];
    // A failure shows when the page is opened and tries again.
    const timers = loaders.map((load) => setTimeout(() => load().catch(() => undefined), DELAY));
    return () => timers.forEach(clearTimeout);
  }, []);
}
