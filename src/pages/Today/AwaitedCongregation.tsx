import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import type { Congregation } from '../../services/core/times/congregations';
import { gatheringName } from '../../services/mosque/congregationText';
import { Countdown } from './Countdown';

type Props = { congregation: Congregation; zone: string };

/** The line from the azan until the congregation. */
export function AwaitedCongregation({
  congregation: { gathering, at },
  zone,
}: Props): ReactElement {
  const t = useStrings();
  const { time } = useTimeFormat(zone);
  return (
    <View style={styles.line} testID="awaited-congregation">
      <Text variant="strong" style={styles.name}>
        {t.today.prayerAt(gatheringName(gathering), time(at))}
      </Text>
      <Countdown to={at} variant="strong" color="accent" testID="congregation-countdown" />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  name: { flexShrink: 1 },
});
