import type { ReactElement } from 'react';
import { OtherClockNote } from '../../components/connected/TimeNotes';
import { Card } from '../../components/plain/Card';
import { StepperRow } from '../../components/plain/StepperRow';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { useAlarmStatus } from '../../contexts/alarmStatus';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { useRecord } from '../../contexts/records';
import { useTimeFormat } from '../../contexts/timeFormat';
import { askPermissionAndSync } from '../../services/alarms/actions';
import { forbidsNotices } from '../../services/alarms/status';
import type { PlaceAlmanac } from '../../services/almanac';
import { MAX_SEHRI_LEAD_MINUTES } from '../../services/core/notices';
import { nextAlert } from '../../services/core/planNotices';
import { formatRelativeDay } from '../../services/i18n/format';
import { setFields } from '../../services/storage/record';
import { alarms, sehriChoice } from '../../services/storage/records/alarms';

const LEAD_STEP_MINUTES = 5;

export function AlarmCards({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const t = useStrings();
  const zone = almanac.site.timezone;
  const now = useMinute();
  const { time } = useTimeFormat(zone);
  const chosen = useRecord(alarms);
  const isForbidden = useAlarmStatus().obstacles.some(forbidsNotices);

  const switchFor = (kind: 'sehri' | 'iftar'): ReactElement => {
    const field = `${kind}Enabled` as const;
    const { at, eventAt } = nextAlert(kind, now, almanac, sehriChoice(chosen));
    const day = formatRelativeDay(at, now, zone);
    const rings =
      kind === 'sehri'
        ? t.alarms.sehriRings(day, time(at), time(eventAt))
        : t.alarms.iftarRings(day, time(at));
    const whenOn = isForbidden ? t.alarms.cannotRing : rings;
    return (
      <SwitchRow
        title={t.alarms[kind]}
        detail={chosen[field] ? whenOn : t.alarms.wouldRing(day, time(at))}
        value={chosen[field]}
        onChange={(isOn) => {
          setFields(alarms, kind === 'sehri' ? { sehriEnabled: isOn } : { iftarEnabled: isOn });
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
          value={chosen.sehriMinutesBefore}
          min={0}
          max={MAX_SEHRI_LEAD_MINUTES}
          step={LEAD_STEP_MINUTES}
          onChange={(sehriMinutesBefore) => setFields(alarms, { sehriMinutesBefore })}
          testID="sehri-lead"
        />
        <SwitchRow
          title={t.alarms.onlyInRamadan}
          detail={chosen.sehriOnlyInRamadan ? t.alarms.onlyInRamadanOn : t.alarms.onlyInRamadanOff}
          value={chosen.sehriOnlyInRamadan}
          onChange={(sehriOnlyInRamadan) => setFields(alarms, { sehriOnlyInRamadan })}
          testID="only-in-ramadan"
        />
      </Card>
      <Card>{switchFor('iftar')}</Card>
      <OtherClockNote zone={zone} at={now} />
    </>
  );
}
