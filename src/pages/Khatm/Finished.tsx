import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { IconButton } from '../../components/plain/IconButton';
import { Row } from '../../components/plain/Row';
import { Section } from '../../components/plain/Section';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useRecord } from '../../contexts/records';
import { offerUndo } from '../../contexts/undoOffer';
import { formatDayAndYear } from '../../services/i18n/format';
import { deleteFinished } from '../../services/library/khatm/khatm';
import { finishedKhatms } from '../../services/storage/records/khatm';

const LISTED_AT_ONCE = 12;

export function Finished(): ReactElement | null {
  const { khatm: words } = useStrings();
  const all = useRecord(finishedKhatms);
  const [listed, setListed] = useState(LISTED_AT_ONCE);
  if (all.length === 0) return null;
  return (
    <Section title={words.finished}>
      <Card>
        {all.slice(0, listed).map((finished) => (
          <View key={finished.id} style={styles.row}>
            <View style={styles.dates}>
              <Row
                title={formatDayAndYear(finished.finishedOn)}
                detail={finished.startedOn && words.begun(formatDayAndYear(finished.startedOn))}
                testID="finished-khatm"
              />
            </View>
            <IconButton
              icon="trash-outline"
              label={words.deleteFinished(formatDayAndYear(finished.finishedOn))}
              onPress={() => offerUndo({ message: words.deleted, undo: deleteFinished(finished) })}
              testID="delete-finished-khatm"
            />
          </View>
        ))}
      </Card>
      {all.length > listed && (
        <Button
          kind="plain"
          label={words.earlier}
          onPress={() => setListed(listed + LISTED_AT_ONCE)}
          testID="earlier-khatms"
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  dates: { flex: 1 },
});
