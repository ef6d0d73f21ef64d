import type { CalendarDay } from '../core/basics/calendarDay';
import type { Run } from '../core/fasts/marks';
import type { OwnFast } from '../core/fasts/ownFast';
import { formatDay } from '../i18n/format';
import { strings } from '../i18n/language';

/** "Fast 6 · Sat 13 Feb", or "Make-up fast · Mon 5 Apr" */
export function fastTitle({ number, reason, date }: OwnFast): string {
  const t = strings();
  if (reason === undefined) return t.today.fastOn(number, formatDay(date));
  const { makeUp, voluntary } = t.fasts.markings;
  const names = { ...t.fasts.habits, mondayThursday: voluntary, voluntary, makeUp, madeUp: makeUp };
  return t.facts([names[reason], formatDay(date)]);
}

export function formatRun(
  { first, last }: Run,
  format: (date: CalendarDay) => string = formatDay,
): string {
  return first === last ? format(first) : strings().calendar.span(formatDay(first), format(last));
}
