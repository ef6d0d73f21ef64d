import type { PositionOptions, PositionResult } from './locatorTypes';

/** The W3C interface and error codes, which the phone's library follows too. */
type Geolocation = {
  getCurrentPosition(
    onPosition: (position: { coords: { latitude: number; longitude: number } }) => void,
    onError: (error: { code: number }) => void,
    options: PositionOptions,
  ): void;
};

export function currentPosition(
  source: Geolocation,
  options: PositionOptions,
): Promise<PositionResult> {
  return new Promise((resolve) => {
    source.getCurrentPosition(
      ({ coords }) => resolve({ point: { lat: coords.latitude, lon: coords.longitude } }),
      ({ code }) =>
        resolve({ problem: code === 1 ? 'denied' : code === 3 ? 'timeout' : 'unavailable' }),
      options,
    );
  });
}
