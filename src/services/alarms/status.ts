import { createStore } from 'zustand/vanilla';
import type { Obstacle, PendingNotice } from '../device/noticeTypes';

/** What the system reported at the end of the last sync. */
export type AlarmStatus = {
  obstacles: Obstacle[];
  /** Soonest first. */
  pending: PendingNotice[];
  /** The system refused or lost a notice, or could not be asked. */
  failed: boolean;
};

export const alarmStatus = createStore<AlarmStatus>(() => ({
  obstacles: [],
  pending: [],
  failed: false,
}));

export function forbidsNotices({ kind }: Obstacle): boolean {
  return kind === 'denied' || kind === 'unasked';
}

/** The gravest obstacle that bears on the sehri alarm. */
export function sehriObstacle(obstacles: Obstacle[]): Obstacle | undefined {
  return obstacles.find((obstacle) => obstacle.kind !== 'channel' || obstacle.sound === 'sehri');
}
