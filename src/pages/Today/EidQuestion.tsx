import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useStrings } from '../../contexts/language';
import type { Instant } from '../../services/core/calendarDay';
import type { FastStatus } from '../../services/core/fastStatus';
import { formatRelativeDay } from '../../services/i18n/format';
import { setRamadanIsShort } from '../../services/settings';

type Props = { status: FastStatus; zone: string; now: Instant };

/** Asked from Maghrib on the 29th, for as long as a 30th fast is shown. */
export function EidQuestion({ status, zone, now }: Props): ReactElement | null {
  const t = useStrings();
  if (status.fast?.number !== 30) return null;
  return (
    <Banner
      tone="info"
      title={t.today.eidQuestion(formatRelativeDay(status.fast.times.dhuhr.at, now, zone))}
      message={t.today.eidExplanation}
      action={{
        label: t.today.eidYes,
        onPress: () => setRamadanIsShort(status.ramadan.year, true),
      }}
      testID="eid-question"
    />
  );
}
