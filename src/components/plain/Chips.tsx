import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, space, themedStyles } from '../theme';

type Props<T> = {
  title: string;
  /** Each chip's test id is `<name>-<option>`. */
  name: string;
  role: 'radio' | 'checkbox' | 'button';
  options: readonly T[];
  describe: (option: T) => string;
  chosen?: readonly T[];
  onPress: (option: T) => void;
  error?: string;
};

/** Short choices that wrap, where a row for each would make the form too long. */
export function Chips<T extends string | number>(props: Props<T>): ReactElement {
  const { title, name, role, options, describe, chosen = [], onPress, error } = props;
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label">{title}</Text>
      <View
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={title}
        style={styles.chips}
      >
        {options.map((option) => {
          const isChosen = chosen.includes(option);
          return (
            <Touchable
              key={option}
              role={role}
              aria-checked={role === 'button' ? undefined : isChosen}
              filled={isChosen}
              onPress={() => onPress(option)}
              style={[styles.chip, role === 'checkbox' && styles.even, isChosen && styles.chosen]}
              testID={`${name}-${option}`}
            >
              <Text variant="label" color={isChosen ? 'onAccent' : 'accent'} centered>
                {describe(option)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentWash,
  },
  // A week takes two lines, since in many languages it cannot fit on one.
  even: { minWidth: '24%', paddingHorizontal: space.sm },
  chosen: { backgroundColor: colors.accent },
}));
