import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Horizon } from '../../components/plain/Horizon';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { onCircle } from '../../services/core/basics/angles';
import { isolate } from '../../services/i18n/format';

function Figure(props: Record<'label' | 'value' | 'testID', string>): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" color="onNightMuted">
        {props.label}
      </Text>
      <Text variant="title" color="onNight" testID={props.testID}>
        {props.value}
      </Text>
    </View>
  );
}

type Props = { placeName: string; bearing?: number; km: number; children: ReactNode };

export function QiblaCard({ placeName, bearing, km, children }: Props): ReactElement {
  const t = useStrings().qibla;
  const figures = (
    <View style={styles.figures}>
      {bearing !== undefined && (
        <Figure
          label={t.bearing}
          value={t.degrees(onCircle(Math.round(bearing)))}
          testID="qibla-bearing"
        />
      )}
      <Figure
        label={t.distance}
        value={km < 1 ? t.underOneKm : t.km(Math.round(km))}
        testID="qibla-distance"
      />
    </View>
  );
  return (
    <Horizon ground={figures} testID="qibla-card">
      <Text
        variant="label"
        color="onNightMuted"
        numberOfLines={2}
        style={styles.place}
        testID="qibla-place"
      >
        {t.from(isolate(placeName))}
      </Text>
      {children}
    </Horizon>
  );
}

const styles = StyleSheet.create({
  place: { marginEnd: space.xl + space.sm, marginBottom: space.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1 },
});
