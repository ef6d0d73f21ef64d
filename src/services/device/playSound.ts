import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { sourceOf } from './bundledSounds';
import type { PlaySound } from './types';

export const playSound: PlaySound = (sound, onEnd) => {
  setAudioModeAsync({ playsInSilentMode: true }).catch(() => onEnd(false));
  const player = createAudioPlayer(sourceOf(sound));
  const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
    if (didJustFinish || error) onEnd(!error);
  });
  player.play();
  return () => {
    subscription.remove();
    player.pause();
    player.remove();
  };
};
