import { MAX_NOTICES, wakes } from '../core/alarms/notices';
import { SECOND } from '../core/basics/calendarDay';
import type { SystemNotice } from '../device/notifications/noticeTypes';
import { notifications } from '../device/notifications/notifications';
import type { Wanted } from './plan';

/**
 * Set again just as it fires, a notice could be lost or ring twice. On Android the greater risk is
 * that it is listed and not armed, as after a force stop.
 */
const IMMINENT = notifications.system === 'android' ? 0 : 5 * SECOND;

export function isAmong(notices: SystemNotice[], { id, at }: SystemNotice): boolean {
  return notices.some((other) => other.id === id && other.at === at);
}

/** One refusal must not cost the rest. Reading the list back reports it. */
const attempt = (step: Promise<void>): Promise<void> => step.catch(() => undefined);

/**
 * The process can die at any step, so this sets before it cancels, most important first, and
 * makes room for one notice at a time.
 */
export async function applyPlan(pending: SystemNotice[], wanted: Wanted): Promise<void> {
  const wantedIds = new Set([...wanted.toSet, ...wanted.untouched].map(({ id }) => id));
  const spare = pending
    .filter(({ id }) => !wantedIds.has(id))
    .sort((a, b) => Number(wakes(a)) - Number(wakes(b)) || b.at - a.at);
  let room = MAX_NOTICES - pending.length;

  // A listed notice may not be armed (Android) or may keep an old zone (iOS), so all are set anew.
  for (const notice of wanted.toSet) {
    if (notice.at <= Date.now() + (isAmong(pending, notice) ? IMMINENT : 0)) continue;
    if (!pending.some(({ id }) => id === notice.id) && room-- <= 0) {
      const yielding = spare.shift();
      if (!yielding) continue;
      await attempt(notifications.cancel(yielding.id));
    }
    await attempt(notifications.schedule(notice));
  }
  await Promise.all(spare.map(({ id }) => attempt(notifications.cancel(id))));
}
