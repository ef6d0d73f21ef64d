import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, themedStyles, useLargeText } from '../theme';
import { Touchable } from './Touchable';

type Props = {
  tone?: 'warning' | 'info';
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  testID?: string;
};

export function Banner({ tone = 'warning', title, message, action, testID }: Props): ReactElement {
  const styles = useStyles();
  const isLarge = useLargeText();
  const ink = tone === 'warning' ? 'warning' : 'accent';
  return (
    <View
      role={tone === 'warning' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, styles[tone]]}
      testID={testID}
    >
      {!isLarge && (
        <Icon
          name={tone === 'warning' ? 'warning-outline' : 'information-circle-outline'}
          color={ink}
          size={20}
        />
      )}
      <View style={styles.texts}>
        {title !== undefined && <Text variant="strong">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {action && (
          <Touchable
            filled
            onPress={action.onPress}
            style={styles.action}
            testID={testID && `${testID}-action`}
          >
            <Text variant="strong" color={ink}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.control },
  warning: { backgroundColor: colors.warningWash },
  info: { backgroundColor: colors.accentWash },
  texts: { flex: 1 },
  action: { justifyContent: 'center', marginBottom: -space.md },
}));
