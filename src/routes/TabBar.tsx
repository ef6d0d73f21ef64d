import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { radius, space, themedStyles } from '../components/theme';
import { Touchable } from '../components/Touchable';
import { t } from '../services/i18n/en';

const TABS = [
  { name: 'Today', label: t.today.title, icon: 'moon', testID: 'tab-today' },
  { name: 'PrayerTimes', label: t.prayerTimes.title, icon: 'time', testID: 'tab-prayer-times' },
] as const;

/** Grows with the text size, which the stock bar's fixed height would clip. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, icon, testID }) => {
        const selected = state.routeNames[state.index] === name;
        const color = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
            testID={testID}
          >
            <View style={[styles.pill, selected && styles.selected]}>
              <Icon name={selected ? icon : `${icon}-outline`} color={color} size={20} />
            </View>
            <Text variant="tag" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, maxWidth: 280, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: {
    paddingHorizontal: 20,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.accentWash },
}));
