// There is one GPS place, and it follows the phone.
import { distanceKm } from '../core/geography';
import type { Point } from '../core/geography';
import { zoneFor } from '../core/zoneFor';
import { onVisibilityChange } from '../device/appVisibility';
import type { PositionProblem } from '../device/types';
import { formatPoint } from '../i18n/format';
import { oneAtATime } from '../oneAtATime';
import { refreshPhoneZone } from '../phoneZone';
import type { Place } from '../storage/records/places';
import { readPosition } from './readPosition';
import { activatePlace, addPlace, findPlace, updatePlace } from './savedPlaces';
import { lookUpName } from './search';

const MOVE_KM = 5;

export type GpsProblem = PositionProblem | 'full';

function gpsPlace(): Place | undefined {
  return findPlace(({ source }) => source === 'gps');
}

/** The times never wait for the name, which needs the network. */
async function nameGpsPlace(): Promise<void> {
  const place = gpsPlace();
  if (!place || place.name !== formatPoint(place)) return;
  const name = await lookUpName(place);
  if (name && gpsPlace()?.name === place.name) updatePlace(place.id, { name });
}

function moveTo(place: Place, point: Point): void {
  const phoneZone = refreshPhoneZone();
  const zone = zoneFor(point.lat, point.lon, phoneZone);
  const zoneChosen = place.zoneChosen && zone === zoneFor(place.lat, place.lon, phoneZone);
  const timezone = zoneChosen ? place.timezone : zone;
  const name =
    distanceKm(place, point) < MOVE_KM && place.name !== formatPoint(place)
      ? place.name
      : formatPoint(point);
  updatePlace(place.id, { ...point, name, timezone, zoneChosen });
}

/** Reads the position at the user's request, and makes it the active place. */
export async function locatePhone(signal: AbortSignal): Promise<GpsProblem | undefined> {
  const position = await readPosition(true);
  if ('problem' in position) return position.problem;
  // The user has gone on to choose some other way.
  if (signal.aborted) return undefined;

  const known = gpsPlace();
  if (known) {
    moveTo(known, position.point);
    activatePlace(known);
  } else if (!addPlace({ ...position.point, source: 'gps' })) {
    return 'full';
  }
  void nameGpsPlace();
  return undefined;
}

/** Moves the GPS place, if it is in use, without ever prompting. */
export const followPhone = oneAtATime(async () => {
  if (!gpsPlace()?.isActive) return;
  const position = await readPosition(false);
  const place = gpsPlace();
  if (!place || 'problem' in position) return;

  if (distanceKm(place, position.point) >= MOVE_KM) {
    moveTo(place, position.point);
    await nameGpsPlace();
  } else if (!place.zoneChosen) {
    // Near a border, the phone may have learnt its zone only after the place last moved.
    const timezone = zoneFor(place.lat, place.lon, refreshPhoneZone());
    if (timezone !== place.timezone) updatePlace(place.id, { timezone });
  }
});

/** Follows the phone whenever the app comes forward. Returns how to stop. */
export function keepPlaceCurrent(): () => void {
  const catchUp = (): void => {
    refreshPhoneZone();
    void followPhone();
  };
  catchUp();
  return onVisibilityChange((visible) => visible && catchUp());
}
