import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { OtherClockNote } from '../../components/connected/TimeNotes';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Note } from '../../components/plain/Section';
import { useAlarmStatus } from '../../contexts/alarmStatus';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { useActivePlace } from '../../contexts/records';
import { usePhoneZone, useTimeFormat } from '../../contexts/timeFormat';
import { flushSync } from '../../services/alarms/sync';
import { dateIn } from '../../services/core/zones';
import { formatDayAndYear } from '../../services/i18n/format';

export function PendingPage(): ReactElement {
  const t = useStrings();
  const phoneZone = usePhoneZone();
  const zone = useActivePlace()?.timezone ?? phoneZone;
  const now = useMinute();
  const { time } = useTimeFormat(zone);
  const { pending } = useAlarmStatus();
  useEffect(flushSync, []);

  return (
    <Screen title={t.alarms.pendingTitle}>
      <Note>{pending.length > 0 ? t.alarms.pendingIntro : t.alarms.pendingEmpty}</Note>
      <OtherClockNote zone={zone} at={now} />
      <Card tabIndex={0}>
        {pending.map(({ id, kind, at, title }) => (
          <Row
            key={id}
            title={t.alarms.pendingWhen(formatDayAndYear(dateIn(zone, at)), time(at))}
            detail={title}
            testID={`pending-${kind}-${new Date(at).toISOString()}`}
          />
        ))}
      </Card>
    </Screen>
  );
}
