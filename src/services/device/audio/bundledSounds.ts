import { sources } from '../../../../sounds';
import type { AzanSound } from '../../core/alarms/sounds';
import { SOUND_FILES } from './soundFiles';
import type { AudibleSound } from './soundTypes';

export function sourceOf(sound: AudibleSound): string | number | undefined {
  return sources[SOUND_FILES[sound]];
}

/** A build made without the recording has only the chime. */
export function hasAzanRecording(): boolean {
  return SOUND_FILES.short in sources;
}

export function playableAzan(chosen: AzanSound): AzanSound {
  return hasAzanRecording() ? chosen : 'chime';
}
