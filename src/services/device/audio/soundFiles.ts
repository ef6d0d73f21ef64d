import type { AudibleSound } from '../../core/alarms/sounds';

/** Without the extension, which Android's resources leave out. */
export const SOUND_FILES: Record<AudibleSound, string> = {
  sehri: 'sehri',
  fajr: 'azan_fajr',
  full: 'azan_full',
  short: 'azan_short',
  chime: 'chime',
};

export const SILENCE_FILE = 'silence';
