import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { radius, space, themedStyles } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { idOf } from '../../services/core/quran/quranOutline';
import type { AyahRef, Outline } from '../../services/core/quran/quranOutline';

type Props = { outline: Outline; at: AyahRef };

export function JuzMark({ outline, at }: Props): ReactElement | null {
  const t = useStrings();
  const styles = useStyles();
  const juz = outline.juzStarts.indexOf(idOf(outline, at)) + 1;
  if (juz === 0) return null;
  return (
    <View style={styles.juz} testID="juz-mark">
      <Text variant="label" color="accent" centered>
        {t.quran.juz(juz)}
      </Text>
    </View>
  );
}

export function ProstrationMark({ outline, at }: Props): ReactElement | null {
  const t = useStrings();
  const styles = useStyles();
  if (!outline.prostrations.includes(idOf(outline, at))) return null;
  return (
    <View accessible style={styles.prostration} testID="prostration-mark">
      <Text variant="label" color="accent">
        {t.quran.prostration}
      </Text>
      <Text variant="caption" color="muted">
        {t.quran.prostrationNote}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  juz: { paddingVertical: space.xs, backgroundColor: colors.accentWash },
  prostration: {
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.accentWash,
  },
}));
