// English has two words for the meal before dawn. The catalogue says "sehri".
import type { Strings } from './catalogue';

export const MEAL_WORDS = ['sehri', 'suhoor'] as const;
export type MealWord = (typeof MEAL_WORDS)[number];

/** Outside the catalogue, where the one would be turned into the other. */
export const MEAL_WORD_NAMES: Record<MealWord, string> = { sehri: 'Sehri', suhoor: 'Suhoor' };

/** South Asia, and where most Muslims have their roots there. */
const SAYS_SEHRI = ['AF', 'BD', 'BT', 'FJ', 'GB', 'IN', 'LK', 'MU', 'MV', 'NP', 'PK', 'ZA'];

export function mealWordIn(country = ''): MealWord {
  return SAYS_SEHRI.includes(country) ? 'sehri' : 'suhoor';
}

const WORD = /\b([Ss])ehri\b/g;
/** Stands inside the word while it passes through a sentence as the user's own text. */
const GUARD = '\ue000';

function reworded(entry: unknown): unknown {
  if (typeof entry === 'string') return entry.replace(WORD, '$1uhoor').replaceAll(GUARD, '');
  if (Array.isArray(entry)) return entry.map(reworded);
  if (typeof entry === 'function')
    return (...given: unknown[]) => reworded(entry(...given.map(guarded)));
  if (entry?.constructor !== Object) return entry;
  return Object.fromEntries(Object.entries(entry).map(([key, value]) => [key, reworded(value)]));
}

function guarded(given: unknown): unknown {
  if (Array.isArray(given)) return given.map(guarded);
  return typeof given === 'string' ? given.replace(WORD, `$1${GUARD}ehri`) : given;
}

export function sayingSuhoor(english: Strings): Strings {
  return reworded(english) as Strings;
}
