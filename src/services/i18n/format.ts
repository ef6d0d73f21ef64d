// Written without Intl, which is unreliable in Hermes.
import { DAY, HOUR, MINUTE, SECOND, daysBetween, toDayNumber } from '../core/basics/calendarDay';
import type { CalendarDay, Instant } from '../core/basics/calendarDay';
import type { Point } from '../core/basics/geography';
import { oneLine } from '../core/basics/plainText';
import { dateIn, zoneOffset } from '../core/basics/zones';
import type { HijriDate } from '../core/calendar/hijri';
import type { DayTime } from '../core/times/types';
import { isRightToLeft, language, strings } from './language';

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatTime(at: Instant, zone: string, clock24: boolean): string {
  const wallClock = new Date(at + zoneOffset(zone, at));
  const hours = wallClock.getUTCHours();
  const minutes = twoDigits(wallClock.getUTCMinutes());
  if (clock24) return `${twoDigits(hours)}:${minutes}`;
  const time = strings().time12(`${hours % 12 || 12}:${minutes}`, hours < 12);
  // Urdu writes AM and PM in Latin letters, which would drift from their time.
  return /[A-Z]/.test(time) ? leftToRight(time) : time;
}

/** The phone's reading of a place's time, with its weekday if that is another. */
export function formatPhoneTime(
  at: Instant,
  zone: string,
  phoneZone: string,
  clock24: boolean,
): string {
  const t = strings();
  const [time, date] = [formatTime(at, phoneZone, clock24), dateIn(phoneZone, at)];
  if (date === dateIn(zone, at)) return time;
  return t.timeOnDay(partsOf(date, t.shortWeekdays, t.shortMonths)[0], time);
}

export function formatMarkedTime(
  { at, estimated }: DayTime,
  zone: string,
  clock24: boolean,
): string {
  const time = formatTime(at, zone, clock24);
  return estimated ? strings().markedEstimate(time) : time;
}

function partsOf(
  date: CalendarDay,
  weekdays: string[],
  months: string[],
): [weekday: string, day: number, month: string, year: number] {
  const midnight = new Date(toDayNumber(date) * DAY);
  return [
    weekdays[midnight.getUTCDay()] ?? '',
    midnight.getUTCDate(),
    months[midnight.getUTCMonth()] ?? '',
    midnight.getUTCFullYear(),
  ];
}

/** "Mon 8 Feb" */
export function formatDay(date: CalendarDay): string {
  const t = strings();
  const [weekday, day, month] = partsOf(date, t.shortWeekdays, t.shortMonths);
  return t.day(weekday, day, month);
}

/** "Mon 8 Feb 2027" */
export function formatDayAndYear(date: CalendarDay): string {
  const t = strings();
  return t.dayAndYear(...partsOf(date, t.shortWeekdays, t.shortMonths));
}

/** "Monday 8 February 2027" */
export function formatFullDate(date: CalendarDay): string {
  const t = strings();
  return t.fullDate(...partsOf(date, t.weekdays, t.months));
}

/** Beyond this, a date without its year could be taken for the wrong one. */
const NEAR_DAYS = 180;

/** "today", "tomorrow" or the date, for the day on which `at` falls in the zone. */
export function formatRelativeDay(at: Instant, now: Instant, zone: string): string {
  const date = dateIn(zone, at);
  const daysAhead = daysBetween(dateIn(zone, now), date);
  return (
    strings().nearDays[daysAhead] ??
    (daysAhead > NEAR_DAYS ? formatDayAndYear(date) : formatDay(date))
  );
}

export function formatHijri({ year, month, day }: HijriDate): string {
  const t = strings();
  return t.hijriDate(day, t.hijriMonths[month - 1] ?? '', year);
}

export function formatSigned(value: number): string {
  return value === 0 ? '0' : leftToRight(value < 0 ? `−${-value}` : `+${value}`);
}

export function formatZoneName(zone: string): string {
  return leftToRight(zone.replaceAll('_', ' '));
}

/** "UTC+5:30" */
export function formatUtcOffset(zone: string, at: Instant): string {
  const offset = Math.round(zoneOffset(zone, at) / MINUTE);
  const minutes = Math.abs(offset) % 60;
  const size = `${Math.floor(Math.abs(offset) / 60)}${minutes ? `:${twoDigits(minutes)}` : ''}`;
  return offset === 0 ? 'UTC' : leftToRight(`UTC${offset < 0 ? '−' : '+'}${size}`);
}

/** "Asia/Kolkata (UTC+5:30)" */
export function formatZone(zone: string, at: Instant): string {
  const offset = formatUtcOffset(zone, at);
  return zone === offset ? zone : strings().zoneWithOffset(formatZoneName(zone), offset);
}

export function formatPoint({ lat, lon }: Point): string {
  return `${Number(lat.toFixed(4))}, ${Number(lon.toFixed(4))}`;
}

export type Duration = { days: number; hours: number; minutes: number; seconds: number };

export function splitDuration(milliseconds: number): Duration {
  const left = Math.max(0, milliseconds);
  return {
    days: Math.floor(left / DAY),
    hours: Math.floor((left % DAY) / HOUR),
    minutes: Math.floor((left % HOUR) / MINUTE),
    seconds: Math.floor((left % MINUTE) / SECOND),
  };
}

/** A browser takes a line's direction from its first letter, even one that is isolated. */
const RIGHT_TO_LEFT = '\u200f';

/** No line then ends between a number and the word that follows it. */
export function numbersKept(text: string): string {
  return text.replace(/(\d) (?!·)/g, '$1\u00a0');
}

/** For text that is not the app's own: it keeps its digits, and cannot reorder what is around it. */
export function isolate(text: string): string {
  const line = oneLine(text);
  // With no letter to go by, as in coordinates, the mark reads it from the left.
  if (isRightToLeft()) return `${RIGHT_TO_LEFT}\u2068${line}\u2069`;
  const hasDigitsToKeep = language.getState().digits !== undefined && /[0-9]/.test(line);
  return hasDigitsToKeep || /[\u0590-\u08ff\ufb1d-\ufefc]/.test(line)
    ? `\u2068${line}\u2069`
    : line;
}

/** Keeps a sign before its number, and a pair in its order, within a right-to-left sentence. */
export function leftToRight(text: string): string {
  return isRightToLeft() ? `${RIGHT_TO_LEFT}\u2066${text}\u2069` : text;
}

/** "7:04:09" */
export function formatCountdown({ days, hours, minutes, seconds }: Duration): string {
  return `${days * 24 + hours}:${twoDigits(minutes)}:${twoDigits(seconds)}`;
}

/** "+5 min", or undefined for no offset. */
export function formatOffset(minutes: number | undefined): string | undefined {
  return minutes ? strings().offset(formatSigned(minutes)) : undefined;
}
