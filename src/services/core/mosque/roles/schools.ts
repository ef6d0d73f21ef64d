// Where a sheet prints one time for several schools, which column is the user's.
import { methodOf } from '../../times/methods';
import type { Calculation } from '../../times/types';
import type { Heading, School } from '../sheet/heading';
import { START_OF } from './doubt';

/** Stands for the time of a column that names its school and nothing else that is known. */
const ANY = 'any';

/** From the nearest to the farthest. `undefined` is a column that names none. */
function nearness(calculation: Calculation, isAsr: boolean): (School | undefined)[] {
  const { asrSchool } = calculation;
  const sunni = [
    asrSchool,
    'sunni',
    undefined,
    asrSchool === 'hanafi' ? 'standard' : 'hanafi',
  ] as const;
  const isJafari = methodOf(calculation).maghribAngle !== undefined;
  return isJafari && !isAsr ? ['jafari', ...sunni] : [...sunni, 'jafari'];
}

/** `chosen`: the school of a sehri or iftar that the user picked, which the other then follows. */
export function otherSchools(
  headings: Heading[],
  columns: number[],
  calculation: Calculation,
  chosen?: School,
): number[] {
  const hasJafari = headings.some(({ school }) => school === 'jafari');
  const startAt = (at: number): string | undefined => {
    const { subject, kind, groupKind, school } = headings[at] as Heading;
    if ((kind ?? groupKind) === 'congregation') return undefined;
    return subject ? START_OF[subject] : hasJafari && school ? ANY : undefined;
  };
  const areRivals = (a: number, b: number): boolean => {
    const starts = [startAt(a), startAt(b)];
    const areMarked = [a, b].every((at) => headings[at]?.school) && !starts.includes('asr');
    return (
      starts.every(Boolean) && (starts[0] === starts[1] || (areMarked && starts.includes(ANY)))
    );
  };
  return columns.filter((at) => {
    const start = startAt(at);
    const order = [
      ...(chosen && start !== 'asr' ? [chosen] : []),
      ...nearness(calculation, start === 'asr'),
    ];
    const rank = (column: number): number => order.indexOf(headings[column]?.school);
    return columns.some((other) => areRivals(at, other) && rank(other) < rank(at));
  });
}
