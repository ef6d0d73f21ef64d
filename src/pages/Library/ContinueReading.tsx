import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { KhatmCard } from '../../components/connected/KhatmCard';
import { ReadingCard } from '../../components/connected/ReadingCard';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Text } from '../../components/plain/Text';
import { useKhatm } from '../../contexts/khatm';
import { useStrings } from '../../contexts/language';
import { usePrinted } from '../../contexts/prints';
import { usePositions } from '../../contexts/quran';
import { useSelected } from '../../contexts/records';
import type { Outline } from '../../services/core/quran/quranOutline';
import { formatDayAndYear } from '../../services/i18n/format';
import { FIRST_AYAH } from '../../services/library/quran/position';
import { ayahName } from '../../services/library/quran/surahName';
import { finishedKhatms } from '../../services/storage/records/khatm';

/** A khatm leads while there is one, with the last-read position apart from it. */
export function ContinueReading(props: { outline: Outline }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const outline = usePrinted(props.outline);
  const [position] = usePositions(outline);
  const khatm = useKhatm(outline);
  const lastFinished = useSelected(finishedKhatms, ([last]) => last?.finishedOn);
  const read = (): void => navigation.navigate('Reader');
  const openKhatm = (): void => navigation.navigate('Khatm');

  if (khatm) {
    return (
      <>
        <KhatmCard outline={outline} khatm={khatm} onOpenKhatm={openKhatm} />
        {position && (
          <Card>
            <Row
              icon="time-outline"
              title={t.quran.continueReading}
              detail={ayahName(outline, position)}
              onPress={read}
              testID="continue-reading"
            />
          </Card>
        )}
      </>
    );
  }
  return (
    <ReadingCard
      outline={outline}
      at={position ?? FIRST_AYAH}
      label={position ? t.quran.continueReading : t.quran.startReading}
      onPress={read}
      onOpenKhatm={openKhatm}
      testID="continue-reading"
    >
      <Text variant="label" color="onNight">
        {t.khatm.start}
      </Text>
      <Text variant="caption" color="onNightMuted">
        {lastFinished ? t.khatm.lastFinished(formatDayAndYear(lastFinished)) : t.khatm.startDetail}
      </Text>
    </ReadingCard>
  );
}
