import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { MosqueExtras } from '../../components/connected/MosqueExtras';
import { Screen } from '../../components/connected/Screen';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Note } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { useTableOwner } from '../../contexts/mosque';
import { usePlace } from '../../contexts/records';
import { hasTyped } from '../../services/core/times/congregations';
import { congregationsAt } from '../../services/times/tableOwner';
import { SavedTable } from './SavedTable';

export function MosquePage({ placeId }: { placeId: string }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const place = usePlace(placeId);
  const owner = useTableOwner(place);
  if (!place) return <Gone />;
  if (owner) return <SavedTable place={place} owner={owner} />;
  return (
    <Screen title={t.mosque.title}>
      <Note>{t.mosque.intro}</Note>
      <Card>
        <Row
          icon="create-outline"
          title={t.mosque.match}
          detail={t.mosque.matchDetail}
          onPress={() => navigation.navigate('MosqueMatch', { placeId })}
          testID="open-match"
        />
        <Row
          icon="document-text-outline"
          title={t.mosque.import}
          detail={t.mosque.importDetail}
          onPress={() => navigation.navigate('MosqueImport', { placeId })}
          testID="open-import"
        />
      </Card>
      <MosqueExtras placeId={placeId} canShare={hasTyped(congregationsAt(place))} />
    </Screen>
  );
}
