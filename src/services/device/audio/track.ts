import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { OpenTrack } from './trackTypes';

export const openTrack: OpenTrack = (source, { loop = false, onProgress, onEnd }) => {
  let isOpen = true;
  setAudioModeAsync({ playsInSilentMode: true }).catch(() => isOpen && onEnd(false));
  const player = createAudioPlayer(source);
  player.loop = loop;
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (!isOpen) return;
    if (status.didJustFinish || status.error) onEnd(!status.error);
    else if (status.playing && !status.isBuffering) onProgress?.();
  });
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    isHeld: () => player.isLoaded && !player.isBuffering && !player.playing,
    close() {
      if (!isOpen) return;
      isOpen = false;
      subscription.remove();
      player.pause();
      player.remove();
      // Otherwise each decoder lives until it is collected, and a long recitation runs out of them.
      player.release();
    },
  };
};
