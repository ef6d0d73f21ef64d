// A phone that outlives the app's process: its disk, clock, zone and alarms stay when the app dies.
import { inLahore } from '../places';
import { FakeAudio } from './FakeAudio';
import { FakeDisk } from './FakeDisk';
import { FakeGps } from './FakeGps';
import { FakeNotifee } from './FakeNotifee';
import { installDevice } from './installDevice';
import { Life } from './Life';

const NOTIFEE_EVENT = 'app.notifee.notification-event';
const REAL = ['nextTick', 'setImmediate', 'queueMicrotask', 'performance', 'hrtime'];
const setClock = (now) => jest.useFakeTimers({ now, doNotFake: REAL });
const idle = () =>
  new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve));

// React records a stack for each element that it makes, and Jest asks for a hundred frames.
Error.stackTraceLimit = 10;

export const isAndroid = globalThis.PLATFORM === 'android';

let current;
afterEach(async () => {
  await current?.kill();
  jest.useRealTimers();
});

export function newPhone({
  now = inLahore('2027-02-12 22:00'),
  zone = 'Asia/Karachi',
  stored,
} = {}) {
  setClock(now);
  return (current = new Phone(zone, stored));
}

class Phone {
  isAndroid = isAndroid;
  clock24 = true;
  hasRecording = true;
  /** Off for tests of the alarms' services alone, whose many processes must start quickly. */
  hasScreens = true;
  life = new Life();
  gps = new FakeGps();
  notifee = new FakeNotifee(this);
  events = [];
  players = [];
  audio = new FakeAudio(this);
  shared = [];
  haptics = [];
  fonts = new Set();
  awake = new Set();
  region = 'PK';

  constructor(zone, stored) {
    this.zone = zone;
    this.disk = new FakeDisk(stored, this.life);
    globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  }

  /** Loads the bundle as the system does, with no screen. */
  startProcess() {
    if (this.process) return;
    jest.resetModules();
    this.process = installDevice(this);
    jest.doMock('@react-native-community/datetimepicker', () => 'DateTimePicker');
    if (this.hasScreens) return void require('../../../index');
    const { notifications } = require('../../../src/services/device/notifications/notifications');
    notifications.listen(require('../../../src/services/alarms/answers').handleNoticeEvent);
  }

  isInFront() {
    return this.process !== undefined && require('react-native').AppState.currentState === 'active';
  }

  async openWithoutScreens() {
    require('react-native').AppState.currentState = 'active';
    void require('../../../src/services/startup/openStorage')
      .openStorage()
      .then(() => {
        this.process.stop ??= require('../../../src/services/lifecycle/keepCurrent').keepCurrent();
      });
    await this.wait(0);
  }

  async open() {
    const now = Date.now();
    this.startProcess();
    if (!this.hasScreens) return this.openWithoutScreens();
    // Loading the testing library resets the fake clock.
    this.testing = require('@testing-library/react-native/pure');
    setClock(now);
    require('react-native').AppState.currentState = 'active';
    globalThis.IS_REACT_ACT_ENVIRONMENT = true;
    this.screen = this.testing.render(require('react').createElement(this.process.App));
    await this.wait(0);
    await this.wait(300);
  }

  async kill() {
    this.screen?.unmount();
    await idle();
    // Clearing the timers also rewinds the fake clock.
    const now = Date.now();
    jest.clearAllTimers();
    if (setTimeout.clock) jest.setSystemTime(now);
    this.life.end();
    this.audio.end();
    this.process = this.screen = undefined;
  }

  /** Lets the app's timers run for this long, and raises the events that are waiting. */
  async wait(milliseconds = 1000) {
    const pass = async () => {
      await idle();
      await jest.advanceTimersByTimeAsync(milliseconds);
      await idle();
      for (let count = 0; this.events.length > 0 && !this.life.isDying; count++) {
        if (count > 5000) throw new Error('Events keep raising more events');
        await this.raise(this.events.shift());
      }
      await idle();
    };
    await (this.screen ? this.testing.act(pass) : pass());
  }

  async raise(event) {
    const isInFront = this.isInFront();
    this.startProcess();
    if (isInFront || !isAndroid) {
      const name = isInFront ? NOTIFEE_EVENT : `${NOTIFEE_EVENT}-background`;
      require('react-native').DeviceEventEmitter.emit(name, { ...event, foreground: isInFront });
    } else {
      // A task whose process dies never settles.
      await Promise.race([this.process.headlessTasks.get(NOTIFEE_EVENT)()(event), this.life.death]);
    }
  }

  /** Moves the clock on, delivering each notice as it falls due. */
  async runUntil(instant) {
    for (let due; (due = this.notifee.nextDue(instant));) {
      jest.setSystemTime(Math.max(Date.now(), due.at));
      due.happen();
      await this.wait(0);
      if (this.life.isDying) await this.kill();
    }
    jest.setSystemTime(Math.max(Date.now(), instant));
  }

  async switchOffUntil(instant) {
    await this.kill();
    jest.setSystemTime(instant);
    this.events.length = 0;
    this.notifee.boot();
    await this.wait(0);
  }

  async comeForward() {
    if (this.isInFront()) return this.wait(0);
    return this.screen || this.process?.stop ? this.setAppState('active') : this.open();
  }

  /** Taps a notice that is showing, or one of its buttons. */
  async tapNotice(id, action) {
    await (this.notifee.press(id, action) ? this.comeForward() : this.wait(0));
  }

  async setAppState(state) {
    require('react-native').AppState.currentState = state;
    if (state !== 'inactive') this.audio.setHidden(state === 'background');
    const tell = async () => this.process.appStateListeners.forEach((listener) => listener(state));
    await (this.screen ? this.testing.act(tell) : tell());
    await this.wait(0);
  }

  async tap(...ids) {
    for (const id of ids) {
      await this.testing.act(
        async () => void this.testing.fireEvent.press(this.screen.getAllByTestId(id)[0]),
      );
      await this.wait(1000);
    }
  }

  async type(id, text) {
    await this.testing.act(async () =>
      this.testing.fireEvent.changeText(this.screen.getByTestId(id), text),
    );
  }

  has(id) {
    return this.screen.queryAllByTestId(id).length > 0;
  }

  /** Everything written inside an element, with a space between its parts. */
  text(id) {
    const words = (node) => (typeof node === 'string' ? [node] : node.children.flatMap(words));
    return words(this.screen.getAllByTestId(id)[0]).join(' ');
  }

  /** When each notice of this kind was delivered. */
  rings(kind) {
    return this.notifee.delivered
      .filter(({ data }) => data.kind === kind)
      .map(({ deliveredAt }) => deliveredAt);
  }

  /** The system's pending notices, soonest first. */
  pending(kind) {
    return [...this.notifee.triggers.values()]
      .map(({ notification, trigger }) => ({ ...notification, trigger, at: trigger.timestamp }))
      .filter(({ data }) => !kind || data.kind === kind)
      .sort((a, b) => a.at - b.at);
  }
}
