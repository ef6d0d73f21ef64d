import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import { formatZone } from '../../services/i18n/format';
import type { Place } from '../../services/storage/records/places';
import { Row } from '../plain/Row';

/** Shows the zone's clock too, which is how a user can tell that the zone is wrong. */
export function ZoneRow({ place }: { place: Place }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const now = useMinute();
  const { time } = useTimeFormat(place.timezone);
  return (
    <Row
      icon="time-outline"
      title={t.location.zone}
      detail={t.location.clockNow(formatZone(place.timezone, now), time(now))}
      onPress={() => navigation.navigate('ZonePicker', { placeId: place.id })}
      testID="place-zone"
    />
  );
}
