import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/plain/Icon';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { radius, space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import type { Instant } from '../../services/core/basics/calendarDay';
import { dateIn } from '../../services/core/basics/zones';
import { toHijri } from '../../services/core/calendar/hijri';
import { nightAt } from '../../services/core/fasts/afterMaghrib';
import { clockChangeAt } from '../../services/core/fasts/season';
import { formatDayAndYear, formatHijri } from '../../services/i18n/format';
import { placeHeading, placeTitle } from '../../services/places/placeTitle';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { SettingsButton } from './SettingsButton';

export function TodayHeader({
  almanac,
  now,
}: {
  almanac: PlaceAlmanac;
  now: Instant;
}): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const { site, calendar } = almanac;
  const today = dateIn(site.timezone, now);
  const night = nightAt(now, almanac);
  const clocks = clockChangeAt(now, almanac);
  return (
    <View>
      <View style={styles.line}>
        <Touchable
          aria-label={t.today.changePlace(placeTitle(site))}
          onPress={() => navigation.navigate('Location')}
          style={styles.place}
          testID="today-place"
        >
          <Text variant="heading" numberOfLines={1} style={styles.name}>
            {placeHeading(site)}
          </Text>
          <Icon name="chevron-down" size={18} />
        </Touchable>
        <SettingsButton />
      </View>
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  place: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.control,
  },
  name: { flexShrink: 1, minWidth: 0 },
  dates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
