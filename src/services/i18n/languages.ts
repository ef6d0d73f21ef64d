// Only the language in use is ever loaded.
import { requireContent } from '../content/loadContent';
import type { Catalogue, Strings } from './catalogue';
import { cldrDatesFile, dateWordsFrom } from './dateWords';
import type { MealWords } from './mealWord';

export type Direction = 'ltr' | 'rtl';

type Language = {
  /** In its own script. */
  name: string;
  direction: Direction;
  /** For scripts whose letters reach above and below Latin ones. */
  lineScale?: number;
  /** Whether its own digits are the usual ones, as CLDR has it. */
  prefersOwnDigits?: boolean;
  load(words: MealWords): Promise<Strings>;
};

async function withDates(
  code: string,
  module: Promise<{ catalogue: Catalogue }>,
): Promise<Strings> {
  const [{ catalogue }, dates] = await Promise.all([module, requireContent(cldrDatesFile(code))]);
  return { ...catalogue, ...dateWordsFrom(dates) };
}

const TABLE = {
  en: {
    name: 'English',
    direction: 'ltr',
    load: async (words) => (await import('./locales/en')).english(words),
  },
  ar: {
    name: 'العربية',
    direction: 'rtl',
    lineScale: 1.1,
    load: () => withDates('ar', import('./locales/ar')),
  },
  ur: {
    name: 'اردو',
    direction: 'rtl',
    lineScale: 1.2,
    load: () => withDates('ur', import('./locales/ur')),
  },
  id: {
    name: 'Bahasa Indonesia',
    direction: 'ltr',
    load: () => withDates('id', import('./locales/id')),
  },
  tr: { name: 'Türkçe', direction: 'ltr', load: () => withDates('tr', import('./locales/tr')) },
  bn: {
    name: 'বাংলা',
    direction: 'ltr',
    lineScale: 1.1,
    prefersOwnDigits: true,
    load: () => withDates('bn', import('./locales/bn')),
  },
} satisfies Record<string, Language>;

export type LanguageCode = keyof typeof TABLE;
export const LANGUAGES: Record<LanguageCode, Language> = TABLE;
export const LANGUAGE_CODES = Object.keys(TABLE) as LanguageCode[];

/** The first of these tags, such as `ar-EG`, that the app speaks. */
export function languageAmong(tags: readonly string[]): LanguageCode {
  // Older Androids call Indonesian "in".
  const codes = tags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]?.replace(/^in$/, 'id'));
  return (
    codes.find((code): code is LanguageCode => LANGUAGE_CODES.some((own) => own === code)) ?? 'en'
  );
}
