import { isReminder } from '../core/alarms/notices';
import { isAudible } from '../core/alarms/sounds';
import { MINUTE, SECOND } from '../core/basics/calendarDay';
import type { SystemNotice } from '../device/notifications/noticeTypes';
import { notifications } from '../device/notifications/notifications';
import { alarmStatus, silencerOf } from './status';

/** The longest sound that an iPhone gives a notice. */
const IOS_SOUND_TIME = 30 * SECOND;

/** A reminder's chime only dips what is playing. */
const silencesPlayback = (notice: SystemNotice): boolean =>
  isAudible(notice.sound) && !isReminder(notice);

/** An iPhone tells a hidden app of no delivery, but runs its timers for as long as it plays. */
function onDue(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  function look(): void {
    clearTimeout(timer);
    const now = Date.now();
    if (dueAt <= now && now < dueAt + IOS_SOUND_TIME) listener();
    const { pending, obstacles } = alarmStatus.getState();
    const next = pending.find(
      (notice) =>
        notice.at > now && silencesPlayback(notice) && !silencerOf(notice.sound, obstacles),
    );
    dueAt = next?.at ?? Infinity;
    // One long timer would not keep to the clock through a suspension.
    timer = setTimeout(look, Math.min(dueAt - now, MINUTE));
  }
  look();
  const unsubscribe = alarmStatus.subscribe(look);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** For what must fall silent for an alarm or the azan, in view or not. Returns how to stop. */
export function onRing(listener: () => void): () => void {
  const stops = [notifications.onDelivery((notice) => silencesPlayback(notice) && listener())];
  if (notifications.system === 'ios') stops.push(onDue(listener));
  return () => stops.forEach((stop) => stop());
}
