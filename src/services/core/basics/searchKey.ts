import { letterFolder } from './letterFolder';

/** Letters that people type for one another, and those that lose no accent by decomposing. */
const foldLetters = letterFolder({
  ا: 'ٱٲٳ',
  ي: 'ىیےېۍ',
  ك: 'کڪ',
  ه: 'ةہھۃەۀ',
  ن: 'ں',
  i: 'ı',
  o: 'ø',
  l: 'ł',
  d: 'đð',
  h: 'ħ',
  a: 'ə',
  ae: 'æ',
  oe: 'œ',
  ss: 'ß',
  th: 'þ',
  σ: 'ς',
});

/** Accents, Hebrew and Arabic vowels, Quranic marks, tatweel, and the marks for ayn and hamza. */
const MARK =
  /[\u0300-\u036f\u0591-\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]|[\u0640\u02b9-\u02bf'’‘`]/g;
const NOT_A_WORD = /[^\p{L}\p{M}\p{N}]+/gu;

/** Text as a search compares it: words without case, accents or letter variants, a space apart. */
export function searchWords(text: string): string {
  const unmarked = text.normalize('NFKD').toLowerCase().replace(MARK, '');
  return foldLetters(unmarked).replace(NOT_A_WORD, ' ').trim();
}

/** The same without spaces, for names. */
export function searchKey(text: string): string {
  return searchWords(text).replaceAll(' ', '');
}
