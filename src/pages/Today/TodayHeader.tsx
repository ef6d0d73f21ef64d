import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { radius, space, useLargeText } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import type { Instant } from '../../services/core/calendarDay';
import { toHijri } from '../../services/core/hijri';
import { dateIn } from '../../services/core/zones';
import { t } from '../../services/i18n/en';
import { formatDayAndYear, formatHijri } from '../../services/i18n/format';
import type { PlaceAlmanac } from '../../services/storage/selectors';
import { SettingsButton } from './SettingsButton';

export function TodayHeader({
  almanac,
  now,
}: {
  almanac: PlaceAlmanac;
  now: Instant;
}): ReactElement {
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const { site, calendar } = almanac;
  const today = dateIn(site.timezone, now);
  return (
    <View>
      <View style={styles.line}>
        <Touchable
          aria-label={t.today.changePlace(site.name)}
          onPress={() => navigation.navigate('Location')}
          style={styles.place}
          testID="today-place"
        >
          <Text variant="heading" numberOfLines={isLarge ? 1 : 2} style={styles.name}>
            {site.name}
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
  name: { flexShrink: 1 },
  dates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
