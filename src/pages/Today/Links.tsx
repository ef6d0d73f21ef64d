import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { useStrings } from '../../contexts/language';

type Props = { myFasts: ReactNode; hasTimetable: boolean; hasAlarms: boolean };

export function Links({ myFasts, hasTimetable, hasAlarms }: Props): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <Card>
      {myFasts}
      {hasTimetable && (
        <Row
          icon="calendar-outline"
          title={t.timetable.title}
          detail={t.today.timetableDetail}
          onPress={() => navigation.navigate('Timetable')}
          testID="open-timetable"
        />
      )}
      <Row
        icon="compass-outline"
        title={t.qibla.title}
        detail={t.qibla.detail}
        onPress={() => navigation.navigate('Qibla')}
        testID="open-qibla"
      />
      {hasAlarms && (
        <Row
          icon="alarm-outline"
          title={t.alarms.title}
          onPress={() => navigation.navigate('Alarms')}
          testID="open-alarms"
        />
      )}
    </Card>
  );
}
