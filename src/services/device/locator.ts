import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { currentPosition } from './currentPosition';
import type { Locator } from './types';

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';

export const locator: Locator = {
  async obtainPermission(mayAsk) {
    const isAndroid = Platform.OS === 'android';
    Geolocation.setRNConfiguration({
      skipPermissionRequests: isAndroid || !mayAsk,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    // On iOS the library cannot tell beforehand: the read itself prompts or fails.
    if (!isAndroid) return true;
    if (mayAsk) await PermissionsAndroid.requestMultiple([COARSE, FINE]);
    return PermissionsAndroid.check(COARSE);
  },

  read: (options) => currentPosition(Geolocation, options),
};
