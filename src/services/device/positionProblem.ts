import type { PositionResult } from './types';

/** Reads the W3C error codes, which the phone's library uses too. */
export function positionProblem({ code }: { code: number }): PositionResult {
  return { problem: code === 1 ? 'denied' : code === 3 ? 'timeout' : 'unavailable' };
}
