import { useLayoutEffect, useRef } from 'react';
import type { ReactElement, RefObject } from 'react';
import { Pressable } from 'react-native';
import type {
  GestureResponderEvent,
  PressableProps,
  StyleProp,
  View,
  ViewStyle,
} from 'react-native';
import { coverIfLastTapped, isEndOfSwipe, noteTap } from '../../contexts/lastTap';
import { TOUCH_TARGET, themedStyles } from '../theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** It has a colour of its own, so it dims when pressed instead of taking a tint. */
  filled?: boolean;
  /** What it opens has the same control in the same spot, as with Back. */
  leadsToItself?: boolean;
};

/** A tap can add or remove something above its control, and so bring another under the finger. */
function coverOnceMoved(control: RefObject<View | null>): void {
  const top = (): number => control.current?.getBoundingClientRect().top ?? NaN;
  const before = top();
  setTimeout(() => Math.abs(top() - before) > TOUCH_TARGET / 4 && coverIfLastTapped(control));
}

/** Everything that can be tapped: large enough for a thumb, and showing the press. */
export function Touchable({
  style,
  filled,
  leadsToItself,
  role = 'button',
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const self = useRef<View>(null);
  const isExpanded = props['aria-expanded'];
  // It has gone, or it has opened or closed something.
  useLayoutEffect(() => () => coverIfLastTapped(self), [isExpanded]);
  const press = (event: GestureResponderEvent | undefined): void => {
    if (isEndOfSwipe()) return;
    // A press by a keyboard or a screen reader has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX && pageY) {
      noteTap(self, pageX, pageY, leadsToItself);
      coverOnceMoved(self);
    }
    onPress?.();
  };
  return (
    <Pressable
      ref={self}
      role={role}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (filled ? styles.dimmed : styles.tinted),
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  tinted: { backgroundColor: colors.pressed },
  dimmed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
}));
