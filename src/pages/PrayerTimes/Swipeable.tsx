import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { PanResponder, View } from 'react-native';
import type { TextStyle } from 'react-native';

const SWIPE_DISTANCE = 40;

/** A mouse would select the times instead of swiping them. */
const UNSELECTABLE: TextStyle = { userSelect: 'none' };

type Props = { onSwipe: (days: 1 | -1) => void; children: ReactNode };

/** Claims only a clearly sideways drag, so that scrolling and taps are left alone. */
export function Swipeable({ onSwipe, children }: Props): ReactElement {
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
          Math.abs(dx) > Math.max(SWIPE_DISTANCE, 2 * Math.abs(dy)),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease: (_event, { dx, vx }) => onSwipe((dx || vx) < 0 ? 1 : -1),
      }),
    [onSwipe],
  );
  return (
    <View style={UNSELECTABLE} {...panHandlers}>
      {children}
    </View>
  );
}
