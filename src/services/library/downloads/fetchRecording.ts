import { SECOND } from '../../core/basics/calendarDay';
import { isWholeMp3 } from '../../core/quran/mp3';
import type { DownloadProblem } from '../../storage/records/downloads';
import { askForHeaders, refusalOf } from '../quran/streamProblem';

const MAX_SILENCE = 20 * SECOND;
/** Several times the longest ayah at the best quality. */
const MAX_BYTES = 20_000_000;

type Fetched = Uint8Array<ArrayBuffer> | DownloadProblem;

async function readRecording(response: Response, onData: () => void): Promise<Fetched> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  let length = 0;
  for (let chunk; (chunk = (await reader?.read())?.value);) {
    length += chunk.length;
    if (length > MAX_BYTES) return 'damaged';
    chunks.push(chunk);
    onData();
  }
  if (length < Number(response.headers.get('Content-Length'))) return 'offline';

  const bytes = new Uint8Array(length);
  let at = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, at);
    at += chunk.length;
  }
  return isWholeMp3(bytes) ? bytes : 'damaged';
}

/** A whole recording, or why there is none. */
export async function fetchRecording(url: string, cancel: AbortSignal): Promise<Fetched> {
  const controller = new AbortController();
  const { signal } = controller;
  const abort = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const awaitMore = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abort, MAX_SILENCE);
  };
  cancel.addEventListener('abort', abort);
  awaitMore();
  try {
    // A cache could hand back the same bad copy, and would keep each good one twice.
    const request = { signal, cache: 'no-store' } as const;
    const response = await fetch(url, request).catch(() => undefined);
    if (response) return refusalOf(response) ?? (await readRecording(response, awaitMore));
    return (await askForHeaders(url, signal)).type === 'opaque' ? 'blocked' : 'offline';
  } catch {
    return signal.aborted ? 'slow' : 'offline';
  } finally {
    clearTimeout(timer);
    cancel.removeEventListener('abort', abort);
    // Ends a body that was left unread.
    abort();
  }
}
