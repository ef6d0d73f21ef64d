import type { Point } from '../../core/basics/geography';

export type PositionOptions = { enableHighAccuracy: boolean; timeout: number; maximumAge: number };
export type PositionProblem = 'denied' | 'unavailable' | 'timeout';
export type PositionResult = { point: Point } | { problem: PositionProblem };

export type Locator = {
  /** Whether a position may be read. Shows the system's prompt only if `mayAsk`. */
  obtainPermission(mayAsk: boolean): Promise<boolean>;
  read(options: PositionOptions): Promise<PositionResult>;
};
