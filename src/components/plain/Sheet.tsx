import { useLayoutEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDirection } from '../../contexts/language';
import { coverLastTap } from '../../contexts/lastTap';
import { MAX_CONTENT_WIDTH, radius, space, themedStyles } from '../theme';
import { laidOut } from '../theme/direction';
import { TapCover } from './TapCover';
import { Text } from './Text';

type Props = { title: string; onClose: () => void; children: ReactNode };

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useLayoutEffect(coverLastTap, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View {...laidOut(useDirection(), { ...styles.scrim, paddingTop: top + space.xl })}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <ScrollView
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </ScrollView>
        <TapCover />
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    backgroundColor: colors.ground,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xl },
}));
