import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import type { TimeName } from '../../services/core/times/prayers';
import { present } from '../../services/i18n/present';

export type TimeTextProps = {
  name: TimeName;
  shown: string;
  spoken: string;
  /** Small print, which may be empty. */
  note: string;
  title: string;
  /** The congregations' lines, which may be empty. */
  congregation?: string;
  /** Its title or a congregation's line must say so too. */
  isNext: boolean;
  testID?: string;
};

export function TimeText({
  name,
  shown,
  spoken,
  note,
  title,
  congregation,
  isNext,
  testID,
}: TimeTextProps): ReactElement {
  const t = useStrings();
  const label = t.prayerTimes.rowLabel(title, spoken);
  return (
    <View
      accessible
      role="group"
      aria-label={t.list(present(label, congregation, note))}
      style={styles.texts}
    >
      <Text variant="label" color={isNext ? 'accent' : 'muted'}>
        {title}
      </Text>
      <Text variant="heading" color={name === 'sunrise' ? 'muted' : 'text'} testID={testID}>
        {shown}
      </Text>
      {Boolean(congregation) && (
        <Text variant="tag" color="accent" testID={`congregation-${name}`}>
          {congregation}
        </Text>
      )}
      {note !== '' && (
        <Text variant="tag" color="muted">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
