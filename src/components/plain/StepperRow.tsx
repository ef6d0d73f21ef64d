import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useLargeText } from '../theme';
import { Stepper } from './Stepper';
import type { StepperProps } from './Stepper';
import { Text } from './Text';

export function StepperRow({
  detail,
  ...stepper
}: StepperProps & { detail?: string }): ReactElement {
  const isLarge = useLargeText();
  return (
    <View style={[styles.row, !isLarge && styles.sideBySide]}>
      <View style={!isLarge && styles.texts}>
        <Text variant="strong">{stepper.label}</Text>
        {detail !== undefined && (
          <Text aria-live="polite" variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <Stepper {...stepper} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingStart: space.lg, paddingEnd: space.xs, paddingVertical: space.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
