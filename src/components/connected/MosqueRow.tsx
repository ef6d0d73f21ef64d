import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { useStrings } from '../../contexts/language';
import { useTableOwner } from '../../contexts/mosque';
import { isolate } from '../../services/i18n/format';
import type { Place } from '../../services/storage/records/places';

export function MosqueRow({ place }: { place: Place }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const table = useTableOwner(place);
  return (
    <Card>
      <Row
        icon="document-text-outline"
        title={table ? isolate(table.name) : t.mosque.follow}
        detail={table ? t.mosque.inUse : t.mosque.followDetail}
        onPress={() => navigation.navigate('Mosque', { placeId: place.id })}
        testID="open-mosque"
      />
    </Card>
  );
}
