import type { AudibleSound } from './soundTypes';

/** Without the extension, which Android's resources leave out. */
export const SOUND_FILES: Record<AudibleSound, string> = {
  sehri: 'sehri',
  full: 'azan_full',
  short: 'azan_short',
  chime: 'chime',
};
