import { activePlace } from '../almanac';
import { SECOND } from '../core/calendarDay';
import type { Obstacle } from '../device/noticeTypes';
import { notifications } from '../device/notifications';
import { formatTime } from '../i18n/format';
import { strings } from '../i18n/language';
import { phoneZone } from '../phoneZone';
import { settings } from '../storage/records/settings';
import { alarmStatus, forbidsNotices } from './status';
import { syncAlarms } from './sync';
import { GRACE } from './wantedNotices';

export type TestOutcome = 'set' | 'forbidden' | 'failed';

const TEST_DELAY = 10 * SECOND;

/** For when an alarm is turned on. The system prompts only while the user has not decided. */
export async function askPermissionAndSync(): Promise<void> {
  // The sync reports a refusal, whatever its cause.
  await notifications.requestPermission().catch(() => undefined);
  await syncAlarms();
}

/** What a tap on an obstacle's banner does, where anything can be done. */
export function remedyFor(obstacle: Obstacle): (() => Promise<void>) | undefined {
  if (obstacle.kind === 'unasked') return askPermissionAndSync;
  const { openSettings } = notifications;
  return openSettings && (() => openSettings(obstacle));
}

/** Sets a test that rings as the sehri alarm does, by the same route. */
export async function startTestAlarm(): Promise<TestOutcome> {
  const t = strings();
  await askPermissionAndSync();
  if (alarmStatus.getState().obstacles.some(forbidsNotices)) return 'forbidden';

  const at = Date.now() + TEST_DELAY;
  const zone = activePlace()?.timezone ?? phoneZone.getState();
  const time = formatTime(at, zone, settings.get().clock24);
  try {
    await notifications.schedule({
      id: 'test',
      kind: 'test',
      at,
      staleAt: at + GRACE,
      sound: 'sehri',
      title: t.notice.test(time),
      body: t.notice.testBody,
    });
  } catch {
    return 'failed';
  }
  await syncAlarms();
  return 'set';
}
