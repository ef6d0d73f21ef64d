import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/plain/Button';
import { Refusal } from '../../components/plain/Refusal';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useAlarmStatus, usePlannedRing, useWhen } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { playableSound } from '../../services/alarms/inputs';
import { silencerOf } from '../../services/alarms/status';
import { isAtMosque } from '../../services/core/alarms/alarms';
import { fromDraft, isTimed } from './draft';
import type { Draft } from './draft';

function NextRing({ draft }: { draft: Draft }): ReactElement | null {
  const t = useStrings();
  const when = useWhen();
  const alert = usePlannedRing(fromDraft(draft));
  const silencer = silencerOf(playableSound(draft), useAlarmStatus().obstacles);
  if (!alert && !isAtMosque(draft.anchor)) return null;
  return (
    <Text
      aria-live="polite"
      variant="label"
      color={silencer || !alert ? 'warning' : 'muted'}
      centered
      testID="alarm-next"
    >
      {!alert
        ? t.congregation.noAlarm
        : silencer
          ? t.editAlarm.cannot[silencer]
          : t.editAlarm.wouldRing(when(alert).day, when(alert).time)}
    </Text>
  );
}

export function SaveBar({ form }: { form: FormikProps<Draft> }): ReactElement {
  const t = useStrings();
  const [problem] = form.submitCount > 0 ? Object.values(form.errors) : [];
  return (
    <View style={styles.bar}>
      {problem ? (
        <Refusal testID="alarm-problem">{problem.toString()}</Refusal>
      ) : (
        isTimed(form.values) && <NextRing draft={form.values} />
      )}
      <Button label={t.save} onPress={form.submitForm} testID="save-alarm" />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: space.sm } });
