import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import type { Instant } from '../../services/core/calendarDay';
import { isClockDoubtful } from '../../services/core/clockCheck';
import { dateIn } from '../../services/core/zones';
import { t } from '../../services/i18n/en';
import { formatFullDate } from '../../services/i18n/format';

export function ClockWarning({ zone, now }: { zone: string; now: Instant }): ReactElement | null {
  if (!isClockDoubtful(now)) return null;
  return (
    <Banner message={t.clockWrong(formatFullDate(dateIn(zone, now)))} testID="clock-warning" />
  );
}
