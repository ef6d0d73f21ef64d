export const RADIANS_PER_DEGREE = Math.PI / 180;

// Directions are degrees clockwise from north.

/** From 0 up to 360. */
export function onCircle(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The short way round, from −180 up to 180. Right is positive. */
export function turnBetween(from: number, to: number): number {
  return onCircle(to - from + 180) - 180;
}
