import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TOUCH_TARGET, themedStyles } from './theme';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** It has a colour of its own, so it dims when pressed instead of taking a tint. */
  filled?: boolean;
};

/** Everything that can be tapped: large enough for a thumb, and showing the press. */
export function Touchable({
  style,
  filled,
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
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
