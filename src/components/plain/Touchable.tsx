import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { GestureResponderEvent, PressableProps, StyleProp, ViewStyle } from 'react-native';
import { coverIfLastTapped, isEndOfSwipe, noteTap } from '../../contexts/lastTap';
import { TOUCH_TARGET, themedStyles } from '../theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** It has a colour of its own, so it dims when pressed instead of taking a tint. */
  filled?: boolean;
};

/** Everything that can be tapped: large enough for a thumb, and showing the press. */
export function Touchable({
  style,
  filled,
  role = 'button',
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const self = useRef(null);
  useEffect(() => () => coverIfLastTapped(self), []);
  const press = (event: GestureResponderEvent | undefined): void => {
    if (isEndOfSwipe()) return;
    // A press by a keyboard or a screen reader has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX && pageY) noteTap(self, pageX, pageY);
    onPress?.();
  };
  return (
    <Pressable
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
