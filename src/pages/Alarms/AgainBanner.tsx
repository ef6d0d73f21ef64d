import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useReader, useRingAgain, useWhen } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { stopRepeats } from '../../services/alarms/answers';
import { linesOf } from '../../services/alarms/wording';

/** The way to stop an alarm between its rings. */
export function AgainBanner(): ReactElement | null {
  const t = useStrings();
  const when = useWhen();
  const reader = useReader();
  const again = useRingAgain();
  if (!again) return null;
  return (
    <Banner
      tone="info"
      title={t.alarmLine.again(when(again).time)}
      message={linesOf(again, reader)[0]}
      action={{ label: t.alarms.imUp, onPress: () => void stopRepeats() }}
      testID="rings-again"
    />
  );
}
