import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useAlarm, useAlarmBlocker } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { wakeForRamadan } from '../../services/alarms/actions';
import { SEHRI } from '../../services/core/alarms/alarms';

/** Why a plan would wake nobody. It stays in view, since the switches are far below. */
export function useWakeWarning(): ReactElement | null {
  const t = useStrings();
  const navigation = useNavigation();
  const { enabled } = useAlarm(SEHRI);
  const blocker = useAlarmBlocker();
  if (!enabled)
    return (
      <View style={styles.offer}>
        <Text variant="label" centered>
          {t.alarmLine.off}
        </Text>
        <Button
          icon="alarm"
          label={t.fasts.wakeMe}
          onPress={wakeForRamadan}
          testID="wake-for-fasts"
        />
      </View>
    );
  if (!blocker) return null;
  return (
    <Card>
      <Row
        icon="warning"
        color="warning"
        title={blocker}
        onPress={() => navigation.navigate('Alarms')}
        testID="fasts-will-not-wake"
      />
    </Card>
  );
}

const styles = StyleSheet.create({ offer: { gap: space.xs } });
