import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NoPlace } from '../../components/NoPlace';
import { ObstacleBanners } from '../../components/ObstacleBanners';
import { Screen } from '../../components/Screen';
import { Note, Section } from '../../components/Section';
import { useAlmanac, useHasAnyAlarm } from '../../contexts/records';
import { startTestAlarm } from '../../services/alarms/actions';
import type { TestOutcome } from '../../services/alarms/actions';
import { syncAlarms } from '../../services/alarms/sync';
import { notifications } from '../../services/device/notifications';
import { t } from '../../services/i18n/en';
import type { PlaceAlmanac } from '../../services/storage/selectors';
import { AlarmCards } from './AlarmCards';
import { PowerManagerBanner } from './PowerManagerBanner';
import { SetUntilRow } from './SetUntilRow';
import { TestResult } from './TestResult';

function AlarmsAt({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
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
  const almanac = useAlmanac();
  return (
    <Screen title={t.alarms.title}>{almanac ? <AlarmsAt almanac={almanac} /> : <NoPlace />}</Screen>
  );
}
