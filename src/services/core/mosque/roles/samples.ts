// The few rows that a sheet's columns are judged on, each with its day's sun.
import { daysBetween } from '../../basics/calendarDay';
import type { CalendarDay } from '../../basics/calendarDay';
import type { Column } from '../../times/tableDay';
import type { Calculation, Site } from '../../times/types';
import { isPrinted } from '../sheet/cells';
import type { Cell } from '../sheet/cells';
import type { Row } from '../sheet/sheet';
import { atAngle, latestListedDawn, minutesOn, nearestTo, sunOn } from '../sunSpans';
import type { Sun } from '../sunSpans';
import type { Role } from './roles';

export type Sample = {
  cells: Cell[];
  sun: Sun;
  /** No congregation is before `deep`, no listed method after `listed`, few mosques after `faintest`. */
  dawns: { deep: number; listed: number; faintest: number };
  /** The place's own times. */
  own: (column: Column) => number;
  /** Added to a row that is an hour out, so that it is read, and then refused for that. */
  shift: number;
  /** It is the day after the sample before it. */
  followsLast: boolean;
  isClock24: boolean;
};

const FIRST_ROWS = 5;
const SPREAD_ROWS = 12;
const ROUNDING_MINUTES = 2;
const MOST_WANDERING = 4;

function shiftOf(cells: Cell[], sun: Sun): number {
  const printed = cells.filter(isPrinted);
  const hits = (shift: number): number =>
    [sun.sunrise, sun.dhuhr, sun.maghrib].filter((span) =>
      printed.some((cell) => Math.abs(nearestTo(span, cell) + shift - span.anchor) <= 9),
    ).length;
  const best = hits(60) >= hits(-60) ? 60 : -60;
  return hits(best) > (hits(0) > 0 ? hits(0) + 1 : 0) ? best : 0;
}

export function samplesOf(
  rows: (Row & { date: CalendarDay })[],
  site: Site,
  calculation: Calculation,
): Sample[] {
  const every = Math.ceil(rows.length / SPREAD_ROWS);
  const chosen = rows.filter((_, at) => at < FIRST_ROWS || at % every === 0);
  const isClock24 = chosen.some(({ cells }) =>
    cells.some((cell) => isPrinted(cell) && cell.minutes >= 13 * 60),
  );
  return chosen.map(({ cells, date }, at) => {
    const sun = sunOn(site, date);
    const dawnAt = (angle: number): number => minutesOn(site, date, atAngle(angle))('fajr');
    const listed = latestListedDawn(site, date);
    return {
      cells,
      sun,
      dawns: { deep: dawnAt(17), listed, faintest: Math.max(listed, dawnAt(12)) },
      own: minutesOn(site, date, { ...calculation, table: undefined }, 'at'),
      shift: shiftOf(cells, sun),
      followsLast: daysBetween(chosen[at - 1]?.date ?? date, date) === 1,
      isClock24,
    };
  });
}

/** On the right dates, sunrise and Maghrib keep their distance from the sun's, on the right clock. */
export function doubtInDates(samples: Sample[], roles: Map<number, Role>): number {
  const wandering = [...roles].map(([at, role]) => {
    if (role !== 'sunrise' && role !== 'maghrib') return 0;
    const gaps = samples
      .flatMap(({ cells, sun, shift }) =>
        isPrinted(cells[at]) ? nearestTo(sun[role], cells[at]) + shift - sun[role].anchor : [],
      )
      .sort((a, b) => a - b);
    // Without the two farthest, which may be misprints.
    const spread = (gaps.at(-2) ?? 0) - (gaps[1] ?? 0);
    return Math.min(MOST_WANDERING, Math.max(0, spread - ROUNDING_MINUTES));
  });
  const hoursOut = samples.filter(({ shift }) => shift !== 0).length / Math.max(1, samples.length);
  return wandering.reduce((sum, each) => sum + each, hoursOut * MOST_WANDERING);
}
