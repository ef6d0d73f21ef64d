// The language in use. It is a store, so that notices can be worded with no screen open.
import { createStore } from 'zustand/vanilla';
import type { Strings } from './catalogue';
import { LANGUAGES } from './languages';
import type { LanguageCode } from './languages';
import { loadStrings } from './loadStrings';
import { MEAL_SPELLINGS } from './mealWord';
import type { MealWord } from './mealWord';

export type LanguageChoice = {
  locale: LanguageCode;
  ownDigits?: Partial<Record<LanguageCode, boolean>>;
  /** In English. */
  mealWord: MealWord;
};

export type LanguageState = {
  code: LanguageCode;
  strings: Strings;
  /** Absent while Western digits are in use. */
  digits?: string;
};

/** Its strings arrive before any screen is shown or notice planned: see `openStorage`. */
export const language = createStore(() => ({ code: 'en' }) as LanguageState);

let latest: { choice: string; applied: Promise<void> } | undefined;

/** Rejects if the language cannot be loaded, and the one in use then stays. */
export function applyLanguage({ locale, ownDigits, mealWord }: LanguageChoice): Promise<void> {
  const hasOwnDigits = ownDigits?.[locale] ?? LANGUAGES[locale].prefersOwnDigits;
  const choice = JSON.stringify([locale, hasOwnDigits, mealWord]);
  if (latest?.choice === choice) return latest.applied;

  const applied = loadStrings(locale, MEAL_SPELLINGS[mealWord]).then(
    (loaded) => {
      if (latest?.choice !== choice) return;
      language.setState({
        code: locale,
        strings: loaded,
        digits: hasOwnDigits ? loaded.digits : undefined,
      });
    },
    (error: unknown) => {
      if (latest?.choice === choice) latest = undefined;
      throw error;
    },
  );
  latest = { choice, applied };
  return applied;
}

/** Call it where the text is needed, never as a module loads. Components use `useStrings`. */
export function strings(): Strings {
  return language.getState().strings;
}

export function isRightToLeft(): boolean {
  return LANGUAGES[language.getState().code].direction === 'rtl';
}
