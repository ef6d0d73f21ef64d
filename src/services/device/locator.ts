import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { positionProblem } from './positionProblem';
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

  read: (options) =>
    new Promise((resolve) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ point: { lat: coords.latitude, lon: coords.longitude } }),
        (error) => resolve(positionProblem(error)),
        options,
      );
    }),
};
