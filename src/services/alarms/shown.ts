// Notices that the system has delivered, and still shows.
import { wakes } from '../core/alarms/notices';
import { CLOCK_NUDGE, findRung } from '../core/alarms/ringLog';
import type { Entry } from '../core/alarms/ringLog';
import { isWholeAzan } from '../core/alarms/sounds';
import { SECOND } from '../core/basics/calendarDay';
import type { Instant } from '../core/basics/calendarDay';
import type { ShownNotice } from '../device/notifications/noticeTypes';
import { notifications } from '../device/notifications/notifications';
import { RING_TIME, loopTime } from '../device/notifications/ringTime';

const NOTICEABLY_LATE = 15 * SECOND;

function isUntimely(notice: ShownNotice, now: Instant): boolean {
  const isFromTrial = notice.at > now + CLOCK_NUDGE;
  return isFromTrial || (wakes(notice) ? now : notice.shownAt) > notice.staleAt;
}

/** Android counts a loop's time from its delivery, so a late one could outlast sehri. */
function loopsTooLong(notice: ShownNotice): boolean {
  const { at, shownAt, staleAt } = notice;
  const overrun = shownAt + loopTime(at, staleAt) - staleAt;
  return notifications.system === 'android' && wakes(notice) && overrun > NOTICEABLY_LATE;
}

/**
 * After a restart Android shows all that it missed, perhaps before the app listens. This needs no
 * storage, so nothing delays it. It returns all that was shown, as proof of what has rung.
 */
export async function withdrawUntimely(): Promise<ShownNotice[]> {
  const shown = await notifications.shown();
  const now = Date.now();
  const untimely = shown.filter((notice) => isUntimely(notice, now));
  await Promise.allSettled(untimely.map(({ id }) => notifications.withdraw(id)));
  return shown;
}

function isAnswered(notice: ShownNotice, log: Entry[]): boolean {
  const rung = findRung(log, notice.alerts[0]);
  if (rung?.state === 'snoozed') return notice.shownAt <= rung.snoozedAt;
  return rung?.state === 'stopped';
}

function awaitsStop(notice: ShownNotice, now: Instant): boolean {
  if (wakes(notice) || notifications.system === 'browser') return true;
  return isWholeAzan(notice.sound) && now < notice.shownAt + RING_TIME;
}

/** Clears what has been answered, perhaps on one of its repeats, and returns what most needs it. */
export async function findRinging(log: Entry[]): Promise<ShownNotice | undefined> {
  const shown = await notifications.shown();
  const now = Date.now();
  const answered = shown.filter((notice) => wakes(notice) && isAnswered(notice, log));
  const left = shown.filter((notice) => !answered.includes(notice) && !isUntimely(notice, now));
  await Promise.allSettled([
    ...answered.map(({ id }) => notifications.withdraw(id)),
    ...left.filter(loopsTooLong).map((notice) => notifications.show({ ...notice, at: now })),
  ]);
  return left
    .filter((notice) => awaitsStop(notice, now))
    .sort((a, b) => Number(wakes(b)) - Number(wakes(a)) || b.shownAt - a.shownAt)[0];
}
