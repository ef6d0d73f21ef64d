import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { NoPlace } from '../../components/connected/NoPlace';
import { ObstacleBanners } from '../../components/connected/ObstacleBanners';
import { Screen } from '../../components/connected/Screen';
import { OtherClockNote } from '../../components/connected/TimeNotes';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Section } from '../../components/plain/Section';
import { useHasAnyAlarm } from '../../contexts/alarmStatus';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { useActivePlace } from '../../contexts/records';
import { syncAlarms } from '../../services/alarms/sync';
import { notifications } from '../../services/device/notifications/notifications';
import { AgainBanner } from './AgainBanner';
import { BellsCard } from './BellsCard';
import { CustomAlarms } from './CustomAlarms';
import { FastingCard } from './FastingCard';
import { PowerManagerBanner } from './PowerManagerBanner';
import { Reminders } from './Reminders';
import { UpcomingRow } from './UpcomingRow';
import { useTestAlarm } from './useTestAlarm';

function AlarmsIn({ zone }: { zone: string }): ReactElement {
  const t = useStrings();
  const now = useMinute();
  const hasAnyAlarm = useHasAnyAlarm();
  const test = useTestAlarm();
  useEffect(() => void syncAlarms(), []);

  return (
    <Screen title={t.alarms.title} footer={test.result}>
      <AgainBanner />
      {(hasAnyAlarm || test.wasTried) && <ObstacleBanners />}
      <FastingCard />
      <OtherClockNote zone={zone} at={now} />
      <BellsCard />
      <CustomAlarms />
      <Reminders />
      <Section title={t.alarms.check}>
        <Card>
          <UpcomingRow />
        </Card>
        <Button
          kind="secondary"
          icon="play"
          label={t.alarms.test}
          onPress={test.start}
          testID="test-alarm"
        />
        <Banner
          tone="info"
          message={t.alarms.systemNotes[notifications.system]}
          testID="system-note"
        />
        {hasAnyAlarm && <PowerManagerBanner />}
      </Section>
    </Screen>
  );
}

export function AlarmsPage(): ReactElement {
  const t = useStrings();
  const place = useActivePlace();
  if (place) return <AlarmsIn zone={place.timezone} />;
  return (
    <Screen title={t.alarms.title}>
      <NoPlace />
    </Screen>
  );
}
