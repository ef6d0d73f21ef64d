// For a change that closes its own page, and so must be offered back on the next.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { MINUTE } from '../services/core/basics/calendarDay';
import { onVisibilityChange } from '../services/device/screen/appVisibility';

type Offer = { message: string; undo(): void };

const FORGOTTEN_AFTER = 15 * MINUTE;

const latest = createStore<{ offer?: Offer; madeAt: number }>(() => ({ madeAt: 0 }));

export function offerUndo(offer: Offer | undefined): void {
  latest.setState({ offer, madeAt: Date.now() });
}

/** An offer ends as the first page that came into view with it is left, or on a much later visit. */
export function useUndoOffer(): Offer | undefined {
  useFocusEffect(
    useCallback(() => {
      const { offer } = latest.getState();
      const stop = onVisibilityChange(() => {
        if (Date.now() > latest.getState().madeAt + FORGOTTEN_AFTER) offerUndo(undefined);
      });
      return () => {
        stop();
        if (offer && offer === latest.getState().offer) offerUndo(undefined);
      };
    }, []),
  );
  return useStore(latest).offer;
}
