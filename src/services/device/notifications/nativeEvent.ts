// Translates the notification library's events.
import { EventType } from 'react-native-notify-kit';
import type { Event } from 'react-native-notify-kit';
import { SECOND } from '../../core/basics/calendarDay';
import { fromNative } from './nativeNotice';
import type { NoticeEvent } from './noticeTypes';

/** Undefined for the rest: creating a trigger raises an event too, and answering would never end. */
export function eventFrom({ type, detail }: Event): NoticeEvent | undefined {
  if (type === EventType.APP_BLOCKED || type === EventType.CHANNEL_BLOCKED) {
    return { type: 'changed' };
  }
  if (type === EventType.TRIGGER_NOTIFICATION_CREATED || !detail.notification) return undefined;
  const notice = fromNative(detail.notification);
  if (!notice) return undefined;

  switch (type) {
    case EventType.DELIVERED:
      return { type: 'delivered', notice };
    case EventType.PRESS:
      // Android's "next alarm" tile raises this too, with no action, for a notice yet to ring.
      return detail.pressAction ? { type: 'opened', notice } : { type: 'changed' };
    case EventType.ACTION_PRESS:
      return { type: detail.pressAction?.id === 'snooze' ? 'snoozed' : 'stopped', notice };
    case EventType.DISMISSED: {
      // Android reports a ring that ran out as dismissed too, though nobody woke.
      const runsOutAt = notice.at + (detail.notification.android?.timeoutAfter ?? Infinity);
      return { type: Date.now() < runsOutAt - SECOND ? 'stopped' : 'ranOut', notice };
    }
    default:
      return undefined;
  }
}
