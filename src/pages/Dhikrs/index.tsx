import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Button } from '../../components/plain/Button';
import { ListCard } from '../../components/plain/ListCard';
import { Note } from '../../components/plain/Section';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { Unloaded } from '../../components/plain/Unloaded';
import { useTasbeehTexts } from '../../contexts/devotions';
import { useStrings } from '../../contexts/language';
import { useField, useRecord } from '../../contexts/records';
import { counterOf, ownCounter, presetCounters } from '../../services/library/tasbeeh/counters';
import type { TasbeehTexts } from '../../services/library/tasbeeh/counters';
import { setFields } from '../../services/storage/record';
import { MAX_DHIKRS, dhikrs, tasbeeh } from '../../services/storage/records/tasbeeh';
import { CounterRow } from './CounterRow';

function TickSwitch(): ReactElement {
  const t = useStrings();
  return (
    <SwitchRow
      title={t.tasbeeh.tick}
      detail={t.tasbeeh.tickDetail}
      value={useField(tasbeeh, 'tickEachTap')}
      onChange={(tickEachTap) => setFields(tasbeeh, { tickEachTap })}
      testID="tick-switch"
    />
  );
}

function Counters({ texts }: { texts: TasbeehTexts }): ReactElement {
  const t = useStrings();
  const own = useRecord(dhikrs);
  const chosen = counterOf(t, texts, own, useField(tasbeeh, 'chosenId'));
  const counters = useMemo(
    () => [...own.map(ownCounter), ...presetCounters(t, texts)],
    [t, texts, own],
  );
  return (
    <ListCard
      data={counters}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CounterRow counter={item} isOwn={index < own.length} isChosen={item.id === chosen.id} />
      )}
      ListFooterComponent={TickSwitch}
    />
  );
}

function AddButton(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  if (useRecord(dhikrs).length >= MAX_DHIKRS)
    return <Note testID="dhikrs-full">{t.tasbeeh.full(MAX_DHIKRS)}</Note>;
  return (
    <Button
      icon="add"
      label={t.tasbeeh.add}
      onPress={() => navigation.navigate('EditDhikr')}
      testID="add-dhikr"
    />
  );
}

export function DhikrsPage(): ReactElement {
  const t = useStrings();
  const texts = useTasbeehTexts();
  return (
    <Screen title={t.tasbeeh.choose} body="list" footer={texts.value && <AddButton />}>
      {texts.value ? <Counters texts={texts.value} /> : <Unloaded loaded={texts} />}
    </Screen>
  );
}
