import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import type { RowProps } from '../../components/Row';
import { useAlarmStatus } from '../../contexts/alarmStatus';
import { useHasAnyAlarm, useRecord } from '../../contexts/records';
import { useTimeFormat } from '../../contexts/timeFormat';
import { sehriObstacle } from '../../services/alarms/status';
import type { Instant } from '../../services/core/calendarDay';
import { nextAlert } from '../../services/core/planNotices';
import { t } from '../../services/i18n/en';
import { formatRelativeDay } from '../../services/i18n/format';
import { sehriChoice } from '../../services/storage/selectors';
import type { PlaceAlmanac } from '../../services/storage/selectors';

/** The next sehri alarm, or what blocks it. */
export function AlarmLine({ almanac, now }: { almanac: PlaceAlmanac; now: Instant }): ReactElement {
  const navigation = useNavigation();
  const zone = almanac.site.timezone;
  const format = useTimeFormat(zone);
  const sehri = sehriChoice(useRecord('alarms'));
  const hasAnyAlarm = useHasAnyAlarm();
  const { obstacles, failed } = useAlarmStatus();

  const describe = (): RowProps => {
    const obstacle = hasAnyAlarm ? sehriObstacle(obstacles) : undefined;
    const warning = obstacle && t.today.alarmBlocked[obstacle.kind];
    // Battery saving is only a risk, so it does not take the alarm's place.
    const blocker = obstacle?.kind === 'battery' ? undefined : warning;
    if (blocker || failed)
      return { icon: 'warning', color: 'warning', title: blocker ?? t.today.alarmFailed };
    if (!sehri.enabled) return { icon: 'alarm-outline', title: t.today.alarmOff };
    const { at } = nextAlert('sehri', now, almanac, sehri);
    const title = t.today.alarmNext(formatRelativeDay(at, now, zone), format.time(at));
    return { icon: 'alarm', title, detail: warning ?? format.onPhone(at) };
  };

  return <Row {...describe()} onPress={() => navigation.navigate('Alarms')} testID="open-alarms" />;
}
