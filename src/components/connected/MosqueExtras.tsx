import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { Card } from '../plain/Card';
import { Row } from '../plain/Row';

type Props = { placeId: string; canShare: boolean; isBrief?: boolean };

/** The ways to a place's congregations, its link and its month. */
export function MosqueExtras({ placeId, canShare, isBrief }: Props): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const detail = (text: string): string | undefined => (isBrief ? undefined : text);
  return (
    <Card>
      <Row
        icon="people-outline"
        title={t.congregation.title}
        detail={detail(t.congregation.detail)}
        onPress={() => navigation.navigate('Congregations', { placeId })}
        testID="open-congregations"
      />
      {canShare && (
        <Row
          icon="qr-code-outline"
          title={t.mosqueLink.share}
          detail={detail(t.mosqueLink.shareDetail)}
          onPress={() => navigation.navigate('ShareMosque', { placeId })}
          testID="share-mosque"
        />
      )}
      <Row
        icon="calendar-outline"
        title={t.monthSheet.title}
        detail={detail(t.monthSheet.detail)}
        onPress={() => navigation.navigate('MonthSheet', { placeId })}
        testID="open-month"
      />
    </Card>
  );
}
