// What each print's font needs in order to draw its text as printed. Only the screen gets this:
// what is stored, searched, spoken and shared stays as its source has it.
import type { Print } from './prints';

type Mend = [pattern: RegExp, replacement: string];

/** Each puts a tatweel or a no-break space where Amiri Quran would draw one mark over another. */
const MADINAH: Mend[] = [
  // A small alif that bears a hamza or a madda, after a ra: 2:72, 26:61.
  [/(\u0631\u064e)(\u0670\u0654)/g, '$1\u00a0$2'],
  [/(\u0631\u064e)(\u0670\u0653)/g, '$1\u202f$2'],
  // The two maddas of Alif Lam Mim.
  [/(\u0644\u0653)(\u0645\u0653)(?!\u0631)/g, '$1\u0640$2'],
  // The sign of ishmam in 12:11.
  [/\u06eb/g, '\u0640$&'],
  // A small meem over a shadda and a tanwin: 3:153, 2:18.
  [/(\u0651\u064b)(\u06e2)/g, '$1\u0640$2'],
  [/(\u0651\u064c)(\u06e2)/g, '$1\u00a0$2'],
  // A small meem on the alif after a hamza: 6:54.
  [/(\u0621\u064b\u06e2)(\u0627)/g, '$1\u202f$2'],
  // A fatha on the madda after a joined ta and meem: 58:3.
  [/(\u062a\u064e\u0645\u064e)(\u0627\u0653)/g, '$1\u0640$2'],
  // A small alif under the stroke of a kaf: 14:34.
  [/(\u0649\u0670)(\u0643)/g, '$1\u0640$2'],
  // A kasra on the tail of a last jeem, ha or ghain: 3:27, 15:22, 35:12.
  [/([\u0626\u0642\u0644]\u0650)([\u062c\u062d\u063a][\u064b-\u0652]*)(?=\s|$)/g, '$1\u0640$2'],
  // The two pause marks of 36:52.
  [/(\s\u06dc)(\s[\u06d6-\u06da])/g, '$1\u00a0$2'],
];

const SIGN = '[\u0614\u0615\u0617\u06d6-\u06db\u08d5-\u08d7\u08db\u08dd-\u08df]';
const WORD_SIGN = '[\u08db\u08dd-\u08df]';

const INDOPAK: Mend[] = [
  // Scheherazade New would dot a last ya, and draw the sukun as a ring.
  [/\u064a/g, '\u06cc'],
  [/\u0652/g, '\u06e1'],
  // Several pause signs would reach the line above, and one that is a word would cover the letters.
  // So they follow their word or end mark. U+200F keeps them on its left, though it is a number.
  [new RegExp(`(${SIGN}{2,}|${WORD_SIGN})\u06e2?(?= |$)`, 'g'), '\u200f\u00a0\u00a0$&\u00a0'],
  // Sajda and sakta are the widest.
  [/\u00a0[^ \u00a0]?[\u08db\u08dd]\S*/g, '\u00a0\u00a0$&\u00a0'],
  // A lone sign reaches past its end mark's right side, where Android would cut it off.
  [new RegExp(`\u06dd[\u0660-\u0669]+${SIGN}`, 'g'), '\u200f\u00a0$&'],
];

const MENDS: Record<Print, Mend[]> = { madinah: MADINAH, indopak: INDOPAK };

export function asDrawn(print: Print, text: string): string {
  return MENDS[print].reduce((mended, mend) => mended.replace(...mend), text);
}
