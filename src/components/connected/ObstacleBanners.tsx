import { useState } from 'react';
import type { ReactElement } from 'react';
import { useAlarmStatus } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { remedyFor } from '../../services/alarms/actions';
import { syncAlarms } from '../../services/alarms/sync';
import type { Obstacle } from '../../services/device/notifications/noticeTypes';
import { Banner } from '../plain/Banner';

function ObstacleBanner({ obstacle }: { obstacle: Obstacle }): ReactElement {
  const t = useStrings();
  const [remedyFailed, setRemedyFailed] = useState(false);
  const remedy = remedyFor(obstacle);
  const problem =
    obstacle.kind === 'channel'
      ? t.alarms.channelBlocked(t.channels[obstacle.sound])
      : t.alarms.obstacles[obstacle.kind];
  const testID = `obstacle-${obstacle.kind}`;

  if (!remedy || remedyFailed) {
    const advice = remedy ? t.alarms.settingsFailed : t.alarms.browserRemedy;
    return <Banner message={`${problem}\n${advice}`} testID={testID} />;
  }
  const label = obstacle.kind === 'unasked' ? t.alarms.allow : t.alarms.openSettings;
  const onPress = (): void => void remedy().catch(() => setRemedyFailed(true));
  return <Banner message={problem} action={{ label, onPress }} testID={testID} />;
}

/** Everything that would keep an alarm from ringing, each with the way to put it right. */
export function ObstacleBanners({ gravestOnly }: { gravestOnly?: boolean }): ReactElement {
  const t = useStrings();
  const { obstacles, failed } = useAlarmStatus();
  return (
    <>
      {obstacles.slice(0, gravestOnly ? 1 : undefined).map((obstacle) => (
        <ObstacleBanner key={JSON.stringify(obstacle)} obstacle={obstacle} />
      ))}
      {failed && !(gravestOnly && obstacles.length > 0) && (
        <Banner
          message={t.alarms.failed}
          action={{ label: t.tryAgain, onPress: syncAlarms }}
          testID="alarms-failed"
        />
      )}
    </>
  );
}
