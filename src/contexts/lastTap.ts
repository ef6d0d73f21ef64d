// A second quick tap must not land on what the first one opened, so its spot is covered briefly.
// Touchable, the sheets' host and the navigators say when. No page does.
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** The longest gap between two taps that were meant as one. */
const DOUBLE_TAP_TIME = 450;
/** Too soon to have seen the first tap's result. */
const STUTTER_TIME = 200;

type Tap = { x: number; y: number; control: unknown; isCovered: boolean };

const lastTap = createStore<{ tap?: Tap }>(() => ({}));
let timer: ReturnType<typeof setTimeout> | undefined;

/** `leadsToItself`: the same control comes under the finger, so a second tap may well be meant. */
export function noteTap(control: unknown, x: number, y: number, leadsToItself = false): void {
  clearTimeout(timer);
  timer = setTimeout(
    () => lastTap.setState({ tap: undefined }),
    leadsToItself ? STUTTER_TIME : DOUBLE_TAP_TIME,
  );
  lastTap.setState({ tap: { x, y, control, isCovered: false } });
}

/** For when something else has come under the finger. */
export function coverLastTap(): void {
  lastTap.setState(({ tap }) => ({ tap: tap && { ...tap, isCovered: true } }));
}

export function coverIfLastTapped(control: unknown): void {
  if (lastTap.getState().tap?.control === control) coverLastTap();
}

export function useCoveredTap(): Pick<Tap, 'x' | 'y'> | undefined {
  return useStore(lastTap, ({ tap }) => (tap?.isCovered ? tap : undefined));
}

let hasJustSwiped = false;

/** A mouse ends a swipe with a click on whatever it began on. */
export function noteSwipe(): void {
  hasJustSwiped = true;
  setTimeout(() => (hasJustSwiped = false));
}

export function isEndOfSwipe(): boolean {
  return hasJustSwiped;
}
