import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { ObstacleBanners } from '../../components/connected/ObstacleBanners';
import { Card } from '../../components/plain/Card';
import { Section } from '../../components/plain/Section';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { useAlarm, useRingLine } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { switchForFastDays } from '../../services/alarms/actions';
import { IFTAR, SEHRI } from '../../services/core/alarms/alarms';
import type { Alarm } from '../../services/core/alarms/alarms';
import { setOnlyInRamadan } from '../../services/storage/records/alarms';

function FastAlarm({ alarm, title }: { alarm: Alarm; title: string }): ReactElement {
  // One that is off is described as this switch would turn it on.
  const shown = useMemo(() => (alarm.enabled ? alarm : { ...alarm, onlyInRamadan: true }), [alarm]);
  return (
    <SwitchRow
      title={title}
      detail={useRingLine(shown)}
      value={alarm.enabled}
      onChange={(isOn) => switchForFastDays(alarm, isOn)}
      testID={`fasts-${alarm.id}`}
    />
  );
}

/** A plan wakes nobody whose alarm is off, so the alarms stand beside the plans. */
export function FastAlarms(): ReactElement {
  const t = useStrings().alarms;
  const sehri = useAlarm(SEHRI);
  const iftar = useAlarm(IFTAR);
  const on = [sehri, iftar].filter(({ enabled }) => enabled);
  const isOnlyForFasts = on.every(({ onlyInRamadan }) => onlyInRamadan);
  return (
    <Section title={t.title}>
      <Card>
        <FastAlarm alarm={sehri} title={t.sehri} />
        <FastAlarm alarm={iftar} title={t.iftar} />
        {on.length > 0 && (
          <SwitchRow
            title={t.onlyInRamadan}
            detail={isOnlyForFasts ? undefined : t.onlyInRamadanOff}
            value={isOnlyForFasts}
            onChange={setOnlyInRamadan}
            testID="fasts-only"
          />
        )}
      </Card>
      {on.length > 0 && <ObstacleBanners gravestOnly />}
    </Section>
  );
}
