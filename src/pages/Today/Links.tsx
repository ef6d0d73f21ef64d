import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { useStrings } from '../../contexts/language';
import type { Moment } from './moment';
import { MyFastsRow } from './MyFastsRow';

type Props = { moment: Moment; hasAlarms: boolean };

export function Links({ moment, hasAlarms }: Props): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const { almanac, today, begun, card, near, mayFast, inSeason } = moment;
  return (
    <Card>
      {(mayFast || near || card.kind === 'iftar') && (
        <MyFastsRow date={card.fast?.date ?? begun} today={today} near={near} almanac={almanac} />
      )}
      {inSeason && (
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
