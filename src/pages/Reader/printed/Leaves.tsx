import { startTransition, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { noteSwipe } from '../../../contexts/lastTap';
import { hasPage } from '../../../services/core/quran/prints';
import { Leaf } from './Leaf';
import type { LeafProps } from './Leaf';

const SIDEWAYS = 15;
const UPRIGHT = 25;
/** A swipe turns the page if it would have come this far after a moment's more travel. */
const TURNING = { distance: 40, seconds: 0.1 };
const SLIDE = { duration: 160, useNativeDriver: false };
/** Time for a turn to be drawn, before the page beyond it is. */
const REST = 200;

type PlacedProps = {
  /** The page in view, with a fraction while one slides. */
  position: Animated.Value;
  page: number;
  width: number;
  isInView: boolean;
  children: ReactNode;
};

function Placed({ position, page, width, isInView, children }: PlacedProps): ReactElement {
  const style = useMemo(() => {
    const translateX = position.interpolate({
      inputRange: [page, page + 1],
      outputRange: [0, width],
    });
    const opacity = position.interpolate({
      inputRange: [page - 1, page - 0.99, page + 0.99, page + 1],
      outputRange: [0, 1, 1, 0],
      extrapolate: 'clamp',
    });
    return [StyleSheet.absoluteFill, { opacity, transform: [{ translateX }] }];
  }, [position, page, width]);
  return (
    <Animated.View aria-hidden={!isInView || undefined} style={style}>
      {children}
    </Animated.View>
  );
}

type Props = LeafProps & { page: number; onTurn: (pages: 1 | -1) => void };

/** The pages lie from right to left in every language, and follow the finger. */
export function Leaves({ page, onTurn, ...leaf }: Props): ReactElement {
  const { width } = leaf.size;
  const [position] = useState(() => new Animated.Value(page));
  const isSwiped = useRef(false);
  const [restedAt, setRestedAt] = useState<number>();

  useLayoutEffect(() => {
    if (isSwiped.current) Animated.timing(position, { ...SLIDE, toValue: page }).start();
    else position.setValue(page);
    isSwiped.current = false;
  }, [page, position]);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setRestedAt(page)), REST);
    return () => clearTimeout(timer);
  }, [page]);

  const pan = Gesture.Pan()
    .withTestId('mushaf-swipe')
    .runOnJS(true)
    .activeOffsetX([-SIDEWAYS, SIDEWAYS])
    .failOffsetY([-UPRIGHT, UPRIGHT])
    .onStart(() => setRestedAt(page))
    .onUpdate(({ translationX }) => position.setValue(page + translationX / width))
    .onEnd(({ translationX, velocityX }, isComplete) => {
      noteSwipe();
      const reach = translationX + velocityX * TURNING.seconds;
      const pages = reach > 0 ? 1 : -1;
      const turns = isComplete && Math.abs(reach) > TURNING.distance;
      isSwiped.current = turns && hasPage(leaf.outline, page + pages);
      if (!isSwiped.current) Animated.timing(position, { ...SLIDE, toValue: page }).start();
      if (turns) onTurn(pages);
    });

  const around = restedAt === undefined ? [] : [restedAt - 1, restedAt, restedAt + 1];
  const drawn = [...new Set([...around, page])]
    .filter((each) => hasPage(leaf.outline, each))
    .sort((a, b) => a - b);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          {drawn.map((each) => (
            <Placed
              key={each}
              position={position}
              page={each}
              width={width}
              isInView={each === page}
            >
              <Leaf {...leaf} page={each} isInView={each === page} />
            </Placed>
          ))}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
