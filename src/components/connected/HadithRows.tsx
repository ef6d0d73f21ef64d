import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/language';
import { languageOfTitle } from '../../services/library/hadith/hadith';
import { ListCard } from '../plain/ListCard';
import { Text } from '../plain/Text';
import { Touchable } from '../plain/Touchable';
import { space } from '../theme';

const TITLE_LINES = 3;

type Props = {
  ids: number[];
  titles: Record<number, string>;
  /** Only for a list whose order is the collection's own. */
  numbered?: boolean;
};

export function HadithRows({ ids, titles, numbered }: Props): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <ListCard
      data={ids}
      keyExtractor={String}
      renderItem={({ item: id, index }) => (
        <Touchable
          onPress={() => navigation.navigate('HadithDetail', { id: String(id) })}
          style={styles.row}
          testID={`hadith-${id}`}
        >
          {numbered && (
            <Text variant="strong" color="accent" style={styles.place}>
              {t.hadith.place(index + 1)}
            </Text>
          )}
          <Text
            lang={languageOfTitle(titles[id] ?? '', t.scriptureIn)}
            verbatim
            numberOfLines={TITLE_LINES}
            style={styles.title}
          >
            {titles[id]}
          </Text>
        </Touchable>
      )}
      testID="hadith-rows"
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, padding: space.lg },
  place: { minWidth: space.xl },
  title: { flex: 1 },
});
