// The Quran's spelling leaves out letters that people type, and holds others that they do not.
// A key writes each such place as `*`, which a search may match with a weak letter or pass over.
import { searchWords } from './searchKey';

/** A letter, so that it survives `searchWords`, and one that Arabic text never holds. */
const SOFT = 'x';

const SOFT_PLACES = [
  // A waw or alef maqsura that only carries a small alef, as in the words for prayer and Torah.
  /\u0648\u0670(?=[\u0629\u0627])|\u0649\u0670/,
  // A letter that is marked as silent.
  /[\u0627\u0648\u064a\u0649][\u06df\u06e0]/,
  // The small alef, waw, ya and nun, and a hamza with no letter under it.
  /[\u0670\u06e5-\u06e8\u0621]|\u0640[\u064b-\u0652]*\u0654/,
];
const SOFT_PLACE = new RegExp(SOFT_PLACES.map(({ source }) => source).join('|'), 'g');

/** The article's lam before another is written once, as in the word for night. */
const MERGED_LAM = /(\u0671\u0644)[\u064e\u0651]{2}/g;

export function arabicKey(text: string): string {
  const softened = text.replace(MERGED_LAM, `$1${SOFT}`).replace(SOFT_PLACE, SOFT);
  return searchWords(softened).replaceAll(SOFT, '*');
}

const WEAK = '\u0627\u0648\u064a';
const [LAM, NUN, HA, TA] = ['\u0644', '\u0646', '\u0647', '\u062a'];

/** The source of a pattern that finds a typed word in keys. */
export function arabicPattern(word: string): string {
  const letters = [...arabicKey(word).replace(/\*+/g, '*')];
  const choices = letters.map((letter, index) => {
    if (letter === '*') return `[*${WEAK}]`;
    if (WEAK.includes(letter)) return `[*${letter}]`;
    if (letter === letters[index - 1] && (letter === LAM || letter === NUN)) return `[*${letter}]`;
    // The Quran sometimes writes a final ta marbuta as an open ta.
    return letter === HA && word.endsWith('\u0629') && index === letters.length - 1
      ? `[${HA}${TA}]`
      : letter;
  });
  return choices.join('\\**');
}
