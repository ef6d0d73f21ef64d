import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ArabicText } from '../../components/connected/ArabicText';
import { Icon } from '../../components/plain/Icon';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { radius, space, themedStyles } from '../../components/theme';
import { useArabicAlone, useStrings } from '../../contexts/language';
import type { DivineName } from '../../services/library/names/names';

type Props = { name: DivineName; isCurrent: boolean };

export const NameTile = memo(function NameTile({ name, isCurrent }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const navigation = useNavigation();
  const isArabic = useArabicAlone();
  const { number, arabic, transliteration, meaning } = name;
  const [ink, faint] = isCurrent
    ? (['onNight', 'onNightMuted'] as const)
    : (['text', 'muted'] as const);
  return (
    <Touchable
      filled={isCurrent}
      onPress={() => navigation.navigate('NameDetail', { number: String(number) })}
      style={[styles.tile, isCurrent && styles.current]}
      testID={`name-${number}`}
    >
      <View style={styles.top}>
        <Text variant="tag" color={faint}>
          {t.divineNames.number(number)}
        </Text>
        {isCurrent && <Icon name="volume-medium" color={ink} size={14} />}
      </View>
      <ArabicText centered size={26} color={isCurrent ? ink : 'accent'} testID="name-arabic">
        {arabic}
      </ArabicText>
      {!isArabic && (
        <Text variant="strong" color={ink} centered>
          {transliteration}
        </Text>
      )}
      <Text variant="caption" color={faint} centered>
        {meaning}
      </Text>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    margin: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  current: { backgroundColor: colors.night },
  top: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -space.sm },
}));
