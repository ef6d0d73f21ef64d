import { sourceOf } from './bundledSounds';
import { openPlayer } from './player';
import type { PlaySound } from './soundTypes';
import { releaseSpeaker, takeSpeaker } from './speaker';

export const playSound: PlaySound = (sound, onEnd) => {
  const stop = (): void => {
    releaseSpeaker(giveWay);
    player.close();
  };
  const end = (played: boolean): void => {
    stop();
    onEnd(played);
  };
  const giveWay = (): void => end(true);

  takeSpeaker(giveWay);
  const player = openPlayer({ loop: sound === 'sehri', onEnd: end });
  player.start(sourceOf(sound) ?? '');
  return stop;
};
