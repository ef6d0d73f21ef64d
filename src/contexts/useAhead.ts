import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Time for the page to be drawn. */
const DELAY = 250;

/** Loads what the user is likely to ask for next. A failure shows only if they do. */
export function useAhead(load: () => Promise<unknown>): void {
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => void load().catch(() => undefined), DELAY);
      return () => clearTimeout(timer);
    }, [load]),
  );
}
