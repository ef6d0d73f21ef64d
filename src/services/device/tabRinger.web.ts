// A browser has no alarm service, so the open tab rings by itself.
import { createStore } from 'zustand/vanilla';
import type { SystemNotice } from './noticeTypes';
import { playSound } from './playSound';
import { SEHRI_RING_TIME } from './ringTime';

export const ringing = createStore<{ notice?: SystemNotice }>(() => ({}));

let silence: (() => void) | undefined;

export function stopRinging(): void {
  silence?.();
  silence = undefined;
  ringing.setState({ notice: undefined });
}

function showOutsideTab({ id, title, body, sound }: SystemNotice): Notification | undefined {
  // A page that has never been tapped may not play, so the system's sound stands in.
  const silent = sound === 'silent' || navigator.userActivation?.hasBeenActive;
  try {
    return Object.assign(new Notification(title, { body, tag: id, silent }), {
      onclick: stopRinging,
    });
  } catch {
    // Phones' browsers refuse this. The page's own banner and sound remain.
    return undefined;
  }
}

export function ring(notice: SystemNotice): void {
  // Nothing cuts off the alarm that wakes the user.
  if (ringing.getState().notice?.sound === 'sehri' && notice.sound !== 'sehri') {
    showOutsideTab(notice);
    return;
  }
  stopRinging();
  const shown = showOutsideTab(notice);
  const stopSound = notice.sound === 'silent' ? undefined : playSound(notice.sound, () => {});
  const limit = setTimeout(stopRinging, SEHRI_RING_TIME);
  silence = () => {
    clearTimeout(limit);
    stopSound?.();
    shown?.close();
  };
  ringing.setState({ notice });
}
