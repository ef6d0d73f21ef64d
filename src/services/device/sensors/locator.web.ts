import { currentPosition } from './currentPosition';
import type { Locator } from './locatorTypes';

export const locator: Locator = {
  async obtainPermission(mayAsk) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'prompt' || !mayAsk) return state === 'granted';
    // Only a read can prompt. Its timeout starts once the user has answered.
    const answer = await currentPosition(navigator.geolocation, {
      enableHighAccuracy: false,
      timeout: 1,
      maximumAge: Infinity,
    });
    return 'point' in answer || answer.problem !== 'denied';
  },

  read: (options) => currentPosition(navigator.geolocation, options),
};
