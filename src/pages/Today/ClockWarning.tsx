import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useStrings } from '../../contexts/language';
import type { Instant } from '../../services/core/basics/calendarDay';
import { isClockDoubtful } from '../../services/core/basics/doubtfulClock';
import { dateIn } from '../../services/core/basics/zones';
import { formatFullDate } from '../../services/i18n/format';

export function ClockWarning({ zone, now }: { zone: string; now: Instant }): ReactElement | null {
  const t = useStrings();
  if (!isClockDoubtful(now)) return null;
  return (
    <Banner message={t.clockWrong(formatFullDate(dateIn(zone, now)))} testID="clock-warning" />
  );
}
