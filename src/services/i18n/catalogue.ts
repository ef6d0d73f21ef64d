import type { en } from './en';

/** What every language provides: English's keys and arguments, with any wording. */
export type Strings = typeof en;
