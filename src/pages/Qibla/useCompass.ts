import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Point } from '../../services/core/basics/geography';
import { STARTING, followQibla } from '../../services/qibla/followQibla';
import type { CompassState } from '../../services/qibla/followQibla';

export type CompassStore = StoreApi<CompassState>;

/** A store rather than state, so that a reading renders only the part that it changes. */
export function useCompass({ lat, lon }: Point): CompassStore {
  const [store] = useState(() => createStore<CompassState>(() => STARTING));
  useFocusEffect(
    useCallback(
      () => followQibla({ lat, lon }, (state) => store.setState(state, true)),
      [lat, lon, store],
    ),
  );
  return store;
}
