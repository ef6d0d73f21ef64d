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
import { CHANNEL_IDS, blockedChannels, createChannels } from './androidChannels';
import { fromNative, toNative } from './nativeNotice';
import type { DeliveryHandler, Notifications, Obstacle } from './noticeTypes';

const isAndroid = Platform.OS === 'android';

// Creating a trigger raises an event too, and answering that would never end.
function deliveriesTo(handler: DeliveryHandler) {
  return async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.DELIVERED && detail.notification) {
      await handler(fromNative(detail.notification));
    }
  };
}

/** Must be called as the bundle loads: Android starts it without any screen. */
export function onDeliveryWhileClosed(handler: DeliveryHandler): void {
  notifee.onBackgroundEvent(deliveriesTo(handler));
}

export const notifications: Notifications = {
  system: isAndroid ? 'android' : 'ios',
  refills: isAndroid,
  playsLongSounds: isAndroid,

  async prepare(sounds) {
    const { authorizationStatus, android, ios } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return [{ kind: 'unasked' }];
    if (authorizationStatus === AuthorizationStatus.DENIED) return [{ kind: 'denied' }];
    if (!isAndroid) {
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
    return triggers.map(({ notification }) => fromNative(notification));
  },

  async schedule(notice) {
    await notifee.createTriggerNotification(toNative(notice), {
      type: TriggerType.TIMESTAMP,
      timestamp: notice.at,
      // The only kind that Doze neither delays nor spaces out.
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
  },

  cancel: (id) => notifee.cancelTriggerNotification(id),
  withdraw: (id) => notifee.cancelDisplayedNotification(id),
  onDeliveryWhileOpen: (handler) => notifee.onForegroundEvent(deliveriesTo(handler)),
};
