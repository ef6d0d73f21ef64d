// What each adapter offers, on the phone and in the browser alike.
import type { Point } from '../core/geography';
import type { Sound } from '../core/notices';

export type PositionOptions = { enableHighAccuracy: boolean; timeout: number; maximumAge: number };
export type PositionProblem = 'denied' | 'unavailable' | 'timeout';
export type PositionResult = { point: Point } | { problem: PositionProblem };

export type Locator = {
  /** Whether a position may be read. Shows the system's prompt only if `mayAsk`. */
  obtainPermission(mayAsk: boolean): Promise<boolean>;
  read(options: PositionOptions): Promise<PositionResult>;
};

export type ClosingPage = {
  /** Asks for a text as the page closes, and keeps it for the next to `take`. */
  leave(lastWords: () => string | undefined): void;
  take(): string | null;
};

export type OtherTabs = {
  /** Runs a task while no other tab runs one. */
  keepOut(task: () => Promise<void>): Promise<void>;
  announceWrite(): void;
  onWrite(listener: () => void): () => void;
};

export type ShareOutcome = 'shared' | 'copied' | 'failed';

export type AudibleSound = Exclude<Sound, 'silent'>;

/** Starts a sound and returns how to stop it. `onEnd` is told whether it could be played. */
export type PlaySound = (sound: AudibleSound, onEnd: (played: boolean) => void) => () => void;
