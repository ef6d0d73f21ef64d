import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Horizon } from '../../components/plain/Horizon';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useAlmanac, useSetting } from '../../contexts/records';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import type { Occurrence } from '../../services/core/calendar/events';
import { dayTimes } from '../../services/core/times/dayTimes';
import { formatEventDate, formatTimeToEvent } from '../../services/i18n/calendarText';
import { formatFullDate, formatHijri, formatMarkedTime } from '../../services/i18n/format';

const SUN_AT = 0.92;

type Props = { occurrence: Occurrence; today: CalendarDay };

export function EventCard({ occurrence, today }: Props): ReactElement {
  const t = useStrings();
  const almanac = useAlmanac();
  const clock24 = useSetting('clock24');
  const { event, year, beginsOn } = occurrence;
  const { isNight, month, day } = event;
  const hijri = formatHijri({ year, month, day });
  const timeLeft = formatTimeToEvent(occurrence, today);

  const nightBegins = (): string => {
    if (!almanac) return t.calendar.nightBegins;
    const { maghrib } = dayTimes(almanac.site, beginsOn, almanac.calculation);
    return t.calendar.nightBeginsAt(formatMarkedTime(maghrib, almanac.site.timezone, clock24));
  };

  const ink = isNight ? 'onNight' : 'text';
  const ground = (
    <>
      <Text variant="strong" color={ink}>
        {formatEventDate(occurrence, formatFullDate)}
      </Text>
      {isNight && (
        <Text variant="caption" color="onNightMuted">
          {nightBegins()}
        </Text>
      )}
    </>
  );
  return (
    <Horizon sunAt={isNight ? undefined : SUN_AT} ground={ground} testID="event-card">
      {timeLeft && (
        <Text variant="label" color={isNight ? 'onNightMuted' : 'accent'}>
          {timeLeft}
        </Text>
      )}
      <Text variant="title" color={ink} style={styles.clearOfMoon}>
        {isNight ? t.calendar.nightOf(hijri) : hijri}
      </Text>
    </Horizon>
  );
}

const styles = StyleSheet.create({ clearOfMoon: { marginEnd: space.xl + space.sm } });
