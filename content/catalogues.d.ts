import type { Catalogue } from '../src/services/i18n/catalogue';
import type { LanguageCode } from '../src/services/i18n/languages';

/** Written by `npm run content`: a loader for each translation's files, joined. */
export const catalogues: Record<
  Exclude<LanguageCode, 'en'>,
  () => Promise<{ catalogue: Catalogue }>
>;
