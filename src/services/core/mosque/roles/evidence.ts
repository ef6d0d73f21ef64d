// The roles that one column could have, each with the doubt from its heading, the sun and its pattern.
import { PRAYERS } from '../../times/prayers';
import type { Prayer } from '../../times/prayers';
import { COLUMNS } from '../../times/tableDay';
import { isAfter, isPrinted } from '../sheet/cells';
import type { Heading } from '../sheet/heading';
import type { Sheet } from '../sheet/sheet';
import type { Subject } from '../sheet/words';
import {
  byHalfOfDay,
  byPattern,
  congregationBySun,
  isAsrOf,
  isAtSunset,
  printedIn,
  startBySun,
} from './bySun';
import { DOUBT, START_OF } from './doubt';
import type { Doubts, Evidence } from './doubt';
import { congregationOf } from './roles';

/** The doubt in leaving out a column whose heading names a time. */
const DROPPED = 6;
/** The most that the sun counts against a heading. Such a time is kept, for the checks to name. */
const OVERRULED = 3.5;
/** The doubt in a congregation whose heading is only its prayer's name. */
const UNSAID = 3;

/** The prayer whose congregation would stand beside this. */
function prayerBeside(subject?: Subject): Prayer | undefined {
  const start = subject && START_OF[subject];
  return PRAYERS.find((prayer) => prayer === (start === 'sehriEnd' ? 'fajr' : start));
}

/** Sunset is not iftar where the sheet has its own, and "Suhoor starts" may be when to eat. */
export const isSecondBest = ({ subject, kind }: Heading): boolean =>
  subject === 'sunset' || (subject === 'sehri' && kind === 'start');

/** What the words say against a start, and against a congregation. */
function byWords(heading: Heading, { titleKind }: Sheet): [start: number, congregation: number] {
  const { subject, kind, groupKind, doubt } = heading;
  const { contrary, heavy, some, slight } = DOUBT;
  if (kind) return kind === 'start' ? [0, contrary] : [contrary, 0];
  // Many sheets print Maghrib once, among the congregations.
  if (groupKind === 'congregation') return [subject === 'maghrib' ? 0 : heavy, 0];
  if (groupKind) return [0, heavy];
  if (titleKind) return titleKind === 'hint' ? [some, some] : [heavy, 0];
  if (!subject) return [0, 0];
  if (doubt) return doubt === 'prayer' ? [1, 0] : [slight, 1];
  return [0, UNSAID];
}

/** A column of "10 min after", or of nothing that can be read. */
function withoutTimes({ rows, headings }: Sheet, at: number, neighbour?: Subject): Doubts {
  const { subject, kind, groupKind } = headings[at] as Heading;
  const prayer = prayerBeside(subject ?? neighbour);
  const gathers =
    rows.some(({ cells }) => isAfter(cells[at])) || (kind ?? groupKind) === 'congregation';
  const role = gathers ? prayer && congregationOf(prayer) : subject && START_OF[subject];
  return new Map([...(role ? [[role, 1] as const] : []), ['leftOut', DOUBT.heavy]]);
}

export function doubtsOf(evidence: Evidence, at: number): Doubts {
  const { sheet, samples } = evidence;
  const heading = sheet.headings[at] as Heading;
  const { subject, kind } = heading;
  const neighbour = sheet.headings
    .slice(0, at)
    .flatMap((each) => each.subject ?? [])
    .at(-1);
  if (subject === 'other') return new Map([['leftOut', 0]]);
  if (!sheet.rows.some(({ cells }) => isPrinted(cells[at])))
    return withoutTimes(sheet, at, neighbour);

  const named = subject && START_OF[subject];
  const [notStart, notCongregation] = byWords(heading, sheet);
  const isSparse = printedIn(evidence, at).length * 2 < samples.length;
  const doubts: Doubts = new Map();

  for (const column of named ? [named] : COLUMNS) {
    const sun = startBySun(evidence, at, column);
    if (!named && sun >= DOUBT.contrary) continue;
    // Sehri, sunrise and iftar have no congregation to be mistaken for.
    const hasTwin = subject ? prayerBeside(subject) === subject : column !== 'sunrise' || kind;
    // Noon barely moves, so a fixed Dhuhr that is near it may well be the start.
    const pattern = column === 'dhuhr' && sun === 0 ? 0 : byPattern(evidence, at, column);
    const isOutranked = isSecondBest(heading) || (!named && isSparse);
    doubts.set(
      column,
      (named ? Math.min(sun, OVERRULED) : sun + byHalfOfDay(evidence, at, column)) +
        (hasTwin ? notStart + pattern : 0) +
        (isOutranked ? DOUBT.much : 0),
    );
  }
  for (const prayer of PRAYERS.filter((each) => each === (subject ?? each))) {
    const sun = congregationBySun(evidence, at, prayer);
    if (!subject && sun >= DOUBT.contrary) continue;
    const isBeside = !subject && kind === 'congregation' && prayerBeside(neighbour) === prayer;
    const doubt = subject
      ? kind
        ? Math.min(sun, OVERRULED)
        : sun
      : sun + byHalfOfDay(evidence, at, prayer);
    doubts.set(congregationOf(prayer), notCongregation + doubt - Number(isBeside));
  }
  if (kind !== 'congregation') {
    if ((subject ?? 'asr') === 'asr' && isAsrOf(evidence, at, 'others'))
      doubts.set('otherAsr', byPattern(evidence, at, 'asr'));
    if (!subject && isAtSunset(evidence, at, 4)) doubts.set('otherMaghrib', 0);
  }
  // An unknown word may name something that the app has no use for.
  const isSpare = isSecondBest(heading) || (!named && heading.text && !kind);
  // A "Fajr azan" that keeps to round minutes is called before the congregation, well after dawn.
  const isCall = named === 'fajr' && byPattern(evidence, at, named) === DOUBT.heavy;
  doubts.set('leftOut', isSpare ? DOUBT.much : named ? DROPPED - Number(isCall) : DOUBT.heavy);
  return doubts;
}
