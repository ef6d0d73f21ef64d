import type { ClosingPage } from './types';

/** A phone's writes go on after the app has left the screen. */
export const closingPage: ClosingPage = { leave() {}, take: () => null };
