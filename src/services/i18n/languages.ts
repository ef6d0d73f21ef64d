// Each language's one declaration. The content step and the tests read it too.
import type { Print } from '../core/quran/prints';

export type Direction = 'ltr' | 'rtl';

export type Language = {
  /** In its own script. */
  name: string;
  direction: Direction;
  /** ISO 15924. Arabic's gets the bundled font, and Arabic's names where it has none of its own. */
  script: 'Latn' | 'Arab' | 'Beng' | 'Cyrl' | 'Deva';
  /** For scripts whose letters reach above and below Latin ones. */
  lineScale?: number;
  /** CLDR's name for its own digits, if they are not the Western ones. */
  numbering?: string;
  /** Whether its own digits are the usual ones, as CLDR has it. */
  prefersOwnDigits?: boolean;
  /** How a date writes the first of a month, if not as 1. CLDR's patterns do not say. */
  firstOfMonth?: string;
  /** How its readers are used to reading the Quran, if not by the ayah in the Madinah print. */
  reading?: { print?: Print; view?: 'pages' };
};

const TABLE = {
  en: { name: 'English', direction: 'ltr', script: 'Latn' },
  ar: {
    name: 'العربية',
    direction: 'rtl',
    script: 'Arab',
    lineScale: 1.1,
    numbering: 'arab',
    reading: { view: 'pages' },
  },
  ur: {
    name: 'اردو',
    direction: 'rtl',
    script: 'Arab',
    lineScale: 1.2,
    numbering: 'arabext',
    reading: { print: 'indopak' },
  },
  id: { name: 'Bahasa Indonesia', direction: 'ltr', script: 'Latn' },
  tr: { name: 'Türkçe', direction: 'ltr', script: 'Latn' },
  bn: {
    name: 'বাংলা',
    direction: 'ltr',
    script: 'Beng',
    lineScale: 1.1,
    numbering: 'beng',
    prefersOwnDigits: true,
    reading: { print: 'indopak' },
  },
  fr: { name: 'Français', direction: 'ltr', script: 'Latn', firstOfMonth: '1er' },
} satisfies Record<string, Language>;

export type LanguageCode = keyof typeof TABLE;
export const LANGUAGES: Record<LanguageCode, Language> = TABLE;
export const LANGUAGE_CODES = Object.keys(TABLE) as LanguageCode[];

export function usesArabicScript(code: LanguageCode): boolean {
  return LANGUAGES[code].script === 'Arab';
}

/** The first of these tags, such as `ar-EG`, that the app speaks. */
export function languageAmong(tags: readonly string[]): LanguageCode {
  // Older Androids call Indonesian "in".
  const codes = tags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]?.replace(/^in$/, 'id'));
  return (
    codes.find((code): code is LanguageCode => LANGUAGE_CODES.some((own) => own === code)) ?? 'en'
  );
}
