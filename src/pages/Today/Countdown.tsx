import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSecond } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import type { Instant } from '../../services/core/basics/calendarDay';
import { formatCountdown, splitDuration } from '../../services/i18n/format';
import { Text } from '../../components/plain/Text';
import type { ColorName, TypeVariant } from '../../components/theme';
import { laidOut } from '../../components/theme/direction';

const UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;

type Props = {
  to: Instant;
  variant: TypeVariant;
  color?: ColorName;
  /** Shows days, and names each unit in this colour. */
  unitColor?: ColorName;
  testID: string;
};

/** Its label leaves out the seconds, so a screen reader is not told every one. */
export function Countdown({ to, variant, color, unitColor, testID }: Props): ReactElement {
  const t = useStrings();
  const left = splitDuration(to - useSecond());
  return (
    <View
      accessible
      role="timer"
      aria-label={t.countdown.spoken(left.days, left.hours, left.minutes)}
      testID={testID}
    >
      <View aria-hidden style={styles.side}>
        <View {...(unitColor ? { style: styles.units } : laidOut('ltr'))}>
          {unitColor ? (
            UNITS.map((unit) => (
              <View key={unit} style={unit === 'days' ? styles.days : styles.unit}>
                <Text variant={variant} color={color}>
                  {left[unit]}
                </Text>
                <Text variant="tag" color={unitColor}>
                  {t.countdown.units[unit](left[unit])}
                </Text>
              </View>
            ))
          ) : (
            <Text variant={variant} color={color}>
              {formatCountdown(left)}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  side: { flexDirection: 'row' },
  units: { flex: 1, flexDirection: 'row' },
  days: { flex: 1.3 },
  unit: { flex: 1 },
});
