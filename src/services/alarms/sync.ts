import { SECOND } from '../core/calendarDay';
import type { Instant } from '../core/calendarDay';
import { isAppVisible } from '../device/appVisibility';
import type { Obstacle, PendingNotice, SystemNotice } from '../device/noticeTypes';
import { notifications } from '../device/notifications';
import { oneAtATime } from '../oneAtATime';
import { refreshPhoneZone } from '../phoneZone';
import { openStorage } from '../storage/open';
import { alarmInputs, areInputsInDoubt } from './inputs';
import { isTooLate } from './lateness';
import { alarmStatus, forbidsNotices } from './status';
import type { AlarmStatus } from './status';
import { GRACE, wantedNotices } from './wantedNotices';

/** Long enough that a run of taps on a stepper makes one sync. */
const SETTLE_TIME = 600;

/** Arming a notice again just as it fires could ring it twice. */
const IMMINENT = 5 * SECOND;

/** What one sync knows of the moment that it runs in. */
type Run = { now: Instant; phoneZone: string; obstacles: Obstacle[] };

let timer: ReturnType<typeof setTimeout> | undefined;
let lastDeliveredAt: Instant | undefined;

export function noteDelivery(notice: PendingNotice): void {
  lastDeliveredAt = notice.at;
}

/** A clock nudged back must not plan again what has just rung. One set far back starts afresh. */
function planningTime(): Instant {
  const now = Date.now();
  if (lastDeliveredAt !== undefined && lastDeliveredAt - now > GRACE) lastDeliveredAt = undefined;
  return Math.max(now, lastDeliveredAt ?? now);
}

function isAmong(notices: PendingNotice[], { id, at }: PendingNotice): boolean {
  return notices.some((other) => other.id === id && other.at === at);
}

/** The system can be late with a notice that is due, and cancelling it would silence it. */
function isStillComing(notice: PendingNotice, { now, phoneZone, obstacles }: Run): boolean {
  if (isTooLate(notice, now, obstacles)) return false;
  if (notice.kind === 'test') return true;
  if (notice.at > now) return false;
  return isAmong(wantedNotices(notice.at - 1, alarmInputs(), phoneZone), notice);
}

async function applyPlan(wanted: SystemNotice[], run: Run): Promise<void> {
  const pending = await notifications.pending();
  const unwanted = pending.filter(
    (notice) => !isAmong(wanted, notice) && !isStillComing(notice, run),
  );
  // Cancelling comes first, because a full iOS drops the oldest.
  await Promise.allSettled(unwanted.map(({ id }) => notifications.cancel(id)));

  // A listed notice may not be armed (Android) or may keep an old zone (iOS), so all are set anew.
  const toArm = wanted.filter(
    (notice) => notice.at > Date.now() + (isAmong(pending, notice) ? IMMINENT : 0),
  );
  await Promise.allSettled(toArm.map((notice) => notifications.schedule(notice)));
}

async function reconcile(): Promise<AlarmStatus> {
  const phoneZone = refreshPhoneZone();
  const now = planningTime();
  const planned = wantedNotices(now, alarmInputs(), phoneZone);
  const sounds = [...new Set(planned.map(({ sound }) => sound))];
  // With every alarm off, the test alarm may still need its sound.
  const obstacles = await notifications.prepare(sounds.length > 0 ? sounds : ['sehri']);
  const wanted = obstacles.some(forbidsNotices) ? [] : planned;

  // Alarms that damaged storage has forgotten stay set while nobody is there to be told.
  const isForgotten = planned.length === 0 && areInputsInDoubt();
  if (!isForgotten || isAppVisible()) await applyPlan(wanted, { now, phoneZone, obstacles });

  const listed = await notifications.pending();
  const isAhead = ({ at }: PendingNotice): boolean => at > Math.max(now, Date.now());
  const pending = listed.filter(isAhead).sort((a, b) => a.at - b.at);
  const isMissing = wanted.filter(isAhead).some((notice) => !isAmong(pending, notice));
  const isStray = pending.some((notice) => notice.kind !== 'test' && !isAmong(wanted, notice));
  return { obstacles, pending, failed: isMissing || isStray };
}

/** Makes the system's pending notices equal the plan. It keeps no state that a crash could spoil. */
export const syncAlarms = oneAtATime(async () => {
  clearTimeout(timer);
  timer = undefined;
  if (!(await openStorage())) return;
  alarmStatus.setState(await reconcile().catch(() => ({ failed: true })));
});

export function syncAlarmsSoon(): void {
  clearTimeout(timer);
  timer = setTimeout(() => void syncAlarms(), SETTLE_TIME);
}

export function flushSync(): void {
  if (timer !== undefined) void syncAlarms();
}
