import type { Asset } from '../../content/files';

export type TrackOptions = {
  loop?: boolean;
  /** Called about twice a second while it sounds. */
  onProgress?: () => void;
  onEnd: (played: boolean) => void;
};

export type Track = {
  play(): void;
  pause(): void;
  /** Whether the system has paused it, as for a call or unplugged headphones. */
  isHeld(): boolean;
  /** Silences it for good. It reports nothing more. */
  close(): void;
};

/** Starts to load a recording, bundled or at an address, without playing it. */
export type OpenTrack = (source: Asset, options: TrackOptions) => Track;
