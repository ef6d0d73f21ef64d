import { useState } from 'react';
import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { MAX_CUSTOM_ALARMS, customOnly } from '../../services/core/alarms/alarms';
import type { Alarm } from '../../services/core/alarms/alarms';
import { newId } from '../../services/storage/newId';
import { alarms } from '../../services/storage/records/alarms';
import { AlarmForm } from './AlarmForm';
import { newAlarm } from './draft';

function alarmToEdit(id: string | undefined): Alarm | undefined {
  const custom = customOnly(alarms.get());
  if (id !== undefined) return custom.find((alarm) => alarm.id === id);
  return custom.length < MAX_CUSTOM_ALARMS ? newAlarm(newId()) : undefined;
}

/** Without an id, it makes a new alarm. */
export function EditAlarmPage({ alarmId }: { alarmId?: string }): ReactElement {
  const [alarm] = useState(() => alarmToEdit(alarmId));
  return alarm ? <AlarmForm alarm={alarm} isNew={alarmId === undefined} /> : <Gone />;
}
