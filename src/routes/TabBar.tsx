import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/plain/Icon';
import { Text } from '../components/plain/Text';
import { Touchable } from '../components/plain/Touchable';
import { radius, space, themedStyles } from '../components/theme';
import { useStrings } from '../contexts/language';
import type { TabLook } from './definePages';

type Props = BottomTabBarProps & { looks: Record<string, TabLook> };

/** Grows with the text size, which the stock bar's fixed height would clip. */
export function TabBar({ looks, state, navigation, insets }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {Object.entries(looks).map(([name, { label, icon, testID }]) => {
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
            <Text variant="tab" color={color} centered>
              {label(t)}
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
  tab: {
    flex: 1,
    maxWidth: 280,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    paddingHorizontal: 2,
  },
  pill: {
    paddingHorizontal: 20,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.accentWash },
}));
