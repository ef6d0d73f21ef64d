import { turnBetween } from '../basics/angles';

/** Degrees of a compass's own error beyond which the user is warned. */
export const ROUGH_ACCURACY = 15;

// Facing ends later than it begins, so that a trembling hand does not flicker it.
const FACING_BEGINS = 3;
const FACING_ENDS = 6;
const ADVICE_STEP = 5;

export type Needle = {
  /** Degrees right of the phone's top. It runs on past a full turn, so a step is never the long way. */
  angle: number;
  /** The turn to ask for, in steps that can be read. It is 0 while facing the Qibla. */
  advice: number;
};

export function moveNeedle(last: Needle | undefined, heading: number, bearing: number): Needle {
  const turn = turnBetween(heading, bearing);
  const isFacing = Math.abs(turn) <= (last?.advice === 0 ? FACING_ENDS : FACING_BEGINS);
  return {
    angle: last ? last.angle + turnBetween(last.angle, turn) : turn,
    advice: isFacing ? 0 : Math.round(turn / ADVICE_STEP) * ADVICE_STEP,
  };
}
