import { calendarFor, defaultsFor } from '../core/times/defaultsFor';
import { mealWordIn } from '../i18n/mealWord';
import { setFields } from '../storage/record';
import { removeTable } from '../storage/records/mosques';
import { MAX_PLACES, places } from '../storage/records/places';
import type { Place } from '../storage/records/places';
import { settings } from '../storage/records/settings';
import { whereabouts } from '../storage/records/whereabouts';
import { activePlace } from '../times/almanac';
import { refreshPhoneZone } from '../times/phoneZone';
import { newPlace } from './newPlace';
import type { Spot } from './newPlace';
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

/** No other place takes over from the active one: its times would be for somewhere else. */
export function deletePlace(id: string): void {
  places.update((all) => all.filter((place) => place.id !== id));
  removeTable(id);
}

/** The first place sets what belongs to the person, but for what they have already chosen. */
function preselectFor(place: Place, previous: Place | undefined): void {
  const { methodChosen, onboarded, asrSchool, calendar, mealWord } = settings.get();
  if (methodChosen) return;
  const isSchoolUntouched = asrSchool === (previous ? defaultsFor(previous).asrSchool : 'standard');
  const isCalendarUntouched = calendar === (previous ? calendarFor(previous) : 'tabular');
  const isWordUntouched = mealWord === (previous ? mealWordIn(previous.country) : 'sehri');
  setFields(settings, {
    mealWord: isWordUntouched ? mealWordIn(place.country) : mealWord,
    method: place.method,
    methodChosen: onboarded,
    asrSchool: isSchoolUntouched ? defaultsFor(place).asrSchool : asrSchool,
    calendar: isCalendarUntouched ? calendarFor(place) : calendar,
  });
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
