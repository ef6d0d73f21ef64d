import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { isPositionUnchecked, locatePhone } from '../services/places/gps';
import type { GpsProblem } from '../services/places/gps';

type Gps = { isLocating: boolean; locate(): Promise<void> };

/** Leaving the page gives the request up, so a late fix cannot replace a place chosen since. */
export function useGps(onDone: (problem?: GpsProblem) => void): Gps {
  const [isLocating, setIsLocating] = useState(false);
  const request = useRef<AbortController>(undefined);
  useFocusEffect(useCallback(() => () => request.current?.abort(), []));

  const locate = async (): Promise<void> => {
    request.current?.abort();
    const { signal } = (request.current = new AbortController());
    setIsLocating(true);
    const problem = await locatePhone(signal);
    setIsLocating(false);
    if (!signal.aborted) onDone(problem);
  };
  return { isLocating, locate };
}

/** Leaves any problem to the Location page, which has the alternatives. */
export function useGpsOrLocationPage(): Gps {
  const navigation = useNavigation();
  return useGps((gpsProblem) => gpsProblem && navigation.navigate('Location', { gpsProblem }));
}

export function useIsPositionUnchecked(): boolean {
  return useStore(isPositionUnchecked);
}
