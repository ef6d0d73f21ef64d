import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { StepperRow } from '../../components/StepperRow';
import { SwitchRow } from '../../components/SwitchRow';
import { OtherClockNote } from '../../components/TimeNotes';
import { useAlarmStatus } from '../../contexts/alarmStatus';
import { useMinute } from '../../contexts/clock';
import { useRecord } from '../../contexts/records';
import { useTimeFormat } from '../../contexts/timeFormat';
import { askPermissionAndSync } from '../../services/alarms/actions';
import { forbidsNotices } from '../../services/alarms/status';
import { MAX_SEHRI_LEAD_MINUTES } from '../../services/core/notices';
import { nextAlert } from '../../services/core/planNotices';
import { t } from '../../services/i18n/en';
import { formatRelativeDay } from '../../services/i18n/format';
import { updateRecord } from '../../services/storage/records';
import { sehriChoice } from '../../services/storage/selectors';
import type { PlaceAlmanac } from '../../services/storage/selectors';

const LEAD_STEP_MINUTES = 5;

export function AlarmCards({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const zone = almanac.site.timezone;
  const now = useMinute();
  const { time } = useTimeFormat(zone);
  const alarms = useRecord('alarms');
  const isForbidden = useAlarmStatus().obstacles.some(forbidsNotices);

  const switchFor = (kind: 'sehri' | 'iftar'): ReactElement => {
    const field = `${kind}Enabled` as const;
    const { at, eventAt } = nextAlert(kind, now, almanac, sehriChoice(alarms));
    const day = formatRelativeDay(at, now, zone);
    const rings =
      kind === 'sehri'
        ? t.alarms.sehriRings(day, time(at), time(eventAt))
        : t.alarms.iftarRings(day, time(at));
    const whenOn = isForbidden ? t.alarms.cannotRing : rings;
    return (
      <SwitchRow
        title={t.alarms[kind]}
        detail={alarms[field] ? whenOn : t.alarms.wouldRing(day, time(at))}
        value={alarms[field]}
        onChange={(isOn) => {
          updateRecord('alarms', { [field]: isOn });
          if (isOn) void askPermissionAndSync();
        }}
        testID={`${kind}-switch`}
      />
    );
  };

  return (
    <>
      <Card>
        {switchFor('sehri')}
        <StepperRow
          label={t.alarms.lead}
          lessLabel={t.alarms.leadLess}
          moreLabel={t.alarms.leadMore}
          value={alarms.sehriMinutesBefore}
          min={0}
          max={MAX_SEHRI_LEAD_MINUTES}
          step={LEAD_STEP_MINUTES}
          onChange={(sehriMinutesBefore) => updateRecord('alarms', { sehriMinutesBefore })}
          testID="sehri-lead"
        />
        <SwitchRow
          title={t.alarms.onlyInRamadan}
          detail={alarms.sehriOnlyInRamadan ? t.alarms.onlyInRamadanOn : t.alarms.onlyInRamadanOff}
          value={alarms.sehriOnlyInRamadan}
          onChange={(sehriOnlyInRamadan) => updateRecord('alarms', { sehriOnlyInRamadan })}
          testID="only-in-ramadan"
        />
      </Card>
      <Card>{switchFor('iftar')}</Card>
      <OtherClockNote zone={zone} at={now} />
    </>
  );
}
