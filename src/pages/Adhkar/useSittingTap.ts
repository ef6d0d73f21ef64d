import { useRef } from 'react';
import { tapIn } from '../../services/library/tasbeeh/sitting';
import type { Session } from '../../services/library/tasbeeh/sitting';

/** Too soon to have said the next dua. */
const TOO_SOON = 450;
/** A phrase with such a count is short, and is begun without a break in the rhythm. */
const RHYTHMIC = 33;

/** Counts a tap, unless it is one too many for the step that has just been left. */
export function useSittingTap(session: Session): () => void {
  const isSettling = useRef(false);
  return () => {
    const next = isSettling.current ? undefined : tapIn(session);
    if (next === undefined || (session.steps[next]?.target ?? 0) >= RHYTHMIC) return;
    isSettling.current = true;
    setTimeout(() => (isSettling.current = false), TOO_SOON);
  };
}
