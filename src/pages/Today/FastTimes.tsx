import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { space, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import type { OwnFast } from '../../services/core/fasts/ownFast';
import { hasImsak } from '../../services/core/times/dayTimes';
import { offsetsOn } from '../../services/core/times/offsetsOn';
import { formatMidnightNote } from '../../services/i18n/calendarText';
import { formatOffset } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import type { PlaceAlmanac } from '../../services/times/almanac';

export type FastEnd = { fast: OwnFast; prayer: 'fajr' | 'maghrib'; label: string; isMain: boolean };

type Props = { ends: FastEnd[]; almanac: PlaceAlmanac; isDay: boolean };

export function FastTimes({ ends, almanac, isDay }: Props): ReactElement {
  const t = useStrings();
  const format = useTimeFormat(almanac.site.timezone);
  const isLarge = useLargeText();
  const [strong, soft] = isDay
    ? (['text', 'muted'] as const)
    : (['onNight', 'onNightMuted'] as const);

  return (
    <View style={[styles.ends, !isLarge && styles.sideBySide]}>
      {ends.map(({ fast, prayer, label, isMain }) => {
        const time = fast.times[prayer === 'fajr' ? 'sehriEnd' : prayer];
        const notes = present(
          prayer === 'fajr' &&
            hasImsak(fast.times) &&
            t.today.imsakBefore(format.marked(fast.times.fajr)),
          formatMidnightNote(time.at, fast.date, almanac.site.timezone),
          formatOffset(offsetsOn(fast.date, almanac.calculation)?.[prayer]),
          format.onPhone(time.at),
        );
        return (
          <View key={prayer} accessible style={!isLarge && styles.end} testID={`fast-${prayer}`}>
            <Text variant="caption" color={soft}>
              {label}
            </Text>
            <Text variant="title" color={isMain ? strong : soft}>
              {format.marked(time)}
            </Text>
            {notes.map((note) => (
              <Text key={note} variant="tag" color={soft}>
                {note}
              </Text>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  ends: { gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  end: { flex: 1 },
});
