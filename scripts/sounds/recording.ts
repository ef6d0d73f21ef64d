import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { version } from '../../package.json';

export const RECORDING_FILE = 'aaqib-azeez.mp3';
export const RECORDING_SHA256 = '0faa59e2028bbb2f60a670b53ec89ffcf628f3c195b43fb41d9bdbc99000c1b3';
export const RECORDING_URL =
  'https://commons.wikimedia.org/wiki/Special:FilePath/The_Adhan_-_Muslim_Call_to_Prayer_-_Aaqib_Azeez.mp3';

const DOWNLOAD_TIMEOUT_MS = 20_000;
const MAX_BYTES = 4 * 1024 * 1024;

export type Sources = { files: string[]; url?: string; sha256: string };

async function download(url: string): Promise<Buffer> {
  const response = await fetch(url, {
    headers: { 'User-Agent': `RamadanPrayerTime-build/${version} (org.ramadanprayertime.app)` },
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body) {
    size += chunk.length;
    if (size > MAX_BYTES) throw new Error(`larger than ${MAX_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** The first source that holds the right bytes, or what was wrong with each. */
export async function findRecording({
  files,
  url,
  sha256,
}: Sources): Promise<{ mp3: Buffer } | { problems: string[] }> {
  const problems: string[] = [];
  for (const source of url ? [...files, url] : files) {
    try {
      if (source !== url && !existsSync(source)) throw new Error('no such file');
      const mp3 = source === url ? await download(url) : readFileSync(source);
      if (createHash('sha256').update(mp3).digest('hex') === sha256) return { mp3 };
      throw new Error('its SHA-256 is not the expected one');
    } catch (error) {
      problems.push(`${source}: ${(error as Error).message}`);
    }
  }
  return { problems };
}
