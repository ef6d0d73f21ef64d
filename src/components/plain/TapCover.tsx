import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDirection } from '../../contexts/language';
import { useCoveredTap } from '../../contexts/lastTap';
import { TOUCH_TARGET } from '../theme';

/** Takes the second tap of a double tap. It belongs last in a view that fills the window. */
export function TapCover(): ReactElement | null {
  const tap = useCoveredTap();
  // A tap's position is always measured from the left.
  const edge = useDirection() === 'rtl' ? styles.end : styles.start;
  if (!tap) return null;
  const transform = [
    { translateX: tap.x - TOUCH_TARGET / 2 },
    { translateY: tap.y - TOUCH_TARGET / 2 },
  ];
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.cover, edge, { transform }]}
      testID="tap-cover"
    />
  );
}

const styles = StyleSheet.create({
  // A double click on it would otherwise select the whole page.
  cover: {
    position: 'absolute',
    top: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    userSelect: 'none',
  },
  start: { start: 0 },
  end: { end: 0 },
});
