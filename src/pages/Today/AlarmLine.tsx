import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '../../components/plain/Row';
import type { RowProps } from '../../components/plain/Row';
import { useAlarmStatus, useHasAnyAlarm } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { useRecord } from '../../contexts/records';
import { useTimeFormat } from '../../contexts/timeFormat';
import { sehriObstacle } from '../../services/alarms/status';
import type { PlaceAlmanac } from '../../services/almanac';
import type { Instant } from '../../services/core/calendarDay';
import { nextAlert } from '../../services/core/planNotices';
import { formatRelativeDay } from '../../services/i18n/format';
import { alarms, sehriChoice } from '../../services/storage/records/alarms';

/** The next sehri alarm, or what blocks it. */
export function AlarmLine({ almanac, now }: { almanac: PlaceAlmanac; now: Instant }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const zone = almanac.site.timezone;
  const format = useTimeFormat(zone);
  const sehri = sehriChoice(useRecord(alarms));
  const hasAnyAlarm = useHasAnyAlarm();
  const { obstacles, failed } = useAlarmStatus();

  const describe = (): RowProps => {
    const obstacle = hasAnyAlarm ? sehriObstacle(obstacles) : undefined;
    const warning = obstacle && t.alarmLine.blocked[obstacle.kind];
    // Battery saving is only a risk, so it does not take the alarm's place.
    const blocker = obstacle?.kind === 'battery' ? undefined : warning;
    if (blocker || failed)
      return { icon: 'warning', color: 'warning', title: blocker ?? t.alarmLine.failed };
    if (!sehri.enabled) return { icon: 'alarm-outline', title: t.alarmLine.off };
    const { at } = nextAlert('sehri', now, almanac, sehri);
    const title = t.alarmLine.next(formatRelativeDay(at, now, zone), format.time(at));
    return { icon: 'alarm', title, detail: warning ?? format.onPhone(at) };
  };

  return <Row {...describe()} onPress={() => navigation.navigate('Alarms')} testID="open-alarms" />;
}
