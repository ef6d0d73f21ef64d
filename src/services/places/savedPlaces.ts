import { activePlace } from '../almanac';
import type { Point } from '../core/geography';
import { methodForZone } from '../core/methodForZone';
import { zoneFor } from '../core/zoneFor';
import { formatPoint } from '../i18n/format';
import { newId } from '../newId';
import { refreshPhoneZone } from '../phoneZone';
import { setFields } from '../storage/record';
import { MAX_PLACES, places } from '../storage/records/places';
import type { Place } from '../storage/records/places';
import { settings } from '../storage/records/settings';

export type NewPlace = Point & Pick<Place, 'source'> & { name?: string };

export function findPlace(matches: (place: Place) => boolean): Place | undefined {
  return places.get().find(matches);
}

export function updatePlace(id: string, changes: Partial<Place>): void {
  places.update((all) => all.map((place) => (place.id === id ? { ...place, ...changes } : place)));
}

/** No other place takes over from the active one: its times would be for somewhere else. */
export function deletePlace(id: string): void {
  places.update((all) => all.filter((place) => place.id !== id));
}

function preselectMethod(): void {
  const { methodChosen, onboarded } = settings.get();
  const place = activePlace();
  if (place && !methodChosen) {
    setFields(settings, {
      method: methodForZone(place.timezone),
      methodChosen: onboarded,
    });
  }
}

export function chooseZone(id: string, timezone: string): void {
  updatePlace(id, { timezone, zoneChosen: true });
  preselectMethod();
}

export function activatePlace({ id }: Place): void {
  const withActivity = (place: Place): Place =>
    place.isActive === (place.id === id) ? place : { ...place, isActive: !place.isActive };
  places.update((all) => all.map(withActivity));
  preselectMethod();
}

/** Saves a place and makes it active. Returns false when the list is full. */
export function addPlace({ lat, lon, source, name }: NewPlace): boolean {
  const twin = findPlace(
    (place) => place.source === source && place.lat === lat && place.lon === lon,
  );
  if (twin) {
    if (name && source === 'manual') updatePlace(twin.id, { name });
    activatePlace(twin);
    return true;
  }
  if (places.get().length >= MAX_PLACES) return false;

  const place: Place = {
    id: newId(),
    name: name || formatPoint({ lat, lon }),
    lat,
    lon,
    timezone: zoneFor(lat, lon, refreshPhoneZone()),
    zoneChosen: false,
    source,
    isActive: false,
    createdAt: new Date().toISOString(),
  };
  places.update((all) => [place, ...all]);
  activatePlace(place);
  return true;
}
