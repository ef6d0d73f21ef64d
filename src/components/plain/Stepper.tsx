import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

export type StepperProps = {
  label: string;
  lessLabel: string;
  moreLabel: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
  /** The buttons add `-less` and `-more` to it. */
  testID: string;
};

export function Stepper(props: StepperProps): ReactElement {
  const {
    label,
    lessLabel,
    moreLabel,
    value,
    min,
    max,
    step = 1,
    format = String,
    onChange,
    testID,
  } = props;
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon="remove-circle-outline"
        label={lessLabel}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
        testID={`${testID}-less`}
      />
      <Text
        aria-live="polite"
        variant="strong"
        color={value === 0 ? 'muted' : 'text'}
        centered
        style={styles.value}
        testID={testID}
      >
        {format(value)}
      </Text>
      <IconButton
        icon="add-circle-outline"
        label={moreLabel}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
        testID={`${testID}-more`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 30 },
});
