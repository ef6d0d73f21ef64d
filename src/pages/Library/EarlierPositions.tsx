import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Section } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { usePositions } from '../../contexts/quran';
import type { Outline } from '../../services/core/quran/quranOutline';
import { returnTo } from '../../services/library/quran/position';
import { ayahName } from '../../services/library/quran/surahName';

/** So that Al-Kahf on a Friday, or a slip of the thumb, does not cost the position in a long reading. */
export function EarlierPositions({ outline }: { outline: Outline }): ReactElement | null {
  const t = useStrings();
  const navigation = useNavigation();
  const [, ...earlier] = usePositions(outline);
  if (earlier.length === 0) return null;
  return (
    <Section title={t.quran.earlier}>
      <Card>
        {earlier.map((position, index) => (
          <Row
            key={index}
            icon="time-outline"
            title={ayahName(outline, position)}
            onPress={() => {
              returnTo(position);
              navigation.navigate('Reader');
            }}
            testID="earlier-place"
          />
        ))}
      </Card>
    </Section>
  );
}
