// The language in use. It is a store, so that notices can be worded with no screen open.
import { createStore } from 'zustand/vanilla';
import type { Strings } from './catalogue';
import { en } from './en';

const CATALOGUES = { en } satisfies Record<string, Strings>;

export type LanguageCode = keyof typeof CATALOGUES;
export const LANGUAGE_CODES = Object.keys(CATALOGUES) as LanguageCode[];

export const language = createStore<{ code: LanguageCode; strings: Strings }>(() => ({
  code: 'en',
  strings: en,
}));

export function setLanguage(code: LanguageCode): void {
  if (code !== language.getState().code) language.setState({ code, strings: CATALOGUES[code] });
}

/** Call it where the text is needed, never as a module loads. Components use `useStrings`. */
export function strings(): Strings {
  return language.getState().strings;
}
