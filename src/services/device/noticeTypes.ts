// What the notifications adapter offers, on the phone and in the browser alike.
import type { Instant } from '../core/calendarDay';
import type { NoticeKind, Sound } from '../core/notices';
import type { SystemLimits } from '../core/planNotices';

export type PendingNotice = {
  id: string;
  kind: NoticeKind | 'test';
  at: Instant;
  /** After this it is too late to be of use. */
  staleAt: Instant;
  title: string;
};

export type SystemNotice = PendingNotice & { body: string; sound: Sound };

export type Obstacle =
  | { kind: 'unasked' | 'denied' | 'soundOff' | 'inexact' | 'battery' }
  | { kind: 'channel'; sound: Sound };

export type DeliveryHandler = (notice: PendingNotice) => Promise<void>;

export type Notifications = SystemLimits & {
  system: 'android' | 'ios' | 'browser';
  /** Readies the system to play these sounds, and lists what stands in their way. */
  prepare(sounds: Sound[]): Promise<Obstacle[]>;
  requestPermission(): Promise<void>;
  /** Absent where an app cannot open the system's settings. */
  openSettings?(obstacle: Obstacle): Promise<void>;
  /** How to open the phone maker's own battery manager, if it has one. */
  findPowerManager(): Promise<(() => Promise<void>) | undefined>;
  pending(): Promise<PendingNotice[]>;
  /** Replaces a pending notice of the same id. */
  schedule(notice: SystemNotice): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes a delivered notice, and with it its sound. */
  withdraw(id: string): Promise<void>;
  onDeliveryWhileOpen(handler: DeliveryHandler): () => void;
};
