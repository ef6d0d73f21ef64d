// The morning's, the evening's or the prayer's adhkar, counted one after another.
import { followsFajr } from '../../core/devotions/adhkar';
import type { Sitting } from '../../core/devotions/adhkar';
import { ROUND } from '../../core/devotions/tasbeehPresets';
import type { Strings } from '../../i18n/catalogue';
import { sittings, tallies } from '../../storage/records/tasbeeh';
import type { Tally } from '../../storage/records/tasbeeh';
import { duasIn } from '../duas/duas';
import type { Dua } from '../duas/files';
import { duaStep, presetStep } from './counters';
import type { Step, TasbeehTexts } from './counters';
import { countTap, resetCount, tallyOf, undoTap } from './counting';

export type SittingStep = Step & { id: string };
export type Session = { id: Sitting; occasion: string; steps: SittingStep[] };

/** 33 of each of the round's phrases come before this dua, which makes up the hundred. */
const HUNDREDTH = 'afterPrayer-oneness';
export const PHRASES_SOURCE: Pick<Dua, 'citations' | 'hadithId'> = {
  citations: [['muslim']],
  hadithId: 10948,
};

export function stepsOf(
  t: Strings,
  texts: TasbeehTexts,
  sitting: Sitting,
  occasion: string,
): SittingStep[] {
  const phrases = ROUND.steps.map((preset) => ({
    ...presetStep(t, texts, preset),
    id: `afterPrayer-${preset}`,
    target: 33,
  }));
  return duasIn(texts, sitting)
    .filter(({ practice }) => practice !== 'afterFajr' || followsFajr(occasion))
    .flatMap((dua) => [
      ...(dua.id === HUNDREDTH ? phrases : []),
      { ...duaStep(t, dua), id: dua.id },
    ]);
}

export function countsOf(all: Tally[], { steps, occasion }: Session): number[] {
  return steps.map(({ id, target }) => Math.min(tallyOf(all, { id, occasion }).count, target));
}

/** The steps that are short of their target, from 0. */
export function unsaid(all: Tally[], session: Session): number[] {
  const counts = countsOf(all, session);
  return session.steps.flatMap(({ target }, at) => (counts[at] === target ? [] : [at]));
}

/** One past the last step is the end. */
export function stepIn({ id, occasion, steps }: Session): number {
  const stored = sittings.get().find((each) => each.id === id && each.occasion === occasion);
  return Math.min(stored?.step ?? 0, steps.length);
}

export function turnTo({ id, occasion }: Session, step: number): void {
  sittings.update((all) => [{ id, occasion, step }, ...all.filter((other) => other.id !== id)]);
}

/** At the target it moves on, past any that are said. Returns the step that it has moved to. */
export function tapIn(session: Session): number | undefined {
  const [at, left] = [stepIn(session), unsaid(tallies.get(), session)];
  const step = session.steps[at];
  if (!step) return undefined;
  const counter = { id: step.id, occasion: session.occasion, steps: [step] as [Step] };
  if (left.includes(at) && countTap(counter) < step.target) return undefined;
  const next = left.find((other) => other > at) ?? session.steps.length;
  turnTo(session, next);
  return next;
}

/** From a step with no count, it goes back to the last one that has any. */
export function undoIn(session: Session): void {
  const counts = countsOf(tallies.get(), session).slice(0, stepIn(session) + 1);
  const at = counts.map(Boolean).lastIndexOf(true);
  const step = session.steps[at];
  if (!step) return;
  undoTap({ id: step.id, occasion: session.occasion });
  turnTo(session, at);
}

export function restart(session: Session): void {
  for (const { id } of session.steps) resetCount({ id, occasion: session.occasion });
  turnTo(session, 0);
}
