import type { DateWords } from './dateWords';
import type { en } from './en';

/** What every language provides: English's keys and arguments, with any wording. */
export type Strings = typeof en;

/** What a translator writes. The rest is CLDR's. */
export type Catalogue = Omit<Strings, keyof DateWords>;
