import { useState } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Sheet } from '../../components/plain/Sheet';
import { StepperRow } from '../../components/plain/StepperRow';
import { Text } from '../../components/plain/Text';
import { useWhen } from '../../contexts/alarmStatus';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { useSelected } from '../../contexts/records';
import { useUsableZone } from '../../contexts/timeFormat';
import { beQuietUntil } from '../../services/alarms/actions';
import { quietLeavesNoWakeUp } from '../../services/core/alarms/alarms';
import { HOUR, addDays } from '../../services/core/basics/calendarDay';
import type { Instant } from '../../services/core/basics/calendarDay';
import { dateIn, instantIn } from '../../services/core/basics/zones';
import { formatDay } from '../../services/i18n/format';
import { alarms } from '../../services/storage/records/alarms';

const HOURS = [1, 3, 8];
const MAX_DAYS = 45;

export function QuietSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useStrings();
  const now = useMinute();
  const zone = useUsableZone();
  const when = useWhen();
  const leavesNoWakeUp = useSelected(alarms, quietLeavesNoWakeUp);
  const [days, setDays] = useState(1);
  const date = addDays(dateIn(zone, now), days);
  const choose = (until: Instant): void => {
    beQuietUntil(until);
    onClose();
  };
  return (
    <Sheet title={t.quiet.title} onClose={onClose}>
      <Text color="muted">{t.quiet.explanation}</Text>
      {leavesNoWakeUp && <Banner message={t.quiet.noWakeUp} testID="quiet-no-wake-up" />}
      <Card>
        {HOURS.map((hours) => {
          const at = now + hours * HOUR;
          const { day, time } = when({ anchor: 'clock', at });
          return (
            <Row
              key={hours}
              title={t.quiet.hours(hours)}
              detail={t.quiet.until(day, time)}
              onPress={() => choose(at)}
              end={null}
              testID={`quiet-hours-${hours}`}
            />
          );
        })}
        <StepperRow
          label={t.quiet.days}
          detail={t.quiet.resumesOn(formatDay(date))}
          lessLabel={t.quiet.fewerDays}
          moreLabel={t.quiet.moreDays}
          value={days}
          min={1}
          max={MAX_DAYS}
          onChange={setDays}
          testID="quiet-days"
        />
      </Card>
      <Button
        label={t.quiet.untilDay(formatDay(date))}
        onPress={() => choose(instantIn(zone, date))}
        testID="quiet-date"
      />
      <Button kind="plain" label={t.cancel} onPress={onClose} testID="cancel" />
    </Sheet>
  );
}
