import type { ClosingPage } from './tabTypes';

/** A phone's writes go on after the app has left the screen. */
export const closingPage: ClosingPage = {
  losesWrites: false,
  leave() {},
  left: () => ({}),
  forget() {},
};
