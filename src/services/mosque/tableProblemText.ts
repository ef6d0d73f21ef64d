import { MAX_TABLE_DAYS, MAX_TABLE_KB } from '../core/mosque/mosqueTable';
import type { TableProblem } from '../core/mosque/parseTimetable';
import type { Caution, TypedProblem } from '../core/mosque/typedDays';
import { formatDayAndYear } from '../i18n/format';
import { strings } from '../i18n/language';
import { clockText, columnName } from './tableText';

export function tableProblemText(
  problem: TableProblem | TypedProblem | Caution,
  clock24: boolean,
): string {
  const t = strings().tableProblem;
  const time = (minutes: number): string => clockText(minutes, clock24);
  const day = 'date' in problem ? formatDayAndYear(problem.date) : '';
  switch (problem.kind) {
    case 'tooLarge':
      return t.tooLarge(MAX_TABLE_KB);
    case 'tooManyDays':
    case 'noRoom':
      return t[problem.kind](MAX_TABLE_DAYS);
    case 'whichDate':
      return problem.isGuess ? t.firstDate : t.whichDate;
    case 'weekday':
    case 'twice':
    case 'hourOut':
      return t[problem.kind](day);
    case 'badTime':
      return t.badTime(columnName(problem.column), day);
    case 'beforeSunset':
      return t.beforeSunset(time(problem.minutes), day, time(problem.sunset));
    case 'shortFast':
      return t.shortFast(problem.minutes, day);
    case 'order':
    case 'far':
    case 'jump':
      return t[problem.kind](columnName(problem.column), time(problem.minutes), day);
    default:
      return t[problem.kind];
  }
}
