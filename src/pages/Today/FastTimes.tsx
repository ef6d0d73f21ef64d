import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { space, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import type { PlaceAlmanac } from '../../services/almanac';
import { hasImsak } from '../../services/core/dayTimes';
import type { Fast } from '../../services/core/ramadan';
import { formatOffset } from '../../services/i18n/format';

type Props = { fast: Fast; almanac: PlaceAlmanac; sehriEnded: boolean };

export function FastTimes({ fast, almanac, sehriEnded }: Props): ReactElement {
  const t = useStrings();
  const format = useTimeFormat(almanac.site.timezone);
  const isLarge = useLargeText();
  const [strong, soft] = sehriEnded
    ? (['text', 'muted'] as const)
    : (['onNight', 'onNightMuted'] as const);
  const ends = [
    { prayer: 'fajr', label: sehriEnded ? t.today.sehriEnded : t.names.sehri, isNext: !sehriEnded },
    { prayer: 'maghrib', label: t.names.iftar, isNext: sehriEnded },
  ] as const;

  return (
    <View style={[styles.ends, !isLarge && styles.sideBySide]}>
      {ends.map(({ prayer, label, isNext }) => {
        const time = fast.times[prayer === 'fajr' ? 'sehriEnd' : prayer];
        const notes = [
          prayer === 'fajr' && hasImsak(fast.times)
            ? t.today.imsakBefore(format.marked(fast.times.fajr))
            : undefined,
          formatOffset(almanac.calculation.offsets?.[prayer]),
          format.onPhone(time.at),
        ].filter(Boolean);
        return (
          <View key={prayer} accessible style={!isLarge && styles.end} testID={`fast-${prayer}`}>
            <Text variant="caption" color={soft}>
              {label}
            </Text>
            <Text variant="title" color={isNext ? strong : soft}>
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
