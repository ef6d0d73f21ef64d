// Each language's one declaration. The content step and the tests read it too.
export type Direction = 'ltr' | 'rtl';

type Language = {
  /** In its own script. */
  name: string;
  direction: Direction;
  /** For scripts whose letters reach above and below Latin ones. */
  lineScale?: number;
  /** CLDR's name for its own digits, if they are not the Western ones. */
  numbering?: string;
  /** Whether its own digits are the usual ones, as CLDR has it. */
  prefersOwnDigits?: boolean;
  /** How a date writes the first of a month, if not as 1. CLDR's patterns do not say. */
  firstOfMonth?: string;
};

const TABLE = {
  en: { name: 'English', direction: 'ltr' },
  ar: { name: 'العربية', direction: 'rtl', lineScale: 1.1, numbering: 'arab' },
  ur: { name: 'اردو', direction: 'rtl', lineScale: 1.2, numbering: 'arabext' },
  id: { name: 'Bahasa Indonesia', direction: 'ltr' },
  tr: { name: 'Türkçe', direction: 'ltr' },
  bn: {
    name: 'বাংলা',
    direction: 'ltr',
    lineScale: 1.1,
    numbering: 'beng',
    prefersOwnDigits: true,
  },
  fr: { name: 'Français', direction: 'ltr', firstOfMonth: '1er' },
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
