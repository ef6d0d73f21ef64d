/** From hamza to the letters that Urdu and Persian add. */
const ARABIC_LETTER = /[\u0621-\u06d3]/;

export function hasArabicLetter(text: string): boolean {
  return ARABIC_LETTER.test(text);
}
