import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import type { ColorName } from '../../components/theme';
import type { Instant } from '../../services/core/basics/calendarDay';
import { Countdown } from './Countdown';

type Props = { heading: string; to: Instant; color: ColorName; isTight: boolean; testID: string };

export function HeadedCountdown({ heading, to, color, isTight, testID }: Props): ReactElement {
  return (
    <View style={isTight && styles.sideBySide}>
      <Text
        role="heading"
        variant={isTight ? 'label' : 'heading'}
        color={color}
        style={isTight && styles.heading}
      >
        {heading}
      </Text>
      <Countdown to={to} variant={isTight ? 'figure' : 'countdown'} color={color} testID={testID} />
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  heading: { flex: 1 },
});
