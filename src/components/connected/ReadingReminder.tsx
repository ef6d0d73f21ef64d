import type { ReactElement } from 'react';
import { useAlarm } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import type { Alarm } from '../../services/core/alarms/alarms';
import { changeAlarm } from '../../services/storage/records/alarms';
import { AlarmSwitch } from './AlarmSwitch';
import { TimeOfDayRow } from './TimeOfDayRow';

/** A daily reminder's switch. One that follows the clock also has its time. */
export function ReadingReminder(props: { alarm: Alarm; title: string }): ReactElement {
  const t = useStrings();
  const alarm = useAlarm(props.alarm);
  return (
    <>
      <AlarmSwitch alarm={alarm} title={props.title} />
      {alarm.enabled && alarm.anchor === 'clock' && (
        <TimeOfDayRow
          label={t.alarms.reminderTime}
          value={alarm.clockTime}
          onChange={(clockTime) => changeAlarm(alarm, { clockTime })}
          testID={`${alarm.id}-time`}
        />
      )}
    </>
  );
}
