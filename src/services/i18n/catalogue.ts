import type { DateWords } from './dateWords';
import type { english } from './locales/en';

/** What every language provides: English's keys and arguments, with any wording. */
export type Strings = ReturnType<typeof english>;

/** What a translator writes. The rest is CLDR's. */
export type Catalogue = Omit<Strings, keyof DateWords>;
