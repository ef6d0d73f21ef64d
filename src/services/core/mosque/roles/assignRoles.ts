// Gives every column of times a role: the reading with the least doubt, or else a question.
import type { Column } from '../../times/tableDay';
import { NO_HEADING } from '../sheet/heading';
import type { Heading } from '../sheet/heading';
import { timedColumns } from '../sheet/sheet';
import type { Sheet } from '../sheet/sheet';
import { hintIn } from './bySun';
import { CLEAR, DOUBT, START_OF } from './doubt';
import type { Claim, Doubts, Evidence } from './doubt';
import { doubtsOf, isSecondBest } from './evidence';
import { ROLES, isSingle, isStart, prayerOf, roleKey } from './roles';
import type { Role } from './roles';
import { otherSchools } from './schools';
import { doubtInOrder, doubtInWhole, gapsIn } from './together';
import type { Gap, Held } from './together';

export type Assignment = {
  /** By the index of each column of times. */
  roles: Map<number, Role>;
  doubt: number;
  /** The column that only the user can settle. */
  question?: { at: number; options: Role[] };
};

type Reading = { claims: Claim[]; held: Held; alone: number; doubt: number };

/** The times that are never guessed. */
const GRAVE: Column[] = ['sehriEnd', 'fajr', 'maghrib', 'asr'];
const KEPT_READINGS = 120;
const KEPT_ALIKE = 12;
const KEPT_DOUBT = 10;

const roleOf = (claim: Claim): Role =>
  claim === 'otherAsr' || claim === 'otherMaghrib' ? 'otherSchool' : claim;

/** A word that every prayer's heading has, such as "Salah", sets none of them apart. */
function withoutSharedWords(sheet: Sheet, columns: number[]): Sheet {
  const width = (columns.at(-1) ?? 0) + 1;
  const all = Array.from({ length: width }, (_, at) =>
    columns.includes(at) ? (sheet.headings[at] ?? NO_HEADING) : NO_HEADING,
  );
  const prayers = all.filter(({ subject }) => subject && prayerOf(`${subject}Congregation`));
  const subjects = prayers.map(({ subject }) => subject);
  const hasPairs = new Set(subjects).size < subjects.length;
  const isShared = prayers.length > 1 && prayers.every(({ doubt }) => doubt === prayers[0]?.doubt);
  const namesKinds = all.some(({ kind, groupKind }) => kind ?? groupKind);
  return {
    ...sheet,
    headings: isShared ? all.map((heading) => ({ ...heading, doubt: undefined })) : all,
    // A title does not speak for columns that are told apart.
    titleKind: hasPairs ? undefined : ((namesKinds ? undefined : sheet.titleKind) ?? hintIn(sheet)),
  };
}

/** Column by column, keeps the likeliest readings so far. */
function readingsOf(columns: Map<number, Doubts>, evidence: Evidence, gap: Gap): Reading[] {
  const likeliest = (all: Reading[]): Reading[] => {
    const alike = new Map<string, number>();
    // Readings that differ only in lesser columns must not crowd out a rival for dawn or dusk.
    const hasRoom = ({ held }: Reading): boolean => {
      const key = GRAVE.map((column) => held[column]).join();
      alike.set(key, (alike.get(key) ?? 0) + 1);
      return (alike.get(key) as number) <= KEPT_ALIKE;
    };
    const sorted = all
      .sort((a, b) => a.doubt - b.doubt)
      .filter(hasRoom)
      .slice(0, KEPT_READINGS);
    return sorted.filter(({ doubt }) => doubt <= (sorted[0] as Reading).doubt + KEPT_DOUBT);
  };
  let readings: Reading[] = [{ claims: [], held: {}, alone: 0, doubt: 0 }];
  for (const [at, doubts] of columns) {
    const possible = [...doubts].filter(([, doubt]) => doubt < DOUBT.contrary);
    const next = readings.flatMap((reading) =>
      possible.flatMap(([claim, doubt]): Reading | [] => {
        if (reading.held[claim] !== undefined) return [];
        const held = isSingle(claim) ? { ...reading.held, [claim]: at } : reading.held;
        const alone = reading.alone + doubt;
        const claims = [...reading.claims, claim];
        return { claims, held, alone, doubt: alone + doubtInOrder(held, evidence, gap) };
      }),
    );
    readings = likeliest(next);
  }
  return likeliest(
    readings.map((each) => ({
      ...each,
      doubt: each.doubt + doubtInWhole(each.held, evidence, gap),
    })),
  );
}

export function assignRoles(given: Evidence, answers: Record<string, string>): Assignment {
  const columns = timedColumns(given.sheet.rows, given.sheet.headings);
  const evidence = { ...given, sheet: withoutSharedWords(given.sheet, columns) };
  const { headings } = evidence.sheet;
  const headingAt = (at: number): Heading => headings[at] as Heading;
  const answered = (at: number): Role | undefined =>
    ROLES.find((role) => role === answers[roleKey(at)]);
  const taken = new Set<Claim | undefined>(columns.map(answered));

  const picked = columns.find(
    (at) => /^(sehriEnd|fajr|maghrib)$/.test(answered(at) ?? '') && headingAt(at).school,
  );
  const open = columns.filter((at) => !answered(at));
  const others = otherSchools(
    headings,
    columns,
    evidence.calculation,
    headings[picked ?? -1]?.school,
  );
  const hasIftar = columns.some(
    (at) =>
      headingAt(at).subject === 'iftar' &&
      // "Iftar dinner" does not outrank Maghrib.
      (answered(at) ?? headingAt(at).doubt !== 'unknown') &&
      !others.includes(at) &&
      (answered(at) ?? 'maghrib') === 'maghrib',
  );
  const doubtsAt = (at: number): Doubts => {
    const role = answered(at);
    const isFirst = columns.find((other) => answered(other) === role) === at;
    if (role) return new Map([[isFirst || !isSingle(role) ? role : 'leftOut', 0]]);
    const { subject = 'other', school } = headingAt(at);
    const start = START_OF[subject];
    const isOutvoted = school && start && taken.has(start) && headingAt(at).kind !== 'congregation';
    if (others.includes(at) || isOutvoted) return new Map([['otherSchool', 0]]);
    const doubts = doubtsOf(evidence, at);
    // Beside an iftar column, Maghrib is the congregation or the same time again.
    if (hasIftar && subject === 'maghrib') doubts.set('leftOut', 3.5).delete('maghrib');
    for (const claim of doubts.keys())
      if (taken.has(claim) && isSingle(claim)) doubts.delete(claim);
    return doubts;
  };
  const doubts = new Map(columns.map((at) => [at, doubtsAt(at)]));
  const gap = gapsIn(evidence);
  const [best, ...rest] = readingsOf(doubts, evidence, gap) as [Reading, ...Reading[]];
  const roles = new Map(columns.map((at, i) => [at, roleOf(best.claims[i] as Claim)]));
  const result = { roles, doubt: best.doubt };

  const differ = (a: number | undefined, b: number | undefined, near: Column): boolean =>
    a !== b && gap(a ?? -1, b ?? -1, near) !== 0;
  const rivals = rest.filter(({ doubt }) => doubt < best.doubt + CLEAR);
  const disputed = GRAVE.flatMap((column) =>
    rivals
      .filter(({ held }) => differ(held[column], best.held[column], column))
      .map(({ held }) => Math.min(held[column] ?? Infinity, best.held[column] ?? Infinity)),
  );

  const lacks = (column: Column): boolean => best.held[column] === undefined;
  const hasStarts = [...roles.values()].some((role) => isStart(role) && role !== 'sunrise');
  const speaksOfSehri = evidence.sheet.looseTags.some((tag) => tag === 'sehri' || tag === 'imsak');
  /** The role that a column should have had, where it goes unused against the evidence. */
  const missedBy = (at: number): Role[] => {
    const { subject, kind } = headingAt(at);
    const [role, named] = [roles.get(at), subject && START_OF[subject]];
    if (role === 'maghribCongregation' && lacks('maghrib') && hasStarts) return ['maghrib'];
    if (role === 'fajr' && !subject && speaksOfSehri && lacks('sehriEnd')) return ['sehriEnd'];
    if (!subject && !kind) {
      const mayBe = (column: Column): boolean =>
        (role === 'leftOut' && column !== 'asr') ||
        (hasStarts && Boolean(doubts.get(at)?.has(column)));
      const isWanted = (column: Column): boolean =>
        column === 'asr'
          ? lacks(column) && !lacks('dhuhr') && !lacks('isha')
          : column === 'maghrib'
            ? lacks(column)
            : lacks('sehriEnd') && lacks('fajr');
      return GRAVE.filter((column) => isWanted(column) && mayBe(column));
    }
    if (role !== 'leftOut') return [];
    if (!named || !GRAVE.includes(named) || named === 'asr' || isSecondBest(headingAt(at)))
      return [];
    const isSpare = taken.has(named) || (hasIftar && subject === 'maghrib');
    return isSpare || !differ(at, best.held[named], named) ? [] : [named];
  };

  const at =
    disputed.find((each) => open.includes(each)) ?? open.find((each) => missedBy(each).length > 0);
  if (at === undefined) return result;
  const likely = [best, ...rivals].map(({ claims }) =>
    roleOf(claims[columns.indexOf(at)] as Claim),
  );
  const options = ROLES.filter(
    (role) => likely.includes(role) || missedBy(at).includes(role) || role === 'leftOut',
  );
  return { ...result, question: { at, options } };
}
