import { recordingsOf } from '../../core/quran/portions';
import type { Portion } from '../../core/quran/portions';
import { BASMALA_ID } from '../../core/quran/recitation';
import type { Reciter } from '../../core/quran/recitation';
import { askForLastingStorage } from '../../device/storage/lastingStorage';
import { changeDownload, downloads, keyOf } from '../../storage/records/downloads';
import type { Download } from '../../storage/records/downloads';
import { retryAtOnce } from './downloader';
import { ALL_RECORDINGS, removeStored } from './stored';

const without = (all: Download[], gone: Download): Download[] =>
  all.filter((each) => keyOf(each) !== keyOf(gone));

/** It goes first, so that a surah never waits for the whole Quran. */
export function resumeDownload(download: Download): void {
  const wanted: Download = { ...download, state: 'wanted', problem: undefined };
  retryAtOnce(keyOf(wanted));
  downloads.update((all) => [wanted, ...without(all, wanted)]);
}

export function startDownload(reciter: Reciter, portion: Portion): void {
  resumeDownload({ ...portion, reciter, state: 'wanted' });
  askForLastingStorage().catch(() => undefined);
}

export function pauseDownload(download: Download): void {
  changeDownload(keyOf(download), { state: 'paused' });
}

function notIn(kept: Download[], reciter: Reciter, ids: number[]): number[] {
  const isKept = new Uint8Array(ALL_RECORDINGS.length + 1);
  for (const { first, last, needsBasmala } of kept.filter((each) => each.reciter === reciter)) {
    isKept.fill(1, first, last + 1);
    if (needsBasmala) isKept[BASMALA_ID] = 1;
  }
  return ids.filter((id) => !isKept[id]);
}

/** Its recordings that no other download needs. */
export function ownRecordings(download: Download): number[] {
  return notIn(without(downloads.get(), download), download.reciter, recordingsOf(download));
}

function removeUnneeded(reciter: Reciter, ids: number[]): Promise<void> {
  return removeStored(reciter, () => notIn(downloads.get(), reciter, ids));
}

export function deleteDownload(download: Download): Promise<void> {
  downloads.update((all) => without(all, download));
  return removeUnneeded(download.reciter, recordingsOf(download));
}

/** Also takes files that no download lists, as after a kill in the middle of a deletion. */
export function deleteReciter(reciter: Reciter): Promise<void> {
  downloads.update((all) => all.filter((each) => each.reciter !== reciter));
  return removeUnneeded(reciter, ALL_RECORDINGS);
}
