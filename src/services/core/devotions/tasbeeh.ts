import { wholeNumberIn } from '../basics/wholeNumber';

export const MAX_TARGET = 9999;

export type Progress = {
  /** Which of the targets is being counted, from 0. */
  step: number;
  /** What the counter shows. */
  shown: number;
  /** How far along the step's target it is. A reached target stays full until the next tap. */
  filled: number;
  /** How many times all the targets have been reached. */
  rounds: number;
  /** What the latest tap completed. */
  completed?: 'step' | 'round';
};

/** With one target the count runs on past it. With several, each starts from 0 in its turn. */
export function progressOf(count: number, targets: readonly number[]): Progress {
  const length = targets.reduce((sum, target) => sum + target, 0);
  const rounds = Math.floor(count / length);
  const shown = (filled: number): number => (targets.length === 1 ? count : filled);
  if (count > 0 && count % length === 0) {
    const filled = targets.at(-1) ?? 0;
    return { step: targets.length - 1, shown: shown(filled), filled, rounds, completed: 'round' };
  }

  let [step, filled] = [0, count % length];
  for (const target of targets) {
    if (filled < target) break;
    filled -= target;
    step++;
  }
  const completed = step > 0 && filled === 0 ? 'step' : undefined;
  return { step, shown: shown(filled), filled, rounds, completed };
}

export function parseTarget(text: string): number | undefined {
  return wholeNumberIn(text, 1, MAX_TARGET);
}
