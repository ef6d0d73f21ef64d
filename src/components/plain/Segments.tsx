import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<T> = {
  label: string;
  /** Each segment's test id is `<name>-<option>`. */
  name: string;
  options: readonly T[];
  describe: (option: T) => string;
  value: T;
  onChange: (option: T) => void;
};

/** One choice among two or three, side by side. */
export function Segments<T extends string>(props: Props<T>): ReactElement {
  const { label, name, options, describe, value, onChange } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          filled={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
          testID={`${name}-${option}`}
        >
          <Text variant="label" color={option === value ? 'onAccent' : 'accent'} centered>
            {describe(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.accentWash,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.accent },
}));
