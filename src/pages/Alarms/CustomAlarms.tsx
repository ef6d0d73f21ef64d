import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Note, Section } from '../../components/plain/Section';
import { SwitchMark } from '../../components/plain/SwitchMark';
import { Touchable } from '../../components/plain/Touchable';
import { radius, space } from '../../components/theme';
import { useRingLine } from '../../contexts/alarmStatus';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { useAlmanac, useRecord, useSetting } from '../../contexts/records';
import { switchAlarm } from '../../services/alarms/actions';
import { labelOf } from '../../services/alarms/labelOf';
import { MAX_CUSTOM_ALARMS, customOnly } from '../../services/core/alarms/alarms';
import type { Alarm } from '../../services/core/alarms/alarms';
import { doubtedCongregation } from '../../services/core/alarms/anchors';
import { dateIn } from '../../services/core/basics/zones';
import { isolate } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import { misfitText } from '../../services/mosque/congregationText';
import { alarms } from '../../services/storage/records/alarms';

/** Without it, an alarm that the season has silenced would only name a day that is months away. */
function useDoubt(alarm: Alarm): string | undefined {
  const almanac = useAlmanac();
  const now = useMinute();
  const clock24 = useSetting('clock24');
  if (!almanac) return undefined;
  const zone = almanac.site.timezone;
  const doubted = doubtedCongregation(alarm, dateIn(zone, now), almanac);
  return doubted && misfitText(doubted, zone, clock24);
}

const CustomRow = memo(function CustomRow({ alarm }: { alarm: Alarm }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <Row
      title={isolate(labelOf(alarm))}
      detail={present(useRingLine(alarm), useDoubt(alarm)).join('\n')}
      onPress={() => navigation.navigate('EditAlarm', { alarmId: alarm.id })}
      end={null}
      action={
        <Touchable
          role="switch"
          aria-checked={alarm.enabled}
          aria-label={t.alarms.switchLabel(isolate(labelOf(alarm)))}
          onPress={() => switchAlarm(alarm, !alarm.enabled)}
          style={styles.switch}
          testID="custom-switch"
        >
          <SwitchMark on={alarm.enabled} />
        </Touchable>
      }
      testID="custom-alarm"
    />
  );
});

export function CustomAlarms(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const custom = customOnly(useRecord(alarms));
  const isFull = custom.length >= MAX_CUSTOM_ALARMS;
  return (
    <Section title={t.alarms.yours}>
      <Card>
        {custom.map((alarm) => (
          <CustomRow key={alarm.id} alarm={alarm} />
        ))}
        {!isFull && (
          <Row
            icon="add-circle-outline"
            color="accent"
            title={t.alarms.add}
            detail={custom.length === 0 ? t.alarms.addDetail : undefined}
            onPress={() => navigation.navigate('EditAlarm')}
            testID="add-alarm"
          />
        )}
      </Card>
      {isFull && <Note testID="alarms-full">{t.editAlarm.full(MAX_CUSTOM_ALARMS)}</Note>}
    </Section>
  );
}

const styles = StyleSheet.create({
  switch: { justifyContent: 'center', paddingHorizontal: space.md, borderRadius: radius.control },
});
