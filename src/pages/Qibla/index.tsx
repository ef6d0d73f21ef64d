import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Message } from '../../components/plain/Message';
import { Text } from '../../components/plain/Text';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { useActivePlace } from '../../contexts/records';
import type { Instant } from '../../services/core/basics/calendarDay';
import { AT_KAABA_KM, NEAR_KAABA_KM, qibla } from '../../services/core/qibla/qibla';
import type { Qibla } from '../../services/core/qibla/qibla';
import { sunCheck } from '../../services/core/qibla/sunDirection';
import { placeTitle } from '../../services/places/placeTitle';
import type { Place } from '../../services/storage/records/places';
import { Advice } from './Advice';
import { CompassNotes } from './CompassNotes';
import { Dial } from './Dial';
import { ElsewhereBanner } from './ElsewhereBanner';
import { QiblaCard } from './QiblaCard';
import { SunRow } from './SunRow';
import { useCompass } from './useCompass';

function Direction({
  place,
  now,
  bearing,
  km,
}: Qibla & { place: Place; now: Instant }): ReactElement {
  const t = useStrings();
  const compass = useCompass(place);
  const sun = sunCheck(place, now);
  return (
    <>
      <QiblaCard placeName={placeTitle(place)} bearing={bearing} km={km}>
        <Advice compass={compass} />
        <Dial
          compass={compass}
          bearing={bearing}
          sunAzimuth={sun?.at === now ? sun.azimuth : undefined}
        />
      </QiblaCard>
      <CompassNotes compass={compass} />
      {km < NEAR_KAABA_KM && <Banner tone="info" message={t.qibla.nearKaaba} testID="near-kaaba" />}
      <SunRow sun={sun} bearing={bearing} zone={place.timezone} now={now} />
    </>
  );
}

function QiblaFrom({ place }: { place: Place }): ReactElement {
  const t = useStrings();
  const now = useMinute();
  const { bearing, km } = qibla(place);
  return (
    <>
      <ElsewhereBanner key={place.id} place={place} now={now} />
      {km < AT_KAABA_KM ? (
        <QiblaCard placeName={placeTitle(place)} km={km}>
          <Text variant="title" color="onNight" testID="at-kaaba">
            {t.qibla.atKaaba}
          </Text>
          <Text color="onNightMuted">{t.qibla.atKaabaWhy}</Text>
        </QiblaCard>
      ) : (
        <Direction place={place} now={now} bearing={bearing} km={km} />
      )}
    </>
  );
}

export function QiblaPage(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const place = useActivePlace();
  const choosePlace = (): void => navigation.navigate('Location');
  return (
    <Screen title={t.qibla.title}>
      {place ? (
        <>
          <QiblaFrom place={place} />
          <Button
            kind="plain"
            icon="location-outline"
            label={t.qibla.changePlace}
            onPress={choosePlace}
            testID="qibla-change-place"
          />
        </>
      ) : (
        <Message
          icon="compass-outline"
          title={t.qibla.noPlaceTitle}
          body={t.qibla.noPlaceBody}
          actionLabel={t.qibla.noPlaceAction}
          onAction={choosePlace}
        />
      )}
    </Screen>
  );
}
