import { ringsForFastsAllYear } from '../core/alarms/alarmQuestion';
import { IFTAR, SEHRI } from '../core/alarms/alarms';
import type { Alarm } from '../core/alarms/alarms';
import { noticeOf } from '../core/alarms/planNotices';
import { SECOND } from '../core/basics/calendarDay';
import type { Instant } from '../core/basics/calendarDay';
import { dateIn } from '../core/basics/zones';
import type { Obstacle } from '../device/notifications/noticeTypes';
import { notifications } from '../device/notifications/notifications';
import { RING_TIME } from '../device/notifications/ringTime';
import { setFields } from '../storage/record';
import { alarmOptions } from '../storage/records/alarmOptions';
import { alarms, asStored, changeAlarm, setOnlyInRamadan } from '../storage/records/alarms';
import { phoneZone, usableZone } from '../times/phoneZone';
import { alarmInputs, overruleDoubt } from './inputs';
import { alarmStatus, forbidsNotices } from './status';
import { syncAlarms } from './sync';
import { worded } from './wording';

export type TestOutcome = 'set' | 'forbidden' | 'failed';

const TEST_DELAY = 10 * SECOND;

/** For when an alarm is turned on. The system prompts only while the user has not decided. */
export async function askPermissionAndSync(): Promise<void> {
  // The sync reports a refusal, whatever its cause.
  await notifications.requestPermission().catch(() => undefined);
  await syncAlarms();
}

export function switchAlarm(alarm: Alarm, enabled: boolean): void {
  changeAlarm(alarm, { enabled });
  if (enabled) void askPermissionAndSync();
}

/** For the page of plans, where nobody means an alarm for every day of the year. */
export function switchForFastDays(alarm: Alarm, enabled: boolean): void {
  if (enabled && alarm.id === SEHRI.id) return wakeForRamadan();
  if (enabled) changeAlarm(alarm, { onlyInRamadan: true });
  switchAlarm(alarm, enabled);
}

/** An iftar alert that is on is left as it is. One that is off follows the switch that they share. */
export function wakeForRamadan(): void {
  if (!asStored(alarms.get(), IFTAR).enabled) changeAlarm(IFTAR, { onlyInRamadan: true });
  changeAlarm(SEHRI, { onlyInRamadan: true });
  switchAlarm(SEHRI, true);
}

export function stopUntilRamadan(): void {
  setOnlyInRamadan(true);
  for (const alarm of alarms.get().filter(ringsForFastsAllYear)) {
    changeAlarm(alarm, { onlyInRamadan: true });
  }
}

/** To resume, give the present: what was passed over then stays so. */
export function beQuietUntil(quietUntil: Instant): void {
  overruleDoubt();
  setFields(alarmOptions, { quietUntil });
}

/** What a tap on an obstacle's banner does, where anything can be done. */
export function remedyFor(obstacle: Obstacle): (() => Promise<void>) | undefined {
  if (obstacle.kind === 'unasked') return askPermissionAndSync;
  const { openSettings } = notifications;
  return openSettings && (() => openSettings(obstacle));
}

/** Sets a test that rings as the sehri alarm does, by the same route. */
export async function startTestAlarm(): Promise<TestOutcome> {
  await askPermissionAndSync();
  if (alarmStatus.getState().obstacles.some(forbidsNotices)) return 'forbidden';

  const inputs = alarmInputs();
  const zone = usableZone(phoneZone.getState(), inputs.almanac?.site.timezone);
  const at = Date.now() + TEST_DELAY;
  const times = { date: dateIn(zone, at), at, eventAt: at, staleAt: at + RING_TIME };
  const test = noticeOf([
    { id: 'test', alarm: 'test', kind: 'test', anchor: 'clock', sound: 'sehri', ...times },
  ]);
  try {
    await notifications.schedule(worded(test, { ...inputs, phoneZone: zone }));
  } catch {
    return 'failed';
  }
  await syncAlarms();
  return 'set';
}
