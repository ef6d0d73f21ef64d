// Times that the user types pass the same checks as a table's.
import type { CalendarDay } from '../basics/calendarDay';
import { plainDigits } from '../basics/plainDigits';
import { COLUMNS } from '../times/tableDay';
import type { Column } from '../times/tableDay';
import { parseTimetable } from './parseTimetable';
import type { ParsedTable, TableContext } from './parseTimetable';

export type TypedDay = { date: CalendarDay; typed: Partial<Record<Column, string>> };

/** A keypad may have no colon, so `510` and `5,10` are times too. */
const TYPED = /^([01]?\d|2[0-3])\s*[:.,h٫]?\s*([0-5]\d)\s*([ap]\.?m\.?)?$/i;

function tidy(typed = ''): string | undefined {
  const [, hour, minute, half = ''] = TYPED.exec(plainDigits(typed).trim()) ?? [];
  return hour && `${hour}:${minute}${half}`;
}

export const isBlank = (typed = ''): boolean => typed.trim() === '';
export const isTypedTime = (typed?: string): boolean => tidy(typed) !== undefined;

export function parseTypedDays(days: TypedDay[], context: TableContext): ParsedTable {
  const lines = [
    ['date', ...COLUMNS.map((column) => (column === 'sehriEnd' ? 'sehri' : column))],
    ...days.map(({ date, typed }) => [date, ...COLUMNS.map((column) => tidy(typed[column]) ?? '')]),
  ];
  return parseTimetable(lines.map((cells) => cells.join('\t')).join('\n'), context);
}
