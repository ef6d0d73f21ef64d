import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import type { Place } from '../../services/storage/records/places';
import { Row } from '../plain/Row';

/** Names a place's method, one tap from changing it. */
export function MethodRow({ place }: { place: Place }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <Row
      icon="options-outline"
      title={t.methods[place.method].name}
      detail={t.method.title}
      onPress={() => navigation.navigate('Method', { placeId: place.id })}
      testID="open-method"
    />
  );
}
