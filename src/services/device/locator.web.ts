import { currentPosition } from './currentPosition';
import type { Locator } from './types';

export const locator: Locator = {
  async obtainPermission(mayAsk) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted' || (state === 'prompt' && mayAsk);
  },

  read: (options) => currentPosition(navigator.geolocation, options),
};
