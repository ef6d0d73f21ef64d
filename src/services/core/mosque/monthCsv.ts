// The app's own CSV. Its headings are English in every language, so that any copy of the app reads it.
import type { CalendarDay } from '../basics/calendarDay';
import { SLOTS } from '../times/slots';
import type { Slot } from '../times/slots';
import { COLUMNS } from '../times/tableDay';
import type { Column, TableDays } from '../times/tableDay';
import { datesOf } from './mosqueTable';
import { congregationOf } from './roles/roles';
import type { Role } from './roles/roles';

/** "Jumuah 2" */
const titled = (name: string): string =>
  name.charAt(0).toUpperCase() + name.slice(1).replace(/\d/, ' $&');
const startHeading = (column: Column): string =>
  column === 'sehriEnd' ? 'Sehri ends' : titled(column);
const congregationHeading = (slot: Slot): string => `${titled(slot)} congregation`;

const ROLE_BY_HEADING = new Map<string, Role>([
  ...COLUMNS.map((column) => [startHeading(column), column] as const),
  ...SLOTS.map((slot) => [congregationHeading(slot), congregationOf(slot)] as const),
]);
const DATE_HEADING = 'Gregorian date';

export function columnsOf(days: TableDays): { starts: Column[]; slots: Slot[] } {
  const rows = Object.values(days);
  return {
    starts: COLUMNS.filter((column) => rows.some((day) => day[column])),
    slots: SLOTS.filter((slot) => rows.some((day) => day.congregation?.[slot])),
  };
}

export function writeCsv(days: TableDays): string {
  const { starts, slots } = columnsOf(days);
  const row = (date: CalendarDay): (string | undefined)[] => [
    date,
    ...starts.map((column) => days[date]?.[column]),
    ...slots.map((slot) => days[date]?.congregation?.[slot]),
  ];
  const headings = [DATE_HEADING, ...starts.map(startHeading), ...slots.map(congregationHeading)];
  return [headings, ...datesOf(days).map(row)].map((cells) => `${cells.join()}\r\n`).join('');
}

/** The role of each column after the date, if the headings are those that `writeCsv` gives. */
export function ownRoles([first, ...others]: string[]): Role[] {
  const roles = others.flatMap((heading) => ROLE_BY_HEADING.get(heading) ?? []);
  return first === DATE_HEADING && roles.length === others.length ? roles : [];
}
