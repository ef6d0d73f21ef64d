import { SECOND } from '../../core/basics/calendarDay';

export type StreamProblem = 'offline' | 'slow' | 'missing' | 'refused' | 'unplayable';

const TIMEOUT = 8 * SECOND;

/** A player does not say why it failed, so this asks for the recording's headers. */
export async function findStreamProblem(url: string): Promise<StreamProblem> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT);
  const request = { method: 'HEAD', signal: controller.signal };
  try {
    // A browser may be allowed to learn that the server answered, but not what.
    const { status } = await fetch(url, request).catch(() =>
      fetch(url, { ...request, mode: 'no-cors' }),
    );
    if (status === 404 || status === 410) return 'missing';
    return status >= 400 ? 'refused' : 'unplayable';
  } catch {
    return controller.signal.aborted ? 'slow' : 'offline';
  } finally {
    clearTimeout(timer);
  }
}
