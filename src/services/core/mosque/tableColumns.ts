// Which column holds which time: by its heading, by the sun, or else by asking.
import type { AsrSchool } from '../times/methods';
import { TIME_NAMES } from '../times/prayers';
import { COLUMNS } from '../times/tableDay';
import type { Column } from '../times/tableDay';
import { SOLAR, isWithin } from './tableChecks';
import type { Span, Sun } from './tableChecks';
import { isPrinted } from './tableRows';
import type { Cell, Printed, Sheet } from './tableRows';

export type Columns = Map<Column, number>;
export type Unsettled = { at: number; options: Column[] };

const USUAL_IMSAK = 10;
const PACE_ROWS = 8;
/** The most that a time drifts from the sun's in a day. */
const PACE_MINUTES = 2;

/** In the half of the day, and on the side of midnight, where such a time belongs. */
export function nearestTo({ from, to }: Span, { minutes, isLiteral }: Printed): number {
  const period = isLiteral ? 1440 : 720;
  return minutes + period * Math.round(((from + to) / 2 - minutes) / period);
}

export function columnsOf(
  { rows, headings }: Sheet,
  suns: Sun[],
  school: AsrSchool,
): Columns | Unsettled {
  const mostly = (
    at: number,
    test: (cell: Printed, sun: Sun, cells: Cell[]) => boolean,
  ): boolean => {
    const results = rows.flatMap(({ cells }, row) => {
      const cell = cells[at];
      return isPrinted(cell) ? [test(cell, suns[row] as Sun, cells)] : [];
    });
    return results.filter(Boolean).length > results.length * 0.9;
  };
  // Where some afternoon is printed as such, 5:48 is morning.
  const isClock24 = rows.some(({ cells }) =>
    cells.some((cell) => isPrinted(cell) && cell.minutes >= 13 * 60),
  );
  /** Dawn and dusk move opposite ways, which tells 5:48 from 17:48 within days. */
  const keepsPace = (at: number, name: Column): boolean => {
    const gaps = rows.slice(0, PACE_ROWS).flatMap(({ cells }, row) => {
      const [cell, span] = [cells[at], (suns[row] as Sun)[name]];
      return isPrinted(cell) ? [nearestTo(span, cell) - span.anchor] : [];
    });
    const steps = gaps.slice(1).map((gap, row) => Math.abs(gap - (gaps[row] as number)));
    return isClock24 || steps.filter((step) => step > PACE_MINUTES).length * 2 <= steps.length;
  };
  const fits = (at: number, name: Column, shift: number): boolean =>
    keepsPace(at, name) &&
    mostly(at, ({ minutes, isLiteral }, sun) =>
      isWithin(
        nearestTo(sun[name], { minutes, isLiteral: isLiteral || isClock24 }) + shift,
        sun[name],
      ),
    );
  const leads = (name: Column, a: number, b: number, most = Infinity): boolean =>
    mostly(a, (cell, sun, cells) => {
      const other = cells[b];
      const gap = isPrinted(other) ? nearestTo(sun[name], other) - nearestTo(sun[name], cell) : 0;
      return gap >= 0 && gap <= most;
    });

  const width = Math.max(...rows.map(({ cells }) => cells.length));
  const timed = [...Array(width).keys()].filter((at) =>
    rows.some(({ cells }) => isPrinted(cells[at])),
  );
  const columns: Columns = new Map();
  /** Of two columns for one prayer, the later is its congregation, or the Hanafi Asr. */
  const take = (name: Column, at: number): void => {
    const rival = columns.get(name);
    const isLater = rival !== undefined && leads(name, rival, at);
    const wantsLater =
      name === 'asr' && school === 'hanafi' && !isRound(isLater ? at : (rival ?? at));
    if (rival === undefined || isLater === wantsLater) columns.set(name, at);
  };
  // Congregations are at round times.
  const isRound = (at: number): boolean =>
    rows.length > 2 && mostly(at, ({ minutes }) => minutes % 5 === 0);

  for (const at of timed) {
    const name = headings[at];
    if (name && name !== 'other' && name !== 'iftar') take(name, at);
  }
  const iftar = timed.find((at) => headings[at] === 'iftar');
  if (iftar !== undefined) columns.set('maghrib', iftar);
  const hasHeadings = columns.size > 1;

  let open = timed.filter((at) => !headings[at] && !isRound(at));
  // A table that is an hour out must still be read, so that it is refused for that.
  const solarFits = (shift: number): number =>
    open.filter((at) => SOLAR.some((name) => fits(at, name, shift))).length;
  const shift = hasHeadings
    ? 0
    : [60, -60].reduce((best, next) => (solarFits(next) > solarFits(best) ? next : best), 0);
  const fitting = new Map(
    open.map((at) => [at, TIME_NAMES.filter((name) => fits(at, name, shift))]),
  );
  const namesFor = (at: number): Column[] =>
    fitting.get(at)?.filter((name) => !columns.has(name)) ?? [];

  for (let before = Infinity; open.length < before;) {
    before = open.length;
    for (const name of TIME_NAMES) {
      const only = open.filter((at) => namesFor(at).join() === name);
      const [a = 0, b = 0] = only;
      if (only.length === 1 || (only.length === 2 && name === 'asr')) {
        only.forEach((at) => take(name, at));
      } else if (only.length === 2 && name === 'fajr' && !columns.has('sehriEnd')) {
        const [imsak, fajr] = leads(name, a, b) ? [a, b] : [b, a];
        if (!leads(name, imsak, fajr, USUAL_IMSAK)) continue;
        columns.set('sehriEnd', imsak).set('fajr', fajr);
      } else continue;
      open = open.filter((at) => !only.includes(at));
    }
  }
  // Under headings, a column that fits no missing time is something else.
  const at = open.find((each) => namesFor(each).length > 0) ?? (hasHeadings ? undefined : open[0]);
  if (at === undefined) return columns;
  const likely = namesFor(at).flatMap((name): Column[] =>
    name === 'fajr' ? ['sehriEnd', name] : [name],
  );
  const options = likely.length > 0 ? likely : COLUMNS.filter((name) => !columns.has(name));
  return options.length > 0 ? { at, options } : columns;
}
