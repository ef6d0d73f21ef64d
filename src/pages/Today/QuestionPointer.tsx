import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { Icon } from '../../components/plain/Icon';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { radius, space, themedStyles } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import type { Pressing } from './useQuestion';

/** The tab bar, and enough of a question to read it and reach an answer. */
const ROOM_NEEDED = 210;

/** Not the page's state, or each layout would draw the whole page again. */
const heightAbove = createStore(() => 0);

export function measureAboveQuestion({ nativeEvent }: LayoutChangeEvent): void {
  heightAbove.setState(nativeEvent.layout.height);
}

type Props = { about: Pressing; scrollTo: (y: number) => void };

/** Leads to a question that lies under the screen's edge. */
export function QuestionPointer({ about, scrollTo }: Props): ReactElement | null {
  const t = useStrings();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const questionTop = useStore(heightAbove);
  const room = useWindowDimensions().height - top - bottom - questionTop;
  if (room >= ROOM_NEEDED) return null;
  return (
    <Touchable
      filled
      onPress={() => scrollTo(questionTop)}
      style={styles.target}
      testID="to-question"
    >
      <View style={styles.pill}>
        <Text variant="label" color="onAccent" style={styles.label}>
          {t.now.pressing[about]}
        </Text>
        <Icon name="arrow-down" color="onAccent" size={16} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    maxWidth: '100%',
    justifyContent: 'center',
    marginStart: 'auto',
    paddingStart: space.sm,
  },
  label: { flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
