// The line files as the content step found them, and the pages that the app makes of them.
import { existsSync, readFileSync } from 'node:fs';
import { LINE_FILES } from '../../scripts/content/mushaf/downloads';
import { endMark } from '../../src/services/core/quran/ayahText';
import { printedLines } from '../../src/services/core/quran/printedPage';
import { firstOnPage, inPrint, lastOnPage } from '../../src/services/core/quran/prints';
import { MANZIL_STARTS, OUTLINE } from '../../src/services/library/quran/files';
import { PRINT_PARTS, breaksFile, indopakFile } from '../../src/services/library/quran/printFiles';
import { VERSES, shipped } from './quranSources';

export const HAS_PRINTS = existsSync(`content/${PRINT_PARTS.name}.text.js`);
export const NEEDS_PRINTS = 'needs the line files';

/** Each page's lines. */
export const sourcePages = (print) =>
  readFileSync(`content/.downloads/${LINE_FILES[print].sha256}`, 'utf8')
    .trimEnd()
    .split('\n\n')
    .map((page) => page.split('\n'));

export const outlineIn = (print) =>
  inPrint({ ...shipped(OUTLINE), prints: shipped(PRINT_PARTS) }, print);

export const indopakAyat = () =>
  MANZIL_STARTS.flatMap((_, n) => shipped(indopakFile(n + 1))).flat();

export function setPages(print) {
  const [outline, own] = [outlineIn(print), print === 'indopak' && indopakAyat()];
  const ayat = VERSES.map(({ id, surah, ayah, text }) => {
    const [, words, mark] = own ? /(.*) (\S+)$/.exec(own[id - 1]) : ['', text, endMark(ayah)];
    return { id, surah, ayah, text: words, mark, endsSurah: VERSES[id]?.surah !== surah };
  });
  return shipped(breaksFile(print)).map((breaks, index) => {
    const [first, last] = [firstOnPage(outline, index + 1), lastOnPage(outline, index + 1)];
    return printedLines(print, ayat.slice(first - 1, last), breaks);
  });
}

export const wordsOfLine = ({ runs }) =>
  runs.flatMap(({ words }) => words.map(({ text, pause = '' }) => text + pause));

/** Without tatweels and spaces, which only place the marks. */
export const undrawn = (text) => text.replace(/[\u0640\u00a0\u202f ]/g, '');
