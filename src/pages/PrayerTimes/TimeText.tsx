import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import type { TimeName } from '../../services/core/times/prayers';

export type TimeTextProps = {
  name: TimeName;
  shown: string;
  spoken: string;
  /** Small print, which may be empty. */
  note: string;
  isNext: boolean;
  testID?: string;
};

export function TimeText({
  name,
  shown,
  spoken,
  note,
  isNext,
  testID,
}: TimeTextProps): ReactElement {
  const t = useStrings();
  const title = isNext ? t.prayerTimes.nextOf(t.names[name]) : t.names[name];
  const label = t.prayerTimes.rowLabel(title, spoken);
  return (
    <View
      accessible
      role="group"
      aria-label={note ? t.list([label, note]) : label}
      style={styles.texts}
    >
      <Text variant="label" color={isNext ? 'accent' : 'muted'}>
        {title}
      </Text>
      <Text variant="heading" color={name === 'sunrise' ? 'muted' : 'text'} testID={testID}>
        {shown}
      </Text>
      {note !== '' && (
        <Text variant="tag" color="muted">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
