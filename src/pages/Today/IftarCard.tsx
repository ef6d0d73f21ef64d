import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Horizon } from '../../components/plain/Horizon';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import type { OwnFast } from '../../services/core/fasts/ownFast';
import { fastTitle } from '../../services/fasts/fastText';
import { FastTimes } from './FastTimes';
import type { FastEnd } from './FastTimes';
import type { LargeCardProps } from './largeCardProps';
import { OccasionLine } from './OccasionLine';

type Props = LargeCardProps & { ended: OwnFast; next: OwnFast | undefined };

/** It leaves out tomorrow's iftar, which would read as a minute away. */
export function IftarCard({ ended, next, almanac, occasion, isTight }: Props): ReactElement {
  const t = useStrings();
  const ends: FastEnd[] = [{ fast: ended, prayer: 'maghrib', label: t.names.iftar, isMain: true }];
  if (next) ends.push({ fast: next, prayer: 'fajr', label: t.moments.nextSehri, isMain: false });
  return (
    <Horizon
      tight={isTight}
      ground={
        <>
          <FastTimes ends={ends} almanac={almanac} isDay={false} />
          <OccasionLine occasion={occasion} onNight />
        </>
      }
      testID="fast-card"
    >
      <Text variant="label" color="onNightMuted">
        {fastTitle(ended)}
      </Text>
      <Text
        role="heading"
        variant={isTight ? 'title' : 'figure'}
        color="onNight"
        style={!isTight && styles.words}
        testID="iftar-now"
      >
        {t.moments.iftarNow}
      </Text>
    </Horizon>
  );
}

const styles = StyleSheet.create({ words: { marginTop: space.md } });
