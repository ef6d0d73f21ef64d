import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, useLargeText } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Action = { label: string; onPress: () => void; testID?: string };

type Props = {
  tone?: 'warning' | 'info';
  title?: string;
  message: string;
  /** For a message that quotes what may be a paragraph. */
  maxLines?: number;
  action?: Action;
  /** The other answer, where the banner asks something. */
  dismiss?: Action;
  testID?: string;
};

export function Banner({
  tone = 'warning',
  title,
  message,
  maxLines,
  action,
  dismiss,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const isLarge = useLargeText();
  const ink = tone === 'warning' ? 'warning' : 'accent';
  const button = (name: string, { label, onPress, testID: ownID }: Action): ReactElement => (
    <Touchable
      filled
      onPress={onPress}
      style={styles.action}
      testID={ownID ?? (testID && `${testID}-${name}`)}
    >
      <Text variant="strong" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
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
        <Text variant="caption" numberOfLines={maxLines}>
          {message}
        </Text>
        {action && (
          <View style={styles.actions}>
            {button('action', action)}
            {dismiss && button('dismiss', dismiss)}
          </View>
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, marginBottom: -space.md },
  // The padding keeps two answers apart once they wrap, or they would read as one sentence.
  action: { justifyContent: 'center', flexShrink: 1, paddingVertical: space.md },
}));
