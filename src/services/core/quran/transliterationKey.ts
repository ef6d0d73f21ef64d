// Arabic in Latin letters is spelt in many ways, and cut into words in many. Its consonants hold.
import { searchWords } from '../basics/searchKey';
import type { Matcher } from '../basics/wordSearch/matcher';
import { rewritten } from '../basics/wordSearch/wordKey';
import type { Rewrite } from '../basics/wordSearch/wordKey';

/** Fewer consonants than this are in too many ayat to mean anything. */
const MIN_CONSONANTS = 5;

/** `c` stands for "th", which the transliteration writes for three letters. */
const SKELETON: Rewrite[] = [
  // The article's "l" is silent before these.
  [/\b((?:wa|fa|bi|ka)?[aeu])l(?= ?[tdrzsn])/g, '$1'],
  [/ch|sh|sy/g, 's'],
  [/th/g, 'c'],
  [/([kg])h/g, '$1'],
  [/q/g, 'k'],
  [/v/g, 'w'],
  [/(.)\1+/g, '$1'],
  [/[aeiou]|[wy](?![aeiou])|[^a-z ]/g, ''],
  [/ +/g, ' '],
];

export function transliterationKey(text: string): string {
  return rewritten(searchWords(text), SKELETON).trim();
}

/** What the transliteration may have for a typed consonant. */
const WRITTEN: Record<string, string> = { c: 'ct', d: 'dc', s: 'sc', z: 'zcd' };

export function transliterationMatcher(query: string): Matcher | undefined {
  const typed = searchWords(query).replace(/d[hz]/g, 'z').replace(/ts/g, 'th');
  if (!/^[a-z ]+$/.test(typed)) return undefined;
  const sources = transliterationKey(typed)
    .replace(/(.) \1/g, '$1')
    .split(' ')
    .flatMap((word) =>
      // A last "h" may be a ta marbuta.
      [...word].map((consonant, index) =>
        consonant === 'h' && index === word.length - 1
          ? '[ht]'
          : `[${WRITTEN[consonant] ?? consonant}]`,
      ),
    );
  if (sources.length < MIN_CONSONANTS) return undefined;
  // A consonant may end one word and begin the next, and a word may end in an unspoken "n".
  const letters = sources.map((source) => `${source}(?: ${source})?`);
  const phrase = new RegExp(`(?:^| )[bfklw]?${letters.join('(?:n? )?')}`);
  return { words: [phrase], phrase, keyOf: transliterationKey };
}
