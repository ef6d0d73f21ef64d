import { useNavigation } from '@react-navigation/native';
import type { NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BookmarkButton } from '../../components/connected/BookmarkButton';
import { DuaText } from '../../components/connected/DuaText';
import { Gone } from '../../components/connected/Gone';
import { Screen } from '../../components/connected/Screen';
import { UnloadedScreen } from '../../components/connected/UnloadedScreen';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Fact } from '../../components/plain/Fact';
import { Pager } from '../../components/plain/Pager';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useDuaBook } from '../../contexts/devotions';
import { useStrings } from '../../contexts/language';
import { present } from '../../services/i18n/present';
import { duasIn } from '../../services/library/duas/duas';
import type { TranslatedDua } from '../../services/library/duas/duas';
import { howOften, sourceOf } from '../../services/library/duas/wording';
import { chooseCounter } from '../../services/library/tasbeeh/counting';

function Reading({ dua, among }: { dua: TranslatedDua; among: TranslatedDua[] }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'DuaDetail'>>();
  const at = among.indexOf(dua);
  const title = t.duaTitles[dua.title];
  const often = howOften(dua);
  const count = (): void => {
    chooseCounter(dua.id);
    navigation.navigate('Tasbeeh');
  };
  return (
    <Screen
      title={t.duas.categories[dua.category]}
      titleAction={<BookmarkButton type="dua" refId={dua.id} name={title} />}
      body="list"
      footer={
        <Pager
          name="dua"
          labels={t.duas}
          previous={among[at - 1]}
          next={among[at + 1]}
          onTurn={({ id }) => navigation.setParams({ id })}
        >
          <Button label={t.duas.countIt} onPress={count} testID="count-in-tasbeeh" />
        </Pager>
      }
    >
      <ScrollView key={dua.id} tabIndex={0} contentContainerStyle={styles.content}>
        <Card padded>
          <Text variant="label" color="muted">
            {t.facts(present(t.duas.place(at + 1, among.length), !dua.practice && often))}
          </Text>
          <Text role="heading" aria-level={2} variant="heading" testID="dua-title">
            {title}
          </Text>
          <DuaText dua={dua} />
        </Card>
        <Card>
          {dua.practice && often && (
            <Fact label={t.duas.said} testID="dua-note">
              {often}
            </Fact>
          )}
          <Fact label={t.duas.source} testID="dua-source">
            {sourceOf(dua)}
          </Fact>
        </Card>
      </ScrollView>
    </Screen>
  );
}

export function DuaDetailPage({ id }: { id: string }): ReactElement {
  const t = useStrings();
  const book = useDuaBook();
  if (!book.value) return <UnloadedScreen title={t.duas.title} loaded={book} />;
  const dua = book.value.duas.find((other) => other.id === id);
  return dua ? <Reading dua={dua} among={duasIn(book.value, dua.category)} /> : <Gone />;
}

const styles = StyleSheet.create({ content: { gap: space.md, paddingVertical: space.xs } });
