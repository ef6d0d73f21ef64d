/** Degrees from magnetic north. `accuracy` is the possible error, where the device knows it. */
export type CompassReading = { magnetic: number; accuracy?: number };

/** `absent`: there is no sensor. `invalid`: it has disowned its reading. */
export type CompassReport = CompassReading | { problem: 'absent' | 'invalid' };

export type Compass = {
  /** Returns how to stop. Some devices without a sensor just stay silent. */
  watch(listener: (report: CompassReport) => void): () => void;
  /** Only where the user must allow the sensor, from a tap. */
  askPermission?: () => Promise<unknown>;
};
