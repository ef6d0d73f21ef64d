// A khatm as the form holds it: its position is typed, as a page, a juz, or a surah and its ayah.
import { addDays, daysBetween } from '../../services/core/basics/calendarDay';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { wholeNumberIn } from '../../services/core/basics/wholeNumber';
import type { HijriOptions } from '../../services/core/calendar/hijri';
import { comingRamadan, lastDayOf } from '../../services/core/quran/khatmPlan';
import type { Goal, Khatm } from '../../services/core/quran/khatmPlan';
import { inPrint } from '../../services/core/quran/prints';
import type { Print, PrintedOutline } from '../../services/core/quran/prints';
import { SURAH_COUNT, idOf, partOf, refOf, surahOf } from '../../services/core/quran/quranOutline';
import type { Outline } from '../../services/core/quran/quranOutline';

export const UNITS = ['page', 'juz', 'ayah'] as const;
export const GOALS = ['ramadan', 'date'] as const;

const USUAL_DAYS = 30;
/** A Ramadan that ends later than this is not what a new khatm is for. */
const RAMADAN_IS_NEAR = 90;

export type TypedPosition = {
  unit: (typeof UNITS)[number];
  /** Of the page, the juz or the surah. */
  number: string;
  ayah: string;
  /** The ayah that the fields were filled from. It stands while they name its page or juz. */
  filledFrom: number;
};

export type Draft = TypedPosition & {
  print: Print;
  goal: (typeof GOALS)[number];
  date: CalendarDay;
};

/** An ayah's id, or the field at fault and the most that it takes. */
export type Reading = { id: number } | { field: 'number' | 'ayah'; most: number };

const startsOf = (outline: Outline, unit: 'page' | 'juz'): number[] =>
  unit === 'page' ? outline.pageStarts : outline.juzStarts;

export function typedAs(unit: Draft['unit'], outline: Outline, id: number): TypedPosition {
  const { surah, ayah } = refOf(outline, id);
  const number = unit === 'ayah' ? surah : partOf(startsOf(outline, unit), id);
  return { unit, number: `${number}`, ayah: `${ayah}`, filledFrom: id };
}

export function readPosition(outline: Outline, typed: TypedPosition): Reading {
  if (typed.unit === 'ayah') {
    const surah = wholeNumberIn(typed.number, 1, SURAH_COUNT);
    if (!surah) return { field: 'number', most: SURAH_COUNT };
    const { ayahCount } = surahOf(outline, surah);
    const ayah = wholeNumberIn(typed.ayah, 1, ayahCount);
    return ayah ? { id: idOf(outline, { surah, ayah }) } : { field: 'ayah', most: ayahCount };
  }
  const starts = startsOf(outline, typed.unit);
  const part = wholeNumberIn(typed.number, 1, starts.length);
  const start = part && starts[part - 1];
  if (!start) return { field: 'number', most: starts.length };
  return { id: partOf(starts, typed.filledFrom) === part ? typed.filledFrom : start };
}

/** A number that the user typed is from their own copy, and stays. One filled in keeps its ayah. */
export function inOtherPrint(outline: Outline, typed: TypedPosition, print: Print): Partial<Draft> {
  const reading = readPosition(outline, typed);
  const isFilledIn = 'id' in reading && reading.id === typed.filledFrom;
  return { print, ...(isFilledIn && typedAs(typed.unit, inPrint(outline, print), reading.id)) };
}

export function toDraft(
  khatm: Khatm | undefined,
  outline: PrintedOutline,
  today: CalendarDay,
  calendar: HijriOptions,
): Draft {
  const position = { ...typedAs('page', outline, khatm?.at ?? 1), print: outline.print };
  const date = lastDayOf(khatm ?? {}, today, calendar);
  if (khatm)
    return { ...position, date, goal: khatm.finishBy || date < today ? 'date' : 'ramadan' };
  const goal = daysBetween(today, date) < RAMADAN_IS_NEAR ? 'ramadan' : 'date';
  return { ...position, goal, date: addDays(today, USUAL_DAYS - 1) };
}

export function goalOf({ goal, date }: Draft, today: CalendarDay, calendar: HijriOptions): Goal {
  return goal === 'date' ? { finishBy: date } : { ramadan: comingRamadan(today, calendar) };
}
