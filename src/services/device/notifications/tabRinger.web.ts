// A browser has no alarm service, so the open tab rings by itself.
import { wakes } from '../../core/alarms/notices';
import { isAudible } from '../../core/alarms/sounds';
import { playSound } from '../audio/playSound';
import type { NoticeHandler, ShownNotice, SystemNotice } from './noticeTypes';
import { RING_TIME, VIBRATION, loopTime } from './ringTime';

const ringing = new Map<string, { notice: ShownNotice; silence(): void }>();

export function shownNotices(): ShownNotice[] {
  return [...ringing.values()].map(({ notice }) => notice);
}

export function stopRinging(id: string): void {
  ringing.get(id)?.silence();
  ringing.delete(id);
}

function showOutsideTab(notice: ShownNotice, handle: NoticeHandler): Notification | undefined {
  const { id, title, body, isMute = false } = notice;
  // Where the page cannot play, as before its first tap, the system's sound stands in.
  const options = { body, tag: id, silent: !isMute, renotify: isMute };
  const onclick = (): void => {
    window.focus();
    void handle({ type: 'opened', notice });
  };
  try {
    return Object.assign(new Notification(title, options), { onclick });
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
  const isQuiet = !isAudible(sound) || (!wakes(notice) && shownNotices().some(wakes));
  const shown: ShownNotice = { ...notice, shownAt };
  let outside = showOutsideTab(shown, handle);
  const afterSound = (played: boolean): void => {
    if (played) return;
    const mute = { ...shown, isMute: true };
    outside = showOutsideTab(mute, handle);
    ringing.set(id, { notice: mute, silence });
    void handle({ type: 'changed' });
  };
  const stopSound = isQuiet ? undefined : playSound(sound, afterSound);
  // A browser's pattern starts with a vibration, and desktops and Safari have none.
  if (sound === 'vibrate') navigator.vibrate?.(VIBRATION.slice(1));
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
  ringing.set(id, { notice: shown, silence });
}
