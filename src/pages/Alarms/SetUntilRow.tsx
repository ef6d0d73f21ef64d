import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '../../components/plain/Row';
import { useAlarmStatus } from '../../contexts/alarmStatus';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import type { Instant } from '../../services/core/calendarDay';
import { runOut } from '../../services/core/planNotices';
import { formatRelativeDay } from '../../services/i18n/format';

/** Goes by what the system reports, not by what was asked of it. */
export function SetUntilRow({ zone }: { zone: string }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const now = useMinute();
  const { pending } = useAlarmStatus();
  const end = runOut(pending.filter(({ kind }) => kind !== 'reminder' && kind !== 'test'));
  const day = (at: Instant): string => formatRelativeDay(at, now, zone);
  const details = [
    end?.laterSehri && t.alarms.sehriSetUntil(day(end.laterSehri)),
    t.alarms.pendingCount(pending.length),
  ];
  return (
    <Row
      icon="list-outline"
      title={end ? t.alarms.setUntil(day(end.first)) : t.alarms.nothingSet}
      detail={details.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('Pending')}
      testID="open-pending"
    />
  );
}
