import { useMemo } from 'react';
import { useStore } from 'zustand';
import { records, storageHealth } from '../services/storage/records';
import type { StorageHealth } from '../services/storage/records';
import type { Place, RecordKey, Records, Settings } from '../services/storage/schemas';
import { activePlace, almanacOf, hasAnyAlarm } from '../services/storage/selectors';
import type { PlaceAlmanac } from '../services/storage/selectors';

export function useRecord<K extends RecordKey>(key: K): Records[K] {
  return useStore(records, (state) => state[key]);
}

export function useField<K extends RecordKey, F extends keyof Records[K]>(
  key: K,
  field: F,
): Records[K][F] {
  return useStore(records, (state) => state[key][field]);
}

export function useSetting<K extends keyof Settings>(key: K): Settings[K] {
  return useField('settings', key);
}

export function useActivePlace(): Place | undefined {
  return useStore(records, activePlace);
}

export function useHasAnyAlarm(): boolean {
  return useStore(records, hasAnyAlarm);
}

/** Undefined until a place is chosen. */
export function useAlmanac(): PlaceAlmanac | undefined {
  const place = useActivePlace();
  const settings = useRecord('settings');
  const offsets = useRecord('offsets');
  return useMemo(
    () => place && almanacOf(place, { settings, offsets }),
    [place, settings, offsets],
  );
}

export function useStorageHealth(): StorageHealth {
  return useStore(storageHealth);
}

export function usePlace(id: string): Place | undefined {
  return useStore(records, ({ places }) => places.find((place) => place.id === id));
}

export function useStoragePhase(): StorageHealth['phase'] {
  return useStore(storageHealth, ({ phase }) => phase);
}
