import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { useUsableZone } from '../../contexts/timeFormat';
import { dateIn } from '../../services/core/basics/zones';
import { formatDayAndYear, formatTime } from '../../services/i18n/format';

/** On the phone's clock. */
export function useSavedAt(savedAt: string): string {
  const zone = useUsableZone();
  const at = Date.parse(savedAt);
  const time = formatTime(at, zone, useSetting('clock24'));
  return useStrings().list([formatDayAndYear(dateIn(zone, at)), time]);
}
