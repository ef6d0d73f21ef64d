// What the review says of a sheet: its columns, and whatever a reader might not expect.
import type { CalendarDay } from '../core/basics/calendarDay';
import { datesOf, daysLacking, missingDays } from '../core/mosque/mosqueTable';
import type { ReadTable, SheetColumn } from '../core/mosque/parseTimetable';
import { isStart, slotOf } from '../core/mosque/roles/roles';
import type { Role } from '../core/mosque/roles/roles';
import { isAfter, isPrinted, splitLines } from '../core/mosque/sheet/cells';
import type { ShortFast } from '../core/mosque/tableChecks';
import { formatDayAndYear, formatOffset, isolate } from '../i18n/format';
import { strings } from '../i18n/language';
import { present } from '../i18n/present';
import { slotName } from './congregationText';
import { columnName } from './tableText';

const LONGEST_QUOTE = 160;
const LONGEST_HEADING = 40;

const cut = (text: string, most: number): string =>
  text.length > most ? `${text.slice(0, most)}…` : text;

export function roleName(role: Role): string {
  const t = strings();
  const slot = slotOf(role);
  if (slot) return slotName(slot);
  if (role === 'maghrib') return t.tableImport.iftar;
  return isStart(role)
    ? columnName(role)
    : t.tableImport[role === 'leftOut' ? role : 'otherSchool'];
}

/** With the hours that the sheet has, since which half of the day is meant depends on its role. */
function firstTimeText({ first }: SheetColumn): string {
  if (isAfter(first)) return formatOffset(first.after) ?? '0';
  if (!isPrinted(first)) return '–';
  const minutes = Math.floor(first.minutes);
  return `${Math.floor(minutes / 60)}:${`${minutes % 60}`.padStart(2, '0')}`;
}

/** "Fajr Begins · 5:34" */
export function columnText(column: SheetColumn): string {
  const t = strings();
  const heading = column.heading
    ? isolate(cut(column.heading, LONGEST_HEADING))
    : t.tableImport.noHeading;
  return t.facts([heading, firstTimeText(column)]);
}

export const lineOf = (text: string, line: number): string => splitLines(text)[line - 1] ?? '';

export function quotedLine(text: string, line: number): string {
  return strings().tableProblem.line(line, isolate(cut(lineOf(text, line), LONGEST_QUOTE)));
}

/** What could cost a fast, or is not what the sheet seems to give. */
export function warningsOf({ days }: ReadTable, today: CalendarDay, short?: ShortFast): string[] {
  const { tableImport: t, tableProblem } = strings();
  const dates = datesOf(days);
  if (dates.length === 0) return [t.nothingLeft];
  const [gaps, lacking] = [missingDays(dates), daysLacking(days)];
  const lack = (column: 'sehriEnd' | 'maghrib'): string | undefined => {
    const [first] = lacking[column];
    if (!first) return undefined;
    const { length } = lacking[column];
    if (length === dates.length) return column === 'maghrib' ? t.noIftar : t.noSehri;
    return t.daysWithout(roleName(column), length, formatDayAndYear(first));
  };
  return present(
    dates.every((date) => date < today) && t.isOver,
    short && tableProblem.shortFast(short.minutes, formatDayAndYear(short.date)),
    lack('sehriEnd'),
    lack('maghrib'),
    gaps && t.missingDays(gaps.count, formatDayAndYear(gaps.first)),
  );
}

/** The sheet's times that are not in the table, but for whole columns. */
export function omissionsOf({ omitted, unreadLines }: ReadTable, text: string): string[] {
  const t = strings().tableImport;
  const roles = [...new Set(omitted.map(({ role }) => role))];
  const [line] = unreadLines;
  return present(
    ...roles.map((role) => {
      const dates = omitted.filter((each) => each.role === role).map(({ date }) => date);
      return t.timesLeftOut(roleName(role), dates.length, formatDayAndYear(dates[0] as string));
    }),
    line && t.linesLeftOut(unreadLines.length, quotedLine(text, line)),
  );
}
