// Connects a freshly loaded React Native to a fake phone. Nothing of the app's own is replaced.
import { fileSystem } from './FakeFiles';
import { installScreen } from './FakeScreen';
import { installSensors } from './FakeSensors';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

/** The build's own content, but for the files that match `phone.unreadableContent`. */
function contentOn(phone) {
  const fallible = (load, name) => () =>
    phone.unreadableContent?.test(name) ? Promise.reject(new Error('Read failed')) : load();
  return mapValues(jest.requireActual('../../../content').sources, (loadIndex) => async () => ({
    files: mapValues((await loadIndex()).files, fallible),
  }));
}

/** Returns what the app registers with the system as it loads. */
export function installDevice(phone) {
  const process = { headlessTasks: new Map(), appStateListeners: new Set() };
  const soundFiles = [
    'sehri',
    'chime',
    ...(phone.hasRecording ? ['azan_full', 'azan_short', 'azan_fajr'] : []),
  ];

  installScreen(phone);
  // The stack navigator touches a deprecated API, and each new process would say so.
  jest.doMock('react-native/Libraries/Utilities/warnOnce', () => ({ default: () => {} }));
  jest.doMock('expo', () => ({ registerRootComponent: (App) => (process.App = App) }));
  jest.doMock('expo-audio', () => phone.audio.library());
  jest.doMock('../../../sounds', () => ({
    sources: Object.fromEntries(soundFiles.map((file) => [file, file])),
  }));
  jest.doMock('../../../content', () => ({ sources: contentOn(phone) }));
  jest.doMock('expo-font', () => ({ loadAsync: async (family) => void phone.fonts.add(family) }));
  jest.doMock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: async (tag) => void phone.awake.add(tag),
    deactivateKeepAwake: async (tag) => void phone.awake.delete(tag),
  }));
  jest.doMock('react-native-haptic-feedback', () => ({
    trigger(type, { ignoreAndroidSystemSettings }) {
      const isMuted = phone.isAndroid && phone.isRingerOff && !ignoreAndroidSystemSettings;
      // On Android it vibrates as touch feedback, whatever its options.
      if (!isMuted && !(phone.isAndroid && phone.isTouchFeedbackOff)) phone.haptics.push(type);
    },
  }));
  jest.doMock('react-native-localize', () => ({
    getCountry: () => phone.region,
    getLocales: () => [{ languageTag: phone.language ?? 'en-PK' }],
    getTimeZone: () => phone.zone,
    uses24HourClock: () => phone.clock24,
  }));
  jest.doMock('react-native-share', () => ({
    open: async (options) => phone.shared.push(options),
  }));
  jest.doMock('expo-file-system', () => fileSystem(phone));
  jest.doMock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw0KGgo=' }));
  jest.doMock('@react-native-community/geolocation', () => phone.gps.library());
  jest.doMock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
  );
  jest.doMock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
  );

  const {
    AppRegistry,
    AppState,
    Linking,
    NativeModules,
    PermissionsAndroid,
    Vibration,
  } = require('react-native');
  NativeModules.NotifeeApiModule = phone.notifee.nativeModule();
  NativeModules.RNAsyncStorage = phone.disk.nativeModule();
  AppRegistry.registerHeadlessTask = (name, task) => process.headlessTasks.set(name, task);
  Linking.openSettings = async () => void phone.notifee.openedSettings.push('app');
  PermissionsAndroid.check = async () => phone.gps.permission === 'granted';
  PermissionsAndroid.requestMultiple = async () => phone.gps.prompt();
  Vibration.vibrate = (pattern) => {
    // Android takes a short vibration of up to three steps for touch feedback.
    const isAsTouch = [pattern].flat().length <= 3;
    if (!(isAsTouch && phone.isTouchFeedbackOff)) phone.haptics.push(String(pattern));
  };
  installSensors(phone);
  AppState.currentState = 'background';
  AppState.addEventListener = (_event, listener) => {
    process.appStateListeners.add(listener);
    return { remove: () => process.appStateListeners.delete(listener) };
  };
  return process;
}
