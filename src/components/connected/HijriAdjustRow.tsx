import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { MAX_HIJRI_ADJUST } from '../../services/core/calendar/hijri';
import { formatDay, formatSigned } from '../../services/i18n/format';
import { setFields } from '../../services/storage/record';
import { settings } from '../../services/storage/records/settings';
import { StepperRow } from '../plain/StepperRow';

export function HijriAdjustRow({ ramadanStart }: { ramadanStart: CalendarDay }): ReactElement {
  const t = useStrings();
  return (
    <StepperRow
      label={t.hijriAdjust.label}
      detail={t.hijriAdjust.begins(formatDay(ramadanStart))}
      lessLabel={t.hijriAdjust.less}
      moreLabel={t.hijriAdjust.more}
      value={useSetting('hijriAdjust')}
      min={-MAX_HIJRI_ADJUST}
      max={MAX_HIJRI_ADJUST}
      format={formatSigned}
      onChange={(hijriAdjust) => setFields(settings, { hijriAdjust })}
      testID="hijri-adjust"
    />
  );
}
