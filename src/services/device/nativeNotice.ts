// Translates between our notices and the notification library's.
import { Platform } from 'react-native';
import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
} from 'react-native-notify-kit';
import type { Notification, NotificationAndroid, NotificationIOS } from 'react-native-notify-kit';
import { strings } from '../i18n/language';
import { CHANNEL_IDS } from './androidChannels';
import type { PendingNotice, SystemNotice } from './noticeTypes';
import { SEHRI_RING_TIME } from './ringTime';
import { SOUND_FILES } from './soundFiles';

/** The library reads Android's text as HTML, and the body holds the name of the user's place. */
function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function androidOptions({ sound, at }: SystemNotice): NotificationAndroid {
  const shown: NotificationAndroid = {
    channelId: CHANNEL_IDS[sound],
    smallIcon: 'ic_notification',
    visibility: AndroidVisibility.PUBLIC,
    timestamp: at,
    showTimestamp: true,
    // Also what makes the Stop action end the sound, without waking the app.
    autoCancel: true,
  };
  if (sound === 'silent') return { ...shown, defaults: [AndroidDefaults.LIGHTS] };

  const audible: NotificationAndroid = {
    ...shown,
    // Android 7 has no channels, and takes these two from the notification.
    sound: SOUND_FILES[sound],
    importance: AndroidImportance.HIGH,
    actions: [{ title: strings().stop, pressAction: { id: 'stop' } }],
  };
  if (sound !== 'sehri') return { ...audible, category: AndroidCategory.REMINDER };
  return {
    ...audible,
    category: AndroidCategory.ALARM,
    loopSound: true,
    timeoutAfter: SEHRI_RING_TIME,
    lightUpScreen: true,
  };
}

function iosOptions({ sound, kind }: SystemNotice): NotificationIOS {
  if (sound === 'silent') return {};
  return {
    sound: `${SOUND_FILES[sound]}.wav`,
    interruptionLevel: kind === 'reminder' ? 'active' : 'timeSensitive',
  };
}

export function toNative(notice: SystemNotice): Notification {
  const { id, kind, at, staleAt, title, body } = notice;
  const common = { id, title, data: { kind, at: String(at), staleAt: String(staleAt) } };
  return Platform.OS === 'android'
    ? { ...common, body: escapeHtml(body), android: androidOptions(notice) }
    : { ...common, body, ios: iosOptions(notice) };
}

export function fromNative({ id = '', title = '', data = {} }: Notification): PendingNotice {
  const kind = data.kind as PendingNotice['kind'];
  return { id, title, kind, at: Number(data.at), staleAt: Number(data.staleAt) };
}
