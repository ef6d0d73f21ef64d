/** The genitive ending is র after a vowel sign, and ের after a consonant. */
export const genitive = (word: string): string =>
  word + (/[\u09be-\u09cc]$/.test(word) ? 'র' : 'ের');
