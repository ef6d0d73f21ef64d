import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useDirection } from '../../contexts/language';
import { noteSwipe } from '../../contexts/lastTap';

const SIDEWAYS = 30;
const UPRIGHT = 20;

type Props = { onSwipe: (pages: 1 | -1) => void; children: ReactNode };

/** Claims only a clearly sideways drag, so that scrolling and taps are left alone. */
export function Swipeable({ onSwipe, children }: Props): ReactElement {
  const forward = useDirection() === 'rtl' ? 1 : -1;
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SIDEWAYS, SIDEWAYS])
        .failOffsetY([-UPRIGHT, UPRIGHT])
        .onEnd(({ translationX, velocityX }, isComplete) => {
          noteSwipe();
          if (isComplete) onSwipe((translationX || velocityX) * forward > 0 ? 1 : -1);
        }),
    [onSwipe, forward],
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

// Left to itself the root fills its parent.
const styles = StyleSheet.create({ root: { flexGrow: 0 } });
