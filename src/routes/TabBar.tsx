import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Icon } from '../components/plain/Icon';
import { Text } from '../components/plain/Text';
import { Touchable } from '../components/plain/Touchable';
import { radius, space, themedStyles, typeScale } from '../components/theme';
import { MANUAL_TEXT_SCALE } from '../components/theme/textScale';
import { useStrings } from '../contexts/language';
import type { TabLook } from './definePages';

type Props = BottomTabBarProps & { looks: Record<string, TabLook> };

const TAB_PADDING = 2;
/** A bold letter's usual width, in ems. */
const LETTER = 0.52;

/** A word cannot wrap, so the labels grow only as far as the longest one fits its tab. */
function largestScale(labels: string[], barWidth: number): number {
  const words = labels.join(' ').replace(/\p{M}/gu, '').split(' ');
  const longest = Math.max(...words.map((word) => word.length)) * LETTER * typeScale.tab.size;
  const room = barWidth / labels.length - 2 * TAB_PADDING;
  return Math.max(1, Math.min(typeScale.tab.maxScale, room / longest));
}

/** Grows with the text size, which the stock bar's fixed height would clip. */
export function TabBar({ looks, state, navigation, insets }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const labels = Object.values(looks).map(({ label }) => label(t));
  const maxScale = largestScale(labels, useWindowDimensions().width);
  const size = { fontSize: typeScale.tab.size * Math.min(MANUAL_TEXT_SCALE, maxScale) };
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
            <Text
              variant="tab"
              color={color}
              centered
              maxFontSizeMultiplier={maxScale}
              style={size}
            >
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
    paddingHorizontal: TAB_PADDING,
  },
  pill: {
    paddingHorizontal: 20,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.accentWash },
}));
