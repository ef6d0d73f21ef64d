// Stands in for the notification library's native module, so that the library's own JavaScript
// and its validators run. It keeps state, and behaves as each system is known to.
import moment from 'moment-timezone';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const IOS_LIMIT = 64;
export const ALARM_CLOCK = 4;
const EXACT_TYPES = [3, ALARM_CLOCK];
const EVENT = { DISMISSED: 0, PRESS: 1, ACTION_PRESS: 2, DELIVERED: 3, APP_BLOCKED: 4, CREATED: 7 };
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
  /** Android raises a delivery before it deletes the trigger, so one listing may still hold it. */
  deletesLate = false;

  triggers = new Map();
  displayed = new Map();
  delivered = [];
  openedSettings = [];
  categories = [];
  listings = 0;
  mostPending = 0;
  // As SehriChannel.kt leaves it before any JavaScript runs.
  channels = new Map([
    ['sehri-v1', { id: 'sehri-v1', importance: 4, blocked: false, soundURI: 'raw/sehri' }],
  ]);

  constructor(phone) {
    this.phone = phone;
  }

  raise(type, detail) {
    this.phone.events.push({ type: EVENT[type], detail });
  }

  firesAt({ trigger, wallClock, isExact }) {
    if (!this.phone.isAndroid) return moment.tz(wallClock, WALL_CLOCK, this.phone.zone).valueOf();
    return trigger.timestamp + (isExact ? 0 : 40 * MINUTE);
  }

  /** The next thing that the system does by itself: a delivery, or the end of a loop. */
  nextDue(until) {
    const deliveries = [...this.triggers.values()]
      .filter(({ isArmed }) => isArmed)
      .map((entry) => ({ at: this.firesAt(entry), happen: () => this.deliver(entry) }));
    const timeouts = [...this.displayed.values()].map(({ id, android, shownAt }) => ({
      at: shownAt + (android?.timeoutAfter ?? Infinity),
      happen: () => this.dismiss(id),
    }));
    return [...timeouts, ...deliveries]
      .filter(({ at }) => at <= until)
      .sort((a, b) => a.at - b.at)[0];
  }

  show(notification) {
    this.displayed.set(notification.id, { ...notification, shownAt: Date.now() });
    if (this.phone.isAndroid || this.phone.isInFront()) this.raise('DELIVERED', { notification });
  }

  deliver(entry) {
    const { notification } = entry;
    const { isAndroid } = this.phone;
    entry.isArmed = false;
    // Android's library fails before it deletes the trigger, so that stays listed.
    if (this.permission !== 'granted' && isAndroid) return;
    this.triggers.delete(notification.id);
    const channel = isAndroid && this.channels.get(notification.android.channelId);
    if (this.permission !== 'granted') return;
    if (isAndroid && (!channel || channel.blocked))
      return this.raise('DELIVERED', { notification });
    this.delivered.push({ ...notification, deliveredAt: Date.now() });
    this.show(notification);
    this.beingDeleted = isAndroid && this.deletesLate ? entry : undefined;
  }

  /**
   * A swipe, and on Android also a loop that has run out. iOS tells only of one with a category,
   * and gives an app that is not in front no time to hear it.
   */
  dismiss(id) {
    const notification = this.displayed.get(id);
    this.displayed.delete(id);
    if (this.phone.isAndroid || (notification.ios.categoryId && this.phone.isInFront()))
      this.raise('DISMISSED', { notification });
  }

  buttonsOf({ android, ios }) {
    return this.phone.isAndroid
      ? (android.actions ?? []).map(({ pressAction }) => pressAction)
      : (this.categories.find(({ id }) => id === ios.categoryId)?.actions ?? []);
  }

  actionsOf(notification) {
    return this.buttonsOf(notification).map(({ id }) => id);
  }

  /** Android may start the app from a tap, and have raised the event before the app listens. */
  raisePress(detail) {
    if (this.phone.isAndroid && !this.phone.process) this.initial = detail;
    else this.raise('PRESS', detail);
  }

  /** A tap on the notice, or on one of its buttons. Returns whether it opens the app. */
  press(id, action = 'default') {
    const notification = this.displayed.get(id);
    const button = this.buttonsOf(notification).find((each) => each.id === action);
    if (action !== 'default' && !button) throw new Error(`${id} has no "${action}" button`);
    this.displayed.delete(id);
    const detail = { notification, pressAction: { id: action } };
    if (!button) this.raisePress(detail);
    // iOS is told at once that a button has been dealt with, so only an app in front hears of it.
    else if (this.phone.isAndroid || button.foreground || this.phone.isInFront())
      this.raise('ACTION_PRESS', detail);
    return !button || Boolean(button.foreground);
  }

  /** Android's "next alarm" tile: a press of a notice that is still to come, with no action. */
  pressNextAlarm() {
    const [next] = [...this.triggers.values()]
      .filter(({ trigger, isArmed }) => isArmed && trigger.alarmManager?.type === ALARM_CLOCK)
      .sort((a, b) => a.trigger.timestamp - b.trigger.timestamp);
    if (next) this.raisePress({ notification: next.notification });
  }

  /** As in the system's settings. Android tells the app. */
  setPermission(permission) {
    this.permission = permission;
    if (this.phone.isAndroid) this.raise('APP_BLOCKED', { blocked: permission !== 'granted' });
  }

  /** Android arms what lies ahead, and shows at once what it missed in the last day. */
  boot() {
    if (this.phone.isAndroid) this.displayed.clear();
    // A trigger that outlived a restart would be shown again here, never merely listed.
    this.beingDeleted = undefined;
    for (const entry of [...this.triggers.values()]) {
      entry.isArmed = true;
      const lateness =
        Date.now() - (this.phone.isAndroid ? entry.trigger.timestamp : this.firesAt(entry));
      if (lateness > (this.phone.isAndroid ? DAY : 0)) this.triggers.delete(entry.notification.id);
      else if (lateness > 0) this.deliver(entry);
    }
  }

  disarm() {
    for (const entry of this.triggers.values()) entry.isArmed = false;
  }

  create(notification, trigger) {
    const { isAndroid, zone } = this.phone;
    if (this.refuses(notification.id)) throw new Error('The system refused the trigger');
    if (trigger.repeatFrequency !== -1) throw new Error('Only one-shot triggers are dependable');

    this.triggers.delete(notification.id);
    this.triggers.set(notification.id, {
      notification,
      trigger,
      isArmed: true,
      isExact: this.exactAlarms && EXACT_TYPES.includes(trigger.alarmManager?.type),
      wallClock: moment.tz(trigger.timestamp, zone).format(WALL_CLOCK),
    });
    this.mostPending = Math.max(this.mostPending, this.triggers.size);
    if (!isAndroid && this.triggers.size > IOS_LIMIT)
      this.triggers.delete(this.triggers.keys().next().value);
    if (isAndroid || this.phone.isInFront()) this.raise('CREATED', { notification });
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
    const calls = {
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
        const listed = [...this.triggers.values(), ...[this.beingDeleted ?? []].flat()];
        this.beingDeleted = undefined;
        return listed.map(({ notification, trigger }) => ({ notification, trigger }));
      },
      getDisplayedNotifications: async () =>
        [...this.displayed.values()].map(({ shownAt, ...notification }) => ({
          notification,
          date: this.phone.isAndroid ? String(shownAt) : shownAt,
        })),
      displayNotification: async (notification) => this.show(notification),
      setNotificationCategories: async (categories) => void (this.categories = categories),
      getInitialNotification: async () => {
        const { initial = null } = this;
        this.initial = undefined;
        return initial;
      },
      cancelTriggerNotification: async (id) => void this.triggers.delete(id),
      cancelDisplayedNotification: async (id) => void this.displayed.delete(id),
      cancelAllNotificationsWithIds: async (ids, kind) => {
        if (kind !== KIND.DISPLAYED) ids.forEach((id) => this.triggers.delete(id));
        if (kind !== KIND.TRIGGER) ids.forEach((id) => this.displayed.delete(id));
      },
      // A channel's sound and importance are fixed when it is first made.
      createChannels: async (channels) => {
        for (const channel of channels) {
          this.channels.set(channel.id, {
            ...channel,
            blocked: false,
            soundURI: channel.sound && `raw/${channel.sound}`,
            ...this.channels.get(channel.id),
            name: channel.name,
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
    return {
      getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
      addListener() {},
      removeListeners() {},
      ...this.phone.life.mortal(calls),
    };
  }
}
