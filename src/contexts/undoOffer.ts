// For a change that closes its own page, and so must be offered back on the next.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

type Offer = { message: string; undo(): void };

const latest = createStore<{ offer?: Offer }>(() => ({}));

export function offerUndo(offer: Offer | undefined): void {
  latest.setState({ offer });
}

/** An offer ends as the first page that came into view with it is left. */
export function useUndoOffer(): Offer | undefined {
  useFocusEffect(
    useCallback(() => {
      const { offer } = latest.getState();
      return () => {
        if (offer && offer === latest.getState().offer) offerUndo(undefined);
      };
    }, []),
  );
  return useStore(latest).offer;
}
