import { RADIANS_PER_DEGREE } from '../basics/angles';
import { KM_PER_DEGREE } from '../basics/geography';
import type { Point } from '../basics/geography';

/** A piece of a country, with its waters. Each ring is `lon, lat, lon, lat…`, and is closed. */
export type Outline = {
  country: string;
  box: [west: number, south: number, east: number, north: number];
  rings: number[][];
};

/** `km` is 0 for a country that holds the point. */
export type NearCountry = { country: string; km: number };

const { max, min } = Math;

/** In a flat frame of kilometres around the point. */
function distanceTo({ rings }: Outline, { lat, lon }: Point, kmPerDegreeEast: number): number {
  let isInside = false;
  let nearest = Infinity;
  for (const ring of rings) {
    let [fromX, fromY] = [0, 0];
    for (let at = 0; at < ring.length; at += 2) {
      const x = ((ring[at] as number) - lon) * kmPerDegreeEast;
      const y = ((ring[at + 1] as number) - lat) * KM_PER_DEGREE;
      if (at > 0) {
        const dx = x - fromX;
        const dy = y - fromY;
        if (y > 0 !== fromY > 0 && fromX - (fromY * dx) / dy > 0) isInside = !isInside;
        const along = max(0, min(1, -(fromX * dx + fromY * dy) / (dx * dx + dy * dy) || 0));
        nearest = min(nearest, (fromX + along * dx) ** 2 + (fromY + along * dy) ** 2);
      }
      fromX = x;
      fromY = y;
    }
  }
  return isInside ? 0 : Math.sqrt(nearest);
}

/** The countries within this distance of a point, nearest first. */
export function countriesNear(outlines: Outline[], point: Point, withinKm: number): NearCountry[] {
  const { lat, lon } = point;
  const kmPerDegreeEast = KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  const [up, across] = [withinKm / KM_PER_DEGREE, withinKm / kmPerDegreeEast];
  return outlines
    .filter(
      ({ box }) =>
        lon + across >= box[0] &&
        lon - across <= box[2] &&
        lat + up >= box[1] &&
        lat - up <= box[3],
    )
    .map((outline) => ({
      country: outline.country,
      km: distanceTo(outline, point, kmPerDegreeEast),
    }))
    .filter(({ km }) => km <= withinKm)
    .sort((a, b) => a.km - b.km)
    .filter(({ country }, at, all) => all.findIndex((other) => other.country === country) === at);
}
