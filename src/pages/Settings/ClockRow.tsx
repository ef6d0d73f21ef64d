import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { setFields } from '../../services/storage/record';
import { settings } from '../../services/storage/records/settings';

export function ClockRow(): ReactElement {
  return (
    <SwitchRow
      icon="time-outline"
      title={useStrings().settings.clock24}
      value={useSetting('clock24')}
      onChange={(clock24) => setFields(settings, { clock24 })}
      testID="clock24"
    />
  );
}
