import { useNavigation } from '@react-navigation/native';
import type { NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BookmarkButton } from '../../components/connected/BookmarkButton';
import { DuaText } from '../../components/connected/DuaText';
import { Gone } from '../../components/connected/Gone';
import { Screen } from '../../components/connected/Screen';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Fact } from '../../components/plain/Fact';
import { Pager } from '../../components/plain/Pager';
import { Text } from '../../components/plain/Text';
import { Unloaded } from '../../components/plain/Unloaded';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { present } from '../../services/i18n/present';
import { duasIn, loadDuaBook, sourceOf } from '../../services/library/duas/duas';
import type { Dua } from '../../services/library/duas/files';
import { chooseDua } from '../../services/library/tasbeeh/counting';

function Reading({ dua, among }: { dua: Dua; among: Dua[] }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'DuaDetail'>>();
  const [at, title] = [among.indexOf(dua), t.duaTitles[dua.title]];
  const count = (): void => {
    chooseDua(dua);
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
            {t.facts(
              present(
                t.duas.place(at + 1, among.length),
                dua.repeat && !dua.note && t.duas.repeat(dua.repeat),
              ),
            )}
          </Text>
          <Text role="heading" aria-level={2} variant="heading" testID="dua-title">
            {title}
          </Text>
          <DuaText dua={dua} />
        </Card>
        <Card>
          {dua.note !== undefined && (
            <Fact label={t.duas.said} testID="dua-note">
              {dua.note}
            </Fact>
          )}
          <Fact label={t.duas.source} testID="dua-source" lang={dua.source ? 'en' : undefined}>
            {sourceOf(dua)}
          </Fact>
        </Card>
      </ScrollView>
    </Screen>
  );
}

export function DuaDetailPage({ id }: { id: string }): ReactElement {
  const t = useStrings();
  const book = useLoaded(loadDuaBook);
  if (!book.value) {
    return (
      <Screen title={t.duas.title}>
        <Unloaded loaded={book} />
      </Screen>
    );
  }
  const dua = book.value.duas.find((other) => other.id === id);
  return dua ? <Reading dua={dua} among={duasIn(book.value, dua.category)} /> : <Gone />;
}

const styles = StyleSheet.create({ content: { gap: space.md, paddingVertical: space.xs } });
