import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useAlarm } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { useRecord } from '../../contexts/records';
import { stopUntilRamadan, wakeForRamadan } from '../../services/alarms/actions';
import { alarmQuestion } from '../../services/core/alarms/alarmQuestion';
import { SEHRI } from '../../services/core/alarms/alarms';
import type { Instant } from '../../services/core/basics/calendarDay';
import type { EidPrompt } from '../../services/core/fasts/moonSighting';
import { answerEid } from '../../services/fasts/announcements';
import { setFields } from '../../services/storage/record';
import { alarmOptions } from '../../services/storage/records/alarmOptions';
import { alarms } from '../../services/storage/records/alarms';
import type { PlaceAlmanac } from '../../services/times/almanac';

type Props = { almanac: PlaceAlmanac; now: Instant; eid?: EidPrompt };

/** Offers the sehri alarm as Ramadan nears, and to stop it afterwards. Each is asked once a year. */
export function AlarmQuestion({ almanac, now, eid }: Props): ReactElement | null {
  const t = useStrings();
  const sehri = useAlarm(SEHRI);
  const { answeredBefore, answeredAfter } = useRecord(alarmOptions);
  const question = alarmQuestion(useRecord(alarms), now, almanac);
  if (!question) return null;
  const { when, year } = question;
  if (year === (when === 'before' ? answeredBefore : answeredAfter)) return null;

  const close = (): void =>
    setFields(alarmOptions, when === 'before' ? { answeredBefore: year } : { answeredAfter: year });
  const accept = (): void => {
    close();
    if (when === 'before') return wakeForRamadan();
    stopUntilRamadan();
    // Otherwise they would ring once more, in case this Eid proved a fast.
    if (eid?.kind === 'ask') answerEid(eid, true);
  };
  const { before, after } = t.alarmQuestions;
  const { title, yes, no } = t.alarmQuestions[when];
  return (
    <Card padded testID={`alarm-question-${when}`}>
      <Text variant="strong">{title}</Text>
      <Text variant="caption" color="muted">
        {when === 'before' ? before.message(-sehri.offsetMin) : after.message}
      </Text>
      {eid?.kind === 'ask' && (
        <Text variant="caption" color="warning">
          {after.onlyIfEid}
        </Text>
      )}
      <View style={styles.answers}>
        <Button kind="plain" label={no} onPress={close} testID="alarm-question-no" />
        <Button label={yes} onPress={accept} testID="alarm-question-yes" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
