import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/plain/IconButton';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { TOUCH_TARGET, radius, space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import type { PlaceAlmanac } from '../../services/almanac';
import type { CalendarDay } from '../../services/core/calendarDay';
import { toHijri } from '../../services/core/hijri';
import { formatDayAndYear, formatHijri } from '../../services/i18n/format';

type Props = {
  date: CalendarDay;
  almanac: PlaceAlmanac;
  daysAhead: number;
  onChange: (daysAhead: number) => void;
};

export function DatePager({ date, almanac, daysAhead, onChange }: Props): ReactElement {
  const t = useStrings();
  return (
    <View>
      <View style={styles.top}>
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.fill}>
          {almanac.site.name}
        </Text>
        {daysAhead === 0 ? (
          <Text variant="label" color="muted">
            {t.today.title}
          </Text>
        ) : (
          <Touchable onPress={() => onChange(0)} style={styles.backToToday} testID="back-to-today">
            <Text variant="label" color="accent">
              {t.prayerTimes.backToToday}
            </Text>
          </Touchable>
        )}
      </View>
      <View style={styles.line}>
        <IconButton
          icon="chevron-back"
          label={t.prayerTimes.previousDay}
          onPress={() => onChange(daysAhead - 1)}
          testID="previous-day"
        />
        <View accessible aria-live="polite" style={styles.fill} testID="pager-date">
          <Text variant="title" centered>
            {formatDayAndYear(date)}
          </Text>
          <Text variant="label" color="accent" centered>
            {formatHijri(toHijri(date, almanac.calendar))}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label={t.prayerTimes.nextDay}
          onPress={() => onChange(daysAhead + 1)}
          testID="next-day"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  backToToday: { justifyContent: 'center', borderRadius: radius.control },
});
