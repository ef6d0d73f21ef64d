import { getLocales } from 'react-native-localize';

export function phoneLanguages(): readonly string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}
