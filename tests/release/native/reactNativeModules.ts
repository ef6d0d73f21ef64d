// The native modules of React Native and of the libraries. One that is not listed is absent, as
// it would be from a build that had not linked it.
import { INSETS, MEASURES, WINDOW } from './Screen';
import { standIn, withConstants } from './standIn';

const DISPLAY = { ...WINDOW, scale: 3, fontScale: 1 };

const SILENT = [
  'DeviceEventManager',
  'ImageLoader',
  'KeyboardObserver',
  'ModalManager',
  'NativeReactNativeFeatureFlagsCxx',
  'RNCDatePicker',
  'RNCGeolocation',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCTimePicker',
  'RNGestureHandlerModule',
  'RNHapticFeedback',
  'RNSModule',
  'RNSVGRenderableModule',
  'RNSVGSvgViewModule',
  'SoundManager',
  'Vibration',
];

/** Each question is answered "no" through its first callback. */
const accessibility = () => standIn({}, (answer) => typeof answer === 'function' && answer(false));

function ofReactNative(phone) {
  const { platform, clock } = phone;
  return {
    AccessibilityInfo: accessibility(),
    AccessibilityManager: accessibility(),
    Appearance: standIn({ getColorScheme: () => 'light' }),
    AppState: withConstants({ initialAppState: phone.isInFront() ? 'active' : 'background' }),
    DeviceInfo: withConstants({ Dimensions: { window: DISPLAY, screen: DISPLAY } }),
    ExceptionsManager: standIn({ reportException: (error) => phone.fail(error) }),
    HeadlessJsTaskSupport: { notifyTaskFinished: () => phone.onTaskFinished() },
    I18nManager: withConstants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
    [phone.isAndroid ? 'IntentAndroid' : 'LinkingManager']: standIn({
      getInitialURL: async () => null,
    }),
    [phone.isAndroid ? 'NativeAnimatedModule' : 'NativeAnimatedTurboModule']: standIn({
      startAnimatingNode: (_id, _node, { toValue }, end) =>
        clock.setTimeout(() => end({ finished: true, value: toValue })),
    }),
    NativeDOMCxx: standIn(MEASURES),
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (task) => clock.setTimeout(task, 0, { timeRemaining: () => 50 }),
      cancelIdleCallback: clock.clearTimeout,
    },
    NativeMicrotasksCxx: { queueMicrotask },
    PermissionsAndroid: { checkPermission: async () => false },
    PlatformConstants: withConstants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      ...(phone.isAndroid ? { Version: 34 } : { osVersion: '18.0', interfaceIdiom: 'phone' }),
      isTesting: false,
      isDisableAnimations: false,
    }),
    SourceCode: withConstants({
      scriptURL: platform === 'ios' ? 'file:///app/main.jsbundle' : 'assets://index.android.bundle',
    }),
    StatusBarManager: withConstants({ HEIGHT: INSETS.top, DEFAULT_BACKGROUND_COLOR: 0 }),
  };
}

function ofLibraries(phone) {
  return {
    CompassHeading: standIn({ hasCompass: async () => true }),
    KeyboardController: withConstants({ keyboardBorderRadius: 0 }),
    NotifeeApiModule: phone.notifee.nativeModule(),
    RNAsyncStorage: phone.disk.nativeModule(),
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: { insets: INSETS, frame: WINDOW } }),
    RNLocalize: {
      getCountry: () => 'PK',
      getLocales: () => [{ languageTag: 'en-PK' }],
      getTimeZone: () => phone.zone,
      uses24HourClock: () => true,
    },
    RNShare: withConstants(
      {},
      {
        async open(options) {
          phone.shared.push(options);
          return { success: true, message: '' };
        },
      },
    ),
    RNViewShot: standIn({ captureRef: async () => 'iVBORw0KGgo=' }),
  };
}

export const reactNativeModules = (phone) => ({
  ...Object.fromEntries(SILENT.map((name) => [name, withConstants({})])),
  ...ofReactNative(phone),
  ...ofLibraries(phone),
});
