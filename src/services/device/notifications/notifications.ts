import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
  TriggerType,
} from 'react-native-notify-kit';
import type { Event } from 'react-native-notify-kit';
import { isReminder } from '../../core/alarms/notices';
import { isAudible } from '../../core/alarms/sounds';
import { CHANNEL_IDS, blockedChannels, createChannels } from './androidChannels';
import { eventFrom } from './nativeEvent';
import { fromNative, iosCategories, toNative } from './nativeNotice';
import type { Notifications, Obstacle, SystemNotice } from './noticeTypes';

const isAndroid = Platform.OS === 'android';
const watchers = new Set<(notice: SystemNotice) => unknown>();

export const notifications: Notifications = {
  system: isAndroid ? 'android' : 'ios',
  playsLongSounds: isAndroid,

  async prepare(sounds) {
    const { authorizationStatus, android, ios } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return [{ kind: 'unasked' }];
    if (authorizationStatus === AuthorizationStatus.DENIED) return [{ kind: 'denied' }];
    if (!isAndroid) {
      await notifee.setNotificationCategories(iosCategories());
      const needsSound = sounds.some((sound) => sound !== 'silent');
      return needsSound && ios.sound !== IOSNotificationSetting.ENABLED
        ? [{ kind: 'soundOff' }]
        : [];
    }

    await createChannels(sounds);
    const blocked = await blockedChannels(sounds);
    const obstacles: Obstacle[] = blocked.map((sound) => ({ kind: 'channel', sound }));
    if (android.alarm === AndroidNotificationSetting.DISABLED) obstacles.push({ kind: 'inexact' });
    if (await notifee.isBatteryOptimizationEnabled()) obstacles.push({ kind: 'battery' });
    return obstacles;
  },

  async requestPermission() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  },

  openSettings(obstacle) {
    if (!isAndroid) return Linking.openSettings();
    switch (obstacle.kind) {
      case 'inexact':
        return notifee.openAlarmPermissionSettings();
      case 'battery':
        return notifee.openBatteryOptimizationSettings();
      case 'channel':
        return notifee.openNotificationSettings(CHANNEL_IDS[obstacle.sound]);
      default:
        return notifee.openNotificationSettings();
    }
  },

  async findPowerManager() {
    const { activity } = await notifee.getPowerManagerInfo();
    return activity ? () => notifee.openPowerManagerSettings() : undefined;
  },

  async pending() {
    const triggers = await notifee.getTriggerNotifications();
    return triggers.flatMap(({ notification }) => fromNative(notification) ?? []);
  },

  async shown() {
    const displayed = await notifee.getDisplayedNotifications();
    return displayed.flatMap(({ notification, date }) => {
      const notice = fromNative(notification);
      return notice ? { ...notice, shownAt: Number(date) } : [];
    });
  },

  async schedule(notice) {
    // Only an alarm clock is neither delayed nor spaced out by Doze. It also shows as the phone's
    // next alarm and can end Do Not Disturb, which nothing quiet should do.
    const isQuiet = !isAudible(notice.sound) || isReminder(notice);
    const type = isQuiet ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_ALARM_CLOCK;
    await notifee.createTriggerNotification(toNative(notice), {
      type: TriggerType.TIMESTAMP,
      timestamp: notice.at,
      alarmManager: { type },
    });
  },

  cancel: (id) => notifee.cancelTriggerNotification(id),
  withdraw: (id) => notifee.cancelDisplayedNotification(id),

  async show(notice) {
    if (isAndroid) await createChannels([notice.sound]);
    await notifee.displayNotification(toNative(notice));
  },

  listen(handler) {
    const handle = async (native: Event): Promise<void> => {
      const event = eventFrom(native);
      if (event?.type === 'delivered') watchers.forEach((watcher) => watcher(event.notice));
      if (event) await handler(event);
    };
    notifee.onBackgroundEvent(handle);
    notifee.onForegroundEvent(handle);
    if (!isAndroid) return;
    // A tap that starts the app can come before anything listens.
    notifee.getInitialNotification().then(
      async (detail) => {
        if (detail?.pressAction?.id === 'default') await handle({ type: EventType.PRESS, detail });
      },
      () => undefined,
    );
  },

  onDelivery(watcher) {
    watchers.add(watcher);
    return () => watchers.delete(watcher);
  },
};
