import type { ReactElement } from 'react';
import { useWhen } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { useUsableZone } from '../../contexts/timeFormat';
import { beQuietUntil } from '../../services/alarms/actions';
import type { Instant } from '../../services/core/basics/calendarDay';
import { dateIn, instantIn } from '../../services/core/basics/zones';
import { ActionRow } from '../plain/ActionRow';

/** A pause that is under way, and the way to end it. */
export function QuietRow({
  until,
  onPress,
}: {
  until: Instant;
  onPress: () => void;
}): ReactElement {
  const t = useStrings();
  const zone = useUsableZone();
  const { day, time } = useWhen()({ anchor: 'clock', at: until });
  const isWholeDays = until === instantIn(zone, dateIn(zone, until));
  return (
    <ActionRow
      icon="moon-outline"
      title={isWholeDays ? t.quiet.untilDay(day) : t.quiet.until(day, time)}
      detail={t.quiet.paused}
      onPress={onPress}
      button={{
        label: t.quiet.resume,
        onPress: () => beQuietUntil(Date.now()),
        testID: 'quiet-resume',
      }}
      testID="quiet-until"
    />
  );
}
