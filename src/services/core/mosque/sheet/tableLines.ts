// Titles and footers mention times too. A row has a date, and times like its neighbours'.
import { clockGap, hasDigit, isPrinted } from './cells';
import type { Line } from './cells';
import { countOf, isSubject, tagsIn } from './words';

/** The most that a time moves between rows that are near each other. */
const NEAR_MINUTES = 8;
const FEW_LINES = 12;

/** "Eid prayers 10 March 8:00, 9:30" */
const isOfOtherPrayer = ({ rest }: Line): boolean => tagsIn(rest).find(isSubject) === 'other';

/** The line that holds the middle one of all times, so a list of lone times cannot be it. */
export function typicalLine(lines: Line[]): Line | undefined {
  // In a sheet of a day or two, a footer could outweigh the rows.
  const plain = lines.length <= FEW_LINES ? lines.filter((line) => !isOfOtherPrayer(line)) : [];
  const sorted = [...(plain.length > 0 ? plain : lines)].sort(
    (a, b) => a.cells.length - b.cells.length,
  );
  let left = sorted.reduce((sum, { cells }) => sum + cells.length, 0) / 2;
  return sorted.find(({ cells }) => (left -= cells.length) < 0);
}

function isProse({ rest }: Line): boolean {
  if (!/[^\d\s,;|/.-]{3}/.test(rest)) return false;
  const tags = tagsIn(rest);
  return tags.includes('other') || tags.includes('congregation') || countOf(tags, 'unknown') > 2;
}

function timesInCommon(line: Line, other: Line): number {
  const others = other.cells.filter(isPrinted);
  const common = (shift: number): number =>
    line.cells
      .filter(isPrinted)
      .filter((cell) => others.some((each) => clockGap(cell, each, shift) <= NEAR_MINUTES)).length;
  // The note beside a row often says that the clocks change.
  const moved = Math.max(common(60), common(-60));
  return Math.max(common(0), moved * 2 > others.length ? moved : 0);
}

/** `isShapedLike`: whether a line has the cells of a row, though some are blank. */
export function tableLines(timed: Line[], isShapedLike: (line: Line) => boolean): Line[] {
  const usual = typicalLine(timed)?.cells.length ?? 0;
  const dated = timed.filter(({ rest }) => hasDigit(rest));
  const full = dated.filter((line) => line.cells.length >= usual || isShapedLike(line));
  const plain = full.filter((line) => !isProse(line));
  // Where most rows have a note, notes tell nothing.
  const sure = plain.length * 2 >= full.length ? plain : full;
  const [first, last] = [sure[0], sure.at(-1)];
  if (!first || !last) return timed.filter(({ cells }) => cells.length >= usual);

  const sureLines = new Set(sure);
  let nearest = first;
  return timed.filter((line) => {
    if (sureLines.has(line)) return (nearest = line);
    const isInside = line.number > first.number && line.number < last.number;
    const common = timesInCommon(line, nearest);
    if (!hasDigit(line.rest)) return line.cells.length >= usual && common === usual;
    if (isInside) return common >= 1;
    const isBare = common === line.cells.length && !tagsIn(line.rest).includes('unknown');
    return common * 2 > usual || (common * 2 === usual && isBare && !isProse(line));
  });
}
