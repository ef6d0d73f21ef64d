import { useState } from 'react';
import type { ReactElement } from 'react';
import { QuietRow } from '../../components/connected/QuietRow';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { useAreNoticesForbidden, useHasAnyBell, useQuietUntil } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { useSelected } from '../../contexts/records';
import { askPermissionAndSync } from '../../services/alarms/actions';
import { canBeQuieted } from '../../services/core/alarms/alarms';
import type { AlertMode } from '../../services/core/alarms/sounds';
import { PRAYERS } from '../../services/core/times/prayers';
import type { Prayer } from '../../services/core/times/prayers';
import { setFields } from '../../services/storage/record';
import { alarms } from '../../services/storage/records/alarms';
import { bells, setEveryBell } from '../../services/storage/records/bells';
import { QuietSheet } from './QuietSheet';

/** The pause is offered only once there is something to pause. */
export function BellsCard(): ReactElement {
  const t = useStrings();
  const hasAnyBell = useHasAnyBell();
  const isAllAzan = useSelected(bells, (modes) => PRAYERS.every((name) => modes[name] === 'azan'));
  const hasOwnAlarm = useSelected(alarms, (list) =>
    list.some((alarm) => alarm.enabled && canBeQuieted(alarm)),
  );
  const isForbidden = useAreNoticesForbidden();
  const quietUntil = useQuietUntil();
  const [isChoosing, setIsChoosing] = useState(false);
  const choose = (): void => setIsChoosing(true);

  // A slip of the finger must not cost the bells that were chosen one by one.
  const [before, setBefore] = useState<Record<Prayer, AlertMode>>();
  const switchAzan = (isOn: boolean): void => {
    setBefore(isOn ? bells.get() : undefined);
    if (!isOn && before) setFields(bells, before);
    else setEveryBell(isOn ? 'azan' : 'off');
    if (isOn) void askPermissionAndSync();
  };
  const hint = hasAnyBell && !isAllAzan ? t.alarms.someBells : t.alarms.bellsHint;
  return (
    <>
      <Card>
        <SwitchRow
          title={t.alarms.everyAzan}
          detail={isAllAzan && isForbidden ? t.alarms.cannot.forbidden : hint}
          value={isAllAzan}
          onChange={switchAzan}
          testID="azan-switch"
        />
        {quietUntil !== undefined ? (
          <QuietRow until={quietUntil} onPress={choose} />
        ) : (
          (hasAnyBell || hasOwnAlarm) && (
            <Row
              icon="moon-outline"
              title={t.quiet.title}
              detail={t.quiet.detail}
              onPress={choose}
              testID="open-quiet"
            />
          )
        )}
      </Card>
      {isChoosing && <QuietSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}
