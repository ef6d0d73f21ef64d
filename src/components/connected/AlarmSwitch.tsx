import type { ReactElement } from 'react';
import { useRingLine } from '../../contexts/alarmStatus';
import { switchAlarm } from '../../services/alarms/actions';
import type { Alarm } from '../../services/core/alarms/alarms';
import { SwitchRow } from '../plain/SwitchRow';

type Props = { alarm: Alarm; title: string; testID?: string };

export function AlarmSwitch({ alarm, title, testID = `${alarm.id}-switch` }: Props): ReactElement {
  return (
    <SwitchRow
      title={title}
      detail={useRingLine(alarm)}
      value={alarm.enabled}
      onChange={(isOn) => switchAlarm(alarm, isOn)}
      testID={testID}
    />
  );
}
