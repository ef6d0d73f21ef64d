import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/language';
import { TOUCH_TARGET, radius, space, useLargeText } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Step = { label: string; testID: string; disabled?: boolean };

type Props = {
  heading: string;
  /** Stands in the corner while today is shown. */
  todayLabel: string;
  /** Given while today is not shown. */
  onBackToToday?: () => void;
  title: string;
  subtitle: string;
  previous: Step;
  next: Step;
  onPage: (pages: 1 | -1) => void;
  testID: string;
};

/** The head of a tab that pages through time. */
export function TabPager(props: Props): ReactElement {
  const { heading, todayLabel, onBackToToday, title, subtitle, previous, next, onPage } = props;
  const t = useStrings();
  const isLarge = useLargeText();
  return (
    <View>
      <View style={!isLarge && styles.top}>
        <Text role="heading" variant="heading" numberOfLines={2} style={!isLarge && styles.fill}>
          {heading}
        </Text>
        {onBackToToday ? (
          <Touchable onPress={onBackToToday} style={styles.backToToday} testID="back-to-today">
            <Text variant="label" color="accent">
              {t.prayerTimes.backToToday}
            </Text>
          </Touchable>
        ) : (
          <Text variant="label" color="muted" testID="pager-today">
            {todayLabel}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        <IconButton icon="chevron-back" onPress={() => onPage(-1)} {...previous} />
        <View accessible aria-live="polite" style={styles.fill} testID={props.testID}>
          <Text variant="title" centered>
            {title}
          </Text>
          <Text variant="label" color="accent" centered>
            {subtitle}
          </Text>
        </View>
        <IconButton icon="chevron-forward" onPress={() => onPage(1)} {...next} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  backToToday: { justifyContent: 'center', borderRadius: radius.control },
});
