import { hasArabicLetter } from '../basics/arabicScript';

export const END_OF_AYAH = '\u06dd';
const ARABIC_ZERO = 0x660;

/** The hint for reciting from memory. An ayah of one word has none, as that would be all of it. */
export function firstWord(ayah: string): string | undefined {
  const words = ayah.split(' ').filter(hasArabicLetter);
  return words.length > 1 ? words[0] : undefined;
}

/** The Quran font draws this as a rosette around the number. */
export function endMark(ayah: number): string {
  const digits = String(ayah).replace(/\d/g, (digit) =>
    String.fromCharCode(ARABIC_ZERO + Number(digit)),
  );
  return END_OF_AYAH + digits;
}

/** The first and last of the neighbouring ayat that a translation gives one text for. */
export function runOf(translated: readonly string[], ayah: number): [first: number, last: number] {
  const text = translated[ayah - 1];
  let [first, last] = [ayah, ayah];
  while (first > 1 && translated[first - 2] === text) first--;
  while (last < translated.length && translated[last] === text) last++;
  return [first, last];
}
