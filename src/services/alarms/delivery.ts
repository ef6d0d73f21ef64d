import type { PendingNotice } from '../device/noticeTypes';
import { notifications } from '../device/notifications';
import { isTooLate } from './lateness';
import { noteDelivery, syncAlarms } from './sync';

/** Refills the plan. After a restart Android shows all that it missed, so those are withdrawn. */
export async function handleDelivery(notice: PendingNotice): Promise<void> {
  noteDelivery(notice);
  try {
    // The system is asked only about a notice that looks late.
    const obstacles = Date.now() > notice.staleAt ? await notifications.prepare([]) : [];
    if (isTooLate(notice, Date.now(), obstacles)) await notifications.withdraw(notice.id);
  } finally {
    await syncAlarms();
  }
}
