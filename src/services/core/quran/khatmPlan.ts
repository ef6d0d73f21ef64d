// A reading of the Quran to its end. It is kept in ayat, and planned in the pages of a print.
import { addDays, daysBetween } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import type { HijriOptions } from '../calendar/hijri';
import { ramadanFor, ramadanOf } from '../fasts/ramadan';
import { firstOnPage, juzOf, lastOnPage, pageOf } from './prints';
import { AYAH_COUNT, refOf } from './quranOutline';
import type { Outline, Parts } from './quranOutline';

/** A date, or the end of a Hijri year's Ramadan, which moves with the user's calendar. */
export type Goal = { finishBy?: CalendarDay; ramadan?: number };

export type Khatm = Goal & {
  /** The id of the ayah to read next. */
  at: number;
  startedOn?: CalendarDay;
  /** The day on which it last moved, and where it stood as that day began. */
  movedOn?: CalendarDay;
  dayBeganAt?: number;
};

/** `pagesLeft` counts the one being read: to the end of today's pages, or if late, of the Quran. */
export type Share =
  | { state: 'open' | 'read'; firstPage: number; lastPage: number; pagesLeft: number }
  | { state: 'late'; pagesLeft: number };

/** The Hijri year of the Ramadan that still has a day to read in. */
export function comingRamadan(today: CalendarDay, calendar: HijriOptions): number {
  return ramadanFor(addDays(today, 1), calendar).year;
}

export function lastDayOf(goal: Goal, today: CalendarDay, calendar: HijriOptions): CalendarDay {
  if (goal.finishBy) return goal.finishBy;
  return addDays(ramadanOf(goal.ramadan ?? comingRamadan(today, calendar), calendar).eid, -1);
}

function dayBeganAt(khatm: Khatm, today: CalendarDay): number {
  return khatm.movedOn === today ? (khatm.dayBeganAt ?? khatm.at) : khatm.at;
}

export function movedTo(khatm: Khatm, at: number, today: CalendarDay): Khatm {
  return { ...khatm, at, movedOn: today, dayBeganAt: dayBeganAt(khatm, today) };
}

/** A position that is set back by hand takes today's pages back with it. */
export function setTo(khatm: Khatm, at: number, today: CalendarDay): Khatm {
  return { ...movedTo(khatm, at, today), dayBeganAt: Math.min(at, dayBeganAt(khatm, today)) };
}

/** The same number for each day that is left, rounded up. `lastDay` must not have passed. */
export function pagesADay(
  print: Parts,
  from: number,
  today: CalendarDay,
  lastDay: CalendarDay,
): number {
  const pages = print.pageStarts.length - pageOf(print, from) + 1;
  return Math.ceil(pages / (daysBetween(today, lastDay) + 1));
}

/** Today's share of what was left this morning, so that reading does not move its end. */
export function todaysShare(
  print: Parts,
  khatm: Khatm,
  today: CalendarDay,
  lastDay: CalendarDay,
): Share {
  const { at } = khatm;
  const page = pageOf(print, at);
  if (today > lastDay) return { state: 'late', pagesLeft: print.pageStarts.length - page + 1 };

  const from = dayBeganAt(khatm, today);
  const firstPage = pageOf(print, from);
  const lastPage = firstPage + pagesADay(print, from, today, lastDay) - 1;
  // A list of ayat stops with the last at its top. A page of one ayah has then only been opened.
  const isAtItsEnd =
    at === lastOnPage(print, lastPage) && at !== firstOnPage(print, lastPage) && at < AYAH_COUNT;
  const pagesLeft = isAtItsEnd ? 0 : Math.max(0, lastPage - page + 1);
  return { state: pagesLeft > 0 ? 'open' : 'read', firstPage, lastPage, pagesLeft };
}

/** Whether a move is reading: within a surah, on into the next, or by one page either way. */
export function isReadingOn(outline: Outline, from: number, to: number): boolean {
  const [start, end] = [refOf(outline, from), refOf(outline, to)];
  if (end.surah === start.surah || (end.surah === start.surah + 1 && end.ayah === 1)) return true;
  return Math.abs(pageOf(outline, to) - pageOf(outline, from)) <= 1;
}

/** How much lies before an ayah, in juz: 1.5 is half way through the second. */
export function juzRead(print: Parts, id: number): number {
  const juz = juzOf(print, id);
  const [first = 1, next = AYAH_COUNT] = print.juzStarts.slice(juz - 1);
  return juz - 1 + (id - first) / (next - first);
}
