// A sheet with only spaces between its cells, as text copied from a PDF has.
import { clockGap, cutAtTimes, hasDigit, isAfter, isPrinted } from './cells';
import type { Cell, Line } from './cells';
import { headingOf, isTelling } from './heading';
import type { Heading } from './heading';
import type { Layout, Row } from './sheet';
import { tableLines } from './tableLines';
import { countOf, isPhrase, isSubject, tagsIn, tokensIn } from './words';
import type { Tag } from './words';

/** The most that a start moves in a day, and that a congregation does. */
const DAILY_MINUTES = 4;
const STEP_MINUTES = 30;

const OF_TITLES: Tag[] = ['title', 'and', 'other', 'prayer'];

/** A heading's words, with "Maghrib / Iftar" and "Sun Rise" as one each. */
function wordsOf(text: string): string[] {
  const words = text
    .replace(/\s*([/&])\s*/g, '$1')
    .replace(/\s+\(/g, '(')
    .split(/[\s,;|]+/);
  const joined: string[] = [];
  for (const word of words) {
    const isSecond = isPhrase(tokensIn(joined.at(-1) ?? '').join(''), tokensIn(word).join(''));
    joined.push(isSecond && joined.length > 0 && word ? `${joined.pop()} ${word}` : word);
  }
  return joined.filter((word) => {
    const heading = headingOf(word);
    return isTelling(heading) || heading.doubt || tagsIn(word).includes('end');
  });
}

/** The ways to part a line into headings. "Jamaat" may follow its prayer, lead it or stand alone. */
function partings(text: string, width: number): string[][] {
  const all = wordsOf(text);
  const isKnown = (word: string): boolean => tagsIn(word).some((tag) => tag !== 'unknown');
  // What comes before the first known word heads the dates.
  const words = all.slice(Math.max(0, all.findIndex(isKnown)));
  const isNamed = (word = ''): boolean => headingOf(word).subject !== undefined;
  const partedAt = (isFirst: (word: string, before?: string) => boolean): string[] =>
    words.reduce<string[]>((parts, word, at) => {
      const isNew = at === 0 || isFirst(word, words[at - 1]);
      return isNew ? [...parts, word] : [...parts.slice(0, -1), `${parts.at(-1)} ${word}`];
    }, []);
  const byCells = text.split(/\s{2,}|[\t,;|]/).filter((cell) => isTelling(headingOf(cell)));
  const byNames = isNamed(words[0])
    ? [
        partedAt(isNamed),
        partedAt((word) => isNamed(word) || headingOf(word).kind === 'congregation'),
      ]
    : isNamed(words.at(-1))
      ? [partedAt((_, before) => isNamed(before))]
      : [];
  // A word each, where some are not known.
  const hasDateWord = text.trim().split(/\s+/).length > width;
  const isWordEach =
    hasDateWord && words.length <= width && all.every((word) => isNamed(word) || !isKnown(word));
  return [byCells, ...byNames, isWordEach ? all.slice(-width) : []];
}

/** Headings for so many columns, or else only the words that they use. */
export function spacedHeadings(
  above: Line[],
  width: number,
): { headings: Heading[]; looseTags: Tag[]; used: Line[] } {
  const isHeadingLine = ({ text, cells }: Line): boolean => {
    const tags = tagsIn(text);
    const named = tags.filter(isSubject).length;
    const isTitle = tags.includes('and') || (named > 0 && tags.includes('title'));
    return cells.length === 0 && !isTitle && (named > 1 || countOf(tags, 'unknown') <= named);
  };
  const lines = above.filter(isHeadingLine);
  const timesNamed = ({ text }: Line): number =>
    tagsIn(text).filter((tag) => isSubject(tag) && tag !== 'other').length;
  const named = lines.filter((line) => timesNamed(line) >= Math.min(2, width));
  const isForeign = ({ text }: Line): boolean =>
    !hasDigit(text) &&
    wordsOf(text).length >= width &&
    !tagsIn(text).some((tag) => OF_TITLES.includes(tag));
  const main = named.at(-1) ?? above.slice(-2).find(isForeign);
  const groups = lines.filter((line) => {
    const tags = tagsIn(line.text);
    return line !== main && (countOf(tags, 'congregation') > 1 || tags.includes('start'));
  });
  const parts = main && partings(main.text, width).find(({ length }) => length === width);
  const groupTags = groups.flatMap(({ text }) => tagsIn(text)).filter((tag) => !isSubject(tag));
  return {
    headings: parts?.map(headingOf) ?? [],
    looseTags: [...(main && !parts ? tagsIn(main.text) : []), ...groupTags],
    used: main ? [main, ...groups] : groups,
  };
}

const isRound = (cell: Cell): boolean => isPrinted(cell) && cell.minutes % 5 === 0;

function follows(cell: Cell, model: Cell, shift: number): boolean {
  if (cell === 'ditto') return isRound(model) || isAfter(model);
  if (isAfter(cell)) return isAfter(model);
  if (!isPrinted(cell) || !isPrinted(model)) return false;
  const most = isRound(cell) && isRound(model) ? STEP_MINUTES : DAILY_MINUTES;
  return clockGap(cell, model, shift) <= most;
}

/** Undefined unless the cells go under the models in just one way. */
function alignedUnder(models: Cell[], cells: Cell[], shift: number): Cell[] | undefined {
  const placed = (under: Cell[], each: Cell[]): Cell[] | undefined => {
    let next = 0;
    const aligned = under.map((model) =>
      follows(each[next], model, shift) ? each[next++] : undefined,
    );
    return next === each.length ? aligned : undefined;
  };
  const early = placed(models, cells);
  const late = placed([...models].reverse(), [...cells].reverse())?.reverse();
  const isSame = (cell: Cell, at: number): boolean =>
    cell === late?.[at] || cell === 'ditto' || late?.[at] === 'ditto';
  return early?.every(isSame) ? early : undefined;
}

const numbersIn = ({ rest }: Row): number => rest.match(/\d+/g)?.length ?? 0;

/** A blank cell leaves no trace, so the rows around it show where each time belongs. */
function align(rows: Row[], full: Row): void {
  let models = full.cells;
  for (const row of rows) {
    if (row.cells.length < models.length) {
      const cells = [0, 60, -60].map((by) => alignedUnder(models, row.cells, by)).find(Boolean);
      // A number too many is a misprinted time, and no blank.
      row.isRagged = !cells || numbersIn(row) > numbersIn(full);
      row.cells = cells ?? [];
    }
    models = models.map((model, at) => (typeof row.cells[at] === 'object' ? row.cells[at] : model));
  }
}

/** Copied from a PDF, a right-to-left heading can have its date at the other end from the rows'. */
function runsBackwards(heading?: Line, row?: Line): boolean {
  if (!heading || !row) return false;
  const isDateFirst = hasDigit(cutAtTimes(row.text).pieces[0] ?? '');
  const [first, last] = [/^\s*(ال)?تار[یي]خ/, /تار[یي]خ\s*$/].map((end) => end.test(heading.text));
  return first !== last && first !== isDateFirst;
}

export function spacedLayout(lines: Line[]): Layout {
  const table = tableLines(
    lines.filter(({ cells }) => cells.length > 0),
    () => false,
  );
  const rows = table.map(({ number, cells, rest }): Row => ({ line: number, cells, rest }));
  const width = Math.max(0, ...rows.map(({ cells }) => cells.length));
  const start = rows.findIndex(({ cells }) => cells.length === width);
  const full = rows[start];
  if (full) {
    align(rows.slice(start), full);
    align(rows.slice(0, start).reverse(), full);
  }
  const above = lines.filter(({ number }) => number < (table[0]?.number ?? 0)).slice(-30);
  const { headings, looseTags, used } = spacedHeadings(above, width);
  if (runsBackwards(used[0], table[0])) headings.reverse();
  const read = new Set([...table, ...used]);
  return { rows, headings, looseTags, others: lines.filter((line) => !read.has(line)) };
}
