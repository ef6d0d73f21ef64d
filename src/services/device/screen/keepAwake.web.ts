import { onVisibilityChange } from './appVisibility';

/** Keeps the screen on until the returned function is called. The browser may refuse. */
export function keepAwake(): () => void {
  const request = async (): Promise<WakeLockSentinel | undefined> =>
    navigator.wakeLock?.request('screen').catch(() => undefined);
  let lock = request();
  // A browser drops the lock whenever the tab is hidden.
  const stopWatching = onVisibilityChange((visible) => {
    if (visible) lock = request();
  });
  return () => {
    stopWatching();
    void lock.then((held) => held?.release());
  };
}
