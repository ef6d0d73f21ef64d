import type { OpenTrack } from './trackTypes';

export const openTrack: OpenTrack = (source, { loop = false, onProgress, onEnd }) => {
  const audio = new Audio(String(source));
  let isOpen = true;
  const end = (played: boolean): void => {
    if (isOpen) onEnd(played);
  };
  audio.loop = loop;
  audio.onended = () => end(true);
  audio.onerror = () => end(false);
  audio.onplaying = audio.ontimeupdate = () => {
    if (isOpen && !audio.paused) onProgress?.();
  };
  return {
    // Pausing before it has begun also rejects, and is no failure.
    play: () => void audio.play().catch(({ name }: Error) => name !== 'AbortError' && end(false)),
    pause: () => audio.pause(),
    isHeld: () => audio.paused,
    close() {
      isOpen = false;
      audio.pause();
      // Ends its download.
      audio.removeAttribute('src');
      audio.load();
    },
  };
};
