import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/plain/Icon';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { radius, space, themedStyles } from '../../components/theme';
import { useTodayIn } from '../../contexts/dates';
import { useStrings } from '../../contexts/language';
import { useUsableZone } from '../../contexts/timeFormat';
import { ofTheDay } from '../../services/core/devotions/ofTheDay';
import { formatDay } from '../../services/i18n/format';
import { languageOfTitle } from '../../services/library/hadith/hadith';
import type { HadithIndex } from '../../services/library/hadith/hadith';

const TITLE_LINES = 6;

export function DayCard({ index }: { index: HadithIndex }): ReactElement | null {
  const t = useStrings();
  const styles = useStyles();
  const navigation = useNavigation();
  const date = useTodayIn(useUsableZone());
  const id = ofTheDay(index.lists.daily, date);
  if (id === undefined) return null;
  return (
    <Touchable
      filled
      onPress={() => navigation.navigate('HadithOfTheDay', { date })}
      style={styles.card}
      testID="hadith-of-the-day"
    >
      <Text variant="label" color="onNightMuted">
        {t.facts([t.hadith.ofTheDay, formatDay(date)])}
      </Text>
      <Text
        variant="heading"
        color="onNight"
        lang={languageOfTitle(index.titles[id] ?? '', t.scriptureIn)}
        verbatim
        numberOfLines={TITLE_LINES}
      >
        {index.titles[id]}
      </Text>
      <View style={styles.foot}>
        <Text variant="caption" color="onNightMuted" style={styles.number}>
          {t.hadith.number(id)}
        </Text>
        <Icon name="chevron-forward" color="onNightMuted" size={18} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.night,
  },
  foot: { flexDirection: 'row', alignItems: 'center' },
  number: { flex: 1 },
}));
