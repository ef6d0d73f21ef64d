import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useAlarmStatus, useWhen } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { stopRing } from '../../services/alarms/answers';

/** The way to stop an alarm between its rings. */
export function AgainBanner(): ReactElement | null {
  const t = useStrings();
  const when = useWhen();
  const { again } = useAlarmStatus();
  if (!again) return null;
  return (
    <Banner
      tone="info"
      title={t.alarmLine.again(when(again.alerts[0]).time)}
      message={again.title}
      action={{ label: t.alarms.imUp, onPress: () => void stopRing(again) }}
      testID="rings-again"
    />
  );
}
