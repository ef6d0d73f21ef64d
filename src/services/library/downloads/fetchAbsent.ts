import { recordingsOf } from '../../core/quran/portions';
import { recordingUrl } from '../../core/quran/recitation';
import type { Download, DownloadProblem } from '../../storage/records/downloads';
import { fetchRecording } from './fetchRecording';
import { absent, keep, readShelves } from './stored';

const AT_ONCE = 3;
/** This many failures in a row are the connection's or the service's, and not one file's. */
const MAX_RUN = 6;

export type Pass = { kept: number; problems: DownloadProblem[]; isThrough: boolean };

/** By address. They are tried last, so that a run of bad files holds up no others. */
const failures = new Map<string, number>();

/** Goes once through what a download lacks. */
export async function fetchAbsent(
  download: Download,
  address: string,
  signal: AbortSignal,
  onKept: () => void,
): Promise<Pass> {
  const { reciter } = download;
  const ids = recordingsOf(download);
  await readShelves(reciter, ids);
  const queue = absent(reciter, ids)
    .map((id) => ({ id, url: recordingUrl(address, reciter, id) }))
    .sort((a, b) => (failures.get(a.url) ?? 0) - (failures.get(b.url) ?? 0) || a.id - b.id);
  const problems: DownloadProblem[] = [];
  let [kept, run] = [0, 0];

  async function fetchOne(id: number, url: string): Promise<void> {
    const fetched = await fetchRecording(url, signal);
    if (signal.aborted) return;
    if (typeof fetched === 'string') {
      if (fetched !== 'offline') failures.set(url, (failures.get(url) ?? 0) + 1);
      problems.push(fetched);
      return void run++;
    }
    try {
      await keep(reciter, id, fetched);
    } catch {
      return void problems.push('full');
    }
    [kept, run] = [kept + 1, 0];
    onKept();
  }

  async function work(): Promise<void> {
    const goesOn = (): boolean => !signal.aborted && run < MAX_RUN && !problems.includes('full');
    for (let next; goesOn() && (next = queue.shift());) await fetchOne(next.id, next.url);
  }

  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return { kept, problems, isThrough: queue.length === 0 };
}
