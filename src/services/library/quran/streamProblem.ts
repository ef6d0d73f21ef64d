import { SECOND } from '../../core/basics/calendarDay';

export type StreamProblem = 'offline' | 'slow' | 'missing' | 'refused' | 'unplayable';

const TIMEOUT = 8 * SECOND;

export function refusalOf({ status }: Response): 'missing' | 'refused' | undefined {
  if (status === 404 || status === 410) return 'missing';
  return status >= 400 ? 'refused' : undefined;
}

/** A browser may be allowed to learn that the server answered, but not what. */
export function askForHeaders(url: string, signal: AbortSignal): Promise<Response> {
  const request = { method: 'HEAD', signal };
  return fetch(url, request).catch(() => fetch(url, { ...request, mode: 'no-cors' }));
}

/** A player does not say why it failed, so this asks for the recording's headers. */
export async function findStreamProblem(url: string): Promise<StreamProblem> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT);
  try {
    return refusalOf(await askForHeaders(url, controller.signal)) ?? 'unplayable';
  } catch {
    return controller.signal.aborted ? 'slow' : 'offline';
  } finally {
    clearTimeout(timer);
  }
}
