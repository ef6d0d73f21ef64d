// Between spaces a blank cell leaves no trace, so the row above shows where each time belongs.
import { isPrinted } from './tableRows';
import type { Cell, Row, Sheet } from './tableRows';

/** The most that a time moves in a day, a change of clocks aside. */
const DAILY_MINUTES = 4;

const isRound = (cell: Cell): boolean => !isPrinted(cell) || cell.minutes % 5 === 0;

function follows(cell: Cell, above: Cell, shift: number): boolean {
  if (!isPrinted(cell) || !isPrinted(above)) return false;
  const gap = Math.abs(cell.minutes - above.minutes - shift) % 720;
  return Math.min(gap, 720 - gap) <= DAILY_MINUTES;
}

/** Only round times, as congregations have, may come and go. */
function alignedUnder(above: Cell[], cells: Cell[], shift: number): Cell[] | undefined {
  let next = 0;
  const aligned = above.map((model) => {
    const at = cells.findIndex((cell, index) => index >= next && follows(cell, model, shift));
    if (at >= 0) next = at + 1;
    return cells[at];
  });
  const isWhole =
    above.every((model, at) => aligned[at] || isRound(model)) &&
    cells.every((cell) => aligned.includes(cell) || (isRound(cell) && cell !== 'unreadable'));
  return isWhole ? aligned : undefined;
}

/** Puts every time under its column, and fills in ditto marks. Returns a row that will not go. */
export function alignRows({ rows, isSpaced }: Sheet): Row | undefined {
  for (const [at, row] of rows.entries()) {
    const above = rows[at - 1]?.cells ?? row.cells;
    const cells =
      isSpaced && above.length !== row.cells.length
        ? [0, 60, -60].map((shift) => alignedUnder(above, row.cells, shift)).find(Boolean)
        : row.cells;
    if (!cells) return row;
    row.cells = cells.map((cell, column) => (cell === 'ditto' && above[column]) || cell);
  }
  return undefined;
}
