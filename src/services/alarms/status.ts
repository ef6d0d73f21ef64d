import { createStore } from 'zustand/vanilla';
import type { SetUntil } from '../core/alarms/endOfPlan';
import type { Alert } from '../core/alarms/notices';
import type { Sound } from '../core/alarms/sounds';
import type { Obstacle, ShownNotice, SystemNotice } from '../device/notifications/noticeTypes';

/** What the system reported at the end of the last sync. */
export type AlarmStatus = {
  obstacles: Obstacle[];
  /** Soonest first. */
  pending: SystemNotice[];
  setUntil: SetUntil;
  /** What is sounding, or still waits for an answer. */
  ringing?: ShownNotice;
  /** The next repeat of a ring that has been snoozed or missed. */
  again?: Alert;
  /** The system refused or lost a notice, or could not be asked. */
  failed: boolean;
  /** False from a change until the system has been told of it. */
  isCurrent: boolean;
};

export const alarmStatus = createStore<AlarmStatus>(() => ({
  obstacles: [],
  pending: [],
  setUntil: {},
  failed: false,
  isCurrent: false,
}));

export function forbidsNotices({ kind }: Obstacle): boolean {
  return kind === 'denied' || kind === 'unasked';
}

/** The gravest obstacle that bears on a sound. */
export function obstacleTo(sound: Sound, obstacles: Obstacle[]): Obstacle | undefined {
  return obstacles.find((obstacle) => obstacle.kind !== 'channel' || obstacle.sound === sound);
}

/** Why nothing would be heard of this sound, if that is so. */
export function silencerOf(sound: Sound, obstacles: Obstacle[]): 'forbidden' | 'muted' | undefined {
  const obstacle = obstacleTo(sound, obstacles);
  if (obstacle && forbidsNotices(obstacle)) return 'forbidden';
  const isMuted =
    obstacle?.kind === 'channel' || (obstacle?.kind === 'soundOff' && sound !== 'silent');
  return isMuted ? 'muted' : undefined;
}

export function alertsIn(notices: SystemNotice[]): Alert[] {
  return notices.flatMap(({ alerts }) => alerts);
}
