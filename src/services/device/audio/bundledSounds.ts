import { sources } from '../../../../sounds';
import type { AudibleSound, AzanSound } from '../../core/alarms/sounds';
import { SOUND_FILES } from './soundFiles';

export function sourceOf(sound: AudibleSound): string | number | undefined {
  return sources[SOUND_FILES[sound]];
}

export function isBundled(sound: AudibleSound): boolean {
  return SOUND_FILES[sound] in sources;
}

/** A build made without the recording has only the chime. */
export function hasAzanRecording(): boolean {
  return isBundled('short');
}

export function playableAzan(chosen: AzanSound): AzanSound {
  return hasAzanRecording() ? chosen : 'chime';
}
