// No context holds the time. Each reader subscribes by itself, so a tick renders only that reader.
import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { MINUTE, SECOND } from '../services/core/basics/calendarDay';
import type { Instant } from '../services/core/basics/calendarDay';
import { isAppVisible, onVisibilityChange } from '../services/device/screen/appVisibility';

function useClock(unit: number): Instant {
  const navigation = useNavigation();

  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      // Looking every second also catches a clock that has been changed.
      const tick = (): void => {
        clearTimeout(timer);
        if (!navigation.isFocused() || !isAppVisible()) return;
        notify();
        timer = setTimeout(tick, SECOND - (Date.now() % SECOND));
      };
      const stops = [navigation.addListener('focus', tick), onVisibilityChange(tick)];
      tick();
      return () => {
        clearTimeout(timer);
        stops.forEach((stop) => stop());
      };
    },
    [navigation],
  );

  return useSyncExternalStore(subscribe, () => Math.floor(Date.now() / unit) * unit);
}

/** The current second, while the page is in view. */
export function useSecond(): Instant {
  return useClock(SECOND);
}

/** The current minute, while the page is in view. Every time in the app falls on a minute. */
export function useMinute(): Instant {
  return useClock(MINUTE);
}
