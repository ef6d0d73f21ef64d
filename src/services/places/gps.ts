// There is one GPS place, and it follows the phone.
import { createStore } from 'zustand/vanilla';
import { distanceKm } from '../core/basics/geography';
import { oneAtATime } from '../core/basics/oneAtATime';
import { onReconnect } from '../device/network/network';
import { onVisibilityChange } from '../device/screen/appVisibility';
import type { PositionProblem } from '../device/sensors/locatorTypes';
import { formatPoint } from '../i18n/format';
import { setFields } from '../storage/record';
import { places } from '../storage/records/places';
import type { Place } from '../storage/records/places';
import { whereabouts } from '../storage/records/whereabouts';
import { activePlace } from '../times/almanac';
import { refreshPhoneZone } from '../times/phoneZone';
import { SAME_TABLE_KM } from '../times/tableOwner';
import { longestFastFirst, staysOnSide, tellOfSide } from './borderSides';
import { learnNearestTown } from './learnNearestTown';
import { readPosition } from './readPosition';
import { recheckSide } from './recheckSide';
import { activatePlace, findPlace, updatePlace } from './savedPlaces';
import { sidesOfFix } from './surroundings';
import { loadTablesNear } from './tableOffsets';
import { MOVE_KM, travelTo } from './travel';

export type GpsProblem = PositionProblem | 'full';

/** Whether the last attempt to follow the phone failed. */
export const isPositionUnchecked = createStore(() => false);

function gpsPlace(): Place | undefined {
  return findPlace(({ source }) => source === 'gps');
}

/** The times never wait for the name, which needs the network. */
async function nameGpsPlace(): Promise<void> {
  const place = gpsPlace();
  if (!place?.isActive || place.origin || place.name !== formatPoint(place)) return;
  const search = await import('./search').catch(() => undefined);
  const name = await search?.lookUpName(place);
  if (name && findPlace(({ id }) => id === place.id)?.name === place.name) {
    updatePlace(place.id, { name, near: undefined, isTown: true });
  }
}

/** `isWanted` is asked last of all, since the user may choose another place meanwhile. */
async function moveToPhone(
  mayAsk: boolean,
  isWanted: () => boolean,
): Promise<GpsProblem | undefined> {
  const position = await readPosition(mayAsk);
  if ('problem' in position) return position.problem;
  const { point } = position;

  let place = gpsPlace();
  const phoneZone = refreshPhoneZone();
  if (place && distanceKm(place, point) < MOVE_KM && (await staysOnSide(place, point, phoneZone))) {
    if (!isWanted()) return undefined;
  } else {
    const sides = longestFastFirst(point, await sidesOfFix(point, phoneZone));
    // A saved place that the phone is close to keeps its own position.
    await loadTablesNear(point, SAME_TABLE_KM + MOVE_KM);
    if (!isWanted()) return undefined;
    place = travelTo(point, sides);
    if (!place) return 'full';
    if (mayAsk) tellOfSide(place, phoneZone);
  }
  if (place.id !== activePlace()?.id) activatePlace(place);
  setFields(whereabouts, { checkedAt: Date.now() });
  isPositionUnchecked.setState(false, true);
  void nameGpsPlace();
  return undefined;
}

/** Reads the position at the user's request, and makes it the active place. */
export function locatePhone(signal: AbortSignal): Promise<GpsProblem | undefined> {
  const before = activePlace();
  const isUnchanged = (): boolean => activePlace()?.id === before?.id;
  return moveToPhone(true, () => !signal.aborted && (isUnchanged() || isFollowing()));
}

function isFollowing(): boolean {
  return gpsPlace()?.isActive ?? false;
}

/** Moves the GPS place, if it is in use, without ever prompting. */
export const followPhone = oneAtATime(async () => {
  if (!isFollowing()) return;
  const problem = await moveToPhone(false, isFollowing);
  if (!problem) return;
  const now = Date.now();
  whereabouts.update((known) => ({ ...known, checkedAt: known.checkedAt ?? now }));
  isPositionUnchecked.setState(true, true);
  void nameGpsPlace();
});

/** Follows the phone whenever the app comes forward. Returns how to stop. */
export function keepPlaceCurrent(): () => void {
  const catchUp = (): void => {
    refreshPhoneZone();
    void followPhone();
  };
  const completePlace = (): void => {
    void learnNearestTown();
    void recheckSide();
  };
  catchUp();
  completePlace();
  const stops = [
    onVisibilityChange((visible) => visible && catchUp()),
    onReconnect(nameGpsPlace),
    places.subscribe(completePlace),
  ];
  return () => stops.forEach((stop) => stop());
}
