import { SECOND } from '../../core/basics/calendarDay';
import type { NoticeHandler, Notifications, SystemNotice } from './noticeTypes';
import { claimRing } from './ringClaim.web';
import { ring, shownNotices, stopRinging } from './tabRinger.web';

const scheduled = new Map<string, SystemNotice>();
let handle: NoticeHandler = async () => {};
const watchers = new Set<(notice: SystemNotice) => unknown>();
let poll: ReturnType<typeof setInterval> | undefined;

async function deliver(notice: SystemNotice): Promise<void> {
  watchers.forEach((watcher) => watcher(notice));
  if (Date.now() <= notice.staleAt && (await claimRing(notice))) ring(notice, handle);
  await handle({ type: 'delivered', notice });
}

// Polling keeps to the clock through sleep and clock changes, which one long timer would not.
function deliverDue(): void {
  const now = Date.now();
  for (const notice of scheduled.values()) {
    if (notice.at > now) continue;
    scheduled.delete(notice.id);
    void deliver(notice);
  }
  if (scheduled.size === 0) {
    clearInterval(poll);
    poll = undefined;
  }
}

const hasNotifications = 'Notification' in window;
let permission: PermissionStatus | undefined;

export const notifications: Notifications = {
  system: 'browser',
  playsLongSounds: true,

  async prepare() {
    if (!hasNotifications) return [];
    if (permission) permission.onchange = null;
    permission = await navigator.permissions.query({ name: 'notifications' });
    // The site's settings can be changed without leaving the page.
    permission.onchange = () => void handle({ type: 'changed' });
    const { state } = permission;
    return state === 'granted' ? [] : [{ kind: state === 'denied' ? 'denied' : 'unasked' }];
  },

  async requestPermission() {
    if (hasNotifications) await Notification.requestPermission();
  },

  findPowerManager: async () => undefined,
  pending: async () => [...scheduled.values()],
  shown: async () => shownNotices(),

  async schedule(notice) {
    scheduled.set(notice.id, notice);
    poll ??= setInterval(deliverDue, SECOND);
  },

  async cancel(id) {
    scheduled.delete(id);
  },

  show: async (notice) => ring(notice, handle),
  withdraw: async (id) => stopRinging(id),

  listen(handler) {
    handle = handler;
  },

  onDelivery(watcher) {
    watchers.add(watcher);
    return () => watchers.delete(watcher);
  },
};
