import lookUpZone from '@photostructure/tz-lookup';
import { shifted } from '../basics/geography';
import type { Point } from '../basics/geography';
import { isSameZone } from '../basics/zones';

const BORDER_KM = 50;
const GRID_KM = 5;

export function mappedZone({ lat, lon }: Point): string {
  return lookUpZone(lat, lon);
}

/** The zones on the map within this distance of a point, nearest first. */
export function zonesNear(point: Point, withinKm: number): string[] {
  const found: { zone: string; km: number }[] = [];
  for (let north = -withinKm; north <= withinKm; north += GRID_KM) {
    for (let east = -withinKm; east <= withinKm; east += GRID_KM) {
      const km = Math.hypot(north, east);
      if (km <= withinKm) found.push({ zone: mappedZone(shifted(point, north, east)), km });
    }
  }
  return [...new Set(found.sort((a, b) => a.km - b.km).map(({ zone }) => zone))];
}

/** The zone at a point. The map errs near borders, so the phone's zone wins if it is close by. */
export function zoneFor(lat: number, lon: number, phoneZone: string): string {
  const mapped = lookUpZone(lat, lon);
  if (isSameZone(mapped, phoneZone)) return mapped;
  return zonesNear({ lat, lon }, BORDER_KM).find((zone) => isSameZone(zone, phoneZone)) ?? mapped;
}
