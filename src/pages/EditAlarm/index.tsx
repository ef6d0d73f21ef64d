import { useState } from 'react';
import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { MAX_CUSTOM_ALARMS, customOnly } from '../../services/core/alarms/alarms';
import type { Alarm } from '../../services/core/alarms/alarms';
import { newId } from '../../services/storage/newId';
import { alarms } from '../../services/storage/records/alarms';
import { AlarmForm } from './AlarmForm';
import { newAlarm } from './draft';

type Props = {
  /** Without it, the page makes a new alarm. */
  alarmId?: string;
  /** Duha or a point of the night, at which a new alarm begins. */
  anchor?: string;
};

function alarmToEdit({ alarmId: id, anchor }: Props): Alarm | undefined {
  const custom = customOnly(alarms.get());
  if (id !== undefined) return custom.find((alarm) => alarm.id === id);
  return custom.length < MAX_CUSTOM_ALARMS ? newAlarm(newId(), anchor) : undefined;
}

export function EditAlarmPage(props: Props): ReactElement {
  const [alarm] = useState(() => alarmToEdit(props));
  return alarm ? <AlarmForm alarm={alarm} isNew={props.alarmId === undefined} /> : <Gone />;
}
