import { useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Size } from '../../../services/core/quran/pageFit';

/** The whole screen, less the system's bars. */
export function usePageSize(): Size {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return useMemo(() => ({ width, height: height - top - bottom }), [width, height, top, bottom]);
}

type Props = { size: Size; shrinks: boolean; children: ReactNode };

/** Shrinks a page into the room that its controls leave, so they hide no line and none is set anew. */
export function Stage({ size, shrinks, children }: Props): ReactElement {
  const [room, setRoom] = useState(size.height);
  const scale = Math.min(1, room / size.height);
  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <View style={shrinks ? [styles.page, size, { transform: [{ scale }] }] : styles.fill}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', transformOrigin: 'top' },
  fill: { flex: 1 },
});
