// Starts, moves and ends the khatm. Each way of ending it returns its own undo.
import { readingAlarm } from '../../core/alarms/alarms';
import type { CalendarDay } from '../../core/basics/calendarDay';
import { dateIn } from '../../core/basics/zones';
import { lastDayOf, movedTo, setTo, todaysShare } from '../../core/quran/khatmPlan';
import type { Goal, Khatm } from '../../core/quran/khatmPlan';
import type { PrintedOutline } from '../../core/quran/prints';
import type { Parts } from '../../core/quran/quranOutline';
import { newId } from '../../storage/newId';
import { setFields } from '../../storage/record';
import { alarmOptions } from '../../storage/records/alarmOptions';
import { alarms, asStored, changeAlarm } from '../../storage/records/alarms';
import { finishedKhatms, khatm } from '../../storage/records/khatm';
import type { FinishedKhatm } from '../../storage/records/khatm';
import { reader } from '../../storage/records/reader';
import { activePlace, hijriOptions } from '../../times/almanac';
import { phoneZone, usableZone } from '../../times/phoneZone';
import { chosen, settleManner } from '../quran/chosenPrint';

type Undo = () => void;

export const KHATM_REMINDER = readingAlarm('khatm', { clockTime: '21:00' });

/** On the place's clock, or without a place on the phone's. */
function readingDay(): CalendarDay {
  return dateIn(activePlace()?.timezone ?? usableZone(phoneZone.getState()), Date.now());
}

export function isUnderWay(stored: Partial<Khatm>): stored is Khatm {
  return stored.at !== undefined;
}

/** The alarms are planned without the Quran's pages, so they are told of a day that is read. */
function store(print: Parts, moved: Khatm, today: CalendarDay): void {
  const { state } = todaysShare(print, moved, today, lastDayOf(moved, today, hijriOptions()));
  const khatmReadOn = state === 'read' ? today : undefined;
  khatm.update(() => moved);
  if (khatmReadOn !== alarmOptions.get().khatmReadOn) setFields(alarmOptions, { khatmReadOn });
}

/** Changes the khatm that is under way, or starts one. Its print becomes the reader's. */
export function planKhatm(outline: PrintedOutline, at: number, { finishBy, ramadan }: Goal): void {
  const [stored, today] = [khatm.get(), readingDay()];
  settleManner();
  if (outline.prints && outline.print !== chosen('print'))
    setFields(reader, { print: outline.print });
  const placed = isUnderWay(stored) ? setTo(stored, at, today) : { at, startedOn: today };
  store(outline, { ...placed, finishBy, ramadan }, today);
}

export function moveKhatm(print: Parts, at: number): void {
  const [stored, today] = [khatm.get(), readingDay()];
  if (isUnderWay(stored)) store(print, movedTo(stored, at, today), today);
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
