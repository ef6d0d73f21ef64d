// Each hadith is searched as one line: its id, its title's words in order, and its other words.
import { hasArabicLetter } from '../basics/arabicScript';
import { withoutHonorifics } from '../basics/wordSearch/honorifics';
import { holdsAll, similarMatcher, termFinder, wordMatcher } from '../basics/wordSearch/matcher';
import type { Matcher } from '../basics/wordSearch/matcher';
import { topicOf } from '../basics/wordSearch/topic';
import { typedKey, wordKey } from '../basics/wordSearch/wordKey';

export const MAX_HADITH_QUERY = 100;

export type SearchedIn = 'en' | 'ar' | 'ur';
export type FoundHadith = { ids: number[]; isSimilar: boolean };

const isLatin = (word: string): boolean => /^[a-z]+$/.test(word);
const isArabic = (word: string): boolean => hasArabicLetter(word.charAt(0));
const IS_WORD_OF = { en: isLatin, ar: isArabic, ur: isArabic };

type Written = { id: number; title: string; text: string };

export function searchLines(language: SearchedIn, hadith: Written[]): string[] {
  const termsIn = termFinder(language);
  const wordsOf = (key: string): string[] => key.split(' ').filter(IS_WORD_OF[language]);
  return hadith.map(({ id, title, text }) => {
    const [inTitle, key] = [wordsOf(wordKey(title, language)), wordKey(text, language)];
    const others = new Set([...wordsOf(key), ...termsIn(key)]);
    inTitle.forEach((word) => others.delete(word));
    return [`#${id}`, ...inTitle, '|', ...others].join(' ');
  });
}

/** What stands beside the number in each language, and in its address at HadeethEnc.com. */
const AROUND_A_NUMBER = new Set(
  typedKey(`HadeethEnc hadith hadeeth hadis hadits no nr number num nomor numara numéro n
    https www com en ar ur browse موسوعة الأحاديث النبوية حديث الحديث رقم نمبر হাদিস নং নম্বর`).split(
    ' ',
  ),
);

/** HadeethEnc's number. Beside any other word it may be another collection's, which we lack. */
export function numberIn(typed: string): number | undefined {
  const words = typedKey(typed).match(/\d+|[^\d ]+/g) ?? [];
  const rest = words.filter((word) => !AROUND_A_NUMBER.has(word)).join(' ');
  return /^\d+$/.test(rest) ? Number(rest) : undefined;
}

/** The script with more words wins. Another edition in it is searched only for its readers. */
export function languagesToSearch(typed: string, reading: SearchedIn): SearchedIn[] {
  const words = typedKey(typed).split(' ');
  const usual = words.filter(isArabic).length > words.filter(isLatin).length ? 'ar' : 'en';
  return reading !== usual && IS_WORD_OF[reading] === IS_WORD_OF[usual]
    ? [reading, usual]
    : [usual];
}

/**
 * Those that hold every word: first with the phrase in their title, then with the words there.
 * The shorter a title, the more it is about them.
 */
function ranked(lines: string[], matcher: Matcher): number[] {
  return lines
    .filter((line) => holdsAll(matcher, line))
    .map((line) => {
      const title = line.slice(0, line.indexOf('|'));
      const rank = matcher.phrase.test(title) ? 0 : holdsAll(matcher, title) ? 1 : 2;
      return { id: parseInt(line.slice(1), 10), rank, length: title.length };
    })
    .sort((one, other) => one.rank - other.rank || one.length - other.length)
    .map(({ id }) => id);
}

/** Without its number, such a search would list whatever mentions the collector. */
const COLLECTORS_NUMBER =
  /(?:b[uo]k?h[ao]ri|muslim|tirmi[dz]+h?i|nawawi|بخاري|مسلم|ترمذي|বুখারি|মুসলিম)\D*\d/;

/** Similar words are tried only once no text has the words themselves. */
export function findHadith(texts: [SearchedIn, string[]][], typed: string): FoundHadith {
  if (COLLECTORS_NUMBER.test(typedKey(typed))) return { ids: [], isSimilar: false };
  // The lines hold no digits.
  const words = withoutHonorifics(typed).replace(/\p{Nd}/gu, ' ');
  const sought = [words, topicOf(words) ?? []].flat();
  for (const isSimilar of [false, true]) {
    const matcherOf = isSimilar ? similarMatcher : wordMatcher;
    const ids = sought.flatMap((query) =>
      texts.flatMap(([language, lines]) => ranked(lines, matcherOf(query, language, lines))),
    );
    if (ids.length > 0) return { ids: [...new Set(ids)], isSimilar };
  }
  return { ids: [], isSimilar: false };
}
