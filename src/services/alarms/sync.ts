import { firstUnset, setUntil } from '../core/alarms/endOfPlan';
import { byTime } from '../core/alarms/notices';
import type { Alert } from '../core/alarms/notices';
import { narrowedTo, observed, repeatsUnderWay } from '../core/alarms/ringLog';
import type { Entry, Evidence } from '../core/alarms/ringLog';
import type { Sound } from '../core/alarms/sounds';
import { oneAtATime } from '../core/basics/oneAtATime';
import type { SystemNotice } from '../device/notifications/noticeTypes';
import { notifications } from '../device/notifications/notifications';
import { openStorage } from '../startup/openStorage';
import { saveRecords } from '../storage/disk';
import { rings } from '../storage/records/rings';
import { refreshPhoneZone, usableZone } from '../times/phoneZone';
import { applyPlan, isAmong } from './apply';
import { alarmInputs } from './inputs';
import type { AlarmInputs } from './inputs';
import { wantedNotices } from './plan';
import type { Wanted } from './plan';
import { findRinging, withdrawUntimely } from './shown';
import { alarmStatus, alertsIn } from './status';
import type { AlarmStatus } from './status';

/** Long enough that a run of taps on a stepper makes one sync. */
const SETTLE_TIME = 600;

let timer: ReturnType<typeof setTimeout> | undefined;

/** Deliveries since the last sync. One may be cleared from view before a sync can look. */
const heard: Alert[] = [];

export function noteDelivery({ alerts }: SystemNotice): void {
  heard.push(...alerts);
}

async function changeLog(change: (log: Entry[]) => Entry[]): Promise<void> {
  if (JSON.stringify(change(rings.get())) === JSON.stringify(rings.get())) return;
  rings.update(change);
  await saveRecords();
}

function observing(pending: SystemNotice[], shown: Alert[]): (log: Entry[]) => Entry[] {
  // A tab's notices go when it closes, so their going proves nothing.
  const heldAs = notifications.system === 'browser' ? 'owed' : 'set';
  const evidence: Evidence = {
    now: Date.now(),
    held: alertsIn(pending).sort(byTime),
    heldAs,
    shown,
  };
  return (log) => observed(log, evidence);
}

function soundsOf({ alarms }: AlarmInputs): Sound[] {
  // With every alarm off, the test alarm may still need its sound.
  if (alarms.length === 0) return ['sehri'];
  const sounds = new Set(alarms.map(({ sound }) => sound));
  // A reminder to open the app is lost without its channel.
  return [...(notifications.system === 'android' ? sounds.add('chime') : sounds)];
}

function report(listed: SystemNotice[], wanted: Wanted, zone: string): Partial<AlarmStatus> {
  const { toSet, untouched, unset } = wanted;
  const isAhead = ({ at }: SystemNotice): boolean => at > Date.now();
  const pending = listed.filter(isAhead).sort(byTime);
  const missing = toSet.filter((notice) => isAhead(notice) && !isAmong(pending, notice));
  const isStray = (notice: SystemNotice): boolean =>
    notice.kind !== 'test' && !isAmong(toSet, notice) && !isAmong(untouched, notice);
  return {
    pending,
    setUntil: setUntil(alertsIn(pending), firstUnset([...unset, ...alertsIn(missing)]), zone),
    again: repeatsUnderWay(alertsIn(pending), rings.get())[0],
    failed: missing.length > 0 || pending.some(isStray),
  };
}

async function reconcile(): Promise<Partial<AlarmStatus>> {
  const shown = await withdrawUntimely();
  void rings.load();
  if (!(await openStorage())) return {};
  // A sleeper must not wait for the plan before Stop is offered.
  if (shown.length > 0) alarmStatus.setState({ ringing: await findRinging(rings.get()) });

  const obstacles = await notifications.prepare(soundsOf(alarmInputs()));
  const pending = await notifications.pending();
  const inputs = alarmInputs();
  const phoneZone = usableZone(refreshPhoneZone(), inputs.almanac?.site.timezone);
  const observe = observing(pending, [...heard.splice(0), ...alertsIn(shown)]);
  const log = observe(rings.get());
  const wanted = wantedNotices(inputs, { now: Date.now(), phoneZone, obstacles, pending, log });

  // The log lists an alert as set only while it is: a kill between the two can then only ring more.
  const staying = alertsIn([...wanted.toSet, ...wanted.untouched]);
  const isOn = (alarm: string): boolean =>
    inputs.areInDoubt || inputs.alarms.some(({ id }) => id === alarm);
  await changeLog((stored) => narrowedTo(observe(stored), staying, isOn));
  await applyPlan(pending, wanted);
  const listed = await notifications.pending();
  await changeLog(observing(listed, []));

  const ringing = await findRinging(rings.get());
  return {
    obstacles,
    ringing,
    ...report(listed, wanted, inputs.almanac?.site.timezone ?? phoneZone),
  };
}

/** Makes the system's pending notices equal the plan. The next run mends an interrupted one. */
export const syncAlarms = oneAtATime(async () => {
  clearTimeout(timer);
  timer = undefined;
  const status = await reconcile().catch(() => ({ failed: true }));
  alarmStatus.setState({ ...status, isCurrent: timer === undefined });
});

export function syncAlarmsSoon(): void {
  clearTimeout(timer);
  timer = setTimeout(() => void syncAlarms(), SETTLE_TIME);
  alarmStatus.setState({ isCurrent: false });
}

export function flushSync(): void {
  if (timer !== undefined) void syncAlarms();
}
