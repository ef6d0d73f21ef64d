import { sourceOf } from './bundledSounds';
import type { PlaySound } from './types';

let stopCurrent: (() => void) | undefined;

/** An alarm and a preview share the tab's speaker, so starting one ends the other. */
export const playSound: PlaySound = (sound, onEnd) => {
  stopCurrent?.();
  const audio = new Audio(String(sourceOf(sound)));
  let stopped = false;
  const stop = (): void => {
    stopped = true;
    audio.pause();
  };
  const end = (played: boolean): void => {
    if (stopped) return;
    stop();
    onEnd(played);
  };
  stopCurrent = () => end(true);
  audio.loop = sound === 'sehri';
  audio.onended = () => end(true);
  audio.play().catch(() => end(false));
  return stop;
};
