import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import type { Instant } from '../../services/core/basics/calendarDay';
import { dateIn } from '../../services/core/basics/zones';
import { toHijri } from '../../services/core/calendar/hijri';
import { nightAt } from '../../services/core/fasts/afterMaghrib';
import { clockChangeAt } from '../../services/core/fasts/season';
import { hasClockTimes } from '../../services/core/times/congregations';
import { formatDayAndYear, formatHijri } from '../../services/i18n/format';
import type { PlaceAlmanac } from '../../services/times/almanac';

export function Dates({ almanac, now }: { almanac: PlaceAlmanac; now: Instant }): ReactElement {
  const t = useStrings();
  const { site, calendar } = almanac;
  const today = dateIn(site.timezone, now);
  const night = nightAt(now, almanac);
  const clocks = clockChangeAt(now, almanac);
  return (
    <View accessible style={styles.dates} testID="today-dates">
      <Text variant="label" color="accent">
        {formatHijri(toHijri(today, calendar))}
      </Text>
      <Text variant="caption" color="muted">
        {formatDayAndYear(today)}
      </Text>
      {night && (
        <Text variant="label" testID="today-night">
          {t.moments.nightOf(night.day, t.hijriMonths[night.month - 1] ?? '')}
        </Text>
      )}
      {clocks && (
        <Text variant="label" testID="clock-change">
          {t.now.clocks[clocks.direction][clocks.when]}
        </Text>
      )}
      {clocks && hasClockTimes(almanac.congregations) && (
        <Text variant="label" color="accent" testID="check-congregations">
          {t.congregation.checkClocks}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
