import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../package.json';
import type { Download } from './source';

const AT_ONCE = 8;
const ANSWER_TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 300_000;

export type Options = {
  /** Keeps each download under its SHA-256. */
  cache: string;
  offline: boolean;
  onProgress: (done: number, total: number) => void;
};
export type Found = { files: Map<string, Buffer>; problems: Map<string, string[]> };

class NoAnswer extends Error {}

export const sha256Of = (data: Uint8Array | string): string =>
  createHash('sha256').update(data).digest('hex');

async function fetchBytes({ url, bytes, extract }: Download): Promise<Buffer> {
  const unanswered = new AbortController();
  const timer = setTimeout(() => unanswered.abort(), ANSWER_TIMEOUT_MS);
  const response = await fetch(url, {
    headers: { 'User-Agent': `RamadanPrayerTime-build/${version} (org.ramadanprayertime.app)` },
    signal: AbortSignal.any([unanswered.signal, AbortSignal.timeout(FILE_TIMEOUT_MS)]),
  })
    .catch(() => Promise.reject(new NoAnswer('no answer')))
    .finally(() => clearTimeout(timer));
  if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);

  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body) {
    size += chunk.length;
    if (size > bytes) throw new Error(`larger than ${bytes} bytes`);
    chunks.push(chunk);
  }
  const sent = Buffer.concat(chunks);
  return extract ? extract(sent) : sent;
}

/** Each file from the first path or address that has the right bytes, or what was wrong with each. */
export async function findDownloads(downloads: Download[], options: Options): Promise<Found> {
  const files = new Map<string, Buffer>();
  const problems = new Map(downloads.map(({ file }): [string, string[]] => [file, []]));
  const refuse = ({ file }: Download, origin: string, why: string): void =>
    void problems.get(file)?.push(`${origin}: ${why}`);

  function accept(download: Download, origin: string, data: Buffer): boolean {
    if (sha256Of(data) !== download.sha256) {
      refuse(download, origin, 'its SHA-256 is not the expected one');
      return false;
    }
    const kept = join(options.cache, download.sha256);
    if (origin !== kept) writeFileSync(kept, data);
    files.set(download.file, data);
    problems.delete(download.file);
    return true;
  }

  function isOnDisk(download: Download): boolean {
    const paths = [join(options.cache, download.sha256), ...download.paths];
    return paths.some((path) => existsSync(path) && accept(download, path, readFileSync(path)));
  }

  mkdirSync(options.cache, { recursive: true });
  const queue = downloads.filter((download) => !isOnDisk(download));
  const total = queue.length;
  let done = 0;
  let isUnreachable = false;

  async function work(): Promise<void> {
    for (let download; (download = queue.shift());) {
      if (options.offline || isUnreachable) {
        refuse(download, download.url, options.offline ? 'not tried with --offline' : 'no answer');
        continue;
      }
      try {
        accept(download, download.url, await fetchBytes(download));
        options.onProgress(++done, total);
      } catch (error) {
        // Without a network, the rest would each wait as long.
        isUnreachable ||= error instanceof NoAnswer;
        refuse(download, download.url, (error as Error).message);
      }
    }
  }

  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return { files, problems };
}
