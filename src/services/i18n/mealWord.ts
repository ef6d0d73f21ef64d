// English has two words for the meal before dawn, and its catalogue is given one.
export const MEAL_WORDS = ['sehri', 'suhoor'] as const;
export type MealWord = (typeof MEAL_WORDS)[number];

/** As it is written inside a sentence, and at the start of one. */
export type MealWords = { meal: string; Meal: string };

export const MEAL_SPELLINGS: Record<MealWord, MealWords> = {
  sehri: { meal: 'sehri', Meal: 'Sehri' },
  suhoor: { meal: 'suhoor', Meal: 'Suhoor' },
};

/** South Asia, and where most Muslims have their roots there. */
const SAYS_SEHRI = ['AF', 'BD', 'BT', 'FJ', 'GB', 'IN', 'LK', 'MU', 'MV', 'NP', 'PK', 'ZA'];

export function mealWordIn(country = ''): MealWord {
  return SAYS_SEHRI.includes(country) ? 'sehri' : 'suhoor';
}
