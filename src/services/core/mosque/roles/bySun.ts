// What the sun, and a column's own pattern, say against each role for it.
import { methodOf } from '../../times/methods';
import type { Prayer } from '../../times/prayers';
import type { Column } from '../../times/tableDay';
import { isPrinted } from '../sheet/cells';
import type { Printed } from '../sheet/cells';
import type { Heading } from '../sheet/heading';
import type { Sheet } from '../sheet/sheet';
import { congregationSpan, isWithin, nearestTo } from '../sunSpans';
import type { Range } from '../sunSpans';
import { CLEAR, DOUBT } from './doubt';
import type { Evidence } from './doubt';
import type { Sample } from './samples';

/** The most that a start drifts from the sun's in a day, and in a few weeks. */
const DAILY_DRIFT = 2.5;
const WHOLE_DRIFT = 3;

const around = (time: number, before: number, after: number): Range => ({
  from: time - before,
  to: time + after,
});

export function printedIn({ samples }: Evidence, at: number): [Sample, Printed][] {
  return samples.flatMap((sample): [Sample, Printed][] =>
    isPrinted(sample.cells[at]) ? [[sample, sample.cells[at]]] : [],
  );
}

/** Whether most of a column's times do. */
function lies(evidence: Evidence, at: number, rangeOf: (sample: Sample) => Range): boolean {
  const printed = printedIn(evidence, at);
  const fitting = printed.filter(([sample, cell]) => {
    const range = rangeOf(sample);
    return isWithin(nearestTo(range, cell) + sample.shift, range);
  });
  return fitting.length * 2 > printed.length;
}

export function isAsrOf(evidence: Evidence, at: number, whose: 'user' | 'others'): boolean {
  const isHanafi = (evidence.calculation.asrSchool === 'hanafi') === (whose === 'user');
  return lies(evidence, at, ({ sun }) =>
    around(sun.shadows[isHanafi ? 'hanafi' : 'standard'], 6, 10),
  );
}

export const isAtSunset = (evidence: Evidence, at: number, within: number): boolean =>
  lies(evidence, at, ({ sun }) => around(sun.maghrib.anchor, 1, within));

/** Congregations keep to round minutes while the sun moves on. A start passes through every one. */
export function byPattern(evidence: Evidence, at: number, column: Column): number {
  const times = evidence.sheet.rows.flatMap(({ cells }) =>
    isPrinted(cells[at]) ? cells[at].minutes : [],
  );
  const round = times.filter((time) => time % 5 === 0);
  const isAllRound = round.length === times.length;
  if (!isAllRound && (times.length < 10 || round.length <= 0.7 * times.length)) return 0;
  const drift = (anchorOf: (sample: Sample) => number): number => {
    const gaps = printedIn(evidence, at).map(
      ([sample, cell]) => nearestTo(sample.sun[column], cell) - anchorOf(sample),
    );
    return Math.max(...gaps) - Math.min(...gaps);
  };
  const least = Math.min(
    drift(({ sun }) => sun[column].anchor),
    drift(({ sun, own }) => (column === 'asr' ? sun.shadows.hanafi : own(column))),
  );
  return least > WHOLE_DRIFT && times.length > 2 ? DOUBT.heavy : isAllRound ? DOUBT.slight : 0;
}

/** With Dhuhr, Asr and Isha all on round minutes, even one day is likely to be the congregations'. */
export function hintIn({ rows, headings }: Sheet): 'hint' | undefined {
  const columns = headings.flatMap(({ subject = '', kind, groupKind }, at) =>
    /^(dhuhr|asr|isha)$/.test(subject) && !(kind ?? groupKind) ? at : [],
  );
  const times = rows.flatMap(({ cells }) => columns.map((at) => cells[at]).filter(isPrinted));
  const isRound = times.every(({ minutes }) => minutes % 5 === 0);
  const onQuarters = times.filter(({ minutes }) => minutes % 15 === 0);
  return columns.length > 1 && isRound && onQuarters.length > 1 ? 'hint' : undefined;
}

/** Dawn and dusk move opposite ways, which tells 5:48 from 17:48 within days. */
export function byHalfOfDay(evidence: Evidence, at: number, column: Column): number {
  const printed = printedIn(evidence, at);
  const gaps = printed.map(([{ sun }, cell]) => nearestTo(sun[column], cell) - sun[column].anchor);
  const steps = printed.flatMap(([{ followsLast }, cell], row) =>
    followsLast && cell.minutes !== printed[row - 1]?.[1].minutes
      ? Math.abs((gaps[row] as number) - (gaps[row - 1] ?? NaN))
      : [],
  );
  const strays = steps.filter((step) => step > DAILY_DRIFT).length * 2 > steps.length;
  // Where some afternoon is printed as such, 5:48 is morning.
  const isMoved = printed.some(
    ([{ isClock24, sun }, cell]) =>
      isClock24 && (nearestTo(sun[column], cell) - cell.minutes) % 1440 !== 0,
  );
  return isMoved || (strays && byPattern(evidence, at, column) === 0) ? DOUBT.much : 0;
}

function dawnBySun(evidence: Evidence, at: number, column: Column): number {
  const [first] = evidence.samples;
  const isOwnTime = column === 'fajr' || first?.own('sehriEnd') !== first?.own('fajr');
  const isUnnamed = !evidence.sheet.headings[at]?.subject;
  // The place's own method counts for a column that has no name.
  if (isOwnTime && isUnnamed && lies(evidence, at, ({ own }) => around(own(column), 2, 2)))
    return -1;
  const margin = column === 'fajr' ? 30 : 15;
  if (
    lies(evidence, at, ({ sun, dawns }) => ({ from: sun.fajr.from + margin, to: dawns.listed + 2 }))
  )
    return 0;
  const isKnown = lies(evidence, at, ({ sun, dawns }) => ({
    from: sun.fajr.from,
    to: dawns.faintest + 5,
  }));
  return isKnown ? DOUBT.slight : DOUBT.much;
}

function asrBySun(evidence: Evidence, at: number): number {
  if (isAsrOf(evidence, at, 'user')) return 0;
  if (!isAsrOf(evidence, at, 'others')) return DOUBT.slight;
  const hasUsers = evidence.sheet.headings.some(
    ({ subject = 'asr', kind, groupKind }, other) =>
      subject === 'asr' &&
      // Two schools' columns stand side by side, or with a congregation between them.
      Math.abs(other - at) <= 2 &&
      (kind ?? groupKind) !== 'congregation' &&
      isAsrOf(evidence, other, 'user') &&
      byPattern(evidence, other, 'asr') < DOUBT.heavy,
  );
  return hasUsers ? CLEAR : 0;
}

export function startBySun(evidence: Evidence, at: number, column: Column): number {
  if (!lies(evidence, at, ({ sun }) => sun[column])) {
    // An iftar before sunset must be named as that, and not be taken for something else.
    const isEarly =
      column === 'maghrib' && lies(evidence, at, ({ sun }) => around(sun.maghrib.anchor, 30, 0));
    return isEarly ? DOUBT.much : DOUBT.contrary;
  }
  if (column === 'sehriEnd' || column === 'fajr') return dawnBySun(evidence, at, column);
  if (column === 'asr') return asrBySun(evidence, at);
  if (column === 'dhuhr')
    return lies(evidence, at, ({ sun }) => around(sun.dhuhr.anchor, 3, 30)) ? 0 : DOUBT.much;
  if (column !== 'maghrib') return 0;
  const waitsForDusk = methodOf(evidence.calculation).maghribAngle !== undefined;
  if (!waitsForDusk) return isAtSunset(evidence, at, 10) ? 0 : DOUBT.slight;
  return !evidence.sheet.headings[at]?.subject && isAtSunset(evidence, at, 5) ? DOUBT.some : 0;
}

export function congregationBySun(evidence: Evidence, at: number, prayer: Prayer): number {
  const { subject, kind, groupKind, doubt } = evidence.sheet.headings[at] as Heading;
  if (!lies(evidence, at, ({ sun }) => congregationSpan(sun, prayer))) return DOUBT.contrary;
  if (prayer === 'maghrib') {
    if (evidence.sheet.titleKind === 'hint' && isAtSunset(evidence, at, 3)) return CLEAR;
    return groupKind && isAtSunset(evidence, at, 5) ? DOUBT.some : 0;
  }
  const isDark =
    prayer === 'fajr' &&
    (subject ?? evidence.sheet.titleKind) &&
    !(kind ?? groupKind ?? doubt) &&
    !evidence.sheet.looseTags.includes('congregation') &&
    lies(evidence, at, ({ sun, dawns }) => ({ from: sun.fajr.from, to: dawns.deep }));
  return (isDark ? DOUBT.much : 0) + (byPattern(evidence, at, prayer) === 0 ? DOUBT.least : 0);
}
