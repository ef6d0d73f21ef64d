// A day arrives as a word ("demain") or as a date ("lun. 8 févr."), and only a date takes an article.
export const NEAR_DAYS = ['aujourd’hui', 'demain'];

export const on = (day: string): string => (NEAR_DAYS.includes(day) ? day : `le ${day}`);

export const until = (day: string): string =>
  NEAR_DAYS.includes(day) ? `jusqu’à ${day}` : `jusqu’au ${day}`;

/** An abbreviated month's full stop also ends its sentence. */
export const withStop = (day: string): string => (day.endsWith('.') ? day : `${day}.`);

export const dayOfMonth = (day: number, month: string): string =>
  `${day === 1 ? '1er' : day} ${month}`;
