import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Horizon } from '../../components/plain/Horizon';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import type { Fast } from '../../services/core/fasts/ramadan';
import { formatDay } from '../../services/i18n/format';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { FastTimes } from './FastTimes';
import type { FastEnd } from './FastTimes';

type Props = { ended: Fast; next: Fast | undefined; almanac: PlaceAlmanac };

/** It leaves out tomorrow's iftar, which would read as a minute away. */
export function IftarCard({ ended, next, almanac }: Props): ReactElement {
  const t = useStrings();
  const ends: FastEnd[] = [{ fast: ended, prayer: 'maghrib', label: t.names.iftar, isMain: true }];
  if (next) ends.push({ fast: next, prayer: 'fajr', label: t.moments.nextSehri, isMain: false });
  return (
    <Horizon ground={<FastTimes ends={ends} almanac={almanac} isDay={false} />} testID="fast-card">
      <Text variant="label" color="onNightMuted">
        {t.today.fastOn(ended.number, formatDay(ended.date))}
      </Text>
      <Text role="heading" variant="figure" color="onNight" style={styles.words} testID="iftar-now">
        {t.moments.iftarNow}
      </Text>
    </Horizon>
  );
}

const styles = StyleSheet.create({ words: { marginTop: space.md } });
