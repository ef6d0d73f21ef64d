import type { Point } from '../core/geography';
import { methodForZone } from '../core/methodForZone';
import { zoneFor } from '../core/zoneFor';
import { formatPoint } from '../i18n/format';
import { refreshPhoneZone } from '../phoneZone';
import { records, setRecord, updateRecord } from '../storage/records';
import { MAX_PLACES } from '../storage/schemas';
import type { Place } from '../storage/schemas';
import { activePlace } from '../storage/selectors';

export type NewPlace = Point & Pick<Place, 'source'> & { name?: string };

export function findPlace(matches: (place: Place) => boolean): Place | undefined {
  return records.getState().places.find(matches);
}

export function updatePlace(id: string, changes: Partial<Place>): void {
  const { places } = records.getState();
  setRecord(
    'places',
    places.map((place) => (place.id === id ? { ...place, ...changes } : place)),
  );
}

/** No other place takes over from the active one: its times would be for somewhere else. */
export function deletePlace(id: string): void {
  setRecord(
    'places',
    records.getState().places.filter((place) => place.id !== id),
  );
}

function preselectMethod(): void {
  const { settings } = records.getState();
  const place = activePlace(records.getState());
  if (place && !settings.methodChosen) {
    updateRecord('settings', {
      method: methodForZone(place.timezone),
      methodChosen: settings.onboarded,
    });
  }
}

export function chooseZone(id: string, timezone: string): void {
  updatePlace(id, { timezone, zoneChosen: true });
  preselectMethod();
}

export function activatePlace({ id }: Place): void {
  const { places } = records.getState();
  const withActivity = (place: Place): Place =>
    place.isActive === (place.id === id) ? place : { ...place, isActive: !place.isActive };
  setRecord('places', places.map(withActivity));
  preselectMethod();
}

/** Saves a place and makes it active. Returns false when the list is full. */
export function addPlace({ lat, lon, source, name }: NewPlace): boolean {
  const { places } = records.getState();
  const twin = findPlace(
    (place) => place.source === source && place.lat === lat && place.lon === lon,
  );
  if (twin) {
    if (name && source === 'manual') updatePlace(twin.id, { name });
    activatePlace(twin);
    return true;
  }
  if (places.length >= MAX_PLACES) return false;

  const place: Place = {
    id: `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 8)}`,
    name: name || formatPoint({ lat, lon }),
    lat,
    lon,
    timezone: zoneFor(lat, lon, refreshPhoneZone()),
    zoneChosen: false,
    source,
    isActive: false,
    createdAt: new Date().toISOString(),
  };
  setRecord('places', [place, ...places]);
  activatePlace(place);
  return true;
}
