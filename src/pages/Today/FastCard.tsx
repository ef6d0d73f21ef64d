import type { ReactElement } from 'react';
import { Horizon } from '../../components/plain/Horizon';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import type { OwnFast } from '../../services/core/fasts/ownFast';
import { dateIn } from '../../services/core/basics/zones';
import { fastTitle } from '../../services/fasts/fastText';
import { FastTimes } from './FastTimes';
import { HeadedCountdown } from './HeadedCountdown';
import type { LargeCardProps } from './largeCardProps';
import { OccasionLine } from './OccasionLine';

type Props = LargeCardProps & { fast: OwnFast; isDay: boolean };

export function FastCard({ fast, isDay, almanac, now, occasion, isTight }: Props): ReactElement {
  const t = useStrings();
  const { sehriEnd, maghrib } = fast.times;
  const isRamadansEve = fast.number === 1 && dateIn(almanac.site.timezone, now) < fast.date;
  const atNight = isRamadansEve ? t.now.firstFastIn : t.today.timeToEat;
  const sehri = isDay ? t.today.sehriEnded : t.names.sehri;
  // On the evening of Eid or Ashura the card is already tomorrow's, and must not bear that name.
  const ofFast = occasion?.date === fast.date ? occasion : undefined;
  return (
    <Horizon
      sunAt={isDay ? (now - sehriEnd.at) / (maghrib.at - sehriEnd.at) : undefined}
      tight={isTight}
      ground={
        <>
          <FastTimes
            ends={[
              { fast, prayer: 'fajr', label: sehri, isMain: !isDay },
              { fast, prayer: 'maghrib', label: t.names.iftar, isMain: isDay },
            ]}
            almanac={almanac}
            isDay={isDay}
          />
          <OccasionLine occasion={ofFast} onNight={!isDay} />
        </>
      }
      testID="fast-card"
    >
      <Text variant="label" color={isDay ? 'accent' : 'onNightMuted'}>
        {fastTitle(fast)}
      </Text>
      <HeadedCountdown
        heading={isDay ? t.today.sehriOver : atNight}
        to={(isDay ? maghrib : sehriEnd).at}
        color={isDay ? 'text' : 'onNight'}
        isTight={isTight}
        testID="fast-countdown"
      />
    </Horizon>
  );
}
