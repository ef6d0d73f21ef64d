import { positionProblem } from './positionProblem';
import type { Locator } from './types';

export const locator: Locator = {
  async obtainPermission(mayAsk) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted' || (state === 'prompt' && mayAsk);
  },

  read: (options) =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ point: { lat: coords.latitude, lon: coords.longitude } }),
        (error) => resolve(positionProblem(error)),
        options,
      );
    }),
};
