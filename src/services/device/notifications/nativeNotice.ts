// Translates between our notices and the notification library's.
import { Platform } from 'react-native';
import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
} from 'react-native-notify-kit';
import type {
  IOSNotificationCategory,
  Notification,
  NotificationAndroid,
  NotificationIOS,
} from 'react-native-notify-kit';
import { isReminder, wakes } from '../../core/alarms/notices';
import type { Alert, Notice } from '../../core/alarms/notices';
import { noticeOf } from '../../core/alarms/planNotices';
import { canSnoozeAt } from '../../core/alarms/repeats';
import { strings } from '../../i18n/language';
import { SILENCE_FILE, SOUND_FILES } from '../audio/soundFiles';
import { CHANNEL_IDS } from './androidChannels';
import type { SystemNotice } from './noticeTypes';
import { VIBRATION, loopTime } from './ringTime';

/** The library reads Android's text as HTML, and a notice holds the user's own words. */
function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function answersTo(notice: Notice): ('stop' | 'snooze')[] {
  return canSnoozeAt(notice.at, notice) ? ['stop', 'snooze'] : ['stop'];
}

/** iOS takes a notice's buttons from its category, which is named here for those buttons. */
export function iosCategories(): IOSNotificationCategory[] {
  const t = strings();
  // Only a button that opens the app is sure to run any of its code.
  const stop = { id: 'stop', title: t.stop, foreground: true };
  return [
    { id: 'stop', actions: [stop] },
    { id: 'stop-snooze', actions: [stop, { id: 'snooze', title: t.snooze, foreground: true }] },
  ];
}

function androidOptions(notice: SystemNotice): NotificationAndroid {
  const { sound, at, staleAt } = notice;
  const shown: NotificationAndroid = {
    channelId: CHANNEL_IDS[sound],
    smallIcon: 'ic_notification',
    visibility: AndroidVisibility.PUBLIC,
    timestamp: at,
    showTimestamp: true,
    // Also what makes an action end the sound, without waiting for the app.
    autoCancel: true,
  };
  if (sound === 'silent') return { ...shown, defaults: [AndroidDefaults.LIGHTS] };
  if (sound === 'vibrate') {
    return { ...shown, defaults: [AndroidDefaults.LIGHTS], vibrationPattern: VIBRATION };
  }

  const audible: NotificationAndroid = {
    ...shown,
    // Android 7 has no channels, and takes these two from the notification.
    sound: SOUND_FILES[sound],
    importance: AndroidImportance.HIGH,
    category: AndroidCategory.REMINDER,
  };
  if (isReminder(notice)) return audible;
  audible.actions = answersTo(notice).map((id) => ({ title: strings()[id], pressAction: { id } }));
  if (!wakes(notice)) return audible;
  return {
    ...audible,
    category: AndroidCategory.ALARM,
    loopSound: true,
    timeoutAfter: loopTime(at, staleAt),
    lightUpScreen: true,
  };
}

function iosOptions(notice: SystemNotice): NotificationIOS {
  if (notice.sound === 'silent') return {};
  return {
    // An iPhone vibrates only with a sound.
    sound: `${notice.sound === 'vibrate' ? SILENCE_FILE : SOUND_FILES[notice.sound]}.wav`,
    interruptionLevel: isReminder(notice) ? 'active' : 'timeSensitive',
    ...(wakes(notice) && { categoryId: answersTo(notice).join('-') }),
  };
}

export function toNative(notice: SystemNotice): Notification {
  const { id, kind, title, body } = notice;
  const common = { id, data: { kind, notice: JSON.stringify(notice) } };
  return Platform.OS === 'android'
    ? {
        ...common,
        title: escapeHtml(title),
        body: escapeHtml(body),
        android: androidOptions(notice),
      }
    : { ...common, title, body, ios: iosOptions(notice) };
}

/** Release 0.1 left only a kind and two instants, under an id of the kind and the date. */
function firstReleaseAlert({ id = '', data = {} }: Notification): Alert {
  const kind = data.kind as Alert['kind'];
  const [at, staleAt] = [Number(data.at), Number(data.staleAt)];
  const shared = { id, alarm: kind, kind, date: id.slice(`${kind}-`.length), at, staleAt };
  return kind === 'sehri'
    ? { ...shared, anchor: 'sehriEnd', eventAt: staleAt, sound: 'sehri' }
    : { ...shared, anchor: 'iftar', eventAt: at, sound: 'chime' };
}

/** Undefined for what is not an alarm's, such as a player's or Android's own group summary. */
export function fromNative(native: Notification): SystemNotice | undefined {
  const { title = '', body = '', data = {} } = native;
  if (typeof data.notice === 'string') return JSON.parse(data.notice) as SystemNotice;
  if (data.kind === undefined) return undefined;
  return { ...noticeOf([firstReleaseAlert(native)]), title, body, link: '' };
}
