import type { ReactElement } from 'react';
import { AlarmSwitch } from '../../components/connected/AlarmSwitch';
import { Card } from '../../components/plain/Card';
import { StepperRow } from '../../components/plain/StepperRow';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { useAlarm } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { useField } from '../../contexts/records';
import { IFTAR, MAX_SEHRI_LEAD_MINUTES, SEHRI } from '../../services/core/alarms/alarms';
import { notifications } from '../../services/device/notifications/notifications';
import { setFields } from '../../services/storage/record';
import { alarmOptions } from '../../services/storage/records/alarmOptions';
import { changeAlarm, setOnlyInRamadan } from '../../services/storage/records/alarms';

const LEAD_STEP_MINUTES = 5;

export function FastingCard(): ReactElement {
  const t = useStrings();
  const sehri = useAlarm(SEHRI);
  const iftar = useAlarm(IFTAR);
  const ringsOnce = useField(alarmOptions, 'ringsOnce');
  const season = sehri.onlyInRamadan ? t.alarms.onlyInRamadanOn : t.alarms.onlyInRamadanOff;
  return (
    <Card>
      <AlarmSwitch alarm={sehri} title={t.alarms.sehri} />
      <StepperRow
        label={t.alarms.lead}
        lessLabel={t.alarms.leadLess}
        moreLabel={t.alarms.leadMore}
        value={Math.abs(sehri.offsetMin)}
        min={0}
        max={MAX_SEHRI_LEAD_MINUTES}
        step={LEAD_STEP_MINUTES}
        onChange={(lead) => changeAlarm(SEHRI, { offsetMin: -lead })}
        testID="sehri-lead"
      />
      {notifications.system === 'ios' && (
        <SwitchRow
          title={t.alarms.ringsAgain}
          detail={t.alarms.ringsAgainDetail}
          value={!ringsOnce}
          onChange={(isOn) => setFields(alarmOptions, { ringsOnce: !isOn })}
          testID="ring-again"
        />
      )}
      <AlarmSwitch alarm={iftar} title={t.alarms.iftar} />
      <SwitchRow
        title={t.alarms.onlyInRamadan}
        detail={sehri.onlyInRamadan && !iftar.onlyInRamadan ? t.alarms.onlySehriInRamadan : season}
        value={sehri.onlyInRamadan}
        onChange={setOnlyInRamadan}
        testID="only-in-ramadan"
      />
    </Card>
  );
}
