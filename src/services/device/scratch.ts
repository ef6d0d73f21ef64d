import type { Scratch } from './scratchTypes';

/** A phone needs none: its writes go on after the app has left the screen. */
export const scratch: Scratch = { read: () => null, write() {} };
