import lookUpZone from '@photostructure/tz-lookup';
import { shifted } from '../basics/geography';
import type { Point } from '../basics/geography';
import { isSameZone } from '../basics/zones';

const BORDER_KM = 50;
const GRID_KM = 5;

export function mappedZone({ lat, lon }: Point): string {
  return lookUpZone(lat, lon);
}

/** The zone at a point. The map errs near borders, so the phone's zone wins if it is close by. */
export function zoneFor(lat: number, lon: number, phoneZone: string): string {
  const mapped = lookUpZone(lat, lon);
  if (isSameZone(mapped, phoneZone)) return mapped;

  for (let north = -BORDER_KM; north <= BORDER_KM; north += GRID_KM) {
    for (let east = -BORDER_KM; east <= BORDER_KM; east += GRID_KM) {
      if (Math.hypot(north, east) > BORDER_KM) continue;
      const point = shifted({ lat, lon }, north, east);
      const nearby = lookUpZone(point.lat, point.lon);
      if (isSameZone(nearby, phoneZone)) return nearby;
    }
  }
  return mapped;
}
