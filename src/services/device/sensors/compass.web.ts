import type { Compass, CompassReport } from './compassTypes';

type OrientationEvent = DeviceOrientationEvent & {
  webkitCompassHeading?: number;
  webkitCompassAccuracy?: number;
};

const permissions = globalThis.DeviceOrientationEvent as
  { requestPermission?: () => Promise<unknown> } | undefined;

/** Undefined for an angle that is measured from wherever the page was opened. */
function reportOf(event: OrientationEvent): CompassReport | undefined {
  const { alpha, absolute, webkitCompassHeading, webkitCompassAccuracy: accuracy } = event;
  // The sensor follows the device's top, and the dial the screen's.
  const screenTurn = screen.orientation?.angle ?? 0;
  if (webkitCompassHeading !== undefined) {
    if ((accuracy ?? 0) < 0) return { problem: 'invalid' };
    return { magnetic: webkitCompassHeading + screenTurn, accuracy };
  }
  if (alpha !== null) return absolute ? { magnetic: screenTurn - alpha } : undefined;
  return { problem: 'absent' };
}

export const compass: Compass = {
  watch(listener) {
    const name =
      'ondeviceorientationabsolute' in window ? 'deviceorientationabsolute' : 'deviceorientation';
    const onEvent = (event: OrientationEvent): void => {
      const report = reportOf(event);
      if (report) listener(report);
    };
    window.addEventListener(name, onEvent);
    return () => window.removeEventListener(name, onEvent);
  },

  askPermission: permissions?.requestPermission?.bind(permissions),
};
