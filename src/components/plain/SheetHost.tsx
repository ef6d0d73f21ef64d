import { useLayoutEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useDirection } from '../../contexts/language';
import { coverLastTap } from '../../contexts/lastTap';
import { MAX_CONTENT_WIDTH, radius, space, themedStyles } from '../theme';
import { laidOut } from '../theme/direction';
import { ErrorBoundary } from './ErrorBoundary';
import { openSheets } from './openSheets';
import type { OpenSheet } from './openSheets';
import { Overlay, Underlay } from './Overlay';
import { TapCover } from './TapCover';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One that lies under another is hidden, and keeps its state. */
function Panel({ sheet, isOnTop }: { sheet: OpenSheet; isOnTop: boolean }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useLayoutEffect(coverLastTap, [isOnTop]);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.sheet, !isOnTop && styles.hidden]}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
    >
      <Text role="heading" variant="title">
        {sheet.title}
      </Text>
      <ErrorBoundary onBack={sheet.onClose}>{sheet.children}</ErrorBoundary>
    </ScrollView>
  );
}

function Sheets(): ReactElement | null {
  const styles = useStyles();
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  const sheets = useStore(openSheets);
  const top = sheets.at(-1);
  if (!top) return null;
  return (
    <Overlay topId={top.id} label={top.title} onClose={top.onClose}>
      <View {...laidOut(direction, { ...styles.scrim, paddingTop: insets.top + space.xl })}>
        <Touchable
          filled
          aria-hidden
          tabIndex={-1}
          onPress={top.onClose}
          style={StyleSheet.absoluteFill}
          testID="scrim"
        />
        {sheets.map((sheet) => (
          <Panel key={sheet.id} sheet={sheet} isOnTop={sheet === top} />
        ))}
        <TapCover />
      </View>
    </Overlay>
  );
}

/** Draws every open sheet over the app, which is its child. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useStore(openSheets, (open) => open.length > 0);
  return (
    <>
      <Underlay isCovered={isCovered}>
        {children}
        {!isCovered && <TapCover />}
      </Underlay>
      <Sheets />
    </>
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
  hidden: { display: 'none' },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xl },
}));
