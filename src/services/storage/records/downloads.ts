import { boolean, object, optional, picklist } from 'valibot';
import type { InferOutput } from 'valibot';
import { PORTION_KINDS } from '../../core/quran/portions';
import { AYAH_COUNT, SURAH_COUNT } from '../../core/quran/quranOutline';
import { RECITERS } from '../../core/quran/recitation';
import { defineRecord } from '../record';
import { listOf, wholeBetween } from '../shapes';

const PROBLEMS = ['offline', 'slow', 'missing', 'refused', 'damaged', 'blocked', 'full'] as const;
export type DownloadProblem = (typeof PROBLEMS)[number];

const schema = object({
  reciter: picklist(RECITERS),
  kind: picklist(PORTION_KINDS),
  number: wholeBetween(1, SURAH_COUNT),
  first: wholeBetween(1, AYAH_COUNT),
  last: wholeBetween(1, AYAH_COUNT),
  needsBasmala: boolean(),
  /** Only the files say whether one that has ended is complete. */
  state: optional(picklist(['wanted', 'paused', 'ended']), 'paused'),
  /** Why it ended short. */
  problem: optional(picklist(PROBLEMS)),
});

export type Download = InferOutput<typeof schema>;

/** What was asked for, newest first. Each portion is listed once for a reciter, which bounds it. */
export const downloads = defineRecord({
  key: 'downloads',
  name: (t) => t.downloads.recordName,
  shape: listOf(schema),
  version: 1,
  belongsToDevice: true,
});

export function keyOf({
  reciter,
  first,
  last,
}: Pick<Download, 'reciter' | 'first' | 'last'>): string {
  return `${reciter}-${first}-${last}`;
}

export function changeDownload(key: string, fields: Pick<Download, 'state' | 'problem'>): void {
  downloads.update((all) =>
    all.map((each) => (keyOf(each) === key ? { ...each, problem: undefined, ...fields } : each)),
  );
}
