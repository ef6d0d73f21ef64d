// Runs Metro's release output in a JavaScript realm of its own, which has nothing of Node's.
// Every library's JavaScript is the real one: only the native side is stood in for.
import { createClock } from '@sinonjs/fake-timers';
import { readFileSync } from 'node:fs';
import { parse } from 'node:path';
import { setImmediate as nextTask } from 'node:timers/promises';
import { Script, constants, createContext } from 'node:vm';
import REANIMATED_FLAGS from 'react-native-reanimated/src/featureFlags/staticFlags.json';
import { shippedWith } from '../../scripts/bytecode';
import { FakeDisk } from '../support/phone/FakeDisk';
import { FakeNotifee } from '../support/phone/FakeNotifee';
import { Life } from '../support/phone/Life';
import { expoGlobal } from './native/expoModules';
import { reactNativeModules } from './native/reactNativeModules';
import { Screen } from './native/Screen';
import { standIn } from './native/standIn';

const NOTIFEE_EVENT = 'app.notifee.notification-event';
const ERROR_LEVEL = 3;
const FRAME = 16;

export class ReleasePhone {
  zone = 'Asia/Karachi';
  life = new Life();
  notifee = new FakeNotifee(this);
  events = [];
  errors = [];
  shared = [];
  played = [];
  fonts = [];
  files = new Map();
  onTaskFinished = () => {};
  #callable = new Map();

  constructor(platform, bundle, { now, stored, hasScreen = true }) {
    Object.assign(this, { platform, hasScreen, isAndroid: platform === 'android' });
    this.clock = createClock(now);
    this.screen = new Screen(this.clock);
    this.assets = shippedWith(platform, bundle);
    this.disk = new FakeDisk(stored);
    this.script = new Script(readFileSync(bundle, 'utf8'), { filename: bundle });
    this.realm = Object.assign(createContext(constants.DONT_CONTEXTIFY), this.#host());
    // The app must not lean on it: Hermes has only a part, and that part has faults.
    delete this.realm.Intl;
  }

  /** What Hermes and React Native's C++ put into the realm. */
  #host() {
    const { clock } = this;
    const { Date, setTimeout, clearTimeout, setInterval, clearInterval } = clock;
    return {
      ...{ Date, setTimeout, clearTimeout, setInterval, clearInterval },
      requestAnimationFrame: (draw) => setTimeout(() => draw(clock.now), FRAME),
      cancelAnimationFrame: clearTimeout,
      nativePerformanceNow: () => clock.now,
      ...{ TextEncoder, atob, btoa },
      HermesInternal: standIn({ hasPromise: () => true }),
      RN$Bridgeless: true,
      RN$registerCallableModule: (name, load) => this.#callable.set(name, load),
      RN$handleException: (error) => (this.fail(error), true),
      nativeLoggingHook: (message, level) => level >= ERROR_LEVEL && this.fail({ message }),
      __nativeComponentRegistry__hasComponent: () => true,
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
      nativeFabricUIManager: this.screen.uiManager(),
      nativeModuleProxy: reactNativeModules(this),
      expo: expoGlobal(this),
      // Worklets are never run, so an animated value stays as it began.
      __workletsModuleProxy: standIn(
        { synchronizableGetBlocking: () => false },
        () => new this.realm.Object(),
      ),
      __reanimatedModuleProxy: standIn({
        getStaticFeatureFlag: (name) => REANIMATED_FLAGS[name],
        getSettledUpdates: () => [],
      }),
    };
  }

  isInFront() {
    return this.hasScreen;
  }

  fail({ stack, message }) {
    this.errors.push(typeof stack === 'string' ? stack : message);
  }

  /** The file that the build ships for an asset's address. Android names it as a resource. */
  assetAt(uri) {
    const isIt = (path) =>
      this.isAndroid
        ? parse(path).name === uri
        : path.endsWith(`/${uri.replace(/^file:\/+app\//, '')}`);
    const path = this.assets.find(isIt);
    if (!path) this.fail({ message: `The build lacks ${uri}` });
    return path;
  }

  /** Evaluates the bundle, and starts the app's screen if the phone has one. */
  start() {
    this.script.runInContext(this.realm);
    if (this.hasScreen)
      this.realm.RN$AppRegistry.runApplication('main', {
        rootTag: 11,
        initialProps: {},
        fabric: true,
      });
  }

  /** Lets this much time pass on the phone's own clock, however busy the machine is. */
  async wait(milliseconds = 1000) {
    let isOver = false;
    this.clock.setTimeout(() => (isOver = true), milliseconds);
    for (await nextTask(); !isOver; await nextTask()) {
      if (this.events.length > 0) this.#raise(this.events.shift());
      else this.clock.next();
    }
  }

  /** Tells the app of a notice. With no screen, Android does it through a headless task. */
  #raise(event) {
    if (this.hasScreen)
      this.#callable
        .get('RCTDeviceEventEmitter')()
        .emit(NOTIFEE_EVENT, { ...event, foreground: true });
    else this.#callable.get('AppRegistry')().startHeadlessTask(1, NOTIFEE_EVENT, event);
  }

  get(testID) {
    const node = this.screen.find(testID);
    if (!node)
      throw new Error(`Nothing has the test id ${testID}, in: ${this.screen.text().slice(-400)}`);
    return node;
  }

  text(testID) {
    return this.screen.text(this.get(testID));
  }

  async tap(...testIDs) {
    for (const testID of testIDs) {
      const node = this.get(testID);
      const touch = {
        identifier: 0,
        target: node.tag,
        pageX: 9,
        pageY: 9,
        timestamp: this.clock.now,
      };
      const event = { ...touch, changedTouches: [touch] };
      this.screen.send(node, 'topTouchStart', { ...event, touches: [touch] });
      this.screen.send(node, 'topTouchEnd', { ...event, touches: [] });
      await this.wait();
    }
  }

  async type(testID, text) {
    this.screen.send(this.get(testID), 'topChange', { text, eventCount: 1 });
    await this.wait();
  }
}
