import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '../../components/plain/Row';
import type { RowProps } from '../../components/plain/Row';
import {
  useAlarm,
  useAlarmBlocker,
  useAlarmStatus,
  useNextRing,
  useRingAgain,
} from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import { SEHRI } from '../../services/core/alarms/alarms';
import type { Alert } from '../../services/core/alarms/notices';
import { DAY } from '../../services/core/basics/calendarDay';
import type { Instant } from '../../services/core/basics/calendarDay';
import { formatRelativeDay } from '../../services/i18n/format';
import type { PlaceAlmanac } from '../../services/times/almanac';

const SOON = 7 * DAY;

/** The next sehri alarm, or what blocks it. Unless it is `wanted`, it waits until it has news. */
export function useAlarmLine(
  almanac: PlaceAlmanac,
  now: Instant,
  wanted: boolean,
): ReactElement | null {
  const t = useStrings();
  const navigation = useNavigation();
  const zone = almanac.site.timezone;
  const format = useTimeFormat(zone);
  const { alert, state } = useNextRing(useAlarm(SEHRI));
  const blocker = useAlarmBlocker();
  const savesBattery = useAlarmStatus().obstacles.some(({ kind }) => kind === 'battery');
  const again = useRingAgain();

  const describe = (): RowProps | undefined => {
    if (blocker) return { icon: 'warning', color: 'warning', title: blocker };
    const warning = savesBattery ? t.alarmLine.blocked.battery : undefined;
    const upcoming = (title: string, { at, isUnsure }: Alert): RowProps => ({
      icon: 'alarm',
      title,
      detail: warning ?? format.onPhone(at) ?? (isUnsure ? t.alarms.inCase : undefined),
    });
    if (again) return upcoming(t.alarmLine.again(format.time(again.at)), again);
    const ringsSoon = state !== 'off' && alert !== undefined && alert.at < now + SOON;
    if (!wanted && !ringsSoon) return undefined;
    if (state === 'off' || !alert) return { icon: 'alarm-outline', title: t.alarmLine.off };
    const day = formatRelativeDay(alert.at, now, zone);
    return upcoming(t.alarmLine.next(day, format.time(alert.at)), alert);
  };

  const row = describe();
  if (!row) return null;
  return (
    <Row key="alarm" {...row} onPress={() => navigation.navigate('Alarms')} testID="open-alarms" />
  );
}
