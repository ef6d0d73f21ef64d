import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { readingAlarm } from '../../services/core/alarms/alarms';
import { ReadingReminder } from './ReadingReminder';

/** Time enough for the prayer itself. */
const offsetMin = 20;

const ALARMS = {
  morning: readingAlarm('morningAdhkar', { anchor: 'fajr', offsetMin }),
  evening: readingAlarm('eveningAdhkar', { anchor: 'asr', offsetMin }),
};

export function AdhkarReminder({ sitting }: { sitting: keyof typeof ALARMS }): ReactElement {
  const t = useStrings();
  return <ReadingReminder alarm={ALARMS[sitting]} title={t.adhkar.reminders[sitting]} />;
}
