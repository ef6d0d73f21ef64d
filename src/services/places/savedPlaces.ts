import type { TableDays } from '../core/times/tableDay';
import { setFields } from '../storage/record';
import { mosques, removeTable, tableRecord } from '../storage/records/mosques';
import { MAX_PLACES, places } from '../storage/records/places';
import type { Place } from '../storage/records/places';
import { settings } from '../storage/records/settings';
import { whereabouts } from '../storage/records/whereabouts';
import { activePlace } from '../times/almanac';
import { refreshPhoneZone } from '../times/phoneZone';
import { newPlace } from './newPlace';
import type { Spot } from './newPlace';
import { preselectFor } from './preselections';
import { surroundingsOfNamed, surroundingsOfPoint } from './surroundings';

export function findPlace(matches: (place: Place) => boolean): Place | undefined {
  return places.get().find(matches);
}

export function updatePlace(id: string, changes: Partial<Place>): void {
  places.update((all) => all.map((place) => (place.id === id ? { ...place, ...changes } : place)));
}

/** For what the user gives a place, which travel must then never lose. */
export function personalisePlace(id: string, changes: Partial<Place> = {}): void {
  updatePlace(id, { ...changes, isPersonal: true });
}

export function renamePlace(id: string, name: string): void {
  personalisePlace(id, { name, near: undefined });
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
  places.update((all) => all.filter((place) => place.id !== id));
  const restoreTable = takeTable(id);

  return () => {
    if (findPlace((place) => place.id === id)) return;
    const isActive = deleted.isActive && !activePlace();
    const isSucceeded = deleted.source === 'gps' && findPlace(({ source }) => source === 'gps');
    const place: Place = { ...deleted, isActive, source: isSucceeded ? 'visited' : deleted.source };
    restoreTable();
    places.update((all) => [...all.slice(0, position), place, ...all.slice(position)]);
    if (isActive && !methodChosen) setFields(settings, { method, asrSchool, calendar, mealWord });
  };
}

export function activatePlace(chosen: Place): void {
  preselectFor(chosen, activePlace());
  const withActivity = (place: Place): Place =>
    place.isActive === (place.id === chosen.id) ? place : { ...place, isActive: !place.isActive };
  places.update((all) => all.map(withActivity));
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
  const { lat, lon, source, name } = spot;
  // The same coordinates under a name of the user's own are another place.
  const mayBeTwin = (place: Place): boolean => source === 'search' || !name || name === place.name;
  let place = findPlace(
    (other) =>
      other.source === source && other.lat === lat && other.lon === lon && mayBeTwin(other),
  );
  if (!place) {
    if (isListFull()) return false;
    const added = (place = newPlace(spot));
    places.update((all) => [added, ...all]);
  }
  activatePlace(place);
  return true;
}

export function chooseZone(id: string, timezone: string): void {
  personalisePlace(id, { timezone, zoneChosen: true });
}

export async function resetZone(place: Place): Promise<void> {
  const { timezone } = await (place.source === 'search'
    ? surroundingsOfNamed(place)
    : surroundingsOfPoint(place));
  updatePlace(place.id, { timezone, zoneChosen: false });
}
