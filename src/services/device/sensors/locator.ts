import Geolocation from '@react-native-community/geolocation';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { currentPosition } from './currentPosition';
import type { Locator } from './locatorTypes';

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';

const PROMPT_DELAY = 700;

/** The library calls back only on a change, so an app that stays active has had no prompt. */
function promptOnIos(): Promise<void> {
  return new Promise((resolve) => {
    Geolocation.requestAuthorization(resolve, () => resolve());
    setTimeout(() => AppState.currentState === 'active' && resolve(), PROMPT_DELAY);
  });
}

export const locator: Locator = {
  async obtainPermission(mayAsk) {
    const isAndroid = Platform.OS === 'android';
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    if (!isAndroid) {
      if (mayAsk) await promptOnIos();
      // The library cannot tell beforehand: the read itself fails.
      return true;
    }
    if (mayAsk) await PermissionsAndroid.requestMultiple([COARSE, FINE]);
    return PermissionsAndroid.check(COARSE);
  },

  read: (options) => currentPosition(Geolocation, options),
};
