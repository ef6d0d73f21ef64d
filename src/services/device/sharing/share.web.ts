import { oneSheet } from './oneSheet';
import type { ShareOutcome } from './shareTypes';

export async function shareText(text: string): Promise<ShareOutcome> {
  try {
    if (navigator.canShare?.({ text })) {
      await oneSheet(() => navigator.share({ text }));
      return 'shared';
    }
    await navigator.clipboard.writeText(text);
    return 'copied';
  } catch (error) {
    const cancelled = error instanceof DOMException && error.name === 'AbortError';
    return cancelled ? 'shared' : 'failed';
  }
}
