import type { ReactElement } from 'react';
import { Horizon } from '../../components/plain/Horizon';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import type { Instant } from '../../services/core/basics/calendarDay';
import type { Ramadan } from '../../services/core/fasts/ramadan';
import { formatFullDate } from '../../services/i18n/format';
import { Countdown } from './Countdown';

type Props = { ramadan: Ramadan; startsAt: Instant; isTight: boolean };

/** The countdown of Sha'ban. */
export function RamadanCard({ ramadan, startsAt, isTight }: Props): ReactElement {
  const t = useStrings();
  return (
    <Horizon
      tight={isTight}
      ground={
        <Text variant="label" color="onNightMuted">
          {t.today.expected(formatFullDate(ramadan.start))}
        </Text>
      }
      testID="ramadan-card"
    >
      {!isTight && (
        <Text variant="label" color="onNightMuted">
          {t.today.ramadanOf(ramadan.year)}
        </Text>
      )}
      <Text role="heading" variant="heading" color="onNight">
        {t.today.beginsIn}
      </Text>
      <Countdown
        to={startsAt}
        variant="figure"
        color="onNight"
        unitColor="onNightMuted"
        testID="ramadan-countdown"
      />
    </Horizon>
  );
}
