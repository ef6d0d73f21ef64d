import type { CalendarDay } from '../services/core/basics/calendarDay';
import { lastDayOf, todaysShare } from '../services/core/quran/khatmPlan';
import type { Share } from '../services/core/quran/khatmPlan';
import type { PrintedOutline } from '../services/core/quran/prints';
import { strings } from '../services/i18n/language';
import { finishKhatm, isUnderWay } from '../services/library/khatm/khatm';
import { khatm } from '../services/storage/records/khatm';
import { useHijriOptions, useToday } from './dates';
import { useRecord } from './records';
import { offerUndo } from './undoOffer';

export type KhatmToday = { at: number; lastDay: CalendarDay; share: Share };

/** Undefined while no khatm is under way. */
export function useKhatm(outline: PrintedOutline): KhatmToday | undefined {
  const stored = useRecord(khatm);
  const today = useToday();
  const calendar = useHijriOptions();
  if (!isUnderWay(stored)) return undefined;
  const lastDay = lastDayOf(stored, today, calendar);
  return { at: stored.at, lastDay, share: todaysShare(outline, stored, today, lastDay) };
}

export function finishWithUndo(): void {
  if (!isUnderWay(khatm.get())) return;
  offerUndo({ message: strings().khatm.complete, undo: finishKhatm() });
}
