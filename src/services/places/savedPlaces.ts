import type { TableDays } from '../core/times/tableDay';
import { setFields } from '../storage/record';
import { mosques, removeTable, tableRecord } from '../storage/records/mosques';
import { MAX_PLACES, isFix, places } from '../storage/records/places';
import type { Place } from '../storage/records/places';
import { settings } from '../storage/records/settings';
import { whereabouts } from '../storage/records/whereabouts';
import { activePlace } from '../times/almanac';
import { refreshPhoneZone } from '../times/phoneZone';
import { tableOwner } from '../times/tableOwner';
import { newPlace } from './newPlace';
import type { Spot } from './newPlace';
import { leftBehind, released } from './origin';
import { preselectFor } from './preselections';
import { sidesOfFix, sidesOfPoint } from './surroundings';
import { restoreOffsets } from './tableOffsets';

export function findPlace(matches: (place: Place) => boolean): Place | undefined {
  return places.get().find(matches);
}

export function updatePlace(id: string, changes: Partial<Place>): void {
  places.update((all) => all.map((place) => (place.id === id ? { ...place, ...changes } : place)));
}

/** For what the user gives a place, which travel must then never lose. */
export function personalisePlace(id: string, changes: Partial<Place> = {}): void {
  updatePlace(id, { ...changes, isPersonal: true, homeId: undefined });
}

/** The saved place nearby, whose mosque a GPS place shares. */
export function homeOf({ homeId, timezone }: Place): Place | undefined {
  return findPlace((home) => home.id === homeId && home.timezone === timezone);
}

/** For a method, imsak or offsets. A GPS place and the home beside it have the same. */
export function changeTimes(id: string, changesTo: (place: Place) => Partial<Place>): void {
  places.update((all) => {
    const homeId = all.find((place) => place.id === id)?.homeId;
    const owner = all.find((place) => place.id === homeId)?.id ?? id;
    return all.map((place) => {
      if (place.id === owner) return { ...place, ...changesTo(place), isPersonal: true };
      return place.homeId === owner ? { ...place, ...changesTo(place) } : place;
    });
  });
}

export function renamePlace(id: string, name: string): void {
  personalisePlace(id, { name, names: undefined, near: undefined, isTown: false });
}

/** Returns how to put it back. */
function takeTable(id: string): () => void {
  const entry = mosques.get()[id];
  if (!entry) return () => undefined;
  // A change runs again once its record has been read, so this sees days that are not yet loaded.
  let days: TableDays = {};
  tableRecord(id).update((stored) => (days = stored));
  removeTable(id);
  return () => {
    tableRecord(id).update(() => days);
    setFields(mosques, { [id]: entry });
  };
}

/**
 * No other place takes over from the active one: its times would be for somewhere else.
 * Returns how to undo it.
 */
export function deletePlace(id: string): () => void {
  const position = places.get().findIndex((place) => place.id === id);
  const deleted = places.get()[position];
  if (!deleted) return () => undefined;
  const { method, methodChosen, asrSchool, calendar, mealWord } = settings.get();
  if (deleted.isActive) preselectFor(undefined, deleted);
  const tableUsers = places.get().filter((place) => tableOwner(place)?.id === id);
  places.update((all) => all.filter((place) => place.id !== id));
  const restoreTable = takeTable(id);
  restoreOffsets();

  return () => {
    if (findPlace((place) => place.id === id)) return;
    const isActive = deleted.isActive && !activePlace();
    const isSucceeded = deleted.source === 'gps' && findPlace(({ source }) => source === 'gps');
    const place: Place = { ...(isSucceeded ? leftBehind(deleted) : deleted), isActive };
    restoreTable();
    places.update((all) => [...all.slice(0, position), place, ...all.slice(position)]);
    for (const { id: userId, offsets, offsetsBeforeTable } of tableUsers)
      updatePlace(userId, { offsets, offsetsBeforeTable });
    if (isActive && !methodChosen) setFields(settings, { method, asrSchool, calendar, mealWord });
  };
}

export function activatePlace(chosen: Place): void {
  preselectFor(chosen, activePlace());
  const withActivity = (place: Place): Place => {
    if (place.isActive === (place.id === chosen.id)) return place;
    // A place that was picked by hand follows the phone only while it is in use.
    const isPicked = place.isActive && place.origin?.source !== 'visited';
    return { ...(isPicked ? released(place) : place), isActive: !place.isActive };
  };
  places.update((all) => all.map(withActivity));
  restoreOffsets();
  keepPlaceDespiteZone();
}

/** The user has chosen with the phone on this clock, so only another one is worth an offer. */
export function keepPlaceDespiteZone(): void {
  setFields(whereabouts, { phoneZone: refreshPhoneZone() });
}

export function isListFull(): boolean {
  return places.get().length >= MAX_PLACES;
}

/** Saves a place and makes it active. Returns false when the list is full. */
export function addPlace(spot: Spot): boolean {
  const { lat, lon, country, source, name } = spot;
  const isTwin = (other: Place): boolean =>
    other.source === source &&
    other.lat === lat &&
    other.lon === lon &&
    // The same coordinates under a name of the user's own are another place.
    (source === 'search' || (other.country === country && (!name || name === other.name)));
  const twin = places.get().map(released).find(isTwin);
  if (!twin && isListFull()) return false;
  const place = twin ?? newPlace(spot);
  if (twin) updatePlace(twin.id, twin);
  else places.update((all) => [place, ...all]);
  activatePlace(place);
  return true;
}

export function chooseZone(id: string, timezone: string): void {
  personalisePlace(id, { timezone, zoneChosen: true, otherSides: undefined });
}

export async function resetZone(place: Place): Promise<void> {
  const sides = await (isFix(place) ? sidesOfFix(place, refreshPhoneZone()) : sidesOfPoint(place));
  const { timezone } = sides.find(({ country }) => country === place.country) ?? sides[0];
  updatePlace(place.id, { timezone, zoneChosen: false });
}
