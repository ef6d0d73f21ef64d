// What follows a delivery, a tap, Stop or Snooze, whether or not a screen is open.
import { wakes } from '../core/alarms/notices';
import type { Alert } from '../core/alarms/notices';
import { canSnoozeAt } from '../core/alarms/repeats';
import { answered, repeatsUnderWay } from '../core/alarms/ringLog';
import type { Answer } from '../core/alarms/ringLog';
import type { NoticeEvent, SystemNotice } from '../device/notifications/noticeTypes';
import { notifications } from '../device/notifications/notifications';
import { strings } from '../i18n/language';
import { openLink } from '../navigation/links';
import { rings } from '../storage/records/rings';
import { alarmStatus, alertsIn } from './status';
import { noteDelivery, syncAlarms } from './sync';

function noteAnswer(alerts: Alert[], given: Answer): void {
  const waking = alerts.filter((alert) => wakes(alert) && alert.kind !== 'test');
  if (waking.length > 0) {
    rings.update((log) => waking.reduce((sofar, alert) => answered(sofar, alert, given), log));
  }
  alarmStatus.setState({ ringing: undefined, again: undefined });
}

async function answer(notice: SystemNotice, given: Answer): Promise<void> {
  noteAnswer(notice.alerts, given);
  await notifications.withdraw(notice.id).catch(() => undefined);
  await syncAlarms();
}

export function stopRing(notice: SystemNotice): Promise<void> {
  return answer(notice, { state: 'stopped' });
}

/** "I'm up", between rings. An alarm that has yet to ring stays set, even in a repeat's notice. */
export function stopRepeats(): Promise<void> {
  const held = alertsIn(alarmStatus.getState().pending);
  noteAnswer(repeatsUnderWay(held, rings.get()), { state: 'stopped' });
  return syncAlarms();
}

export function canSnooze(notice: SystemNotice): boolean {
  return canSnoozeAt(Date.now(), notice);
}

export async function snoozeRing(notice: SystemNotice): Promise<void> {
  if (canSnooze(notice)) return answer(notice, { state: 'snoozed', snoozedAt: Date.now() });

  // A notification's button outlasts the last chance, and nobody may doze off trusting it.
  await stopRing(notice);
  if (Date.now() >= notice.staleAt) return;
  const warning = {
    id: 'no-snooze',
    body: strings().notice.noSnooze,
    kind: 'repeat',
    sound: 'chime',
  } as const;
  await notifications.show({ ...notice, ...warning, at: Date.now() }).catch(() => undefined);
}

export async function handleNoticeEvent(event: NoticeEvent): Promise<void> {
  if (event.type === 'changed') return syncAlarms();
  const { type, notice } = event;
  if (type === 'snoozed') return snoozeRing(notice);
  noteDelivery(notice);
  if (type === 'opened') openLink(notice.link);
  return type === 'delivered' || type === 'ranOut' ? syncAlarms() : stopRing(notice);
}
