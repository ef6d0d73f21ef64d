import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { IconButton } from '../../components/plain/IconButton';
import { Unloaded } from '../../components/plain/Unloaded';
import { useTasbeehTexts } from '../../contexts/devotions';
import { useStrings } from '../../contexts/language';
import { useField, useRecord } from '../../contexts/records';
import { useKeepAwake } from '../../contexts/useKeepAwake';
import { counterOf } from '../../services/library/tasbeeh/counters';
import type { TasbeehTexts } from '../../services/library/tasbeeh/counters';
import { dhikrs, tasbeeh } from '../../services/storage/records/tasbeeh';
import { Counting } from './Counting';

function Chosen({ texts }: { texts: TasbeehTexts }): ReactElement {
  const t = useStrings();
  const own = useRecord(dhikrs);
  const id = useField(tasbeeh, 'chosenId');
  const counter = useMemo(() => counterOf(t, texts, own, id), [t, texts, own, id]);
  return <Counting key={counter.id} counter={counter} />;
}

export function TasbeehPage(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const texts = useTasbeehTexts();
  useKeepAwake();
  return (
    <Screen
      title={t.tasbeeh.title}
      titleAction={
        <IconButton
          icon="list"
          label={t.tasbeeh.choose}
          onPress={() => navigation.navigate('Dhikrs')}
          testID="choose-dhikr"
        />
      }
      body="list"
    >
      {texts.value ? <Chosen texts={texts.value} /> : <Unloaded loaded={texts} />}
    </Screen>
  );
}
