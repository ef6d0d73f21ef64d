import { useNavigation } from '@react-navigation/native';
import { Children } from 'react';
import type { ReactNode } from 'react';
import { QuietRow } from '../../components/connected/QuietRow';
import { useQuietUntil } from '../../contexts/alarmStatus';
import type { Moment } from './moment';
import { NearDayRow } from './NearDayRow';
import { useAlarmLine } from './useAlarmLine';

/** The rows that follow the large card, most important first. */
export function useLines(moment: Moment): { lines: ReactNode[]; hasAlarmLine: boolean } {
  const navigation = useNavigation();
  const { almanac, now, near, inSeason, mayFast } = moment;
  const alarmLine = useAlarmLine(almanac, now, inSeason || mayFast || near?.kind === 'planned');
  const quietUntil = useQuietUntil();
  const lines = Children.toArray([
    near && <NearDayRow key="near" day={near} marks={almanac.fasts.marks} />,
    alarmLine,
    quietUntil !== undefined && (
      <QuietRow key="quiet" until={quietUntil} onPress={() => navigation.navigate('Alarms')} />
    ),
  ]);
  return { lines, hasAlarmLine: alarmLine !== null };
}
