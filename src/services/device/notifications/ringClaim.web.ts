// Every open tab has the same plan, and only one of them may ring.
import type { Notice } from '../../core/alarms/notices';
import { SECOND } from '../../core/basics/calendarDay';
import { wait } from '../screen/wait';

/** A tab that was never tapped may not play, and one in view is easiest to stop. */
function handicap(): number {
  if (navigator.userActivation?.hasBeenActive === false) return 2 * SECOND;
  return document.hidden ? SECOND : 0;
}

/** Whether this tab is the one. It keeps the claim for as long as another tab might still ring. */
export async function claimRing({ id, at, staleAt }: Notice): Promise<boolean> {
  // A page served over plain HTTP has no locks, and must still ring.
  if (!isSecureContext) return true;
  if (handicap() > 0) await wait(handicap());
  return new Promise((settle) => {
    void navigator.locks.request(`ring:${id}:${at}`, { ifAvailable: true }, async (lock) => {
      settle(lock !== null);
      if (lock) await wait(staleAt - Date.now());
    });
  });
}
