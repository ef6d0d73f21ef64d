import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '../../components/plain/Row';
import { useAlarmStatus, useWhen } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { forbidsNotices } from '../../services/alarms/status';
import type { Instant } from '../../services/core/basics/calendarDay';

/** Goes by what the system reports, not by what was asked of it. */
export function UpcomingRow(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const when = useWhen();
  const { pending, setUntil, obstacles } = useAlarmStatus();
  const day = (at: Instant): string => when({ anchor: 'sehriEnd', at }).day;

  const describe = (): string => {
    const next = pending.find(({ kind }) => kind !== 'reminder')?.alerts[0];
    if (!next) return t.alarms.nothingSet;
    if (obstacles.some(forbidsNotices)) return t.alarms.noneCanRing;
    if (!setUntil.all) return t.alarms.pendingNext(when(next).day, when(next).time);
    const sehri = setUntil.sehri ? [t.alarms.sehriSetUntil(day(setUntil.sehri))] : [];
    return [t.alarms.setUntil(day(setUntil.all)), ...sehri].join('\n');
  };
  return (
    <Row
      icon="list-outline"
      title={t.alarms.pendingTitle}
      detail={describe()}
      onPress={() => navigation.navigate('Pending')}
      testID="open-pending"
    />
  );
}
