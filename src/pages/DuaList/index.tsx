import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gone } from '../../components/connected/Gone';
import { Screen } from '../../components/connected/Screen';
import { Absent } from '../../components/plain/Absent';
import { Button } from '../../components/plain/Button';
import { ListCard } from '../../components/plain/ListCard';
import { Row } from '../../components/plain/Row';
import { Note } from '../../components/plain/Section';
import { Unloaded } from '../../components/plain/Unloaded';
import { space } from '../../components/theme';
import { useDuaBook } from '../../contexts/devotions';
import { useStrings } from '../../contexts/language';
import { SITTINGS } from '../../services/core/devotions/adhkar';
import type { Sitting } from '../../services/core/devotions/adhkar';
import { ROUND } from '../../services/core/devotions/tasbeehPresets';
import { present } from '../../services/i18n/present';
import { duasIn } from '../../services/library/duas/duas';
import { DUA_CATEGORIES } from '../../services/library/duas/files';
import type { Dua, DuaBook, DuaCategory } from '../../services/library/duas/files';
import { chooseCounter } from '../../services/library/tasbeeh/counting';

/** Among the duas after prayer, the round of a hundred stands before this one. */
const ROUND_BEFORE = 'afterPrayer-ayatAlKursi';

function DuaRow({ dua: { id, title, ayat, repeat = 1 } }: { dua: Dua }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const facts = present(ayat && t.duas.ayat(ayat), repeat > 1 && t.duas.repeat(repeat));
  return (
    <Row
      title={t.duaTitles[title]}
      detail={facts.length > 0 ? t.facts(facts) : undefined}
      onPress={() => navigation.navigate('DuaDetail', { id })}
      testID={`dua-${id}`}
    />
  );
}

function RoundRow(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const count = (): void => {
    chooseCounter(ROUND.id);
    navigation.navigate('Tasbeeh');
  };
  return (
    <Row
      title={t.tasbeeh.round}
      detail={t.tasbeeh.roundDetail}
      onPress={count}
      testID="dua-round"
    />
  );
}

function SittingButton({ sitting }: { sitting: Sitting }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const open = (): void => navigation.navigate('Adhkar', { sitting });
  return <Button label={t.adhkar.begin} onPress={open} testID="open-sitting" />;
}

function Rows({ book, category }: { book: DuaBook; category: DuaCategory }): ReactElement {
  const t = useStrings();
  const duas = duasIn(book, category);
  const rows = duas.flatMap((dua) => (dua.id === ROUND_BEFORE ? [ROUND, dua] : [dua]));
  return (
    <ListCard
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => ('title' in item ? <DuaRow dua={item} /> : <RoundRow />)}
      ListFooterComponent={
        <View style={styles.foot}>
          {category === 'ramadan' && <Note>{t.duas.ramadanNote}</Note>}
          {book.incomplete.includes(category) && <Absent what="duas" />}
        </View>
      }
    />
  );
}

export function DuaListPage(params: { category: string }): ReactElement {
  const t = useStrings();
  const book = useDuaBook();
  const category = DUA_CATEGORIES.find((name) => name === params.category);
  if (!category) return <Gone />;
  const sitting = SITTINGS.find((name) => name === category);
  return (
    <Screen
      title={t.duas.categories[category]}
      body="list"
      footer={sitting && <SittingButton sitting={sitting} />}
    >
      {book.value ? <Rows book={book.value} category={category} /> : <Unloaded loaded={book} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ foot: { gap: space.md, paddingVertical: space.md } });
