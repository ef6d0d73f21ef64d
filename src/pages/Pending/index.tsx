import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Note } from '../../components/Section';
import { OtherClockNote } from '../../components/TimeNotes';
import { useAlarmStatus } from '../../contexts/alarmStatus';
import { useMinute } from '../../contexts/clock';
import { useActivePlace } from '../../contexts/records';
import { usePhoneZone, useTimeFormat } from '../../contexts/timeFormat';
import { flushSync } from '../../services/alarms/sync';
import { dateIn } from '../../services/core/zones';
import { t } from '../../services/i18n/en';
import { formatDayAndYear } from '../../services/i18n/format';

export function PendingPage(): ReactElement {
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
