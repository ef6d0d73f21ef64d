import { HOUR } from '../core/calendarDay';
import { notifications } from '../device/notifications';
import type { PendingNotice } from '../device/types';
import { noteDelivery, syncAlarms } from './sync';

/** How late Android may deliver when it is not allowed to be exact. */
const INEXACT_DELAY = HOUR;

async function isTooLate({ at, staleAt }: PendingNotice): Promise<boolean> {
  const now = Date.now();
  if (now <= staleAt) return false;
  if (now > at + INEXACT_DELAY) return true;
  const obstacles = await notifications.prepare([]);
  return !obstacles.some(({ kind }) => kind === 'inexact');
}

/** Refills the plan. After a restart Android shows all that it missed, so those are withdrawn. */
export async function handleDelivery(notice: PendingNotice): Promise<void> {
  noteDelivery(notice);
  try {
    if (await isTooLate(notice)) await notifications.withdraw(notice.id);
  } finally {
    await syncAlarms();
  }
}
