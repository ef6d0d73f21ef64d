// Writes iCalendar (RFC 5545). Times are in UTC, so that no reader needs a zone's rules.
import { MINUTE } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';
import { oneLine } from '../basics/plainText';

export type CalendarEvent = {
  /** A calendar replaces the event that it already has under this id. */
  id: string;
  at: Instant;
  title: string;
  place: string;
  notes: string[];
  /** Without one, the event is withdrawn. */
  alertMinutesBefore?: number;
};

const LINE_BYTES = 75;

const stamp = (at: Instant): string => new Date(at).toISOString().replace(/[-:]|\.\d+/g, '');
const text = (value: string): string => oneLine(value).replace(/[\\;,]/g, '\\$&');

function fold(line: string): string {
  let folded = '';
  let bytes = 0;
  for (const character of line) {
    const size = encodeURI(character).replace(/%../g, '.').length;
    if (bytes + size > LINE_BYTES) [folded, bytes] = [`${folded}\r\n `, 1];
    folded += character;
    bytes += size;
  }
  return folded;
}

function eventLines(event: CalendarEvent, now: Instant): string[] {
  const { id, at, title, place, notes, alertMinutesBefore } = event;
  const alert = [
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${text(title)}`,
    `TRIGGER:-PT${alertMinutesBefore}M`,
    'END:VALARM',
  ];
  return [
    'BEGIN:VEVENT',
    `UID:${id}`,
    // A later file must have a higher number to replace an earlier one.
    `SEQUENCE:${Math.floor(now / MINUTE)}`,
    `DTSTAMP:${stamp(now)}`,
    `LAST-MODIFIED:${stamp(now)}`,
    `DTSTART:${stamp(at)}`,
    `DTEND:${stamp(at + MINUTE)}`,
    `SUMMARY:${text(title)}`,
    `LOCATION:${text(place)}`,
    `DESCRIPTION:${notes.map(text).join('\\n')}`,
    'TRANSP:TRANSPARENT',
    ...(alertMinutesBefore === undefined ? ['STATUS:CANCELLED'] : ['STATUS:CONFIRMED', ...alert]),
    'END:VEVENT',
  ];
}

export function calendarFile(name: string, events: CalendarEvent[], now: Instant): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Ramadan Prayer Time//EN',
    'METHOD:PUBLISH',
    `X-WR-CALNAME:${text(name)}`,
    ...events.flatMap((event) => eventLines(event, now)),
    'END:VCALENDAR',
    '',
  ]
    .map(fold)
    .join('\r\n');
}
