import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { useCurrentTable } from '../../contexts/mosque';
import { isolate } from '../../services/i18n/format';
import type { Place } from '../../services/storage/records/places';
import { Row } from '../plain/Row';

/** Names a place's method or its mosque's table, one tap from changing it. */
export function MethodRow({ place }: { place: Place }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const table = useCurrentTable(place);
  return (
    <Row
      icon="options-outline"
      title={table ? isolate(table.name) : t.methods[place.method].name}
      detail={table ? t.mosque.title : t.method.title}
      onPress={() => navigation.navigate('Method', { placeId: place.id })}
      testID="open-method"
    />
  );
}
