import { sourceOf } from './bundledSounds';
import type { PlaySound } from './soundTypes';
import { releaseSpeaker, takeSpeaker } from './speaker';
import { openTrack } from './track';

export const playSound: PlaySound = (sound, onEnd) => {
  const stop = (): void => {
    releaseSpeaker(giveWay);
    track.close();
  };
  const end = (played: boolean): void => {
    stop();
    onEnd(played);
  };
  const giveWay = (): void => end(true);

  takeSpeaker(giveWay);
  const track = openTrack(sourceOf(sound) ?? '', { loop: sound === 'sehri', onEnd: end });
  track.play();
  return stop;
};
