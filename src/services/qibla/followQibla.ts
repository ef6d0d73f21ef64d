// Turns the sensor's readings into a needle that points at the Kaaba.
import { SECOND } from '../core/basics/calendarDay';
import type { Point } from '../core/basics/geography';
import { ROUGH_ACCURACY, moveNeedle } from '../core/qibla/compassNeedle';
import type { Needle } from '../core/qibla/compassNeedle';
import { compassWorksAt, qibla, trueHeading } from '../core/qibla/qibla';
import { isAppVisible, onVisibilityChange } from '../device/screen/appVisibility';
import { feel } from '../device/screen/haptics';
import { compass } from '../device/sensors/compass';

const PATIENCE = 2 * SECOND;

export type NoNeedle = 'starting' | 'silent' | 'absent' | 'invalid' | 'weakField';
export type Accuracy = 'unknown' | 'good' | 'rough';

export type CompassState =
  | { status: NoNeedle; needle?: undefined; accuracy?: undefined }
  | { status: 'live'; needle: Needle; accuracy: Accuracy };

export const STARTING: CompassState = { status: 'starting' };

type Show = (state: CompassState) => void;

function listen(point: Point, show: Show): () => void {
  const { bearing } = qibla(point);
  const declination = trueHeading(0, point, Date.now());
  const silence = setTimeout(() => show({ status: 'silent' }), PATIENCE);
  let last: Needle | undefined;

  const stop = compass.watch((report) => {
    clearTimeout(silence);
    if ('problem' in report) return show({ status: report.problem });
    const needle = moveNeedle(last, report.magnetic + declination, bearing);
    if (needle.advice === 0 && last?.advice !== 0) feel('tick');
    last = needle;
    const error = report.accuracy;
    const accuracy = error === undefined ? 'unknown' : error > ROUGH_ACCURACY ? 'rough' : 'good';
    show({ status: 'live', needle, accuracy });
  });

  return () => {
    clearTimeout(silence);
    stop();
    // The phone may be turned before the sensor is heard again.
    show(STARTING);
  };
}

/** Runs the sensor for as long as the app is in view. Returns how to stop. */
export function followQibla(point: Point, show: Show): () => void {
  if (!compassWorksAt(point, Date.now())) {
    show({ status: 'weakField' });
    return () => show(STARTING);
  }
  let stop: (() => void) | undefined;
  const setRunning = (isRunning: boolean): void => {
    if (isRunning) {
      stop ??= listen(point, show);
    } else {
      stop?.();
      stop = undefined;
    }
  };
  setRunning(isAppVisible());
  const stopWatching = onVisibilityChange(setRunning);
  return () => {
    stopWatching();
    setRunning(false);
  };
}
