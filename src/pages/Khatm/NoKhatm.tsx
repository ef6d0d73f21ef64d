import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import { useSelected } from '../../contexts/records';
import { offerUndo } from '../../contexts/undoOffer';
import { MAX_FINISHED_KHATMS, finishedKhatms } from '../../services/storage/records/khatm';

export function NoKhatm(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const isFull = useSelected(finishedKhatms, ({ length }) => length >= MAX_FINISHED_KHATMS);
  const start = (): void => {
    // The last khatm cannot come back beside a new one.
    offerUndo(undefined);
    navigation.navigate('EditKhatm');
  };
  return (
    <Card padded>
      <Text>{t.khatm.intro}</Text>
      {isFull ? (
        <Text color="muted" testID="khatms-full">
          {t.khatm.full(MAX_FINISHED_KHATMS)}
        </Text>
      ) : (
        <Button label={t.khatm.start} onPress={start} testID="start-khatm" />
      )}
    </Card>
  );
}
