import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

type Handlers = Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;

/**
 * A press is reported only when the last finger lifts. This reports the others, as when two
 * thumbs take turns or one rests on the target.
 */
export function useOverlappingTaps(onTap: () => void): Handlers {
  const down = useRef(new Set<string>());
  const lift = ({ nativeEvent }: GestureResponderEvent): void =>
    Array.from(nativeEvent.changedTouches).forEach(({ identifier }) =>
      down.current.delete(identifier),
    );
  return {
    onTouchStart({ nativeEvent: { touches, changedTouches } }) {
      // A finger whose end was never reported must not stay for good.
      if (touches.length === changedTouches.length) down.current.clear();
      Array.from(changedTouches).forEach(({ identifier }) => down.current.add(identifier));
    },
    onTouchEnd(event) {
      lift(event);
      if (down.current.size > 0) onTap();
    },
    onTouchCancel: lift,
  };
}
