// Works through the wanted downloads, newest first, and waits out whatever may pass.
import { createStore } from 'zustand/vanilla';
import { MINUTE, SECOND } from '../../core/basics/calendarDay';
import { oneAtATime } from '../../core/basics/oneAtATime';
import { shelves } from '../../device/audio/shelves';
import { onReconnect } from '../../device/network/network';
import { onVisibilityChange } from '../../device/screen/appVisibility';
import { changeDownload, downloads, keyOf } from '../../storage/records/downloads';
import type { Download, DownloadProblem } from '../../storage/records/downloads';
import { reader } from '../../storage/records/reader';
import { hasAgreed } from '../quran/consent';
import { fetchAbsent } from './fetchAbsent';
import type { Pass } from './fetchAbsent';
import { forgetShelves } from './stored';

const FIRST_WAIT = 5 * SECOND;
const LONGEST_WAIT = MINUTE;
/** A service that answers and gives nothing is asked this often. A lost signal is waited out. */
const MAX_FRUITLESS = 5;

/** What each download is waiting out, by its key. */
export const troubles = createStore<Record<string, DownloadProblem | undefined>>(() => ({}));

/** Those that failed since the last wait. */
const resting = new Set<string>();
const fruitless = new Map<string, number>();
let wait = FIRST_WAIT;
let timer: ReturnType<typeof setTimeout> | undefined;

const isWanted = ({ state }: Download): boolean => state === 'wanted';
const isNetwork = (problem: DownloadProblem): boolean => ['offline', 'slow'].includes(problem);
const nextUp = (): Download | undefined =>
  downloads.get().find((download) => isWanted(download) && !resting.has(keyOf(download)));

function clearTrouble(key: string): void {
  if (troubles.getState()[key]) troubles.setState({ [key]: undefined });
  fruitless.delete(key);
}

function settle(key: string, { kept, problems, isThrough }: Pass): void {
  const network = problems.find(isNetwork);
  const problem =
    problems.find((each) => each === 'full') ??
    network ??
    problems.find((each) => each !== 'missing') ??
    problems[0];
  if (kept === 0 && !network) fruitless.set(key, (fruitless.get(key) ?? 0) + 1);
  const isFinal = problem === 'full' || (problem === 'missing' && isThrough);
  if (problem && !isFinal && (fruitless.get(key) ?? 0) < MAX_FRUITLESS) {
    resting.add(key);
    return troubles.setState({ [key]: problem });
  }
  clearTrouble(key);
  changeDownload(key, { state: 'ended', problem });
}

async function attempt(download: Download): Promise<void> {
  const key = keyOf(download);
  if (!hasAgreed()) return changeDownload(key, { state: 'paused' });
  const { recitationUrl } = reader.get();
  const controller = new AbortController();
  const check = (): void => {
    const next = nextUp();
    const isAllowed = hasAgreed() && reader.get().recitationUrl === recitationUrl;
    if (!isAllowed || !next || keyOf(next) !== key) controller.abort();
  };
  const stops = [downloads.subscribe(check), reader.subscribe(check)];
  const pass = await fetchAbsent(download, recitationUrl, controller.signal, () => {
    wait = FIRST_WAIT;
    clearTrouble(key);
  })
    // The shelves could not be read.
    .catch((): Pass => ({ kept: 0, problems: ['full'], isThrough: false }));
  stops.forEach((stop) => stop());
  if (!controller.signal.aborted) settle(key, pass);
}

const work = oneAtATime(async () => {
  clearTimeout(timer);
  resting.clear();
  if (!nextUp() || !(await reader.load())) return;
  await shelves.alone(async () => {
    // Another tab may have been at work, and gone without a word.
    if (shelves.isShared) forgetShelves();
    for (let next; (next = nextUp());) await attempt(next);
  });
  timer = setTimeout(continueDownloads, wait);
  wait = Math.min(2 * wait, LONGEST_WAIT);
});

export function continueDownloads(): void {
  void work();
}

/** Begins afresh, without the waits and counts of its last failures. */
export function retryAtOnce(key: string): void {
  clearTrouble(key);
  resting.delete(key);
  wait = FIRST_WAIT;
  continueDownloads();
}

onReconnect(continueDownloads);
onVisibilityChange((visible) => visible && continueDownloads());
