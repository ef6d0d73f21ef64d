import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import type { Reciter } from '../services/core/quran/recitation';
import { continueDownloads } from '../services/library/downloads/downloader';
import { absent, bytesOf, inventory, readShelves } from '../services/library/downloads/stored';
import { downloads } from '../services/storage/records/downloads';
import type { Download } from '../services/storage/records/downloads';
import { useRecord } from './records';
import { useLoaded } from './useLoaded';
import type { Loaded } from './useLoaded';

export function useDownloads(): Download[] {
  useEffect(continueDownloads, []);
  return useRecord(downloads);
}

export type Stored = { absent: number[]; bytes: number };

/** What the device has of these recordings, as it changes. Keep `ids` the same between renders. */
export function useStored(reciter: Reciter, ids: number[]): Loaded<Stored> {
  useStore(inventory);
  const read = useCallback(() => readShelves(reciter, ids), [reciter, ids]);
  const loaded = useLoaded(read);
  // Another tab's work shows when it changes the list.
  useEffect(() => downloads.subscribe(() => void read().catch(() => undefined)), [read]);
  if (loaded.state !== 'ready') return loaded;
  return { state: 'ready', value: { absent: absent(reciter, ids), bytes: bytesOf(reciter, ids) } };
}
