import type { Asset } from '../../content/files';

/** What the system's controls show. */
export type NowPlaying = { title: string; artist: string };

export type PlayerOptions = {
  loop?: boolean;
  /** It goes on with the screen locked, or another app in front. */
  inPocket?: boolean;
  /** Called about twice a second while it sounds, whoever started it. */
  onProgress?: () => void;
  /** The system has paused it, as for a call or from its own controls, and may start it again. */
  onHeld?: () => void;
  /** Headphones have gone, and the system has left it playing. */
  onUnplugged?: () => void;
  onEnd: (played: boolean) => void;
};

export type Player = {
  /** Plays a recording, bundled, stored or at an address, in place of the last. */
  start(source: Asset, shown?: NowPlaying): void;
  /** Fetches the one that is expected next. */
  prepare(source: Asset): void;
  pause(): void;
  resume(): void;
  /**
   * Silences it for good, and takes the system's controls away. It reports nothing more.
   * An app that it interrupted is invited to play again, unless it `leavesSilence`.
   */
  close(options?: { leavesSilence: boolean }): void;
};

export type OpenPlayer = (options: PlayerOptions) => Player;
