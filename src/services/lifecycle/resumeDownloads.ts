import { SECOND } from '../core/basics/calendarDay';

/** Today and the alarms come first. */
const DELAY = 3 * SECOND;

async function resume(): Promise<void> {
  const { downloads } = await import('../storage/records/downloads');
  await downloads.load();
  if (!downloads.get().some(({ state }) => state === 'wanted')) return;
  (await import('../library/downloads/downloader')).continueDownloads();
}

/** Goes on with what was under way when the app last closed. Returns how to call that off. */
export function resumeDownloads(): () => void {
  // Should this fail, the pages that show a download start it too.
  const timer = setTimeout(() => resume().catch(() => undefined), DELAY);
  return () => clearTimeout(timer);
}
