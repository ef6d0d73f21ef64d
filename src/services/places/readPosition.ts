import { MINUTE, SECOND } from '../core/basics/calendarDay';
import { locator } from '../device/sensors/locator';
import type { PositionResult } from '../device/sensors/locatorTypes';

/** A phone renews an approximate fix only about every ten minutes. */
const FIX_LIFETIME = 15 * MINUTE;

const ATTEMPT = { timeout: 12 * SECOND, maximumAge: FIX_LIFETIME };

/** Covers both attempts, for a receiver that never calls back at all. */
const DEADLINE = 25 * SECOND;

// Low accuracy goes first: it is quick, and works with an approximate permission.
async function tryBothAccuracies(): Promise<PositionResult> {
  const rough = await locator.read({ ...ATTEMPT, enableHighAccuracy: false });
  if ('point' in rough || rough.problem === 'denied') return rough;
  return locator.read({ ...ATTEMPT, enableHighAccuracy: true });
}

export async function readPosition(mayAsk: boolean): Promise<PositionResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await locator.obtainPermission(mayAsk))) return { problem: 'denied' };
    const deadline = new Promise<PositionResult>((resolve) => {
      timer = setTimeout(() => resolve({ problem: 'timeout' }), DEADLINE);
    });
    return await Promise.race([tryBothAccuracies(), deadline]);
  } catch {
    return { problem: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
