import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useStrings } from '../../contexts/language';
import { usePhoneZone } from '../../contexts/timeFormat';
import { useLoaded } from '../../contexts/useLoaded';
import type { Instant } from '../../services/core/basics/calendarDay';
import { distanceKm } from '../../services/core/basics/geography';
import { clocksDiffer } from '../../services/core/basics/zones';
import { isElsewhere } from '../../services/core/qibla/qibla';
import type { PositionResult } from '../../services/device/sensors/locatorTypes';
import { isolate } from '../../services/i18n/format';
import { placeName } from '../../services/places/placeTitle';
import { readPosition } from '../../services/places/readPosition';
import type { Place } from '../../services/storage/records/places';

const readWithoutAsking = (): Promise<PositionResult> => readPosition(false);

/** The phone's position decides if it is already allowed, and its clock otherwise. */
export function ElsewhereBanner({
  place,
  now,
}: {
  place: Place;
  now: Instant;
}): ReactElement | null {
  const t = useStrings().qibla;
  const navigation = useNavigation();
  const phoneZone = usePhoneZone();
  const position = useLoaded(readWithoutAsking).value;
  const name = isolate(placeName(place));

  const message =
    position && 'point' in position
      ? isElsewhere(place, position.point) &&
        t.elsewhereByPosition(name, Math.round(distanceKm(place, position.point)))
      : clocksDiffer(place.timezone, phoneZone, now) && t.elsewhereByClock(name);
  if (!message) return null;
  return (
    <Banner
      title={t.elsewhereTitle}
      message={message}
      action={{ label: t.changePlace, onPress: () => navigation.navigate('Location') }}
      testID="qibla-elsewhere"
    />
  );
}
