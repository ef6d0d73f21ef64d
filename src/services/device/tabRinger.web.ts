// A browser has no alarm service, so the open tab rings by itself.
import { wakes } from '../core/notices';
import type { NoticeHandler, ShownNotice, SystemNotice } from './noticeTypes';
import { playSound } from './playSound';
import { RING_TIME, loopTime } from './ringTime';

const ringing = new Map<string, { notice: ShownNotice; silence(): void }>();

export function shownNotices(): ShownNotice[] {
  return [...ringing.values()].map(({ notice }) => notice);
}

export function stopRinging(id: string): void {
  ringing.get(id)?.silence();
  ringing.delete(id);
}

function showOutsideTab(notice: SystemNotice, handle: NoticeHandler): Notification | undefined {
  const { id, title, body, sound } = notice;
  // A page that has never been tapped may not play, so the system's sound stands in.
  const silent = sound === 'silent' || navigator.userActivation?.hasBeenActive;
  const onclick = (): void => {
    window.focus();
    void handle({ type: 'opened', notice });
  };
  try {
    return Object.assign(new Notification(title, { body, tag: id, silent }), { onclick });
  } catch {
    // Phones' browsers refuse this. The page's own sheet and sound remain.
    return undefined;
  }
}

export function ring(notice: SystemNotice, handle: NoticeHandler): void {
  stopRinging(notice.id);
  const { id, sound, staleAt } = notice;
  const shownAt = Date.now();
  // Nothing cuts off the alarm that wakes the user.
  const isQuiet = sound === 'silent' || (!wakes(notice) && shownNotices().some(wakes));
  const stopSound = isQuiet ? undefined : playSound(sound, () => {});
  const outside = showOutsideTab(notice, handle);
  const runOut = (): void => {
    stopRinging(id);
    void handle({ type: 'changed' });
  };
  const limit = setTimeout(runOut, wakes(notice) ? loopTime(shownAt, staleAt) : RING_TIME);
  const silence = (): void => {
    clearTimeout(limit);
    stopSound?.();
    outside?.close();
  };
  ringing.set(id, { notice: { ...notice, shownAt }, silence });
}
