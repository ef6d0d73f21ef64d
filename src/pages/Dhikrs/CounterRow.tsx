import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/plain/IconButton';
import { RadioRow } from '../../components/plain/RadioRow';
import { useStrings } from '../../contexts/language';
import { useRecord } from '../../contexts/records';
import { isolate } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import type { Counter } from '../../services/library/tasbeeh/counters';
import { chooseCounter, tallyOf } from '../../services/library/tasbeeh/counting';
import { tallies } from '../../services/storage/records/tasbeeh';

type Props = { counter: Counter; isOwn: boolean; isChosen: boolean };

export function CounterRow({ counter: { id, name, steps }, isOwn, isChosen }: Props): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const { count, totalAllTime } = tallyOf(useRecord(tallies), { id });
  const facts = present(
    steps.length > 1 ? t.tasbeeh.roundDetail : t.tasbeeh.progress(count, steps[0].target),
    totalAllTime > 0 && t.tasbeeh.allTime(totalAllTime),
  );
  const choose = (): void => {
    chooseCounter(id);
    navigation.navigate('Tasbeeh', undefined, { pop: true });
  };
  return (
    <RadioRow
      title={name}
      verbatim={isOwn}
      detail={t.facts(facts)}
      checked={isChosen}
      onPress={choose}
      action={
        isOwn && (
          <IconButton
            icon="create-outline"
            label={t.tasbeeh.edit(isolate(name))}
            onPress={() => navigation.navigate('EditDhikr', { id })}
            testID="edit-dhikr"
          />
        )
      }
      testID={isOwn ? 'own-dhikr' : `preset-${id}`}
    />
  );
}
