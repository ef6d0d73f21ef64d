import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { radius, space, themedStyles, useColors } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  kind?: keyof typeof INKS;
  icon?: IconName;
  busy?: boolean;
  testID?: string;
};

const INKS = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  danger: 'danger',
} as const;

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ink = INKS[kind];
  return (
    <Touchable
      filled={kind === 'primary'}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[kind]]}
      testID={testID}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={20} />
      )}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentWash },
  plain: {},
  danger: { backgroundColor: colors.surface },
}));
