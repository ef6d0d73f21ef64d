import type { ReactElement } from 'react';
import { useSetting } from '../contexts/records';
import type { CalendarDay } from '../services/core/calendarDay';
import { MAX_HIJRI_ADJUST } from '../services/core/hijri';
import { t } from '../services/i18n/en';
import { formatDay, formatSigned } from '../services/i18n/format';
import { updateRecord } from '../services/storage/records';
import { StepperRow } from './StepperRow';

export function HijriAdjustRow({ ramadanStart }: { ramadanStart: CalendarDay }): ReactElement {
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
      onChange={(hijriAdjust) => updateRecord('settings', { hijriAdjust })}
      testID="hijri-adjust"
    />
  );
}
