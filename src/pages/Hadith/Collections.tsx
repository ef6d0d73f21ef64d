import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { InEnglishNote } from '../../components/connected/InEnglishNote';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Note, Section } from '../../components/plain/Section';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { COLLECTIONS } from '../../services/library/hadith/files';
import type { HadithIndex } from '../../services/library/hadith/hadith';
import { DayCard } from './DayCard';

export function Collections({ index }: { index: HadithIndex }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <InEnglishNote language={t.scriptureIn} />
      <DayCard index={index} />
      <Section title={t.hadith.collectionsTitle}>
        <Card>
          {COLLECTIONS.map((collection) => (
            <Row
              key={collection}
              title={t.hadith.collections[collection]}
              detail={t.hadith.count(index.lists[collection].length)}
              onPress={() => navigation.navigate('HadithList', { collection })}
              testID={`collection-${collection}`}
            />
          ))}
        </Card>
        <Note>{t.hadith.selection}</Note>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: space.sm, paddingBottom: space.lg },
});
