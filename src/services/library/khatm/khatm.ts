// Starts, moves and ends the khatm. Each way of ending it returns its own undo.
import { readingAlarm } from '../../core/alarms/alarms';
import type { CalendarDay } from '../../core/basics/calendarDay';
import { dateIn } from '../../core/basics/zones';
import { movedTo } from '../../core/quran/khatmPlan';
import type { Goal, Khatm } from '../../core/quran/khatmPlan';
import { newId } from '../../storage/newId';
import { alarms, asStored, changeAlarm } from '../../storage/records/alarms';
import { finishedKhatms, khatm } from '../../storage/records/khatm';
import type { FinishedKhatm } from '../../storage/records/khatm';
import { activePlace } from '../../times/almanac';
import { phoneZone, usableZone } from '../../times/phoneZone';
import { settleManner } from '../quran/chosenPrint';

type Undo = () => void;

export const KHATM_REMINDER = readingAlarm('khatm', { clockTime: '21:00' });

/** On the place's clock, or without a place on the phone's. */
function readingDay(): CalendarDay {
  return dateIn(activePlace()?.timezone ?? usableZone(phoneZone.getState()), Date.now());
}

export function isUnderWay(stored: Partial<Khatm>): stored is Khatm {
  return stored.at !== undefined;
}

/** Changes the khatm that is under way, or starts one. */
export function planKhatm(at: number, { finishBy, ramadan }: Goal): void {
  const today = readingDay();
  settleManner();
  khatm.update((stored) => ({
    ...(isUnderWay(stored) ? movedTo(stored, at, today) : { at, startedOn: today }),
    finishBy,
    ramadan,
  }));
}

export function moveKhatm(at: number): void {
  const today = readingDay();
  khatm.update((stored) => (isUnderWay(stored) ? movedTo(stored, at, today) : stored));
}

/** Its reminder stops with it. */
export function deleteKhatm(): Undo {
  const before = khatm.get();
  const wasReminding = asStored(alarms.get(), KHATM_REMINDER).enabled;
  khatm.update(() => ({}));
  if (wasReminding) changeAlarm(KHATM_REMINDER, { enabled: false });
  return () => {
    khatm.update((stored) => (isUnderWay(stored) ? stored : before));
    if (wasReminding) changeAlarm(KHATM_REMINDER, { enabled: true });
  };
}

function listFinished(finished: FinishedKhatm): void {
  finishedKhatms.update((all) => [
    ...all.filter(({ finishedOn }) => finishedOn > finished.finishedOn),
    finished,
    ...all.filter(({ finishedOn }) => finishedOn <= finished.finishedOn),
  ]);
}

export function deleteFinished(finished: FinishedKhatm): Undo {
  finishedKhatms.update((all) => all.filter(({ id }) => id !== finished.id));
  return () => listFinished(finished);
}

export function finishKhatm(): Undo {
  const finished = { id: newId(), startedOn: khatm.get().startedOn, finishedOn: readingDay() };
  listFinished(finished);
  const reopen = deleteKhatm();
  return () => {
    deleteFinished(finished);
    reopen();
  };
}
