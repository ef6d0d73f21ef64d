// What speaks against roles that are each likely enough alone.
import { imsakOf } from '../../times/methods';
import { PRAYERS } from '../../times/prayers';
import type { Column } from '../../times/tableDay';
import { isPrinted } from '../sheet/cells';
import type { Heading } from '../sheet/heading';
import { isSubject } from '../sheet/words';
import { congregationSpan, nearestTo } from '../sunSpans';
import { CLEAR, DOUBT, START_OF } from './doubt';
import type { Claim, Evidence } from './doubt';
import { CONGREGATIONS, congregationOf, isStart, prayerOf } from './roles';

/** The column of each claim that is made. */
export type Held = Partial<Record<Claim, number>>;
/** How many minutes the second column usually comes after the first, near this time of day. */
export type Gap = (first: number, second: number, near: Column) => number;

const USUAL_IMSAK = 10;
const LONG_IMSAK = 20;
const LONGEST_IMSAK = 35;
/** No congregation at dawn gathers this soon. */
const SHORT_IMSAK = 5;
/** Those who wait for dusk wait at least this long, and Maghrib's congregation seldom longer. */
const DUSK_MINUTES = 10;
/** How far the two schools' Asr columns may be from the sun's distance apart. */
const ASR_SLACK = 12;

const PAIRS = PRAYERS.map((prayer): [Column, Claim] => [prayer, congregationOf(prayer)]);
/** Columns without names follow the day, one way or the other. Some sheets put Maghrib last. */
const ORDERS: Claim[][] = [
  ['sehriEnd', 'fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib'],
  ['asr', 'isha'],
  ['otherMaghrib', 'maghrib'],
  CONGREGATIONS,
  ...PAIRS,
];

const median = (values: number[]): number =>
  values.sort((a, b) => a - b)[values.length >> 1] ?? NaN;

export function gapsIn({ samples }: Evidence): Gap {
  const known = new Map<string, number>();
  return (first, second, near) => {
    const key = `${first} ${second} ${near}`;
    if (!known.has(key)) {
      const gaps = samples.flatMap(({ cells, sun }) => {
        const [a, b] = [cells[first], cells[second]];
        const span =
          near === 'sehriEnd' || near === 'sunrise' ? sun[near] : congregationSpan(sun, near);
        return isPrinted(a) && isPrinted(b) ? nearestTo(span, b) - nearestTo(span, a) : [];
      });
      known.set(key, median(gaps));
    }
    return known.get(key) as number;
  };
}

function dawnDoubt(held: Held, { sheet: { headings }, calculation }: Evidence, gap: Gap): number {
  const { sehriEnd, fajr, sunrise, maghrib } = held;
  if (sehriEnd === undefined || fajr === undefined) return 0;
  const [minutes, { subject }] = [gap(sehriEnd, fajr, 'fajr'), headings[sehriEnd] as Heading];
  // Named columns in the wrong order are kept, for the checks to name.
  if (minutes < 0) return subject && headings[fajr]?.subject ? DOUBT.much : DOUBT.contrary;
  if (minutes > LONGEST_IMSAK) return DOUBT.heavy + 1;
  const isApart = [sunrise, maghrib].some((at = -1) => sehriEnd < at && at < fajr);
  // Imsak is a margin before Fajr. Sehri often ends at dawn, and "Fajr" is then the congregation.
  const isExpected = subject ?? headings[fajr]?.subject ?? imsakOf(calculation) > 0;
  const isLong =
    minutes > (subject === 'imsak' ? LONG_IMSAK : isExpected ? USUAL_IMSAK : SHORT_IMSAK);
  const long = subject || minutes > LONG_IMSAK ? CLEAR : 1;
  return (isLong ? long : 0) + (isApart ? DOUBT.heavy : 0);
}

/** The doubt that only grows as more columns are given their roles. */
export function doubtInOrder(held: Held, evidence: Evidence, gap: Gap): number {
  const { headings, isRightToLeft } = evidence.sheet;
  const isNamed = (at: number): boolean => Boolean(headings[at]?.subject ?? headings[at]?.kind);
  let doubt = dawnDoubt(held, evidence, gap);
  for (const [prayer, role] of PAIRS) {
    const at = held[role];
    const start = held[prayer] ?? (prayer === 'fajr' ? held.sehriEnd : undefined);
    if (at === undefined || start === undefined) continue;
    const minutes = gap(start, at, prayer);
    // A Hanafi user's Asr can begin after the mosque has prayed.
    if (minutes < 0) doubt += prayer === 'asr' && isNamed(at) ? DOUBT.slight : DOUBT.contrary;
    if (isNamed(at)) continue;
    if (prayer === 'fajr' && minutes <= SHORT_IMSAK) doubt += DOUBT.much;
    if (prayer === 'maghrib' && minutes > DUSK_MINUTES) doubt += CLEAR;
  }
  let [forwards, backwards] = [0, isRightToLeft ? 0 : CLEAR];
  for (const order of ORDERS) {
    let last: number | undefined;
    for (const claim of order) {
      const at = held[claim];
      if (at === undefined) continue;
      if (last !== undefined && !(headings[at]?.subject && headings[last]?.subject)) {
        if (at < last) forwards += CLEAR;
        else backwards += CLEAR;
      }
      last = at;
    }
  }
  return doubt + Math.min(forwards, backwards, DOUBT.heavy);
}

/** The doubt in what a whole reading lacks. */
export function doubtInWhole(held: Held, { sheet, samples }: Evidence, gap: Gap): number {
  const { headings, looseTags, titleKind } = sheet;
  const claims = Object.keys(held) as Claim[];
  const has = (claim: Claim): boolean => held[claim] !== undefined;
  const headingOf = (claim: Claim): Heading => headings[held[claim] as number] as Heading;
  const congregations = claims.filter(prayerOf);
  const starts = claims.filter(isStart);
  const named = new Set(looseTags.filter(isSubject).map((subject) => START_OF[subject]));
  const speaksOfCongregations = looseTags.includes('congregation') || looseTags.includes('prayer');
  let doubt = 0;

  for (const role of congregations) {
    const { subject, kind, groupKind } = headingOf(role);
    const prayer = prayerOf(role) as Column;
    const hasStart = has(prayer) || (prayer === 'fajr' && has('sehriEnd'));
    if (!hasStart && !subject && !kind && titleKind !== 'congregation') doubt += DOUBT.much;
    if (!hasStart && prayer === 'maghrib' && groupKind && starts.length > 0) doubt += 1;
    // A sheet with every start has all of its congregations, or none.
    const isAlone = congregations.length === 1 && starts.length >= 5;
    if (isAlone && !subject && !kind && !speaksOfCongregations) doubt += 1.25;
  }
  if (starts.length > 0 && !has('maghrib') && headings.some(({ subject }) => subject === 'sunset'))
    doubt += DOUBT.heavy;
  // Where the sun must name the columns, a sheet is expected to have the usual times.
  if (starts.length > 0 && claims.some((claim) => !headingOf(claim).subject)) {
    if (!has('sehriEnd') && !has('fajr') && !has('fajrCongregation')) doubt += CLEAR;
    if (!has('maghrib') && !has('maghribCongregation')) doubt += CLEAR;
    if (has('dhuhr') && has('isha') && !has('asr')) doubt += CLEAR;
  }
  if (speaksOfCongregations && congregations.length === 0) doubt += CLEAR;
  // Beside the other prayers' congregations, a lone Fajr may be one too.
  const isStartless = (claim: Claim): boolean => has(claim) && !has(prayerOf(claim) as Column);
  const isFajrSaid = has('fajr') && (headingOf('fajr').kind ?? headingOf('fajr').groupKind);
  const mayGather = isStartless('asrCongregation') || (has('sehriEnd') && congregations.length > 1);
  if (has('fajr') && !isFajrSaid && !has('fajrCongregation') && mayGather) doubt += CLEAR;

  // Headings that would not line up still say which times the sheet has.
  if (named.size > 0) {
    for (const column of named) {
      if (!column || has(column)) continue;
      const gathers = congregations.some((role) => prayerOf(role) === column);
      doubt += !gathers ? DOUBT.much : speaksOfCongregations ? 0 : DOUBT.some;
    }
    if (!looseTags.includes('unknown'))
      doubt += DOUBT.much * starts.filter((column) => !named.has(column)).length;
  }
  // With no word to go by, a lone dawn is Fajr.
  const isWordless =
    has('sehriEnd') && !headingOf('sehriEnd').text && looseTags.every((tag) => tag !== 'unknown');
  if (isWordless && !has('fajr') && !named.has('sehriEnd')) doubt += CLEAR;

  if (has('otherAsr')) {
    const apart = Math.abs(gap(held.otherAsr as number, held.asr ?? -1, 'asr'));
    const bySun = median(samples.map(({ sun }) => sun.shadows.hanafi - sun.shadows.standard));
    doubt += Math.abs(apart - bySun) <= ASR_SLACK ? 0 : DOUBT.contrary;
  }
  if (has('otherMaghrib')) {
    const wait = gap(held.otherMaghrib as number, held.maghrib ?? -1, 'maghrib');
    const isBeside = Math.abs((held.otherMaghrib as number) - (held.maghrib ?? NaN)) === 1;
    doubt +=
      isBeside && wait >= DUSK_MINUTES
        ? congregations.length > 0
          ? DOUBT.heavy
          : 0
        : DOUBT.contrary;
  }
  return doubt;
}
