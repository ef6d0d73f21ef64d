// Stands in for the notification library's native module, so that the library's own JavaScript
// and its validators run. It keeps state, and behaves as each system is known to.
import moment from 'moment-timezone';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const IOS_LIMIT = 64;
const ALARM_CLOCK = 4;
const EVENT = { DELIVERED: 3, CREATED: 7 };
const KIND = { DISPLAYED: 1, TRIGGER: 2 };
const STATUS = { unasked: -1, denied: 0, granted: 1 };
const WALL_CLOCK = 'YYYY-MM-DD HH:mm:ss';

export class FakeNotifee {
  permission = 'granted';
  promptAnswer = 'granted';
  prompts = 0;
  exactAlarms = true;
  batteryOptimised = false;
  soundsAllowed = true;
  powerManager = null;
  /** Return true for an id to make its creation fail. */
  refuses = () => false;

  triggers = new Map();
  displayed = new Map();
  delivered = [];
  openedSettings = [];
  listings = 0;
  // As SehriChannel.kt leaves it before any JavaScript runs.
  channels = new Map([
    ['sehri-v1', { id: 'sehri-v1', importance: 4, blocked: false, soundURI: 'raw/sehri' }],
  ]);

  constructor(phone) {
    this.phone = phone;
  }

  firesAt({ trigger, wallClock, isExact }) {
    if (!this.phone.isAndroid) return moment.tz(wallClock, WALL_CLOCK, this.phone.zone).valueOf();
    return trigger.timestamp + (isExact ? 0 : 40 * MINUTE);
  }

  nextDue(until) {
    return [...this.triggers.values()]
      .filter((entry) => entry.isArmed && this.firesAt(entry) <= until)
      .sort((a, b) => this.firesAt(a) - this.firesAt(b))[0];
  }

  /** Returns the event that the system raises for it. */
  deliver({ notification }) {
    this.triggers.delete(notification.id);
    this.displayed.set(notification.id, notification);
    this.delivered.push({ ...notification, deliveredAt: Date.now() });
    return { type: EVENT.DELIVERED, detail: { notification } };
  }

  /** Android arms what lies ahead, and shows at once what it missed in the last day. */
  boot() {
    this.displayed.clear();
    return [...this.triggers.values()].flatMap((entry) => {
      entry.isArmed = true;
      const lateness = Date.now() - entry.trigger.timestamp;
      if (lateness > DAY) this.triggers.delete(entry.notification.id);
      return lateness > 0 && lateness <= DAY ? [this.deliver(entry)] : [];
    });
  }

  disarm() {
    for (const entry of this.triggers.values()) entry.isArmed = false;
  }

  create(notification, trigger) {
    const { isAndroid, zone } = this.phone;
    if (this.refuses(notification.id)) throw new Error('The system refused the trigger');
    if (trigger.repeatFrequency !== -1) throw new Error('Only one-shot triggers are dependable');
    if (isAndroid && !this.channels.has(notification.android.channelId))
      throw new Error('No such channel');

    this.triggers.delete(notification.id);
    this.triggers.set(notification.id, {
      notification,
      trigger,
      isArmed: true,
      isExact: this.exactAlarms && trigger.alarmManager?.type === ALARM_CLOCK,
      wallClock: moment.tz(trigger.timestamp, zone).format(WALL_CLOCK),
    });
    if (!isAndroid && this.triggers.size > IOS_LIMIT)
      this.triggers.delete(this.triggers.keys().next().value);
    this.phone.events.push({ type: EVENT.CREATED, detail: { notification } });
  }

  settings() {
    return {
      authorizationStatus: STATUS[this.permission],
      android: { alarm: Number(this.exactAlarms) },
      ios: { sound: Number(this.soundsAllowed) },
    };
  }

  nativeModule() {
    const opens = (name) => async (detail) =>
      void this.openedSettings.push(detail ? `${name}:${detail}` : name);
    return {
      getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
      addListener() {},
      removeListeners() {},
      getNotificationSettings: async () => this.settings(),
      requestPermission: async () => {
        if (this.permission === 'unasked')
          [this.permission, this.prompts] = [this.promptAnswer, this.prompts + 1];
        return this.settings();
      },
      createTriggerNotification: async (notification, trigger) =>
        this.create(notification, trigger),
      getTriggerNotifications: async () => {
        this.listings++;
        return [...this.triggers.values()].map(({ notification, trigger }) => ({
          notification,
          trigger,
        }));
      },
      cancelTriggerNotification: async (id) => void this.triggers.delete(id),
      cancelDisplayedNotification: async (id) => void this.displayed.delete(id),
      cancelAllNotificationsWithIds: async (ids, kind) => {
        if (kind !== KIND.DISPLAYED) ids.forEach((id) => this.triggers.delete(id));
        if (kind !== KIND.TRIGGER) ids.forEach((id) => this.displayed.delete(id));
      },
      // A channel's sound and importance are fixed when it is first made.
      createChannels: async (channels) => {
        for (const channel of channels.filter(({ id }) => !this.channels.has(id))) {
          this.channels.set(channel.id, {
            ...channel,
            blocked: false,
            soundURI: channel.sound && `raw/${channel.sound}`,
          });
        }
      },
      getChannels: async () => [...this.channels.values()],
      isBatteryOptimizationEnabled: async () => this.batteryOptimised,
      getPowerManagerInfo: async () => ({ activity: this.powerManager }),
      openAlarmPermissionSettings: opens('exact-alarms'),
      openBatteryOptimizationSettings: opens('battery'),
      openPowerManagerSettings: opens('power-manager'),
      openNotificationSettings: opens('notifications'),
    };
  }
}
