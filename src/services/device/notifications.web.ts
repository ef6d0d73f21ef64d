import { SECOND } from '../core/calendarDay';
import type { DeliveryHandler, Notifications, SystemNotice } from './noticeTypes';
import { ring, ringing, stopRinging } from './tabRinger.web';

const scheduled = new Map<string, SystemNotice>();
const handlers = new Set<DeliveryHandler>();
let poll: ReturnType<typeof setInterval> | undefined;

// Polling keeps to the clock through sleep and clock changes, which one long timer would not.
function deliverDue(): void {
  const now = Date.now();
  for (const notice of scheduled.values()) {
    if (notice.at > now) continue;
    scheduled.delete(notice.id);
    if (now <= notice.staleAt) ring(notice);
    handlers.forEach((handler) => void handler(notice));
  }
  if (scheduled.size === 0) {
    clearInterval(poll);
    poll = undefined;
  }
}

const hasNotifications = 'Notification' in window;

export const notifications: Notifications = {
  system: 'browser',
  refills: true,
  playsLongSounds: true,

  async prepare() {
    if (!hasNotifications) return [];
    const { state } = await navigator.permissions.query({ name: 'notifications' });
    return state === 'granted' ? [] : [{ kind: state === 'denied' ? 'denied' : 'unasked' }];
  },

  async requestPermission() {
    if (hasNotifications) await Notification.requestPermission();
  },

  findPowerManager: async () => undefined,
  pending: async () => [...scheduled.values()],

  async schedule(notice) {
    scheduled.set(notice.id, notice);
    poll ??= setInterval(deliverDue, SECOND);
  },

  async cancel(id) {
    scheduled.delete(id);
  },

  async withdraw(id) {
    if (ringing.getState().notice?.id === id) stopRinging();
  },

  onDeliveryWhileOpen(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
