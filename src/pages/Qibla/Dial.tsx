import { useLayoutEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { laidOut } from '../../components/theme/direction';
import { useStrings } from '../../contexts/language';
import { onCircle } from '../../services/core/basics/angles';
import { Face, Pointer, Rose, SunMark } from './DialArt';
import type { CompassStore } from './useCompass';

const MAX_SIZE = 320;
const GLIDE = {
  duration: 180,
  easing: Easing.out(Easing.quad),
  useNativeDriver: Platform.OS !== 'web',
};

/** The pointer's angle, which moves without a render. With no needle, north is at the top. */
function useAngle(compass: CompassStore, bearing: number): Animated.Value {
  const [angle] = useState(() => new Animated.Value(bearing));
  useLayoutEffect(() => {
    angle.setValue(compass.getState().needle?.angle ?? bearing);
    return compass.subscribe(({ needle }, { needle: last }) => {
      if (!needle || !last) angle.setValue(needle?.angle ?? bearing);
      else if (Math.abs(needle.angle - last.angle) > 1e-6)
        Animated.timing(angle, { ...GLIDE, toValue: needle.angle }).start();
    });
  }, [angle, compass, bearing]);
  return angle;
}

type TurnedProps = { angle: Animated.Value; by: number; testID: string; children: ReactNode };

function Turned({ angle, by, testID, children }: TurnedProps): ReactElement {
  const rotate = angle.interpolate({
    inputRange: [0, 360],
    outputRange: [`${by}deg`, `${by + 360}deg`],
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]} testID={testID}>
      {children}
    </Animated.View>
  );
}

type Props = { compass: CompassStore; bearing: number; sunAzimuth?: number };

export function Dial({ compass, bearing, sunAzimuth }: Props): ReactElement {
  const t = useStrings();
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, width - 64, Math.max(200, height * 0.4));
  const angle = useAngle(compass, bearing);
  const isLive = useStore(compass, ({ status }) => status === 'live');
  const isFacing = useStore(compass, ({ needle }) => needle?.advice === 0);
  return (
    <View
      accessible
      role="img"
      aria-label={t.qibla.dial(onCircle(Math.round(bearing)))}
      style={styles.frame}
    >
      <View aria-hidden {...laidOut('ltr', { width: size, height: size })}>
        <Face isLive={isLive} isFacing={isFacing} />
        <Turned angle={angle} by={-bearing} testID="qibla-rose">
          <Rose size={size} />
        </Turned>
        {sunAzimuth !== undefined && (
          <Turned angle={angle} by={sunAzimuth - bearing} testID="qibla-sun-mark">
            <SunMark />
          </Turned>
        )}
        <Turned angle={angle} by={0} testID={isLive ? 'qibla-needle' : 'qibla-line'}>
          <Pointer isLive={isLive} />
        </Turned>
      </View>
    </View>
  );
}

// A turned square's corners would otherwise make the page scroll.
const styles = StyleSheet.create({ frame: { alignSelf: 'center', overflow: 'hidden' } });
