import { MINUTE } from '../core/basics/calendarDay';
import { MAX_TABLE_DAYS, MAX_TABLE_KB } from '../core/mosque/mosqueTable';
import type { TableProblem } from '../core/mosque/parseTimetable';
import { clockOf } from '../core/times/tableDay';
import { formatDayAndYear, formatTime } from '../i18n/format';
import { strings } from '../i18n/language';
import { columnName } from './tableText';

export function tableProblemText(problem: TableProblem, clock24: boolean): string {
  const t = strings().tableProblem;
  const time = (minutes: number): string => formatTime(minutes * MINUTE, 'UTC', clock24);
  const day = 'date' in problem ? formatDayAndYear(problem.date) : '';
  switch (problem.kind) {
    case 'tooLarge':
      return t.tooLarge(MAX_TABLE_KB);
    case 'tooManyDays':
    case 'noRoom':
      return t[problem.kind](MAX_TABLE_DAYS);
    case 'whichColumn':
      return t.whichColumn(clockOf(problem.minutes));
    case 'weekday':
    case 'twice':
    case 'hourOut':
      return t[problem.kind](day);
    case 'badTime':
      return t.badTime(columnName(problem.column), day);
    case 'beforeSunset':
      return t.beforeSunset(time(problem.minutes), day, time(problem.sunset));
    case 'order':
    case 'far':
    case 'jump':
      return t[problem.kind](columnName(problem.column), time(problem.minutes), day);
    default:
      return t[problem.kind];
  }
}
