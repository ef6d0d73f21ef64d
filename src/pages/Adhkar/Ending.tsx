import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AdhkarReminder } from '../../components/connected/AdhkarReminder';
import { Absent } from '../../components/plain/Absent';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Text } from '../../components/plain/Text';
import { radius, space, themedStyles } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import type { Session } from '../../services/library/tasbeeh/sitting';

type Props = {
  session: Session;
  left: number[];
  isIncomplete: boolean;
  onTurn: (step: number) => void;
};

export function Ending({ session, left, isIncomplete, onTurn }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const navigation = useNavigation();
  const [skipped] = left;
  const all = session.steps.length;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.card} testID="adhkar-end">
        <Text variant="title" color="onNight" centered aria-live="polite">
          {skipped === undefined ? t.adhkar.finished : t.adhkar.said(all - left.length, all)}
        </Text>
        <Text color="onNightMuted" centered>
          {session.id === 'afterPrayer' ? t.adhkar.afreshNextPrayer : t.adhkar.afreshNextDay}
        </Text>
      </View>
      {isIncomplete && <Absent what="duas" />}
      {session.id !== 'afterPrayer' && (
        <Card>
          <AdhkarReminder sitting={session.id} />
        </Card>
      )}
      {skipped !== undefined && (
        <Button
          kind="secondary"
          label={t.adhkar.toSkipped}
          onPress={() => onTurn(skipped)}
          testID="adhkar-skipped"
        />
      )}
      <Button label={t.done} onPress={() => navigation.goBack()} testID="adhkar-done" />
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { flexGrow: 1, gap: space.md },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.night,
  },
}));
