import { useState } from 'react';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { useStrings } from '../../contexts/language';
import { useField } from '../../contexts/records';
import { askPermissionAndSync } from '../../services/alarms/actions';
import type { AlertMode } from '../../services/core/alarms/sounds';
import type { Prayer } from '../../services/core/times/prayers';
import { bells, setBell } from '../../services/storage/records/bells';

/** Apart from the bell, whose three steps are all that most people need. */
export function VibrationSwitch({ prayer }: { prayer: Prayer }): ReactElement {
  const t = useStrings();
  const mode = useField(bells, prayer);
  const [before, setBefore] = useState<AlertMode>('notify');
  const change = (isOn: boolean): void => {
    setBell(prayer, isOn ? 'vibrate' : before);
    if (!isOn) return;
    setBefore(mode);
    void askPermissionAndSync();
  };
  return (
    <SwitchRow
      title={t.editAlarm.sounds.vibrate}
      value={mode === 'vibrate'}
      onChange={change}
      testID={`vibrate-${prayer}`}
    />
  );
}
