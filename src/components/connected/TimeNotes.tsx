import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { usePhoneZone } from '../../contexts/timeFormat';
import type { Instant } from '../../services/core/basics/calendarDay';
import { clocksDiffer } from '../../services/core/basics/zones';
import { estimateReason } from '../../services/core/times/dayTimes';
import type { DayTimes } from '../../services/core/times/types';
import { formatZone } from '../../services/i18n/format';
import { Note } from '../plain/Section';

/** Names both clocks when the phone's is not the place's. */
export function OtherClockNote({ zone, at }: { zone: string; at: Instant }): ReactElement | null {
  const t = useStrings();
  const phoneZone = usePhoneZone();
  if (!clocksDiffer(zone, phoneZone, at)) return null;
  return (
    <Note testID="other-clock">
      {t.otherClock(formatZone(zone, at), formatZone(phoneZone, at))}
    </Note>
  );
}

/** Says why, if any time of these days is an estimate. */
export function EstimateNote({ days }: { days: DayTimes[] }): ReactElement | null {
  const t = useStrings();
  const reason = days.map(estimateReason).find(Boolean);
  return reason ? <Note testID="estimate-note">{t.estimates[reason]}</Note> : null;
}
