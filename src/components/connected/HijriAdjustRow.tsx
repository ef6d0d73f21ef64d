import type { ReactElement } from 'react';
import { useHijriOptions } from '../../contexts/dates';
import { useStrings } from '../../contexts/language';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import {
  MAX_HIJRI_ADJUST,
  RAMADAN,
  isAnnounced,
  toHijri,
} from '../../services/core/calendar/hijri';
import { formatDay, formatSigned } from '../../services/i18n/format';
import { setFields } from '../../services/storage/record';
import { settings } from '../../services/storage/records/settings';
import { StepperRow } from '../plain/StepperRow';

export function HijriAdjustRow({ ramadanStart }: { ramadanStart: CalendarDay }): ReactElement {
  const t = useStrings();
  const calendar = useHijriOptions();
  const isFixed = isAnnounced(toHijri(ramadanStart, calendar).year, RAMADAN, calendar);
  const { begins, beginsAsSet, everyYear } = t.hijriAdjust;
  const start = formatDay(ramadanStart);
  return (
    <StepperRow
      label={t.hijriAdjust.label}
      detail={isFixed ? beginsAsSet(start) : t.facts([begins(start), everyYear])}
      lessLabel={t.hijriAdjust.less}
      moreLabel={t.hijriAdjust.more}
      value={calendar.hijriAdjust}
      min={-MAX_HIJRI_ADJUST}
      max={MAX_HIJRI_ADJUST}
      format={formatSigned}
      onChange={(hijriAdjust) => setFields(settings, { hijriAdjust })}
      testID="hijri-adjust"
    />
  );
}
