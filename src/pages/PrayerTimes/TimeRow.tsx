import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { space, themedStyles, useLargeText } from '../../components/theme';
import type { TimeName } from '../../services/core/prayers';
import { t } from '../../services/i18n/en';
import { Bell } from './Bell';
import { OffsetStepper } from './OffsetStepper';

type Props = { name: TimeName; shown: string; spoken: string; isNext: boolean };

export const TimeRow = memo(function TimeRow({ name, shown, spoken, isNext }: Props): ReactElement {
  const styles = useStyles();
  const isLarge = useLargeText();
  const title = isNext ? `${t.names[name]} · ${t.next}` : t.names[name];
  return (
    <View
      style={[styles.row, !isLarge && styles.sideBySide, isNext && styles.next]}
      testID={`row-${name}`}
    >
      <View
        accessible
        role="group"
        aria-label={`${title}, ${spoken}`}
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
