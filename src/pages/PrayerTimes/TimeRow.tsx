import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { space, themedStyles, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import type { TimeName } from '../../services/core/prayers';
import { Bell } from './Bell';
import { OffsetStepper } from './OffsetStepper';

type Props = { name: TimeName; shown: string; spoken: string; imsak?: string; isNext: boolean };

export const TimeRow = memo(function TimeRow({
  name,
  shown,
  spoken,
  imsak,
  isNext,
}: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const isLarge = useLargeText();
  const title = isNext ? t.prayerTimes.nextOf(t.names[name]) : t.names[name];
  const note = imsak && t.today.prayerAt(t.names.imsak, imsak);
  const label = t.prayerTimes.rowLabel(title, spoken);
  return (
    <View
      style={[styles.row, !isLarge && styles.sideBySide, isNext && styles.next]}
      testID={`row-${name}`}
    >
      <View
        accessible
        role="group"
        aria-label={note ? t.list([label, note]) : label}
        style={!isLarge && styles.texts}
      >
        <Text variant="label" color={isNext ? 'accent' : 'muted'}>
          {title}
        </Text>
        <Text
          variant="heading"
          color={name === 'sunrise' ? 'muted' : 'text'}
          testID={`time-${name}`}
        >
          {shown}
        </Text>
        {note && (
          <Text variant="tag" color="muted">
            {note}
          </Text>
        )}
      </View>
      {name !== 'sunrise' && (
        <View style={styles.controls}>
          <OffsetStepper prayer={name} />
          <Bell prayer={name} />
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { paddingStart: space.lg, paddingEnd: space.xs, paddingVertical: space.md },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  next: { backgroundColor: colors.accentWash },
  texts: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
