// The Quran's spelling leaves out letters that people type, and holds others that they do not.
// A key writes each such place as `*`, which a search may match with a weak letter or pass over.
import { searchWords } from '../basics/searchKey';

/** A letter, so that it survives `searchWords`, and one that Arabic text never holds. */
const SOFT = 'x';
/** The same for a ta marbuta, which a key keeps apart from a ha. */
const TIED = 'z';
const TA_MARBUTA = '\u0629';

/** Each keeps its group, and gains this many soft places. */
const SOFT_PLACES: [RegExp, number][] = [
  // The article's lam before another is written once, as in the word for night.
  [/(\u0671\u0644)[\u064e\u0651]{2}/g, 1],
  // The article without its alef, as in the thicket of 26:176.
  [/(^| )(?=\u0644\u0652)/g, 1],
  // A waw that may only carry a small alef, as in the word for prayer.
  [/()\u0648\u0670\u0653?(?=[\u0627\u0629\u062a])/g, 2],
  // The same with alef maqsura, and a last hamza that sits on a waw.
  [/()(?:\u0649\u0670|\u0624(?=[\u064b-\u0652]*\u0627\u06df))/g, 1],
  // A letter that is marked as silent.
  [/()[\u0627\u0648\u064a\u0649][\u06df\u06e0]/g, 1],
  // The small alef, waw, ya and nun, and a hamza with no letter under it.
  [/()(?:[\u0670\u06e5-\u06e8\u0621]|\u0640[\u064b-\u0652]*\u0654)/g, 1],
];

export function arabicKey(text: string): string {
  const softened = SOFT_PLACES.reduce(
    (sofar, [place, count]) => sofar.replace(place, `$1${SOFT.repeat(count)}`),
    text.replaceAll('\u06c3', TA_MARBUTA),
  );
  return searchWords(softened.replaceAll(TA_MARBUTA, TIED))
    .replaceAll(SOFT, '*')
    .replaceAll(TIED, TA_MARBUTA);
}

const [ALEF, WAW, YA, HA, TA, LAM] = ['\u0627', '\u0648', '\u064a', '\u0647', '\u062a', '\u0644'];
const WEAK = ALEF + WAW + YA;
/** Lam and nun, which a soft place may double. */
const DOUBLED = '\u0644\u0646';

/** What the Quran may write in place of a last letter. */
const LAST_LETTERS: Record<string, string> = {
  [TA_MARBUTA]: TA_MARBUTA + HA + TA,
  [HA]: TA_MARBUTA + HA,
  '\u0649': `*${YA}${ALEF}`,
};

/** After a joined "for", the article has no alef. */
const JOINED_FOR = `${LAM}(?<=(?:^| )[${WAW}\u0641]?${LAM})`;

/** An alef or ya that the Quran may drop unmarked: in "and ask", "they came" and "gives life". */
const DROPPED =
  /^([\u0648\u0641])\u0627(?=\u0633\u0627\u0644)|(\u0648)\u0627$|(\u062d\u064a)\u064a$/;

/** The source of a pattern that finds a typed word in keys. */
export function arabicPattern(word: string): string {
  const letters = [...arabicKey(word).replace(/\*+/g, '*').replace(DROPPED, '$1$2$3?')];
  const last =
    LAST_LETTERS[word.replace(/\p{M}/gu, '').slice(-1)] ?? LAST_LETTERS[letters.at(-1) ?? ''];
  const choices = letters.map((letter, index) => {
    if (letter === '?') return `[${ALEF}${YA}]?`;
    if (letter === '*') return `[*${WEAK}]`;
    if (last && index === letters.length - 1) return `[${last}]`;
    const mayBeSoft =
      WEAK.includes(letter) || (DOUBLED.includes(letter) && letter === letters[index - 1]);
    return mayBeSoft ? `[*${letter}]` : letter;
  });
  if (letters.length > 3 && letters[0] === ALEF && letters[1] === LAM) {
    const joined = letters[2] === LAM ? JOINED_FOR : JOINED_FOR + LAM;
    choices.splice(0, 2, `(?:${choices[0]}\\**${LAM}|${joined})`);
  }
  return choices.join('\\**');
}
