import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../contexts/records';
import { Text } from '../plain/Text';
import { TimeInput } from '../plain/TimeInput';
import type { TimeInputProps } from '../plain/TimeInput';
import { space } from '../theme';

export function TimeOfDayRow(input: Omit<TimeInputProps, 'clock24'>): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="strong">{input.label}</Text>
      <TimeInput {...input} clock24={useSetting('clock24')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
