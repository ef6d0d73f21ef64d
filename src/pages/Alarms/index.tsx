import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { NoPlace } from '../../components/connected/NoPlace';
import { ObstacleBanners } from '../../components/connected/ObstacleBanners';
import { Screen } from '../../components/connected/Screen';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Note, Section } from '../../components/plain/Section';
import { useHasAnyAlarm } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { useAlmanac } from '../../contexts/records';
import { startTestAlarm } from '../../services/alarms/actions';
import type { TestOutcome } from '../../services/alarms/actions';
import { syncAlarms } from '../../services/alarms/sync';
import type { PlaceAlmanac } from '../../services/almanac';
import { notifications } from '../../services/device/notifications';
import { AlarmCards } from './AlarmCards';
import { PowerManagerBanner } from './PowerManagerBanner';
import { SetUntilRow } from './SetUntilRow';
import { TestResult } from './TestResult';

function AlarmsAt({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const t = useStrings();
  const hasAnyAlarm = useHasAnyAlarm();
  const [test, setTest] = useState<TestOutcome>();
  useEffect(() => void syncAlarms(), []);

  return (
    <>
      {(hasAnyAlarm || test) && <ObstacleBanners />}
      <AlarmCards almanac={almanac} />
      <Note>{t.alarms.bellsHint}</Note>
      <Section title={t.alarms.check}>
        <Banner
          tone="info"
          message={t.alarms.systemNotes[notifications.system]}
          testID="system-note"
        />
        {hasAnyAlarm && <PowerManagerBanner />}
        <Card>
          <SetUntilRow zone={almanac.site.timezone} />
        </Card>
        <Button
          kind="secondary"
          icon="play"
          label={t.alarms.test}
          onPress={async () => setTest(await startTestAlarm())}
          testID="test-alarm"
        />
        <TestResult outcome={test} />
      </Section>
    </>
  );
}

export function AlarmsPage(): ReactElement {
  const t = useStrings();
  const almanac = useAlmanac();
  return (
    <Screen title={t.alarms.title}>{almanac ? <AlarmsAt almanac={almanac} /> : <NoPlace />}</Screen>
  );
}
