// What the notifications adapter offers, on the phone and in the browser alike.
import type { Notice, SystemLimits } from '../../core/alarms/notices';
import type { Sound } from '../../core/alarms/sounds';
import type { Instant } from '../../core/basics/calendarDay';

export type SystemNotice = Notice & {
  title: string;
  body: string;
  /** What a tap on it opens. */
  link: string;
};

export type ShownNotice = SystemNotice & {
  shownAt: Instant;
  /** A browser could not play its sound. */
  isMute?: boolean;
};

export type Obstacle =
  | { kind: 'unasked' | 'denied' | 'soundOff' | 'inexact' | 'battery' }
  | { kind: 'channel'; sound: Sound };

/** `changed`: something has, such as a permission, that the user did not mean as an answer. */
export type NoticeEvent =
  | { type: 'delivered' | 'ranOut' | 'opened' | 'stopped' | 'snoozed'; notice: SystemNotice }
  | { type: 'changed' };

export type NoticeHandler = (event: NoticeEvent) => Promise<void>;

export type Notifications = SystemLimits & {
  /** Readies the system to play these sounds, and lists what stands in their way. */
  prepare(sounds: Sound[]): Promise<Obstacle[]>;
  requestPermission(): Promise<void>;
  /** Absent where an app cannot open the system's settings. */
  openSettings?(obstacle: Obstacle): Promise<void>;
  /** How to open the phone maker's own battery manager, if it has one. */
  findPowerManager(): Promise<(() => Promise<void>) | undefined>;
  pending(): Promise<SystemNotice[]>;
  /** Those delivered and not yet cleared. */
  shown(): Promise<ShownNotice[]>;
  /** Replaces a pending notice of the same id. */
  schedule(notice: SystemNotice): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Shows it at once, in place of a shown notice of the same id. */
  show(notice: SystemNotice): Promise<void>;
  /** Removes a delivered notice, and with it its sound. */
  withdraw(id: string): Promise<void>;
  /** To be called once, as the bundle loads: a system can start it without any screen. */
  listen(handler: NoticeHandler): void;
  /** An iPhone reports one only while the app is in view. Returns how to stop. */
  onDelivery(handler: (notice: SystemNotice) => unknown): () => void;
};
