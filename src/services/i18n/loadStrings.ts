// Only the language in use is ever loaded.
import { catalogues } from '../../../content/catalogues';
import { requireContent } from '../content/loadContent';
import type { Strings } from './catalogue';
import { cldrDatesFile, dateWordsFrom } from './dateWords';
import type { LanguageCode } from './languages';
import type { MealWords } from './mealWord';

export async function loadStrings(code: LanguageCode, words: MealWords): Promise<Strings> {
  if (code === 'en') return (await import('./locales/en')).english(words);
  const [{ catalogue }, dates] = await Promise.all([
    catalogues[code](),
    requireContent(cldrDatesFile(code)),
  ]);
  return { ...catalogue, ...dateWordsFrom(dates) };
}
